import type { SpelledPitch } from '../../../music/pitch';
import { NOTE_LETTERS } from '../../../music/score';
import { GLYPHS, type Glyph } from '../../glyphs';

/** Vertical positions on a staff count staff spaces down from its top line. */
export const MIDDLE_LINE = 2;
export const BOTTOM_LINE = 4;

export interface Clef {
  glyph: Glyph;
  glyphY: number;
  topLine: Pick<SpelledPitch, 'letter' | 'octave'>;
  /** How far below its treble position the key signature stands. */
  signatureShift: number;
}

export const CLEFS = {
  treble: {
    glyph: GLYPHS.gClef,
    glyphY: 3,
    topLine: { letter: 'F', octave: 5 },
    signatureShift: 0,
  },
  octaveTreble: {
    glyph: GLYPHS.gClef8vb,
    glyphY: 3,
    topLine: { letter: 'F', octave: 4 },
    signatureShift: 0,
  },
  bass: {
    glyph: GLYPHS.fClef,
    glyphY: 1,
    topLine: { letter: 'A', octave: 3 },
    signatureShift: 1,
  },
} satisfies Record<string, Clef>;

function getDiatonicStep({ letter, octave }: Clef['topLine']): number {
  return octave * NOTE_LETTERS.length + NOTE_LETTERS.indexOf(letter);
}

export function getStaffY(pitch: SpelledPitch, clef: Clef): number {
  return (getDiatonicStep(clef.topLine) - getDiatonicStep(pitch)) / 2;
}
