import { binaryApi } from '../../api/binaryEndpoints';
import { callApi } from '../../api/callApi';
import { api } from '../../api/endpoints.generated';
import { AppError, getErrorCode, type AppErrorCode } from '../../api/errors';
import type { AppThunk } from '../dataStore';
import type { Library } from '../library';
import { refreshAccount } from '../session/sessionActions';
import { changeStatus } from '../statusSlice';
import { flushLibrary } from '../storage/persistence';
import {
  createJobRequest,
  getAllowance,
  getDraftPath,
  type Draft,
} from './draft';
import { receiveJob } from './jobActions';
import { selectDraft } from './transcriptionSelectors';
import { changeDraft } from './transcriptionsSlice';

/** After these the draft stays queued. Any other failure returns it to the user. */
const TRANSIENT_ERROR_CODES: AppErrorCode[] = [
  'offline',
  'unauthenticated',
  'rate_limited',
  'unavailable',
  'storage_unavailable',
  'internal',
  'unknown',
  'chunk_out_of_order',
  'upload_incomplete',
];

function selectIsQueued(library: Library, draftId: string): boolean {
  return selectDraft(library, draftId)?.status === 'queued';
}

/** Fails before any data is spent on a draft that cannot become a job. */
function checkUpload(draft: Draft, path: string): AppThunk<Promise<void>> {
  return async (dispatch, _, { files }) => {
    if (!(await files.hasFile(path))) {
      throw new AppError('recording_missing', `Draft ${draft.id} has no file`);
    }
    const { refusal } = getAllowance(await dispatch(refreshAccount()), draft);
    if (refusal) {
      throw new AppError(
        refusal,
        `The account's allowance refuses draft ${draft.id}`,
      );
    }
  };
}

/** Resumes at the first chunk that the server lacks, and stops if the draft leaves the queue. */
function uploadFile(
  { id, jobId: mediaKey }: Draft,
  path: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { files }) => {
    const sizeBytes = await files.getByteCount(path);
    let upload = await dispatch(
      callApi(api.endpoints.createUpload, { mediaKey, sizeBytes }),
    );
    dispatch(changeStatus({ uploadErrorCode: null }));
    while (selectIsQueued(getState(), id)) {
      const {
        receivedChunkCount: chunkIndex,
        chunkCount,
        chunkSizeBytes,
      } = upload;
      dispatch(changeDraft({ id, uploadedFraction: chunkIndex / chunkCount }));
      if (chunkIndex === chunkCount) {
        return;
      }
      const offset = chunkIndex * chunkSizeBytes;
      const body = await files.createRangeBody(
        path,
        offset,
        Math.min(chunkSizeBytes, sizeBytes - offset),
      );
      upload = await dispatch(
        callApi(binaryApi.endpoints.uploadChunk, {
          mediaKey,
          chunkIndex,
          body,
        }),
      );
    }
  };
}

function sendDraft(draft: Draft): AppThunk<Promise<void>> {
  return async (dispatch, getState, { files }) => {
    if (draft.fileName && draft.uploadedFraction < 1) {
      const path = getDraftPath(files, draft.fileName);
      await dispatch(checkUpload(draft, path));
      await dispatch(uploadFile(draft, path));
    }
    // A retry after a crash must use the same job id and skip the finished upload.
    await dispatch(flushLibrary());
    const latestDraft = selectDraft(getState(), draft.id);
    if (latestDraft?.status === 'queued') {
      const job = await dispatch(
        callApi(api.endpoints.createJob, createJobRequest(latestDraft)),
      );
      dispatch(receiveJob(job));
    }
  };
}

function handleFailure({ id }: Draft, error: unknown): AppThunk {
  return dispatch => {
    const code = getErrorCode(error);
    if (!TRANSIENT_ERROR_CODES.includes(code)) {
      dispatch(changeDraft({ id, status: 'editing', refusal: code }));
      return;
    }
    if (code === 'upload_incomplete') {
      dispatch(changeDraft({ id, uploadedFraction: 0 }));
    }
    dispatch(changeStatus({ uploadErrorCode: code }));
    throw error;
  };
}

/** Uploads the queued drafts, oldest first, and creates their jobs. Every call is idempotent. */
export function sendQueuedDrafts(): AppThunk<Promise<void>> {
  return (dispatch, getState, { uploadMutex }) =>
    uploadMutex.runExclusive(async () => {
      for (const draftId of Object.keys(getState().transcriptions.drafts)) {
        // A draft can get a new job id while an earlier one uploads.
        const draft = selectDraft(getState(), draftId);
        if (draft?.status === 'queued') {
          await dispatch(sendDraft(draft)).catch(error =>
            dispatch(handleFailure(draft, error)),
          );
        }
      }
      dispatch(changeStatus({ uploadErrorCode: null }));
    });
}
