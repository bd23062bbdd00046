import type { Key, Note } from '../../music/score';
import type { SolfaCell } from '../../music/solfa/cells';
import type { PulseMark } from '../../music/solfa/pulses';
import type { BarSpan } from '../../music/time';
import type { StaffNote } from './staff/staffNotes';

export type BarLine =
  | 'single'
  | 'double'
  | 'final'
  | 'repeatEnd'
  | 'repeatStart';

export interface SolfaEntry {
  cell: SolfaCell;
  note: Note;
  /** Its separator and bridge note, to the left of the column's x. */
  leftWidth: number;
  width: number;
}

export interface Word {
  /** The syllable with any trailing hyphen. */
  text: string;
  /** More than one only when a note carries a long text. */
  lines: string[];
  /** The word continues on a later note. */
  hasHyphen: boolean;
  /** How far the text starts to the left of the column's x. */
  leftWidth: number;
  width: number;
}

/**
 * Everything that is printed at one tick, in all parts. Its x is the left edge
 * of its noteheads and solfa letters. Columns do not depend on the page width.
 */
export interface Column {
  tick: number;
  barIndex: number;
  span: BarSpan;
  pulseMark: PulseMark;
  /** Ends what precedes the column. At a line break it stays on the earlier system. */
  closingLine: BarLine | null;
  startsRepeat: boolean;
  startsTextLine: boolean;
  startsRefrain: boolean;
  startsEnding: boolean;
  showsTimeSignature: boolean;
  /** Set where the key changes. */
  previousKey: Key | null;
  hasFermata: boolean;
  /** Indexed by shown part; sparse. */
  solfaEntries: (SolfaEntry | undefined)[];
  staffNotes: (StaffNote | undefined)[];
  /** Indexed by `WordLine.lineIndex`; sparse. */
  words: (Word | undefined)[];
  /** The main line's previous word is still being sung on this column's note. */
  extendsWord: boolean;
  /** Accidentals, separators and bridge notes, to the left of x. */
  contentLeftWidth: number;
  /** `contentLeftWidth` plus the marks and bar lines before it, inside a system. */
  leftWidth: number;
  rightWidth: number;
  /** The distance to the next column that its duration asks for. */
  idealWidth: number;
  /** The cost of starting a system here. */
  breakPenalty: number;
}

export function createColumn(
  barSpans: BarSpan[],
  barIndex: number,
  tick: number,
): Column {
  return {
    tick,
    barIndex,
    span: barSpans[barIndex],
    pulseMark: 'none',
    closingLine: null,
    startsRepeat: false,
    startsTextLine: false,
    startsRefrain: false,
    startsEnding: false,
    showsTimeSignature: false,
    previousKey: null,
    hasFermata: false,
    solfaEntries: [],
    staffNotes: [],
    words: [],
    extendsWord: false,
    contentLeftWidth: 0,
    leftWidth: 0,
    rightWidth: 0,
    idealWidth: 0,
    breakPenalty: 0,
  };
}

/** Returns the bar's column at `offsetTicks`, which it creates on first use. */
export type GetColumn = (offsetTicks: number) => Column;

export function reserveWidth(
  column: Column,
  leftWidth: number,
  rightWidth: number,
): void {
  column.contentLeftWidth = Math.max(column.contentLeftWidth, leftWidth);
  column.rightWidth = Math.max(column.rightWidth, rightWidth);
}

export function isBarStart(column: Column): boolean {
  return column.tick === column.span.startTick;
}
