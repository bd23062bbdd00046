import { getOpeningKey, transposeKey } from '../key';
import type { Score } from '../score';
import { spellNote } from '../spelling';
import { getBarSpans, getNoteBarSpan } from '../time';

/** Applies a sheet's transposition to its keys and notes, since files have no such setting. */
export function transposeScore<S extends Score>(
  score: S,
  semitones: number,
): S {
  if (semitones === 0) {
    return score;
  }
  const barSpans = getBarSpans(score);
  return {
    ...score,
    keyTonic: transposeKey(getOpeningKey(score), semitones).tonic,
    keyFifths: undefined,
    bars: score.bars.map(bar =>
      bar.key ? { ...bar, key: transposeKey(bar.key, semitones) } : bar,
    ),
    parts: score.parts.map(part => ({
      ...part,
      notes: part.notes.map((note, index) => {
        const { key } = getNoteBarSpan(barSpans, note);
        return {
          ...note,
          midiPitch:
            note.midiPitch === null ? null : note.midiPitch + semitones,
          spelling:
            note.spelling &&
            spellNote(part.notes, index, key, semitones)?.letter,
        };
      }),
    })),
  };
}
