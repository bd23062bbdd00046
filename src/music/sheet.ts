import type { Score } from './score';

export const SHEET_FORMAT_VERSION = 1;
export const MAX_TRANSPOSE_SEMITONES = 6;

export type SheetSource =
  | 'mic'
  | 'upload'
  | 'link'
  | 'import'
  | 'typed'
  | 'hymn';

/** A score with the headings that are printed above it. */
export interface TitledScore extends Score {
  title: string;
  /** Name of the hymn tune, such as "Old Hundredth". */
  tune?: string;
  /** Poetic metre, such as "8.6.8.6". */
  metre?: string;
  /** Authors, composers and sources, one per line. */
  credits?: string[];
}

/** A score in a user's library. */
export interface Sheet extends TitledScore {
  formatVersion: number;
  /** A UUID, assigned by whichever side creates the sheet. */
  id: string;
  /** Absent until the sheet joins an account. */
  ownerId?: string;
  choirId?: string;
  source: SheetSource;
  sourceUrl?: string;
  excerptStartSec: number;
  excerptEndSec: number;
  /** The server holds a recording of the excerpt. */
  hasRecording?: boolean;
  /** Moves the staff and playback, never the solfa. */
  transposeSemitones: number;
  readOnly: boolean;
  /** ISO 8601 timestamp. */
  updatedAt: string;
  deleted: boolean;
}

/** A bundled, read-only hymn or hymn tune. */
export interface Hymn extends TitledScore {
  id: string;
  number: number;
  /** Empty for a tune without words. */
  firstLine: string;
  tune: string;
  metre: string;
  /** The text of every verse, with "\n" between lines. */
  words: string[];
  /** Semitone intervals between the melody's opening 16 notes. */
  pitchFingerprint: number[];
}
