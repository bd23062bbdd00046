import type { Note, PartName, Score } from '../score';
import { convertBeatsToTicks } from '../time';

const PITCH_NAMES = 'C C# D Eb E F F# G G# A Bb B'.split(' ');

function formatLength(durationBeats: number): string {
  let divisor = 1;
  while (
    convertBeatsToTicks(durationBeats * divisor) % convertBeatsToTicks(1)
  ) {
    divisor += 1;
  }
  const factor = Math.round(durationBeats * divisor);
  return (factor > 1 ? `*${factor}` : '') + (divisor > 1 ? `/${divisor}` : '');
}

function formatNote(note: Note): string {
  return [
    note.midiPitch === null
      ? 'R'
      : PITCH_NAMES[note.midiPitch % 12] +
        (Math.floor(note.midiPitch / 12) - 1),
    formatLength(note.durationBeats),
    note.tie ? '~' : '',
    note.slur ? '_' : '',
    note.fermata ? '^' : '',
    note.lineEnd ? ';' : '',
    note.syllable ? `=${note.syllable}` : '',
  ].join('');
}

/** Writes a part in the notation of `buildScore`, with "|" between bars. */
export function formatPart(score: Score, partName?: PartName): string {
  const part =
    score.parts.find(({ name }) => name === partName) ?? score.parts[0];
  return score.bars
    .map(bar =>
      part.notes
        .filter(note => note.bar === bar.number)
        .map(formatNote)
        .join(' '),
    )
    .join(' | ');
}
