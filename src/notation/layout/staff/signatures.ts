import { sumBy } from '../../../music/arithmetic';
import { getKeyFifths, transposeKey } from '../../../music/key';
import { parseTimeSignature } from '../../../music/time';
import { PRIMARY, type Drawing } from '../../drawing';
import {
  ACCIDENTAL_GLYPHS,
  getTimeSignatureGlyphs,
  type Glyph,
} from '../../glyphs';
import type { Column } from '../column';
import type { ScoreFormat } from '../context';
import { STAFF_SPACE } from '../dimensions';
import type { Clef } from './clefs';

/** Where staves start when a bracket joins them. */
export const BRACKETED_STAFF_X = 5.5;

const CLEF_GAP = 3;
const CLEF_WIDTH = 3.15 * STAFF_SPACE;
const SIGNATURE_STEP = 1.05 * STAFF_SPACE;
const HEADER_GAP = 3.5;
/** A first note without a mark before it needs more room, or it would seem to own the last sharp. */
const BARE_NOTE_GAP = 7;

/** Treble-clef positions, in signature order. */
const SHARP_YS = [0, 1.5, -0.5, 1, 2.5, 0.5, 2];
const FLAT_YS = [2, 0.5, 2.5, 1, 3, 1.5, 3.5];

interface KeySignature {
  glyph: Glyph;
  ys: number[];
}

/** A change to C major or A minor shows naturals that cancel the old signature. */
function getKeySignature(column: Column, format: ScoreFormat): KeySignature {
  const { transposeSemitones } = format.options;
  const fifths = getKeyFifths(
    transposeKey(column.span.key, transposeSemitones),
  );
  const shownFifths =
    fifths === 0 && column.previousKey
      ? getKeyFifths(transposeKey(column.previousKey, transposeSemitones))
      : fifths;
  return {
    glyph: ACCIDENTAL_GLYPHS[Math.sign(fifths)],
    ys: (shownFifths > 0 ? SHARP_YS : FLAT_YS).slice(0, Math.abs(shownFifths)),
  };
}

export function getStaffX({ groups }: ScoreFormat): number {
  return groups.length > 1 ? BRACKETED_STAFF_X : 0;
}

/** Returns the width of the clef and key signature of a system that starts at `column`. */
export function getStaffHeaderWidth(
  column: Column,
  format: ScoreFormat,
): number {
  const isBare =
    !format.hasSolfa && !column.showsTimeSignature && !column.startsRepeat;
  return (
    getStaffX(format) +
    CLEF_GAP +
    CLEF_WIDTH +
    getKeySignature(column, format).ys.length * SIGNATURE_STEP +
    HEADER_GAP +
    (isBare ? BARE_NOTE_GAP : 0)
  );
}

export function drawStaffHeader(
  drawing: Drawing,
  column: Column,
  format: ScoreFormat,
  clef: Clef,
  staffTop: number,
): void {
  const clefX = getStaffX(format) + CLEF_GAP;
  const clefY = staffTop + clef.glyphY * STAFF_SPACE;
  drawing.addGlyph(clef.glyph, STAFF_SPACE, clefX, clefY, PRIMARY);
  const { glyph, ys } = getKeySignature(column, format);
  ys.forEach((trebleY, index) => {
    const x = clefX + CLEF_WIDTH + index * SIGNATURE_STEP;
    const y = staffTop + (trebleY + clef.signatureShift) * STAFF_SPACE;
    drawing.addGlyph(glyph, STAFF_SPACE, x, y, PRIMARY);
  });
}

export function getDigitsWidth(digits: Glyph[], staffSpace: number): number {
  return sumBy(digits, digit => digit.width * staffSpace);
}

export function drawDigits(
  drawing: Drawing,
  digits: Glyph[],
  staffSpace: number,
  centerX: number,
  y: number,
): void {
  let x = centerX - getDigitsWidth(digits, staffSpace) / 2;
  for (const digit of digits) {
    drawing.addGlyph(digit, staffSpace, x, y, PRIMARY);
    x += digit.width * staffSpace;
  }
}

function getTimeSignatureRows(timeSig: string): Glyph[][] {
  const { numerator, denominator } = parseTimeSignature(timeSig);
  return [numerator, denominator].map(getTimeSignatureGlyphs);
}

export function getTimeSignatureWidth(timeSig: string): number {
  return Math.max(
    ...getTimeSignatureRows(timeSig).map(row =>
      getDigitsWidth(row, STAFF_SPACE),
    ),
  );
}

export function drawTimeSignature(
  drawing: Drawing,
  timeSig: string,
  leftX: number,
  staffTop: number,
): void {
  const centerX = leftX + getTimeSignatureWidth(timeSig) / 2;
  getTimeSignatureRows(timeSig).forEach((digits, row) => {
    const y = staffTop + (1 + 2 * row) * STAFF_SPACE;
    drawDigits(drawing, digits, STAFF_SPACE, centerX, y);
  });
}
