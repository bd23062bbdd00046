import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import type { DocumentKind, Pickers, PickResult } from '../pickers';
import { CACHE_DIRECTORY, createNativeFiles } from './files';

const files = createNativeFiles();

const PICKED_FILE_PATH = `${CACHE_DIRECTORY}/picked`;

const DOCUMENT_TYPES: Record<DocumentKind, string[]> = {
  media: [types.audio, types.video],
  any: [types.allFiles],
};

/** Takes over the copy that a picker library made at `fileUri`. */
async function adoptFile(
  fileUri: string,
  name: string,
  maxByteCount: number,
): Promise<PickResult> {
  const sourcePath = decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
  if ((await files.getByteCount(sourcePath)) > maxByteCount) {
    await files.deletePath(sourcePath);
    return { status: 'tooLarge' };
  }
  await files.moveFile(sourcePath, PICKED_FILE_PATH);
  return { status: 'picked', file: { name, path: PICKED_FILE_PATH } };
}

async function chooseDocument(
  kind: DocumentKind,
): Promise<DocumentPickerResponse | null> {
  try {
    const [document] = await pick({ type: DOCUMENT_TYPES[kind] });
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export function createNativePickers(): Pickers {
  return {
    async pickDocument(kind, maxByteCount) {
      const document = await chooseDocument(kind);
      if (!document) {
        return { status: 'cancelled' };
      }
      if (document.size !== null && document.size > maxByteCount) {
        return { status: 'tooLarge' };
      }
      const [copy] = await keepLocalCopy({
        files: [{ uri: document.uri, fileName: 'picked' }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        throw new Error(`Cannot copy the picked document: ${copy.copyError}`);
      }
      return adoptFile(copy.localUri, document.name ?? '', maxByteCount);
    },

    async pickVideo(maxByteCount) {
      const response = await launchImageLibrary({
        mediaType: 'video',
        // Without this, iOS transcodes the whole video before it returns.
        assetRepresentationMode: 'current',
      });
      if (response.didCancel) {
        return { status: 'cancelled' };
      }
      const video = response.assets?.[0];
      if (!video?.uri) {
        throw new Error(
          `Video picker failed with code "${response.errorCode}"`,
        );
      }
      return adoptFile(video.uri, video.fileName ?? '', maxByteCount);
    },
  };
}
