import isEqual from 'fast-deep-equal';
import { getKeyFifths } from '../key';
import type { Key, Score } from '../score';

export const MIN_TEMPO_BPM = 20;
export const MAX_TEMPO_BPM = 400;
const ENHARMONIC_FIFTHS = 12;
const MAX_SIGNATURE_FIFTHS = 7;

export function setTempo<S extends Score>(score: S, tempoBpm: number): S {
  return {
    ...score,
    tempoBpm: Math.min(
      Math.max(Math.round(tempoBpm), MIN_TEMPO_BPM),
      MAX_TEMPO_BPM,
    ),
  };
}

/** Chooses F♯ or G♭, and the like, to suit the spelling of the source's notes. */
function getNearestFifths(key: Key, sourceFifths: number): number {
  const fifths = getKeyFifths(key);
  const nearest =
    fifths +
    ENHARMONIC_FIFTHS * Math.round((sourceFifths - fifths) / ENHARMONIC_FIFTHS);
  return Math.abs(nearest) <= MAX_SIGNATURE_FIFTHS ? nearest : fifths;
}

/** Names the same pitches from another doh, and records that the user chose it. */
export function changeDoh<S extends Score>(score: S, { tonic, mode }: Key): S {
  return {
    ...score,
    keyTonic: tonic,
    mode,
    keyFifths:
      score.keyFifths === undefined
        ? undefined
        : getNearestFifths({ tonic, mode }, score.keyFifths),
    keyConfirmed: true,
  };
}

/**
 * Takes the `parts` that were generated for `source`. Returns `score` itself
 * when its notes have changed since, because the parts would no longer fit.
 */
export function applyGeneratedParts<S extends Score>(
  score: S,
  source: Score,
  parts: Score['parts'],
): S {
  return isEqual(score.parts[0], source.parts[0]) ? { ...score, parts } : score;
}

/** A soprano that is left alone becomes the melody again. */
export function removeGeneratedParts<S extends Score>(score: S): S {
  const parts = score.parts.filter(
    (part, index) => index === 0 || !part.generated,
  );
  const [topPart] = parts;
  return {
    ...score,
    parts: parts.length === 1 ? [{ ...topPart, name: 'melody' }] : parts,
  };
}
