import isEqual from 'fast-deep-equal';
import { getKeyFifths, MAX_KEY_FIFTHS } from '../key';
import { ENHARMONIC_FIFTHS } from '../pitch';
import type { Key, Score } from '../score';
import { clampTempo } from '../time';

export function setTempo<S extends Score>(score: S, tempoBpm: number): S {
  return { ...score, tempoBpm: clampTempo(tempoBpm) };
}

/** Chooses F♯ or G♭, and the like, to suit the spelling of the source's notes. */
function getNearestFifths(key: Key, sourceFifths: number): number {
  const fifths = getKeyFifths(key);
  const nearest =
    fifths +
    ENHARMONIC_FIFTHS * Math.round((sourceFifths - fifths) / ENHARMONIC_FIFTHS);
  return Math.abs(nearest) <= MAX_KEY_FIFTHS ? nearest : fifths;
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
