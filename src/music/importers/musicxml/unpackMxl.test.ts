import { randomBytes } from 'node:crypto';
import { IMPORT_LIMITS } from '../limits';
import { buildZip } from '../testing/files';
import { unpackMxl } from './unpackMxl';

const OVERSIZED_DOCUMENT = Buffer.alloc(
  IMPORT_LIMITS.unpackedTooLarge.maximum + 1,
);

async function unpackText(archive) {
  return Buffer.from(await unpackMxl(archive)).toString();
}

test('returns the document that the container names', async () => {
  const archive = buildZip({
    'other.xml': 'other',
    'META-INF/container.xml':
      '<container><rootfiles><rootfile full-path="hymn.xml"/></rootfiles></container>',
    'hymn.xml': 'hymn',
  });
  expect(await unpackText(archive)).toBe('hymn');
});

test('inflates a document of several chunks, without a container', async () => {
  const text = randomBytes(50000).toString('hex');
  expect(await unpackText(buildZip({ 'hymn.musicxml': text }))).toBe(text);
});

test.each([
  [
    'declares too large a document',
    buildZip({ 'a.xml': OVERSIZED_DOCUMENT }),
    'unpackedTooLarge',
  ],
  [
    'understates its size',
    buildZip({ 'a.xml': OVERSIZED_DOCUMENT }, 100),
    'damagedFile',
  ],
  [
    'is cut short',
    buildZip({ 'a.xml': 'hymn' }).subarray(0, 60),
    'damagedFile',
  ],
  [
    'has corrupt data',
    buildZip({ 'a.xml': 'hymn' }).fill(0xff, 35, 38),
    'damagedFile',
  ],
  ['holds no score', buildZip({ 'photo.jpg': '' }), 'unsupportedFormat'],
])('refuses an archive that %s', async (_, archive, code) => {
  await expect(unpackMxl(archive)).rejects.toMatchObject({ code });
});
