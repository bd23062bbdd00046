import * as fs from '@dr.pogodin/react-native-fs';
import { Buffer } from 'buffer';
import type { Files } from '../files';

/** Only the app's own files are here, so that sign-out can empty it. */
export const CACHE_DIRECTORY = `${fs.CachesDirectoryPath}/dohray`;

function encodeBase64(bytes: Uint8Array): string {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString(
    'base64',
  );
}

export async function deletePath(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** Creates the directory of `path` and deletes any file already at `path`. */
async function prepareDestination(path: string): Promise<void> {
  await fs.mkdir(path.slice(0, path.lastIndexOf('/')));
  await deletePath(path);
}

export function createNativeFiles(): Files {
  return {
    documentDirectory: fs.DocumentDirectoryPath,
    cacheDirectory: CACHE_DIRECTORY,
    hasFile: fs.exists,
    getByteCount: async path => (await fs.stat(path)).size,
    readFile: async path =>
      Buffer.from(await fs.readFile(path, 'base64'), 'base64'),
    readRange: async (path, offset, byteCount) =>
      Buffer.from(await fs.read(path, byteCount, offset, 'base64'), 'base64'),
    async writeFile(path, bytes) {
      await prepareDestination(path);
      await fs.writeFile(path, encodeBase64(bytes), 'base64');
    },
    writeRange: (path, offset, bytes) =>
      fs.write(path, encodeBase64(bytes), offset, 'base64'),
    async moveFile(sourcePath, destinationPath) {
      await prepareDestination(destinationPath);
      await fs.moveFile(sourcePath, destinationPath);
    },
    deletePath,
  };
}
