import { splitIntoRuns } from '../../../music/collections';
import { PRIMARY, type Role } from '../../drawing';
import { DOWN_FLAG_GLYPHS, GLYPHS, UP_FLAG_GLYPHS } from '../../glyphs';
import { STAFF_SPACE } from '../dimensions';
import { LEDGER_EXTENSION } from './chords';
import { BOTTOM_LINE } from './clefs';
import { getStemX, type PlacedNote, type PlacedVoice } from './placedNote';
import { BEAM_SPACING, BEAM_THICKNESS, hasStem, STEM_THICKNESS } from './stems';

const LEDGER_THICKNESS = 1.1;
/** A stem meets its notehead slightly off centre. */
const STEM_ATTACHMENT = 0.17 * STAFF_SPACE;
const BEAM_HOOK_WIDTH = 1.05 * STAFF_SPACE;
const REGION_PADDING = 5;

function getNoteRole({ partName }: PlacedVoice, placed: PlacedNote): Role {
  return { tone: 'primary', partName, note: placed.staffNote.note };
}

function drawLedgerLines(
  { drawing, staffTop }: PlacedVoice,
  { staffNote: { y, glyph, pitch, value }, x }: PlacedNote,
): void {
  const step = y < 0 ? -1 : 1;
  const firstLine = y < 0 ? -1 : BOTTOM_LINE + 1;
  for (let line = firstLine; line * step <= y * step; line += step) {
    // Of the rests, only whole and half rests need their own line.
    if (pitch || (line === y && value.flagLevel < 0)) {
      drawing.addRect(
        x - LEDGER_EXTENSION * STAFF_SPACE,
        staffTop + line * STAFF_SPACE - LEDGER_THICKNESS / 2,
        (glyph.width + 2 * LEDGER_EXTENSION) * STAFF_SPACE,
        LEDGER_THICKNESS,
        PRIMARY,
      );
    }
  }
}

function drawHead(voice: PlacedVoice, placed: PlacedNote): void {
  const { drawing, staffTop, partName } = voice;
  const { staffNote, x, columnX, tick } = placed;
  const { glyph, accidental, note } = staffNote;
  const role = getNoteRole(voice, placed);
  const y = staffTop + staffNote.y * STAFF_SPACE;
  drawing.noteRegions.push({
    notation: 'staff',
    partName,
    note,
    tick,
    x: x - REGION_PADDING,
    y: y - glyph.ascent * STAFF_SPACE - REGION_PADDING,
    width: glyph.width * STAFF_SPACE + 2 * REGION_PADDING,
    height: (glyph.ascent + glyph.descent) * STAFF_SPACE + 2 * REGION_PADDING,
  });
  drawLedgerLines(voice, placed);
  // A shared glyph is drawn by both voices, so that either can be highlighted.
  drawing.addGlyph(glyph, STAFF_SPACE, x, y, role);
  if (accidental) {
    const accidentalX = columnX + accidental.x * STAFF_SPACE;
    drawing.addGlyph(accidental.glyph, STAFF_SPACE, accidentalX, y, role);
  }
  if (staffNote.value.isDotted && !staffNote.isShared) {
    const dotX = columnX + staffNote.dotX * STAFF_SPACE;
    const dotY = staffTop + staffNote.dotY * STAFF_SPACE;
    drawing.addGlyph(GLYPHS.augmentationDot, STAFF_SPACE, dotX, dotY, role);
  }
}

function drawStem(voice: PlacedVoice, placed: PlacedNote, endY: number): void {
  const { y, isStemUp } = placed.staffNote;
  const startY =
    voice.staffTop + y * STAFF_SPACE + (isStemUp ? -1 : 1) * STEM_ATTACHMENT;
  voice.drawing.addRect(
    getStemX(placed),
    Math.min(startY, endY),
    STEM_THICKNESS * STAFF_SPACE,
    Math.abs(endY - startY),
    getNoteRole(voice, placed),
  );
}

function drawStemAndFlag(voice: PlacedVoice, placed: PlacedNote): void {
  const { stemEndY, isStemUp, value } = placed.staffNote;
  const endY = voice.staffTop + stemEndY * STAFF_SPACE;
  drawStem(voice, placed, endY);
  if (value.flagLevel > 0) {
    const flag = (isStemUp ? UP_FLAG_GLYPHS : DOWN_FLAG_GLYPHS)[
      value.flagLevel
    ];
    const role = getNoteRole(voice, placed);
    voice.drawing.addGlyph(flag, STAFF_SPACE, getStemX(placed), endY, role);
  }
}

/** Returns the x range of each beam at `level`. A lone short note gets a hook that points inwards. */
function getBeamRanges(group: PlacedNote[], level: number): [number, number][] {
  const hasBeam = ({ staffNote }: PlacedNote): boolean =>
    staffNote.value.flagLevel >= level;
  return splitIntoRuns(
    group,
    (previous, next) => hasBeam(previous) && hasBeam(next),
  )
    .filter(([first]) => hasBeam(first))
    .map(run => {
      const startX = getStemX(run[0]);
      const endX = getStemX(run[run.length - 1]) + STEM_THICKNESS * STAFF_SPACE;
      if (run.length > 1) {
        return [startX, endX];
      }
      return run[0] === group[0] && run[0].staffNote.isBeamedToNext
        ? [startX, endX + BEAM_HOOK_WIDTH]
        : [startX - BEAM_HOOK_WIDTH, endX];
    });
}

function drawBeamedStems(voice: PlacedVoice, group: PlacedNote[]): void {
  const first = group[0];
  const last = group[group.length - 1];
  const firstY = voice.staffTop + first.staffNote.stemEndY * STAFF_SPACE;
  // A line break can leave one note of a group alone, with a level hook.
  const slope =
    first === last
      ? 0
      : ((last.staffNote.stemEndY - first.staffNote.stemEndY) * STAFF_SPACE) /
        (getStemX(last) - getStemX(first));
  const getBeamY = (x: number): number =>
    firstY + (x - getStemX(first)) * slope;
  group.forEach(placed => drawStem(voice, placed, getBeamY(getStemX(placed))));

  const inward = (first.staffNote.isStemUp ? 1 : -1) * STAFF_SPACE;
  const thickness = BEAM_THICKNESS * inward;
  const role: Role = { tone: 'primary', partName: voice.partName };
  const levelCount = Math.max(
    ...group.map(placed => placed.staffNote.value.flagLevel),
  );
  for (let level = 1; level <= levelCount; level++) {
    const shift = (level - 1) * BEAM_SPACING * inward;
    for (const [startX, rangeEndX] of getBeamRanges(group, level)) {
      const endX = Math.min(rangeEndX, voice.endX);
      const startY = getBeamY(startX) + shift;
      const endY = getBeamY(endX) + shift;
      // prettier-ignore
      voice.drawing.addShape('polygon', [
        startX, startY, endX, endY,
        endX, endY + thickness, startX, startY + thickness,
      ], role);
    }
  }
}

/** Draws noteheads, rests, accidentals, dots, ledger lines, stems, flags and beams. */
export function drawNotes(voice: PlacedVoice): void {
  for (const placed of voice.notes) {
    drawHead(voice, placed);
  }
  const groups = splitIntoRuns(
    voice.notes,
    ({ staffNote }) => staffNote.isBeamedToNext,
  );
  for (const group of groups) {
    if (group[0].staffNote.isBeamed) {
      drawBeamedStems(voice, group);
    } else if (hasStem(group[0].staffNote)) {
      drawStemAndFlag(voice, group[0]);
    }
  }
}
