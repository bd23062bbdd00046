import type { Key, PartName } from '../../music/score';
import type { SolfaNaming } from '../../music/solfa/naming';
import type { MeasureText } from '../fonts';

export const NOTATIONS = ['solfa', 'staff', 'both'] as const;
export type Notation = (typeof NOTATIONS)[number];

/** What to engrave, independent of the width of the page. */
export interface EngravingOptions {
  notation: Notation;
  naming: SolfaNaming;
  /** The parts to show. All are shown when it names none of the score's. */
  partNames: readonly PartName[];
  /** The zero-based verse that goes under the notes. */
  verseIndex: number;
  transposeSemitones: number;
  measureText: MeasureText;
  /** Returns a heading such as "Doh is G". */
  formatKeyHeading(key: Key): string;
}
