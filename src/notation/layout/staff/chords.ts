/** Arranges the one or two notes that start together on a staff, so that nothing overlaps. */
import { GLYPHS } from '../../glyphs';
import { reserveWidth, type Column } from '../column';
import { STAFF_SPACE } from '../dimensions';
import { BOTTOM_LINE } from './clefs';
import type { StaffNote } from './staffNotes';
import { hasFlag, hasStem, STEM_THICKNESS } from './stems';

export const LEDGER_EXTENSION = 0.35;

const ACCIDENTAL_GAP = 0.2;
/** Accidentals closer than this vertically stand side by side. */
const ACCIDENTAL_HEIGHT = 3.2;
const VOICE_GAP = 0.25;
const DOT_GAP = 0.35;
const FLAG_WIDTH = 1.1;
const TIE_WIDTH = 1.2;
const NOTE_PADDING = 0.3;
const REST_CLEARANCE = 0.3;

/** Moves a rest by whole spaces, away from the middle and clear of the other voice's note. */
export function displaceRest(rest: StaffNote, other: StaffNote): void {
  const overlap = rest.isStemUp
    ? rest.y + rest.glyph.descent - (other.y - other.glyph.ascent)
    : other.y + other.glyph.descent - (rest.y - rest.glyph.ascent);
  const distance = Math.max(1, Math.ceil(overlap + REST_CLEARANCE));
  rest.y += rest.isStemUp ? -distance : distance;
  rest.stemEndY = rest.y;
  rest.isCentered = false;
}

/** Lets equal rests and unisons share a glyph, and moves aside notes that would touch. */
export function separateVoices(upper: StaffNote, lower: StaffNote): void {
  const looksAlike =
    upper.glyph === lower.glyph &&
    upper.value.isDotted === lower.value.isDotted;
  if (!upper.pitch || !lower.pitch) {
    lower.isShared =
      looksAlike &&
      upper.isCentered === lower.isCentered &&
      !upper.tuplet &&
      !lower.tuplet;
    if (!lower.isShared && !upper.pitch) {
      displaceRest(upper, lower);
    }
    if (!lower.isShared && !lower.pitch) {
      displaceRest(lower, upper);
    }
    return;
  }
  const distance = lower.y - upper.y;
  const isUnison =
    distance === 0 && upper.pitch.alteration === lower.pitch.alteration;
  if (isUnison && looksAlike && hasStem(upper)) {
    lower.isShared = true;
  } else if (distance <= 0) {
    upper.x = lower.glyph.width + VOICE_GAP;
  } else if (distance < 1) {
    lower.x = upper.glyph.width - (hasStem(upper) ? STEM_THICKNESS : 0);
  }
}

function hasLedgerLines({ y }: StaffNote): boolean {
  return y <= -1 || y >= BOTTOM_LINE + 1;
}

/** Places the accidentals, and returns how far the chord extends to the left. */
function placeAccidentals(chord: StaffNote[]): number {
  const headsX = chord.some(hasLedgerLines) ? -LEDGER_EXTENSION : 0;
  let leftX = headsX;
  for (const { accidental, y } of chord) {
    if (accidental) {
      const isStacked = Math.abs(y - chord[0].y) >= ACCIDENTAL_HEIGHT;
      accidental.x =
        (isStacked ? headsX : leftX) - ACCIDENTAL_GAP - accidental.glyph.width;
      leftX = Math.min(leftX, accidental.x);
    }
  }
  return -leftX;
}

/** Places the dots in spaces, and returns how far the chord extends to the right. */
function placeDots(chord: StaffNote[], sharesStaff: boolean): number {
  let headsRightX = 0;
  for (const staffNote of chord) {
    const flagWidth = staffNote.isStemUp && hasFlag(staffNote) ? FLAG_WIDTH : 0;
    headsRightX = Math.max(
      headsRightX,
      staffNote.x + staffNote.glyph.width + flagWidth,
    );
  }
  let rightX = headsRightX;
  for (const staffNote of chord) {
    if (staffNote.value.isDotted) {
      const lineShift = sharesStaff && !staffNote.isStemUp ? 0.5 : -0.5;
      staffNote.dotY =
        staffNote.y + (Number.isInteger(staffNote.y) ? lineShift : 0);
      staffNote.dotX = headsRightX + DOT_GAP;
      rightX = staffNote.dotX + GLYPHS.augmentationDot.width;
    }
  }
  return rightX;
}

export function reserveChordWidth(
  column: Column,
  chord: StaffNote[],
  sharesStaff: boolean,
): void {
  const isTied = chord.some(staffNote => staffNote.isTiedToNext);
  const rightX =
    placeDots(chord, sharesStaff) + (isTied ? TIE_WIDTH : NOTE_PADDING);
  reserveWidth(
    column,
    placeAccidentals(chord) * STAFF_SPACE,
    rightX * STAFF_SPACE,
  );
}
