import { findFloorIndex } from '../collections';
import { findBarStartIndex } from '../notes';
import type { Score } from '../score';
import { getBarSpans } from '../time';
import { readSounds, type Sound } from './sounds';

/** The music from one bar line to the end. A reflow leaves the bars before it alone. */
export interface Passage {
  firstBarIndex: number;
  startTick: number;
  /** The sounds of each part. */
  lines: Sound[][];
}

/** Reads from the bar that contains `tick`, or from the first bar when it is negative. */
export function readPassage(score: Score, tick: number): Passage {
  const barSpans = getBarSpans(score);
  const firstBarIndex = findFloorIndex(barSpans, tick, span => span.startTick);
  const { bar, startTick } = barSpans[firstBarIndex];
  const lines = score.parts.map(({ notes }) =>
    readSounds(notes.slice(findBarStartIndex(notes, bar.number))),
  );
  return { firstBarIndex, startTick, lines };
}
