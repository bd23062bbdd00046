import { getSignatureAlteration } from '../../../music/spelling';
import { ACCIDENTAL_GLYPHS } from '../../glyphs';
import type { StaffNote } from './staffNotes';

/** Applies the bar rule to one bar of one staff: an accidental holds for its line or space. */
export class BarAccidentals {
  /** By staff y. `ambiguous` makes the next note there state its accidental. */
  private readonly alterations = new Map<number, number | 'ambiguous'>();

  constructor(private readonly keyFifths: number) {}

  /** Notes must be given in time order. */
  addNote(staffNote: StaffNote): void {
    const { pitch, y, isTiedFromPrevious } = staffNote;
    if (!pitch) {
      return;
    }
    const current =
      this.alterations.get(y) ??
      getSignatureAlteration(pitch.letter, this.keyFifths);
    if (pitch.alteration === current) {
      return;
    }
    if (isTiedFromPrevious) {
      this.alterations.set(y, 'ambiguous');
    } else {
      staffNote.accidental = {
        glyph: ACCIDENTAL_GLYPHS[pitch.alteration],
        x: 0,
      };
      this.alterations.set(y, pitch.alteration);
    }
  }

  /** The rest of the bar may be on another system, out of sight of earlier accidentals. */
  startTextLine(): void {
    this.alterations.forEach((_, y) => this.alterations.set(y, 'ambiguous'));
  }
}
