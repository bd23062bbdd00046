import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import type { Files } from '../../../src/services/files';

export const CACHE_DIRECTORY = '/cache';

const blobsByPath = createStore('dohray-files', 'files');

export async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, blobsByPath);
  if (!blob) {
    throw new Error(`No file at path "${path}"`);
  }
  return blob;
}

export function writeBlob(path: string, blob: Blob): Promise<void> {
  return set(path, blob, blobsByPath);
}

async function readBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

/** A file system in IndexedDB, so that files survive a page reload. */
export function createBrowserFiles(): Files {
  return {
    documentDirectory: '/documents',
    cacheDirectory: CACHE_DIRECTORY,
    hasFile: async path => (await get(path, blobsByPath)) !== undefined,
    getByteCount: async path => (await readBlob(path)).size,
    readFile: async path => readBytes(await readBlob(path)),
    readRange: async (path, offset, byteCount) =>
      readBytes((await readBlob(path)).slice(offset, offset + byteCount)),
    createRangeBody: async (path, offset, byteCount) =>
      (await readBlob(path)).slice(offset, offset + byteCount),
    writeFile: (path, bytes) =>
      writeBlob(path, new Blob([new Uint8Array(bytes)])),
    async writeRange(path, offset, bytes) {
      const blob = await readBlob(path);
      const head = blob.slice(0, offset);
      const tail = blob.slice(offset + bytes.length);
      await writeBlob(path, new Blob([head, new Uint8Array(bytes), tail]));
    },
    async moveFile(sourcePath, destinationPath) {
      await writeBlob(destinationPath, await readBlob(sourcePath));
      await del(sourcePath, blobsByPath);
    },
    async deletePath(path) {
      const paths = await keys<string>(blobsByPath);
      await delMany(
        paths.filter(key => key === path || key.startsWith(`${path}/`)),
        blobsByPath,
      );
    },
  };
}
