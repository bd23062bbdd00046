import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Job } from '../../api/endpoints.generated';
import { EMPTY_LIBRARY, replaceLibrary } from '../library';
import type { Draft } from './draft';

export interface TranscriptionsState {
  drafts: Record<string, Draft>;
  jobs: Record<string, Job>;
}

export const transcriptionsSlice = createSlice({
  name: 'transcriptions',
  initialState: EMPTY_LIBRARY.transcriptions,
  reducers: {
    addDraft(state, { payload: draft }: PayloadAction<Draft>) {
      state.drafts[draft.id] = draft;
    },
    changeDraft(
      state,
      { payload: changes }: PayloadAction<Partial<Draft> & { id: string }>,
    ) {
      if (changes.id in state.drafts) {
        Object.assign(state.drafts[changes.id], changes);
      }
    },
    queueDraft(state, { payload: draftId }: PayloadAction<string>) {
      const draft: Draft | undefined = state.drafts[draftId];
      if (draft?.status === 'editing') {
        draft.status = 'queued';
        delete draft.refusal;
      }
    },
    removeDraft(state, { payload: draftId }: PayloadAction<string>) {
      delete state.drafts[draftId];
    },
    storeJob(state, { payload: job }: PayloadAction<Job>) {
      const storedJob: Job | undefined = state.jobs[job.id];
      if (!storedJob || job.revision > storedJob.revision) {
        state.jobs[job.id] = job;
      }
    },
    /** Closed jobs are kept until the next launch, so that a late response cannot reopen one. */
    forgetClosedJobs(state) {
      for (const job of Object.values(state.jobs).filter(({ open }) => !open)) {
        delete state.jobs[job.id];
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(
      replaceLibrary,
      (_, action) => action.payload.transcriptions,
    ),
});

export const {
  addDraft,
  changeDraft,
  forgetClosedJobs,
  queueDraft,
  removeDraft,
  storeJob,
} = transcriptionsSlice.actions;
