import { createSelector } from '@reduxjs/toolkit';
import { selectIsSignedIn } from '../../api/credentialsSlice';
import type { Job } from '../../api/endpoints.generated';
import type { DataState } from '../../sync/dataStore';
import type { Draft } from '../../sync/transcriptions/draft';

/** The share of the progress bar that the upload fills. */
const UPLOAD_FRACTION = 0.5;

const WAITING_STAGES = ['offline', 'signedOut', 'retrying'] as const;
type WaitingStage = (typeof WAITING_STAGES)[number];

export type Stage =
  | 'draft'
  | WaitingStage
  | 'uploading'
  | 'queued'
  | 'fetching'
  | 'analysing'
  | 'done'
  | 'failed';

/** A song on its way to becoming a sheet. It has a draft, a job or both. */
export interface Transcription {
  jobId: string;
  title: string;
  createdAt: string;
  stage: Stage;
  fraction: number;
  draft?: Draft;
  job?: Job;
}

export function isWaiting(stage: Stage): stage is WaitingStage {
  return WAITING_STAGES.some(waitingStage => waitingStage === stage);
}

export function isRunning(stage: Stage): boolean {
  return ['uploading', 'queued', 'fetching', 'analysing'].includes(stage);
}

function selectQueueStage(state: DataState): Stage {
  if (!selectIsSignedIn(state)) {
    return 'signedOut';
  }
  if (!state.status.isOnline) {
    return 'offline';
  }
  return state.status.uploadErrorCode ? 'retrying' : 'uploading';
}

function describeDraft(draft: Draft, queueStage: Stage): Transcription {
  const { jobId, title, createdAt } = draft;
  const sendingStage =
    queueStage === 'uploading' && !draft.fileName ? 'queued' : queueStage;
  const stage = draft.status === 'editing' ? 'draft' : sendingStage;
  return {
    jobId,
    title,
    createdAt,
    stage,
    fraction: draft.uploadedFraction * UPLOAD_FRACTION,
    draft,
  };
}

function describeJob(job: Job, draft: Draft | undefined): Transcription {
  const { id: jobId, title, createdAt } = job;
  const stage = job.state === 'uploading' ? 'fetching' : job.state;
  const startFraction = job.source === 'link' ? 0 : UPLOAD_FRACTION;
  const fraction = startFraction + job.progress * (1 - startFraction);
  return { jobId, title, createdAt, stage, fraction, draft, job };
}

/** Returns every draft and known job, newest first. */
export const selectTranscriptions = createSelector(
  (state: DataState) => state.transcriptions,
  selectQueueStage,
  (transcriptions, queueStage): Transcription[] => {
    const drafts = Object.values(transcriptions.drafts);
    return [
      ...drafts
        .filter(draft => draft.status !== 'sent')
        .map(draft => describeDraft(draft, queueStage)),
      ...Object.values(transcriptions.jobs).map(job =>
        describeJob(
          job,
          drafts.find(draft => draft.jobId === job.id),
        ),
      ),
    ].sort(
      (first, second) =>
        Date.parse(second.createdAt) - Date.parse(first.createdAt),
    );
  },
);
