/** Ties and slurs. A `side` is -1 above the notes and 1 below them. */
import { clamp } from '../../../music/arithmetic';
import { splitIntoRuns } from '../../../music/collections';
import { GLYPHS } from '../../glyphs';
import { STAFF_SPACE } from '../dimensions';
import {
  getRightX,
  getStemX,
  type PlacedNote,
  type PlacedVoice,
} from './placedNote';
import { getOuterY, hasStem } from './stems';

/** The most that a slur extends beyond its outermost note, in staff spaces. */
export const SLUR_HEIGHT = 1.5;
export const TIE_HEIGHT = 1;

const SLUR_GAP = 0.4;
/** How far inside the outermost note the ends of a slur may lie. */
const MAX_SLUR_DROP = 2;
const MAX_SLUR_DROP_PAST_INNER_NOTE = 0.4;
const TIE_OFFSET = 0.42;
const TIE_GAP = 0.8;
const CURVE_THICKNESS = 0.24 * STAFF_SPACE;
const MIN_ARCH = 0.6 * STAFF_SPACE;
const MAX_ARCH = 1.4 * STAFF_SPACE;
const ARCH_PER_WIDTH = 0.2;
/** The length of a curve that continues from the previous system. */
const CONTINUATION_WIDTH = 1.3 * STAFF_SPACE;
const SYSTEM_END_GAP = 2;

interface Point {
  x: number;
  /** In staff spaces from the top line. */
  y: number;
}

function drawCurve(
  { drawing, staffTop, partName }: PlacedVoice,
  start: Point,
  end: Point,
  side: number,
): void {
  const width = end.x - start.x;
  const startY = staffTop + start.y * STAFF_SPACE;
  const endY = staffTop + end.y * STAFF_SPACE;
  const arch = side * clamp(width * ARCH_PER_WIDTH, MIN_ARCH, MAX_ARCH);
  const thickness = side * CURVE_THICKNESS;
  const x1 = start.x + width / 4;
  const x2 = end.x - width / 4;
  const y1 = startY + (endY - startY) / 4 + arch;
  const y2 = endY - (endY - startY) / 4 + arch;
  // prettier-ignore
  drawing.addShape('curve', [
    start.x, startY,
    x1, y1, x2, y2, end.x, endY,
    x2, y2 - thickness, x1, y1 - thickness, start.x, startY,
  ], { tone: 'primary', partName });
}

/** Voices that share a staff curve outwards. A single voice curves away from its stems. */
function chooseSide(voice: PlacedVoice, notes: PlacedNote[]): number {
  const areStemsUp = notes.every(({ staffNote }) => staffNote.isStemUp);
  return areStemsUp === voice.sharesStaff ? -1 : 1;
}

function getTieStartX(placed: PlacedNote): number {
  const { value, dotX } = placed.staffNote;
  return value.isDotted
    ? placed.columnX + (dotX + GLYPHS.augmentationDot.width) * STAFF_SPACE
    : getRightX(placed) + TIE_GAP;
}

function drawTie(
  voice: PlacedVoice,
  placed: PlacedNote,
  startX: number,
  endX: number,
): void {
  const side = chooseSide(voice, [placed]);
  const y = placed.staffNote.y + side * TIE_OFFSET;
  drawCurve(voice, { x: startX, y }, { x: endX, y }, side);
}

export function drawTies(voice: PlacedVoice): void {
  const { notes, endX } = voice;
  notes.forEach((placed, index) => {
    if (index === 0 && placed.staffNote.isTiedFromPrevious) {
      drawTie(voice, placed, placed.x - CONTINUATION_WIDTH, placed.x - TIE_GAP);
    }
    if (placed.staffNote.isTiedToNext) {
      const nextX = notes[index + 1]?.x ?? endX - SYSTEM_END_GAP;
      drawTie(voice, placed, getTieStartX(placed), nextX - TIE_GAP);
    }
  });
}

function getSlurX(placed: PlacedNote, side: number): number {
  const { staffNote } = placed;
  const isAtStem = hasStem(staffNote) && staffNote.isStemUp === side < 0;
  return isAtStem ? getStemX(placed) : (placed.x + getRightX(placed)) / 2;
}

function drawSlur(voice: PlacedVoice, run: PlacedNote[]): void {
  const side = chooseSide(voice, run);
  const reaches = run.map(({ staffNote }) => getOuterY(staffNote, side) * side);
  const minReach = Math.max(
    Math.max(...reaches) - MAX_SLUR_DROP,
    Math.max(...reaches.slice(1, -1)) - MAX_SLUR_DROP_PAST_INNER_NOTE,
  );
  const getY = (index: number): number =>
    (Math.max(reaches[index], minReach) + SLUR_GAP) * side;
  const first = run[0];
  const last = run[run.length - 1];
  const startX = first.staffNote.isSlurredFromPrevious
    ? first.x - CONTINUATION_WIDTH
    : getSlurX(first, side);
  const endX = last.staffNote.isSlurredToNext
    ? voice.endX - SYSTEM_END_GAP
    : getSlurX(last, side);
  drawCurve(
    voice,
    { x: startX, y: getY(0) },
    { x: endX, y: getY(run.length - 1) },
    side,
  );
}

export function drawSlurs(voice: PlacedVoice): void {
  const slurredNotes = voice.notes.filter(
    ({ staffNote }) =>
      staffNote.isSlurredToNext || staffNote.isSlurredFromPrevious,
  );
  splitIntoRuns(
    slurredNotes,
    ({ staffNote }) => staffNote.isSlurredToNext,
  ).forEach(run => drawSlur(voice, run));
}
