import type { PartName } from '../../score';

/** A half-open range of character offsets in the typed text. */
export interface TextRange {
  start: number;
  end: number;
}

/** Where one part's bar stands in the typed text. */
export interface BarLocation {
  partName: PartName;
  barNumber: number;
  range: TextRange;
}

export type WholeTextCode = 'textTooLong' | 'tooManyWords' | 'noNotes';

/** A mistake in typed solfa. The range is empty when it concerns the whole text. */
export type SolfaProblem =
  | { code: WholeTextCode; range: TextRange }
  | { code: 'unknownHeading'; range: TextRange; text: string }
  | (BarLocation & { code: 'unknownSymbol'; text: string })
  | (BarLocation & { code: 'partTooShort' })
  | (BarLocation & {
      code: 'wrongBarLength';
      pulseCount: number;
      expectedPulseCount: number;
    });
