import { createMemoryStorage } from '../../services/testing/memoryStorage';
import { deleteObjects, readObject, writeObjects } from './jsonStorage';

const ANDROID_VALUE_BYTE_LIMIT = 2 * 1024 * 1024;
const longObject = { syllables: Array(30000).fill('ẹ𝄞'.repeat(25)) };

test('a missing key reads as null', async () => {
  expect(await readObject(createMemoryStorage(), 'missing')).toBeNull();
});

test('a long object reads back unchanged', async () => {
  const storage = createMemoryStorage();
  await writeObjects(storage, { anthem: longObject });
  expect(await readObject(storage, 'anthem')).toEqual(longObject);
});

test("no stored value exceeds Android's size limit", async () => {
  const storage = createMemoryStorage();
  await writeObjects(storage, { anthem: longObject });
  const byteCounts = [...storage.values.values()].map(value =>
    Buffer.byteLength(value),
  );
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_VALUE_BYTE_LIMIT);
});

test('deleting an object deletes its segments and nothing else', async () => {
  const storage = createMemoryStorage();
  await writeObjects(storage, { anthem: longObject, hymn: {} });
  await deleteObjects(storage, ['anthem']);
  expect(await storage.getAllKeys()).toEqual(['hymn']);
});
