import type { Files } from '../files';

export function createMemoryFiles(
  initialContents?: Map<string, Uint8Array>,
): Files & { contents: Map<string, Uint8Array> } {
  const contents = new Map(initialContents);

  function getBytes(path: string): Uint8Array {
    const bytes = contents.get(path);
    if (!bytes) {
      throw new Error(`No file at path "${path}"`);
    }
    return bytes;
  }

  const readRange: Files['readRange'] = async (path, offset, byteCount) =>
    getBytes(path).subarray(offset, offset + byteCount);

  return {
    contents,
    documentDirectory: '/documents',
    cacheDirectory: '/cache',
    hasFile: async path => contents.has(path),
    getByteCount: async path => getBytes(path).length,
    readFile: async path => getBytes(path),
    readRange,
    createRangeBody: readRange,
    async writeFile(path, bytes) {
      contents.set(path, bytes);
    },
    async writeRange(path, offset, bytes) {
      const head = getBytes(path).subarray(0, offset);
      const tail = getBytes(path).subarray(offset + bytes.length);
      contents.set(path, Buffer.concat([head, bytes, tail]));
    },
    async moveFile(sourcePath, destinationPath) {
      contents.set(destinationPath, getBytes(sourcePath));
      contents.delete(sourcePath);
    },
    async deletePath(path) {
      for (const key of contents.keys()) {
        if (key === path || key.startsWith(`${path}/`)) {
          contents.delete(key);
        }
      }
    },
  };
}
