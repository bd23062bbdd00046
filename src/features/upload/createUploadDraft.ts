import { v4 as createUuid } from 'uuid';
import { getPlayableExtension } from '../../services/mediaPlayback';
import type { PickedFile } from '../../services/pickers';
import type { AppThunk } from '../../sync/dataStore';
import { getDraftPath } from '../../sync/transcriptions/draft';
import { createDraft } from '../../sync/transcriptions/draftActions';
import { readDurationSec } from './mediaDuration';

/** Turns "Sunday_chorus.m4a" into "Sunday chorus". */
function getTitle(fileName: string): string {
  return fileName
    .replace(/\.\w{1,5}$/, '')
    .replace(/_+/g, ' ')
    .trim();
}

/** Moves a picked file out of the cache into a new draft, and returns the draft's id. */
export function createUploadDraft(
  file: PickedFile,
  defaultTitle: string,
): AppThunk<Promise<string>> {
  return async (dispatch, _, { files }) => {
    const byteCount = await files.getByteCount(file.path);
    const durationSec = await readDurationSec(files, file.path);
    const fileName = `${createUuid()}.${getPlayableExtension(file.name)}`;
    await files.moveFile(file.path, getDraftPath(files, fileName));
    const title = getTitle(file.name) || defaultTitle;
    return dispatch(
      createDraft({
        source: 'upload',
        fileName,
        title,
        durationSec,
        byteCount,
      }),
    );
  };
}
