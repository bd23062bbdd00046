import { clamp } from '../../../music/arithmetic';
import { splitIntoRuns } from '../../../music/collections';
import { WHOLE_NOTE } from '../../../music/noteValues';
import { MIDDLE_LINE } from './clefs';
import type { StaffNote } from './staffNotes';

export const STEM_THICKNESS = 0.13;
export const BEAM_THICKNESS = 0.5;
export const BEAM_SPACING = 0.75;

const STEM_LENGTH = 3.5;
/** A stem that leaves the staff, as in two-voice writing, is shortened. */
const OUTWARD_STEM_LENGTH = 2.9;
/** Keeps the tip of a flag clear of the notehead above it. */
const DOWN_FLAG_CLEARANCE = 0.25;
const MAX_BEAM_RISE = 1;

export function hasStem({ pitch, value }: StaffNote): boolean {
  return pitch !== null && value.flagLevel > WHOLE_NOTE.flagLevel;
}

export function hasFlag({ pitch, value, isBeamed }: StaffNote): boolean {
  return pitch !== null && value.flagLevel > 0 && !isBeamed;
}

function getNaturalStemEndY(staffNote: StaffNote): number {
  const { y, isStemUp, value, isBeamed } = staffNote;
  if (!hasStem(staffNote)) {
    return y;
  }
  const pointsOutward = isStemUp ? y < MIDDLE_LINE : y > MIDDLE_LINE;
  const isShortened = pointsOutward && value.flagLevel <= (isBeamed ? 1 : 0);
  const extraBeamCount = isBeamed ? Math.max(0, value.flagLevel - 2) : 0;
  const length =
    (isShortened ? OUTWARD_STEM_LENGTH : STEM_LENGTH) +
    extraBeamCount * BEAM_SPACING +
    (!isStemUp && hasFlag(staffNote) ? DOWN_FLAG_CLEARANCE : 0);
  return isStemUp
    ? Math.min(y - length, MIDDLE_LINE)
    : Math.max(y + length, MIDDLE_LINE);
}

/** Lengthens the stems to a straight beam, which is level when an inner note is nearest to it. */
function alignStemsToBeam(group: StaffNote[]): void {
  const sign = group[0].isStemUp ? -1 : 1;
  const reaches = group.map(staffNote => staffNote.stemEndY * sign);
  const lastIndex = group.length - 1;
  const isLevel =
    Math.max(...reaches.slice(1, -1)) >=
    Math.max(reaches[0], reaches[lastIndex]);
  const rise = clamp(
    (reaches[lastIndex] - reaches[0]) / 2,
    -MAX_BEAM_RISE,
    MAX_BEAM_RISE,
  );
  const slope = isLevel ? 0 : rise / lastIndex;
  const firstReach = Math.max(
    ...reaches.map((reach, index) => reach - slope * index),
  );
  group.forEach((staffNote, index) => {
    staffNote.stemEndY = (firstReach + slope * index) * sign;
  });
}

/** The note furthest from the middle line decides, and a tie points stems down. */
function prefersStemsUp(group: StaffNote[]): boolean {
  let highestY = Infinity;
  let lowestY = -Infinity;
  for (const { y } of group) {
    highestY = Math.min(highestY, y);
    lowestY = Math.max(lowestY, y);
  }
  return lowestY - MIDDLE_LINE > MIDDLE_LINE - highestY;
}

/** Sets the stems of one voice. Voices that share a staff have a fixed `direction`. */
export function assignStems(
  staffNotes: StaffNote[],
  direction: 'up' | 'down' | 'free',
): void {
  for (const group of splitIntoRuns(staffNotes, note => note.isBeamedToNext)) {
    const isStemUp =
      direction === 'free' ? prefersStemsUp(group) : direction === 'up';
    for (const staffNote of group) {
      staffNote.isStemUp = isStemUp;
      staffNote.stemEndY = getNaturalStemEndY(staffNote);
    }
    if (group.length > 1) {
      alignStemsToBeam(group);
    }
  }
}

/** Returns the y of the note's top edge for `side` -1, or of its bottom edge for 1. */
export function getOuterY(staffNote: StaffNote, side: number): number {
  const { y, stemEndY, glyph } = staffNote;
  return side < 0
    ? Math.min(y - glyph.ascent, stemEndY)
    : Math.max(y + glyph.descent, stemEndY);
}
