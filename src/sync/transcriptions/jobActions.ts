import { v4 as createUuid } from 'uuid';
import { callApi } from '../../api/callApi';
import { api, type Job } from '../../api/endpoints.generated';
import { getErrorCode } from '../../api/errors';
import type { AppThunk } from '../dataStore';
import { discardDraft } from './draftActions';
import { selectDraftOfJob } from './transcriptionSelectors';
import { changeDraft, storeJob } from './transcriptionsSlice';

/** A draft outlives a failed or cancelled job, so the user can try again without singing again. */
export function receiveJob(receivedJob: Job): AppThunk {
  return (dispatch, getState) => {
    dispatch(storeJob(receivedJob));
    const job = getState().transcriptions.jobs[receivedJob.id];
    const draft = selectDraftOfJob(getState(), job.id);
    if (!draft) {
      return;
    }
    dispatch(changeDraft({ id: draft.id, status: 'sent' }));
    if (job.state === 'done') {
      dispatch(discardDraft(draft.id));
    } else if (!job.open) {
      dispatch(
        changeDraft({
          id: draft.id,
          jobId: createUuid(),
          status: 'editing',
          uploadedFraction: 0,
        }),
      );
    } else if (draft.status === 'editing') {
      // The user cancelled while the request that created the job was under way.
      void Promise.allSettled([dispatch(dismissJob(job.id))]);
    }
  };
}

function fetchClosedJob(known: Job): AppThunk<Promise<Job>> {
  return async dispatch => {
    try {
      return await dispatch(callApi(api.endpoints.getJob, known.id));
    } catch (error) {
      if (getErrorCode(error) !== 'not_found') {
        throw error;
      }
      // The server purges only failed jobs.
      return {
        ...known,
        state: 'failed',
        open: false,
        revision: known.revision + 1,
      };
    }
  };
}

export function refreshJobs(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const knownJobs = Object.values(getState().transcriptions.jobs);
    const { jobs } = await dispatch(callApi(api.endpoints.listJobs, undefined));
    jobs.forEach(job => dispatch(receiveJob(job)));
    const newlyClosedJobs = knownJobs.filter(
      known => known.open && !jobs.some(job => job.id === known.id),
    );
    for (const known of newlyClosedJobs) {
      dispatch(receiveJob(await dispatch(fetchClosedJob(known))));
    }
  };
}

/** Cancels a running job, which refunds it, or closes a failed one. */
export function dismissJob(jobId: string): AppThunk<Promise<Job>> {
  return async dispatch => {
    const job = await dispatch(callApi(api.endpoints.dismissJob, jobId));
    dispatch(receiveJob(job));
    return job;
  };
}

export function answerHymnOffer(
  jobId: string,
  accepted: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const draft = selectDraftOfJob(getState(), jobId);
    const request = { jobId, hymnAnswer: { accepted } };
    dispatch(
      receiveJob(
        await dispatch(callApi(api.endpoints.answerHymnOffer, request)),
      ),
    );
    if (accepted && draft) {
      dispatch(discardDraft(draft.id));
    }
  };
}
