import { clamp } from '../../music/arithmetic';
import { isSameWrittenKey } from '../../music/key';
import type { Note } from '../../music/score';
import type { BarSpan } from '../../music/time';
import type { LayoutContext, ScoreFormat } from './context';

/** Inclusive bar indices. It is empty when `first` exceeds `last`. */
export interface BarIndexRange {
  first: number;
  last: number;
}

const NO_BARS: BarIndexRange = { first: Infinity, last: -Infinity };
const ALL_BARS: BarIndexRange = { first: 0, last: Infinity };

function isSameFormat(a: ScoreFormat, b: ScoreFormat): boolean {
  return (
    a.options === b.options &&
    a.groups.length === b.groups.length &&
    a.groups.every(
      ({ clef, partNames }, index) =>
        clef === b.groups[index].clef &&
        partNames.join() === b.groups[index].partNames.join(),
    )
  );
}

function isSameSpan(a: BarSpan, b: BarSpan | undefined): boolean {
  return (
    a.bar === b?.bar &&
    a.timeSig === b.timeSig &&
    isSameWrittenKey(a.key, b.key)
  );
}

/** A changed bar moves every later tick, and can turn the bar before it into a pickup. */
function findChangedSpans(before: BarSpan[], after: BarSpan[]): BarIndexRange {
  let index = 0;
  while (index < after.length && isSameSpan(after[index], before[index])) {
    index++;
  }
  const isUnchanged = index === after.length && index === before.length;
  return isUnchanged ? NO_BARS : { first: index - 1, last: Infinity };
}

/**
 * Walks outwards from the unchanged note at `startIndex` to the second pitch on
 * that side. Names, ties, slurs and bridge notes depend on nothing further away.
 */
function findContextEnd(notes: Note[], startIndex: number, step: number): Note {
  let index = clamp(startIndex, 0, notes.length - 1);
  let firstPitch: number | null = null;
  for (; notes[index + step]; index += step) {
    const { midiPitch } = notes[index];
    firstPitch ??= midiPitch;
    if (midiPitch !== null && midiPitch !== firstPitch) {
      break;
    }
  }
  return notes[index];
}

function findChangedNotes(before: Note[], after: Note[]): BarIndexRange {
  if (before === after) {
    return NO_BARS;
  }
  let start = 0;
  while (start < after.length && before[start] === after[start]) {
    start++;
  }
  const lengthChange = after.length - before.length;
  let end = after.length;
  while (end > start && before[end - 1 - lengthChange] === after[end - 1]) {
    end--;
  }
  return {
    first: findContextEnd(after, start - 1, -1).bar - after[0].bar,
    last: findContextEnd(after, end, 1).bar - after[0].bar,
  };
}

/** A syllable anywhere in a line can decide whether the refrain starts with that line. */
function findMovedRefrain(
  before: LayoutContext,
  after: LayoutContext,
): BarIndexRange {
  if (before.refrainStart === after.refrainStart) {
    return NO_BARS;
  }
  const barIndices = [before, after].flatMap(({ refrainStart, barSpans }) =>
    refrainStart ? refrainStart.bar - barSpans[0].bar.number : [],
  );
  return { first: Math.min(...barIndices), last: Math.max(...barIndices) };
}

/** Returns the bars whose columns may differ, by comparing object identities. */
export function findChangedBars(
  before: LayoutContext,
  after: LayoutContext,
): BarIndexRange {
  if (!isSameFormat(before.format, after.format)) {
    return ALL_BARS;
  }
  const ranges = [
    findChangedSpans(before.barSpans, after.barSpans),
    findMovedRefrain(before, after),
    findChangedNotes(before.lyricPart.notes, after.lyricPart.notes),
    ...after.rows.map(({ part }, index) =>
      findChangedNotes(before.rows[index].part.notes, part.notes),
    ),
  ];
  return {
    first: Math.min(...ranges.map(range => range.first)),
    last: Math.max(...ranges.map(range => range.last)),
  };
}
