import { getKeyFifths, transposeKey } from '../../../music/key';
import { getMetre, getMetricOffsetTicks } from '../../../music/metre';
import type { GetColumn } from '../column';
import type { LayoutContext, PartGroup } from '../context';
import { BarAccidentals } from './accidentals';
import { displaceRest, reserveChordWidth, separateVoices } from './chords';
import { createStaffNotes, type StaffBar, type StaffNote } from './staffNotes';
import { assignStems } from './stems';

/** Merges two voices into chords of one or two notes, and keeps them out of each other's way. */
function combineVoices(upper: StaffNote[], lower: StaffNote[]): StaffNote[][] {
  const chords: StaffNote[][] = [];
  let upperIndex = 0;
  let lowerIndex = 0;
  while (upperIndex < upper.length || lowerIndex < lower.length) {
    const upperTicks = upper[upperIndex]?.offsetTicks ?? Infinity;
    const lowerTicks = lower[lowerIndex]?.offsetTicks ?? Infinity;
    if (upperTicks === lowerTicks) {
      separateVoices(upper[upperIndex], lower[lowerIndex]);
      chords.push([upper[upperIndex++], lower[lowerIndex++]]);
      continue;
    }
    const isUpperNext = upperTicks < lowerTicks;
    const held = isUpperNext ? lower[lowerIndex - 1] : upper[upperIndex - 1];
    const next = isUpperNext ? upper[upperIndex++] : lower[lowerIndex++];
    if (!next.pitch) {
      displaceRest(next, held);
    }
    chords.push([next]);
  }
  return chords;
}

function measureStaff(
  { rows }: LayoutContext,
  { firstRowIndex, partNames, clef }: PartGroup,
  bar: StaffBar,
  getColumn: GetColumn,
): void {
  const sharesStaff = partNames.length > 1;
  const [upper, lower] = partNames.map((_, voiceIndex) => {
    const rowIndex = firstRowIndex + voiceIndex;
    const staffNotes = createStaffNotes(rows[rowIndex].part.notes, bar, clef);
    const fixedDirection = voiceIndex === 0 ? 'up' : 'down';
    assignStems(staffNotes, sharesStaff ? fixedDirection : 'free');
    for (const staffNote of staffNotes) {
      getColumn(staffNote.offsetTicks).staffNotes[rowIndex] = staffNote;
    }
    return staffNotes;
  });

  const chords = sharesStaff
    ? combineVoices(upper, lower)
    : upper.map(staffNote => [staffNote]);
  const accidentals = new BarAccidentals(
    getKeyFifths(transposeKey(bar.span.key, bar.transposeSemitones)),
  );
  for (const chord of chords) {
    const { offsetTicks } = chord[0];
    if (bar.textLineOffsets.includes(offsetTicks)) {
      accidentals.startTextLine();
    }
    for (const staffNote of chord) {
      accidentals.addNote(staffNote);
    }
    reserveChordWidth(getColumn(offsetTicks), chord, sharesStaff);
  }
}

export function measureStaves(
  context: LayoutContext,
  barIndex: number,
  textLineOffsets: number[],
  getColumn: GetColumn,
): void {
  const span = context.barSpans[barIndex];
  const bar: StaffBar = {
    span,
    metre: getMetre(span.timeSig),
    metricOffsetTicks: getMetricOffsetTicks(context.barSpans, barIndex),
    textLineOffsets,
    transposeSemitones: context.format.options.transposeSemitones,
  };
  for (const group of context.format.groups) {
    measureStaff(context, group, bar, getColumn);
  }
}
