import type { PartName } from '../../score';

/** A half-open range of character offsets in the typed text. */
export interface TextRange {
  start: number;
  end: number;
}

export interface BarLocation {
  partName: PartName;
  barNumber: number;
}

/** A mistake in typed solfa, with the text that holds it. */
export type SolfaProblem = { range: TextRange } & (
  | { code: 'textTooLong' }
  | { code: 'noNotes' }
  | { code: 'unknownHeading'; text: string }
  | (BarLocation & { code: 'unknownSymbol'; text: string })
  | (BarLocation & { code: 'partTooShort' })
  | (BarLocation & {
      code: 'wrongBarLength';
      pulseCount: number;
      expectedPulseCount: number;
    })
);
