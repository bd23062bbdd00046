import type {
  Account,
  Allowance,
  JobSource,
  NewJob,
} from '../../api/endpoints.generated';
import type { AppErrorCode } from '../../api/errors';
import { hyphenateText } from '../../music/lyrics/verseSyntax';
import type { Files } from '../../services/files';

export const MAX_EXCERPT_SEC = 180;

/** What the user chooses before a transcription. */
export interface DraftOptions {
  title: string;
  words: string;
  lyricsLang: string;
  excerptStartSec: number;
  excerptEndSec: number;
  separateParts: boolean;
  forChoir: boolean;
}

export interface DraftMedia {
  source: JobSource;
  /** A draft has either a file, at `getDraftPath`, or a link. */
  fileName?: string;
  sourceUrl?: string;
  /** Null when the file or site does not state it. */
  durationSec: number | null;
  /** The size of a picked file. */
  byteCount?: number;
  /** A take's loudness over time, each from 0 to 1. */
  levels?: number[];
}

/** A recording, file or link that is kept on the device until its job has succeeded. */
export interface Draft extends DraftOptions, DraftMedia {
  id: string;
  /** Also the upload's `mediaKey`. Retries reuse it, so the server creates one job. */
  jobId: string;
  status: 'editing' | 'queued' | 'sent';
  uploadedFraction: number;
  /** Why the draft was taken out of the queue. */
  refusal?: AppErrorCode;
  createdAt: string;
}

export function getDraftPath(files: Files, fileName: string): string {
  return `${files.documentDirectory}/drafts/${fileName}`;
}

export function createJobRequest(draft: Draft): NewJob {
  return {
    id: draft.jobId,
    source: draft.source,
    sourceUrl: draft.sourceUrl,
    mediaKey: draft.fileName ? draft.jobId : undefined,
    title: draft.title.trim(),
    excerptStartSec: draft.excerptStartSec,
    excerptEndSec: draft.excerptEndSec,
    separateParts: draft.separateParts,
    forChoir: draft.forChoir,
    words: hyphenateText(draft.words.trim(), draft.lyricsLang),
    lyricsLang: draft.lyricsLang,
  };
}

export type JobKind = Pick<Draft, 'source' | 'forChoir'>;

/** Returns how the server would charge such a job, or why it would refuse it. */
export function getAllowance(
  { allowances }: Account,
  { source, forChoir }: JobKind,
): Allowance {
  if (source === 'link') {
    return forChoir ? allowances.choirLink : allowances.link;
  }
  return forChoir ? allowances.choirRecording : allowances.recording;
}
