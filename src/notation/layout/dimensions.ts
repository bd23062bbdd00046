/** Sizes shared by the engravers, in layout units: points on a phone at normal zoom. */
import type { TextFont } from '../fonts';

export const STAFF_SPACE = 7.5;
export const STAFF_HEIGHT = 4 * STAFF_SPACE;
export const SOLFA_ROW_HEIGHT = 26;
export const WORD_LINE_HEIGHT = 18;

/** From a column's x to the middle of its notehead or solfa letter. */
export const NOTE_CENTER_OFFSET = 4.8;
/** From a pulse mark or bar line to what follows it. */
export const MARK_GAP = 4.5;
/** From a column's contents to the next mark or note. */
export const COLUMN_GAP = 3.5;

export const SOLFA_FONT: TextFont = { name: 'serif', size: 16.5 };
export const HEADING_FONT: TextFont = { name: 'serif', size: 16 };
export const WORD_FONT: TextFont = { name: 'sans', size: 12.5 };
export const SMALL_FONT: TextFont = { name: 'sans', size: 10.5 };
