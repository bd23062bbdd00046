import type { Drawing, TextCommand } from '../drawing';
import type { MeasureText } from '../fonts';
import { ACCIDENTAL_GLYPHS, type Glyph } from '../glyphs';

/** In ems. */
const ACCIDENTAL_SCALE = 0.31;
const ACCIDENTAL_GAP = 0.06;

/** The text faces have no accidentals, and Bravura's must be raised to stand beside a capital. */
const TEXT_ACCIDENTALS: Record<
  string,
  { glyph: Glyph; riseEms: number } | undefined
> = {
  '♭': { glyph: ACCIDENTAL_GLYPHS[-1], riseEms: 0.22 },
  '♯': { glyph: ACCIDENTAL_GLYPHS[1], riseEms: 0.4 },
};

/** Draws a line that may name a key, such as "Doh is E♭", and returns its right edge. */
export function drawHeadingText(
  drawing: Drawing,
  { text, font, x: leftX, y, role }: Omit<TextCommand, 'kind'>,
  measureText: MeasureText,
): number {
  const staffSpace = ACCIDENTAL_SCALE * font.size;
  let x = leftX;
  for (const run of text.split(/([♭♯])/).filter(Boolean)) {
    const accidental = TEXT_ACCIDENTALS[run[0]];
    if (accidental) {
      const { glyph, riseEms } = accidental;
      x += ACCIDENTAL_GAP * font.size;
      drawing.addGlyph(glyph, staffSpace, x, y - riseEms * font.size, role);
      x += glyph.width * staffSpace;
    } else {
      drawing.addText(run, font, x, y, role);
      x += measureText(run, font);
    }
  }
  return x;
}
