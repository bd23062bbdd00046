import { fileURLToPath } from 'node:url';
import Share from 'react-native-share';
import { createNativeFiles } from './files';
import { createNativeSharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('./files', () => {
  const files = require('../testing/memoryFiles').createMemoryFiles();
  return { CACHE_DIRECTORY: '/cache', createNativeFiles: () => files };
});

const BYTES = Uint8Array.of(1, 2, 3);
const FILE = { title: 'Ẹ ṣeun', extension: 'pdf', mimeType: 'application/pdf' };

const { contents } = createNativeFiles();

function getSharedUrl() {
  return Share.open.mock.lastCall[0].url;
}

beforeEach(() => contents.clear());

test('the shared URL percent-encodes the title', async () => {
  await createNativeSharing().shareBytes(BYTES, FILE);
  expect(getSharedUrl()).toBe(
    'file:///cache/shared/%E1%BA%B8%20%E1%B9%A3eun.pdf',
  );
});

test('a temporary file is moved to the shared URL', async () => {
  contents.set('/tmp/print.pdf', BYTES);
  await createNativeSharing().shareFile('/tmp/print.pdf', FILE);
  expect([...contents]).toEqual([[fileURLToPath(getSharedUrl()), BYTES]]);
});
