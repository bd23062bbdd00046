import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { createNativeFiles } from './files';
import { createNativePickers } from './pickers';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('./files', () => {
  const files = require('../testing/memoryFiles').createMemoryFiles();
  return { CACHE_DIRECTORY: '/cache', createNativeFiles: () => files };
});

const MAX_BYTE_COUNT = 10;
const COPY_URI = 'file:///tmp/Sunday%20%231';

const { contents } = createNativeFiles();
const pickers = createNativePickers();

function addCopy(byteCount) {
  contents.set('/tmp/Sunday #1', new Uint8Array(byteCount));
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: COPY_URI }]);
}

function pickDocument() {
  return pickers.pickDocument('any', MAX_BYTE_COUNT);
}

beforeEach(() => {
  jest.resetAllMocks();
  contents.clear();
});

test('a document at the limit is moved into the cache', async () => {
  pick.mockResolvedValue([{ name: 'hymn.mxl', size: MAX_BYTE_COUNT }]);
  addCopy(MAX_BYTE_COUNT);
  expect(await pickDocument()).toEqual({
    status: 'picked',
    file: { name: 'hymn.mxl', path: '/cache/picked' },
  });
});

test('a document that states a size over the limit is not copied', async () => {
  pick.mockResolvedValue([{ size: MAX_BYTE_COUNT + 1 }]);
  expect(await pickDocument()).toEqual({ status: 'tooLarge' });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('the oversized copy of a document of unknown size is deleted', async () => {
  pick.mockResolvedValue([{ size: null }]);
  addCopy(MAX_BYTE_COUNT + 1);
  expect(await pickDocument()).toEqual({ status: 'tooLarge' });
  expect(contents.size).toBe(0);
});

test('closing the document picker is not an error', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await pickDocument()).toEqual({ status: 'cancelled' });
});

test('a failed copy is an error', async () => {
  pick.mockResolvedValue([{ size: 1 }]);
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space' }]);
  await expect(pickDocument()).rejects.toThrow('No space');
});

test.each([
  [{ assets: [{ uri: COPY_URI }] }, 'picked'],
  [{ didCancel: true }, 'cancelled'],
])('the video response %j gives the status %s', async (response, status) => {
  launchImageLibrary.mockResolvedValue(response);
  addCopy(1);
  expect(await pickers.pickVideo(MAX_BYTE_COUNT)).toMatchObject({ status });
});
