/** Turns durations into written note values. Ticks count from the start of a full bar. */
import { getGreatestCommonDivisor } from './arithmetic';
import type { Metre } from './metre';
import { TICKS_PER_QUARTER } from './time';

export interface NoteValue {
  /** 0 is a quarter note. Each level up adds a flag, and each level down doubles the length. */
  flagLevel: number;
  isDotted: boolean;
  ticks: number;
}

export interface Tuplet {
  /** 3 for a triplet. */
  number: number;
  startTicks: number;
  endTicks: number;
}

export interface WrittenDuration {
  startTicks: number;
  value: NoteValue;
  tuplet: Tuplet | null;
}

/** Every position outside a tuplet is a multiple of a 128th note. */
const BINARY_GRID_TICKS = TICKS_PER_QUARTER / 32;

export const WHOLE_NOTE: NoteValue = {
  flagLevel: -2,
  isDotted: false,
  ticks: 4 * TICKS_PER_QUARTER,
};

/** From the dotted breve down to the 64th note. */
const NOTE_VALUES: NoteValue[] = [-3, -2, -1, 0, 1, 2, 3, 4].flatMap(
  flagLevel => {
    const ticks = TICKS_PER_QUARTER / 2 ** flagLevel;
    return [
      { flagLevel, isDotted: true, ticks: ticks * 1.5 },
      { flagLevel, isDotted: false, ticks },
    ];
  },
);
const SHORTEST_VALUE = NOTE_VALUES[NOTE_VALUES.length - 1];

function getTupletNumber(boundaries: number[]): number {
  return (
    BINARY_GRID_TICKS /
    boundaries.reduce(getGreatestCommonDivisor, BINARY_GRID_TICKS)
  );
}

/** A run that one tuplet divides evenly keeps it; any other gets one per quarter note. */
function getRunTuplets(boundaries: number[]): Tuplet[] {
  const startTicks = boundaries[0];
  const endTicks = boundaries[boundaries.length - 1];
  const number = getTupletNumber(boundaries);
  const stepTicks = (endTicks - startTicks) / number;
  if (boundaries.every(ticks => (ticks - startTicks) % stepTicks === 0)) {
    return [{ number, startTicks, endTicks }];
  }
  const tuplets: Tuplet[] = [];
  for (let from = startTicks; from < endTicks; ) {
    const nextQuarter = from - (from % TICKS_PER_QUARTER) + TICKS_PER_QUARTER;
    const span = {
      startTicks: from,
      endTicks: Math.min(nextQuarter, endTicks),
    };
    const inner = boundaries.filter(
      ticks => ticks >= span.startTicks && ticks <= span.endTicks,
    );
    tuplets.push({ number: getTupletNumber(inner), ...span });
    from = span.endTicks;
  }
  return tuplets.filter(tuplet => tuplet.number > 1);
}

function isOnBinaryGrid(ticks: number): boolean {
  return ticks % BINARY_GRID_TICKS === 0;
}

/** `boundaries` holds the start of each note in a bar, then the end of the bar. */
export function findTuplets(boundaries: number[]): Tuplet[] {
  const tuplets: Tuplet[] = [];
  if (boundaries.every(isOnBinaryGrid)) {
    return tuplets;
  }
  let runStart = 0;
  for (let index = 1; index < boundaries.length; index++) {
    if (isOnBinaryGrid(boundaries[index]) || index === boundaries.length - 1) {
      const run = boundaries.slice(runStart, index + 1);
      if (!run.every(isOnBinaryGrid)) {
        tuplets.push(...getRunTuplets(run));
      }
      runStart = index;
    }
  }
  return tuplets;
}

/** Whether `value` may be written at `startTicks` without hiding the beat. */
function showsBeat(
  value: NoteValue,
  startTicks: number,
  endTicks: number,
  { beatTicks, accentTicks, isCompound }: Metre,
  isRest: boolean,
): boolean {
  const ticksIntoBeat = startTicks % beatTicks;
  if (ticksIntoBeat + value.ticks <= beatTicks) {
    return true;
  }
  if (ticksIntoBeat === 0 && value.ticks % beatTicks === 0) {
    return (
      !isRest ||
      (startTicks % value.ticks === 0 && value.isDotted === isCompound)
    );
  }
  if (isRest || isCompound || startTicks + value.ticks < endTicks) {
    return false;
  }
  const crossesAccent = (startTicks % accentTicks) + value.ticks > accentTicks;
  const isSyncopation =
    ticksIntoBeat === beatTicks / 2 &&
    value.ticks % ticksIntoBeat === 0 &&
    value.ticks < 2 * beatTicks &&
    !crossesAccent;
  return ticksIntoBeat === 0 || isSyncopation;
}

/** Returns the number of plain notes whose time the tuplet takes: 2 for a triplet. */
export function getNormalNoteCount(tuplet: Tuplet): number {
  return 2 ** Math.floor(Math.log2(tuplet.number));
}

/** Splits a note or rest into the values that are tied together to write it. */
export function splitDuration(
  noteStartTicks: number,
  noteEndTicks: number,
  isRest: boolean,
  metre: Metre,
  tuplets: Tuplet[],
): WrittenDuration[] {
  const durations: WrittenDuration[] = [];
  let nextTicks = noteStartTicks;
  while (nextTicks < noteEndTicks) {
    const startTicks = nextTicks;
    const tuplet = tuplets.find(({ endTicks }) => endTicks > startTicks);
    if (tuplet && tuplet.startTicks <= startTicks) {
      const endTicks = Math.min(noteEndTicks, tuplet.endTicks);
      const ratio = tuplet.number / getNormalNoteCount(tuplet);
      const value =
        NOTE_VALUES.find(
          ({ ticks }) => ticks <= (endTicks - startTicks) * ratio,
        ) ?? SHORTEST_VALUE;
      durations.push({ startTicks, value, tuplet });
      nextTicks = Math.min(endTicks, startTicks + value.ticks / ratio);
    } else {
      const endTicks = Math.min(noteEndTicks, tuplet?.startTicks ?? Infinity);
      const value =
        NOTE_VALUES.find(
          candidate =>
            candidate.ticks <= endTicks - startTicks &&
            showsBeat(candidate, startTicks, endTicks, metre, isRest),
        ) ?? SHORTEST_VALUE;
      durations.push({ startTicks, value, tuplet: null });
      nextTicks = Math.min(endTicks, startTicks + value.ticks);
    }
  }
  return durations;
}
