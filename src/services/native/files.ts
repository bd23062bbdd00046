import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import type { Files } from '../files';

/** Only the app's own files are here, so that sign-out can empty it. */
export const CACHE_DIRECTORY = `${fs.CachesDirectoryPath}/dohray`;
const REQUEST_BODY_PATH = `${CACHE_DIRECTORY}/request-body`;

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
    readFile: async path => toByteArray(await fs.readFile(path, 'base64')),
    readRange: async (path, offset, byteCount) =>
      toByteArray(await fs.read(path, byteCount, offset, 'base64')),
    // React Native sends a `uri` body natively. Bytes would be converted from and to base64 on the JavaScript thread.
    async createRangeBody(path, offset, byteCount) {
      const base64 = await fs.read(path, byteCount, offset, 'base64');
      await prepareDestination(REQUEST_BODY_PATH);
      await fs.writeFile(REQUEST_BODY_PATH, base64, 'base64');
      return { uri: encodeURI(`file://${REQUEST_BODY_PATH}`) };
    },
    async writeFile(path, bytes) {
      await prepareDestination(path);
      await fs.writeFile(path, fromByteArray(bytes), 'base64');
    },
    writeRange: (path, offset, bytes) =>
      fs.write(path, fromByteArray(bytes), offset, 'base64'),
    async moveFile(sourcePath, destinationPath) {
      await prepareDestination(destinationPath);
      await fs.moveFile(sourcePath, destinationPath);
    },
    deletePath,
  };
}
