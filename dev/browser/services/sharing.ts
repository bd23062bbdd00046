import {
  getSafeFileName,
  type SharedFile,
  type Sharing,
} from '../../../src/services/sharing';
import { readBlob } from './files';

const SHARED_TEXT: SharedFile = {
  title: 'Shared text',
  extension: 'txt',
  mimeType: 'text/plain',
};

function downloadContent(content: BlobPart, file: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: file.mimeType }));
  link.download = getSafeFileName(file);
  link.click();
}

/** Stands in for the share sheet with a download. */
export function createBrowserSharing(): Sharing {
  return {
    shareBytes: async (bytes, file) =>
      downloadContent(new Uint8Array(bytes), file),
    shareFile: async (path, file) =>
      downloadContent(await readBlob(path), file),
    shareText: async text => downloadContent(text, SHARED_TEXT),
  };
}
