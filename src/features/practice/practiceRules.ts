import type { PartGains } from '../../audio/mixer';
import { isInBarRange, type BarRange } from '../../audio/schedule';
import { locateNote, type NotePosition } from '../../music/edits/position';
import type { Bar, Part, PartName, Score } from '../../music/score';

export const SPEEDS = [0.5, 0.75, 1];
export const LOOP_BAR_COUNTS = [2, 4, 8];

const CHOSEN_PART_GAIN = 1;
const OTHER_PART_GAIN = 0.25;

/** Returns the singer's remembered part, or the top part of a score that lacks it. */
export function getPracticePart({ parts }: Score, partName: PartName): Part {
  return parts.find(part => part.name === partName) ?? parts[0];
}

export function getPracticeGain(
  partName: PartName,
  chosenName: PartName,
): number {
  return partName === chosenName ? CHOSEN_PART_GAIN : OTHER_PART_GAIN;
}

export function getPracticeGains(
  { parts }: Score,
  chosenName: PartName,
): PartGains {
  return Object.fromEntries(
    parts.map(({ name }) => [name, getPracticeGain(name, chosenName)]),
  );
}

/** Returns `barCount` bars from `firstBar`, moved to fit the score. A pickup does not count as a bar. */
export function createLoop(
  bars: Bar[],
  firstBar: number,
  barCount: number,
): BarRange {
  const finalBar = bars[bars.length - 1].number;
  const lastBar = Math.min(Math.max(1, firstBar) + barCount - 1, finalBar);
  const latestFirstBar = Math.max(1, lastBar - barCount + 1);
  return {
    firstBar: Math.max(
      bars[0].number,
      Math.min(firstBar, latestFirstBar, finalBar),
    ),
    lastBar,
  };
}

/** Returns the first pitch that a part sings from `position`, within the loop if there is one. */
export function findFirstPitch(
  score: Score,
  position: NotePosition,
  loop?: BarRange,
): number | null {
  const { part, noteIndex } = locateNote(score, position);
  const firstNote = part.notes
    .slice(noteIndex)
    .find(
      ({ midiPitch, bar }) =>
        midiPitch !== null && (!loop || isInBarRange(bar, loop)),
    );
  return firstNote?.midiPitch ?? null;
}
