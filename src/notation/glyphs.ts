/** A SMuFL glyph with Bravura's bounds, in staff spaces from its origin. */
export interface Glyph {
  character: string;
  width: number;
  ascent: number;
  descent: number;
}

/** A SMuFL font's em is the height of a five-line staff. */
export const STAFF_SPACES_PER_EM = 4;

function defineGlyph(
  codePoint: number,
  width: number,
  ascent: number,
  descent: number,
): Glyph {
  return { character: String.fromCharCode(codePoint), width, ascent, descent };
}

export const GLYPHS = {
  gClef: defineGlyph(0xe050, 2.68, 4.39, 2.63),
  gClef8vb: defineGlyph(0xe052, 2.68, 4.39, 3.51),
  fClef: defineGlyph(0xe062, 2.74, 1.05, 2.54),
  noteheadDoubleWhole: defineGlyph(0xe0a0, 2.4, 0.62, 0.62),
  noteheadWhole: defineGlyph(0xe0a2, 1.69, 0.5, 0.5),
  noteheadHalf: defineGlyph(0xe0a3, 1.18, 0.5, 0.5),
  noteheadBlack: defineGlyph(0xe0a4, 1.18, 0.5, 0.5),
  augmentationDot: defineGlyph(0xe1e7, 0.4, 0.2, 0.2),
  fermataAbove: defineGlyph(0xe4c0, 2.42, 1.32, 0),
  fermataBelow: defineGlyph(0xe4c1, 2.42, 0, 1.33),
  segno: defineGlyph(0xe047, 2.2, 3.04, 0.11),
};

/** By alteration in semitones. */
export const ACCIDENTAL_GLYPHS: Record<number, Glyph> = {
  [-2]: defineGlyph(0xe264, 1.65, 1.75, 0.7),
  [-1]: defineGlyph(0xe260, 0.9, 1.76, 0.7),
  0: defineGlyph(0xe261, 0.67, 1.36, 1.34),
  1: defineGlyph(0xe262, 1, 1.4, 1.39),
  2: defineGlyph(0xe263, 1, 0.51, 0.5),
};

/** By `NoteValue.flagLevel`. */
export const REST_GLYPHS: Record<number, Glyph> = {
  [-3]: defineGlyph(0xe4e2, 0.5, 1, 0),
  [-2]: defineGlyph(0xe4e3, 1.13, 0.04, 0.54),
  [-1]: defineGlyph(0xe4e4, 1.13, 0.57, 0.01),
  0: defineGlyph(0xe4e5, 1.08, 1.49, 1.5),
  1: defineGlyph(0xe4e6, 1, 0.7, 1),
  2: defineGlyph(0xe4e7, 1.28, 0.72, 2),
  3: defineGlyph(0xe4e8, 1.45, 1.7, 2),
  4: defineGlyph(0xe4e9, 1.7, 1.72, 3.01),
};

/** By flag count. */
export const UP_FLAG_GLYPHS: Record<number, Glyph> = {
  1: defineGlyph(0xe240, 1.06, 0.04, 3.24),
  2: defineGlyph(0xe242, 1.12, 0.01, 3.25),
  3: defineGlyph(0xe244, 1.05, 0.6, 3.25),
  4: defineGlyph(0xe246, 1.05, 1.39, 3.25),
};

export const DOWN_FLAG_GLYPHS: Record<number, Glyph> = {
  1: defineGlyph(0xe241, 1.22, 3.23, 0.06),
  2: defineGlyph(0xe243, 1.17, 3.25, 0.04),
  3: defineGlyph(0xe245, 1.1, 3.25, 0.69),
  4: defineGlyph(0xe247, 1.1, 3.25, 1.5),
};

export function getTimeSignatureGlyphs(number: number): Glyph[] {
  return Array.from(String(number), digit =>
    defineGlyph(0xe080 + Number(digit), digit === '1' ? 1.34 : 1.8, 1, 1),
  );
}

export function getTupletGlyphs(number: number): Glyph[] {
  return Array.from(String(number), digit =>
    defineGlyph(0xe880 + Number(digit), 1.25, 1.5, 0),
  );
}
