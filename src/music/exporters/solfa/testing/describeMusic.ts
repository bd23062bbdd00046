import { sumBy } from '../../../arithmetic';
import { getKeyFifths } from '../../../key';
import type { Part, Score } from '../../../score';
import {
  convertBeatsToTicks,
  getBarSpans,
  getNoteStartTick,
  type BarSpan,
} from '../../../time';

/** One string per sound, so that it does not matter how ties divide it. */
function describeSounds({ notes }: Part, barSpans: BarSpan[]): string[] {
  return notes.flatMap((note, index) => {
    if (note.midiPitch === null || notes[index - 1]?.tie) {
      return [];
    }
    const endIndex = notes.findIndex((next, at) => at >= index && !next.tie);
    const tied = notes.slice(index, endIndex + 1);
    const beats = sumBy(tied, next => next.durationBeats);
    const isSlurred = notes[endIndex].slur && notes[endIndex + 1]?.midiPitch;
    return [
      `${note.midiPitch} at ${getNoteStartTick(barSpans, note)}`,
      ` for ${convertBeatsToTicks(beats)}`,
      isSlurred ? ' slur' : '',
      tied.some(next => next.fermata) ? ' fermata' : '',
    ].join('');
  });
}

/** Returns what two scores of the same music have in common. */
export function describeMusic(score: Score): object {
  const barSpans = getBarSpans(score);
  return {
    tempoBpm: score.tempoBpm,
    bars: barSpans.map(({ bar, timeSig, key }) => ({
      ...bar,
      timeSig,
      key: [getKeyFifths(key), key.mode],
    })),
    parts: score.parts.map(part => [part.name, describeSounds(part, barSpans)]),
  };
}
