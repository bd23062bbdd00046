import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import type {
  DocumentKind,
  ExternalFile,
  Pickers,
  PickResult,
} from '../pickers';
import { CACHE_DIRECTORY, createNativeFiles } from './files';

const files = createNativeFiles();

const PICKED_FILE_PATH = `${CACHE_DIRECTORY}/picked`;

const DOCUMENT_TYPES: Record<DocumentKind, string[]> = {
  media: [types.audio, types.video],
  any: [types.allFiles],
};

/** `fileUri` is the copy that a picker library made. */
async function moveIntoCache(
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

async function receiveFile(
  { uri, name }: ExternalFile,
  maxByteCount: number,
): Promise<PickResult> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return moveIntoCache(copy.localUri, name, maxByteCount);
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
    receiveFile,
    async pickDocument(kind, maxByteCount) {
      const document = await chooseDocument(kind);
      if (!document) {
        return { status: 'cancelled' };
      }
      if (document.size !== null && document.size > maxByteCount) {
        return { status: 'tooLarge' };
      }
      return receiveFile(
        { uri: document.uri, name: document.name ?? '' },
        maxByteCount,
      );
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
      return moveIntoCache(video.uri, video.fileName ?? '', maxByteCount);
    },
  };
}
