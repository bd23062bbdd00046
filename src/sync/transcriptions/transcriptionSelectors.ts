import type { Job } from '../../api/endpoints.generated';
import type { Library } from '../library';
import type { Draft } from './draft';

export function selectDraft(
  library: Library,
  draftId: string,
): Draft | undefined {
  return library.transcriptions.drafts[draftId];
}

export function selectDraftOfJob(
  library: Library,
  jobId: string,
): Draft | undefined {
  return Object.values(library.transcriptions.drafts).find(
    draft => draft.jobId === jobId,
  );
}

export function selectJobWithHymnOffer(
  library: Library,
  sheetId: string,
): Job | undefined {
  return Object.values(library.transcriptions.jobs).find(
    job => job.sheetId === sheetId && job.open && job.hymnOffer,
  );
}
