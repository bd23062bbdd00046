import { clamp } from '../../music/arithmetic';
import {
  MAX_EXCERPT_SEC,
  type DraftOptions,
} from '../../sync/transcriptions/draft';

const MIN_EXCERPT_SEC = 5;

export type ExcerptRange = Pick<
  DraftOptions,
  'excerptStartSec' | 'excerptEndSec'
>;

/** Moves the range, at the same length, so that it is centred on `centreSec`. */
export function centreRange(
  range: ExcerptRange,
  centreSec: number,
  durationSec: number,
): ExcerptRange {
  const lengthSec = range.excerptEndSec - range.excerptStartSec;
  const excerptStartSec = Math.ceil(
    clamp(centreSec - lengthSec / 2, 0, durationSec - lengthSec),
  );
  return { excerptStartSec, excerptEndSec: excerptStartSec + lengthSec };
}

/** The end follows when the range would become too long or too short. */
export function moveStart(
  range: ExcerptRange,
  offsetSec: number,
  durationSec: number,
): ExcerptRange {
  const maxStartSec = Math.max(0, durationSec - MIN_EXCERPT_SEC);
  const excerptStartSec = Math.floor(
    clamp(range.excerptStartSec + offsetSec, 0, maxStartSec),
  );
  const excerptEndSec = clamp(
    range.excerptEndSec,
    excerptStartSec + MIN_EXCERPT_SEC,
    excerptStartSec + MAX_EXCERPT_SEC,
  );
  return { excerptStartSec, excerptEndSec };
}

/** The start follows when the range would become too long or too short. */
export function moveEnd(
  range: ExcerptRange,
  offsetSec: number,
  durationSec: number,
): ExcerptRange {
  const maxEndSec = Math.max(MIN_EXCERPT_SEC, durationSec);
  const excerptEndSec = Math.ceil(
    clamp(range.excerptEndSec + offsetSec, MIN_EXCERPT_SEC, maxEndSec),
  );
  const excerptStartSec = clamp(
    range.excerptStartSec,
    excerptEndSec - MAX_EXCERPT_SEC,
    excerptEndSec - MIN_EXCERPT_SEC,
  );
  return { excerptStartSec, excerptEndSec };
}
