import { v4 as createUuid } from 'uuid';
import { api } from '../../api/endpoints.generated';
import type { AppThunk } from '../dataStore';
import {
  getDraftPath,
  MAX_EXCERPT_SEC,
  type Draft,
  type DraftMedia,
  type DraftOptions,
} from './draft';
import { selectDraft } from './transcriptionSelectors';
import { addDraft, removeDraft } from './transcriptionsSlice';

type NewDraft = DraftMedia & Partial<DraftOptions> & Pick<Draft, 'title'>;

/** Returns the new draft's id. Its file, if it has one, must already exist. */
export function createDraft(draft: NewDraft): AppThunk<string> {
  return dispatch => {
    const id = createUuid();
    dispatch(
      addDraft({
        id,
        jobId: createUuid(),
        status: 'editing',
        uploadedFraction: 0,
        words: '',
        lyricsLang: 'en',
        excerptStartSec: 0,
        excerptEndSec: Math.min(
          draft.durationSec ?? MAX_EXCERPT_SEC,
          MAX_EXCERPT_SEC,
        ),
        separateParts: false,
        forChoir: false,
        createdAt: new Date().toISOString(),
        ...draft,
      }),
    );
    return id;
  };
}

export function discardDraft(draftId: string): AppThunk {
  return (dispatch, getState, { files }) => {
    const draft = selectDraft(getState(), draftId);
    if (!draft) {
      return;
    }
    dispatch(removeDraft(draftId));
    if (draft.fileName) {
      void files.deletePath(getDraftPath(files, draft.fileName));
    }
    if (draft.status !== 'sent' && draft.uploadedFraction > 0) {
      // If this fails, the server expires the upload.
      void dispatch(
        api.endpoints.deleteUpload.initiate(draft.jobId, { track: false }),
      );
    }
  };
}
