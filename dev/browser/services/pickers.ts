import type { Pickers, PickResult } from '../../../src/services/pickers';
import { CACHE_DIRECTORY, readBlob, writeBlob } from './files';

const PICKED_FILE_PATH = `${CACHE_DIRECTORY}/picked`;

function chooseFile(accept: string): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function storeFile(
  file: File,
  maxByteCount: number,
): Promise<PickResult> {
  if (file.size > maxByteCount) {
    return { status: 'tooLarge' };
  }
  await writeBlob(PICKED_FILE_PATH, file);
  return {
    status: 'picked',
    file: { name: file.name, path: PICKED_FILE_PATH },
  };
}

async function pickFile(
  accept: string,
  maxByteCount: number,
): Promise<PickResult> {
  const file = await chooseFile(accept);
  return file ? storeFile(file, maxByteCount) : { status: 'cancelled' };
}

export function createBrowserPickers(): Pickers {
  return {
    pickDocument: (kind, maxByteCount) =>
      pickFile(kind === 'media' ? 'audio/*,video/*' : '', maxByteCount),
    pickVideo: maxByteCount => pickFile('video/*', maxByteCount),
    async receiveFile({ uri, name }, maxByteCount) {
      const blob = await readBlob(new URL(uri).pathname);
      return storeFile(new File([blob], name), maxByteCount);
    },
  };
}
