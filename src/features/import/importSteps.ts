import { ImportError } from '../../music/importers/importError';
import {
  parseScoreFile,
  unpackScoreFile,
  type ScoreFile,
} from '../../music/importers/importScore';
import { IMPORT_LIMITS } from '../../music/importers/limits';
import type { ParsedScore } from '../../music/importers/parsedScore';
import type { ImportResult } from '../../music/importers/reduction/reduceScore';
import type { Files } from '../../services/files';
import type { ExternalFile, PickedFile, Pickers } from '../../services/pickers';

/** Parsing gives way to rendering and touches after this long. */
const TIME_SLICE_MS = 40;

/** Shows the picker unless `openedFile` is given. Returns undefined when the user dismisses it. */
export async function pickScoreFile(
  pickers: Pickers,
  openedFile?: ExternalFile,
): Promise<PickedFile | undefined> {
  const { maximum } = IMPORT_LIMITS.fileTooLarge;
  const result = openedFile
    ? await pickers.receiveFile(openedFile, maximum)
    : await pickers.pickDocument('any', maximum);
  if (result.status === 'tooLarge') {
    throw new ImportError(
      'fileTooLarge',
      `picked file exceeds ${maximum} bytes`,
    );
  }
  return result.status === 'picked' ? result.file : undefined;
}

/** Reads and unpacks a picked file, and deletes the picker's copy. */
export async function loadScoreFile(
  files: Files,
  { name, path }: PickedFile,
): Promise<ScoreFile> {
  const bytes = await files
    .readFile(path)
    .finally(() => files.deletePath(path));
  return unpackScoreFile({ name, bytes });
}

/** Parses without blocking the interface. Returns undefined once `signal` is aborted. */
export async function parseInTimeSlices(
  file: ScoreFile,
  tuneIndex: number,
  signal: AbortSignal,
  onProgress?: (fraction: number) => void,
): Promise<ParsedScore | undefined> {
  const work = parseScoreFile(file, tuneIndex);
  let progress = 0;
  let sliceEndMs = 0;
  while (!signal.aborted) {
    if (Date.now() >= sliceEndMs) {
      onProgress?.(progress);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceEndMs = Date.now() + TIME_SLICE_MS;
    } else {
      const step = work.next();
      if (step.done) {
        return step.value;
      }
      progress = step.value;
    }
  }
  return undefined;
}

/** A file that comes across whole opens at once. */
export function needsReview(result: ImportResult): boolean {
  return result.warnings.length > 0 || result.omittedTracks.length > 0;
}
