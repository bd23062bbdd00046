import { getMidiPitch } from '../../pitch';
import { assertValidPitch, type ParsedNote } from '../parsedScore';
import type { PitchOffsets } from './fields';
import type { LetterAlterations } from './keyField';
import type { AbcPitch } from './tokens';

/** Turns one voice's written notes into sounding pitches. */
export class PitchResolver {
  private keyAlterations: LetterAlterations = {};
  private offsets: PitchOffsets = {};
  /** Accidentals in the current bar, by the MIDI pitch of the natural note. */
  private readonly barAlterations = new Map<number, number>();

  get offsetSemitones(): number {
    const { clef = 0, octave = 0, transpose = 0 } = this.offsets;
    // Files for players that ignore octave clefs repeat the octave as a transposition.
    return (
      octave + (clef === transpose || clef === octave ? 0 : clef) + transpose
    );
  }

  setKey(alterations: LetterAlterations): void {
    this.keyAlterations = alterations;
    this.clearAccidentals();
  }

  setOffsets(offsets: PitchOffsets): void {
    this.offsets = { ...this.offsets, ...offsets };
  }

  clearAccidentals(): void {
    this.barAlterations.clear();
  }

  /** A tie from `previousChord` carries its accidental over a bar line. */
  resolvePitch(
    { letter, octave, alteration }: AbcPitch,
    previousChord: ParsedNote[],
  ): number {
    const naturalPitch =
      getMidiPitch({ letter, octave, alteration: 0 }) + this.offsetSemitones;
    if (alteration === undefined) {
      const tiedNote = previousChord.find(
        note =>
          note.tie &&
          note.spelling === letter &&
          Math.abs(note.midiPitch - naturalPitch) <= 2,
      );
      if (tiedNote) {
        return tiedNote.midiPitch;
      }
    } else {
      this.barAlterations.set(naturalPitch, alteration);
    }
    const midiPitch =
      naturalPitch +
      (this.barAlterations.get(naturalPitch) ??
        this.keyAlterations[letter] ??
        0);
    assertValidPitch(midiPitch);
    return midiPitch;
  }
}
