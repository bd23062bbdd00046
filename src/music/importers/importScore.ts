import { parseAbcTune } from './abc/parseAbcTune';
import { readAbcTunes } from './abc/tunes';
import { assertWithinLimit } from './limits';
import { reduceScore, type ImportResult } from './reduction/reduceScore';

export interface ScoreFile {
  name: string;
  bytes: Uint8Array;
  /** Used for text that has no byte-order mark and declares no encoding. Defaults to UTF-8. */
  encoding?: string;
}

export function importScore(
  file: ScoreFile,
  {
    tuneIndex = 0,
    trackIndexes,
  }: { tuneIndex?: number; trackIndexes?: number[] } = {},
): ImportResult {
  assertWithinLimit('fileTooLarge', file.bytes.length);
  return reduceScore(
    parseAbcTune(readAbcTunes(file.bytes, file.encoding)[tuneIndex]),
    trackIndexes,
  );
}
