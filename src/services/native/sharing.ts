import Share from 'react-native-share';
import { getSafeFileName, type SharedFile, type Sharing } from '../sharing';
import { CACHE_DIRECTORY, createNativeFiles } from './files';

const files = createNativeFiles();

/** On Android, the library's FileProvider exposes only the cache directory. */
function getSharedPath(file: SharedFile): string {
  return `${CACHE_DIRECTORY}/shared/${getSafeFileName(file)}`;
}

async function openShareSheet(file: SharedFile): Promise<void> {
  await Share.open({
    url: encodeURI(`file://${getSharedPath(file)}`),
    type: file.mimeType,
    subject: file.title,
    failOnCancel: false,
  });
}

export function createNativeSharing(): Sharing {
  return {
    async shareBytes(bytes, file) {
      await files.writeFile(getSharedPath(file), bytes);
      await openShareSheet(file);
    },
    async shareFile(path, file) {
      await files.moveFile(path, getSharedPath(file));
      await openShareSheet(file);
    },
    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },
  };
}
