import type { Metre } from '../../../music/metre';
import { findBarStartIndex, isSlurredToNext } from '../../../music/notes';
import {
  findTuplets,
  splitDuration,
  WHOLE_NOTE,
  type NoteValue,
  type Tuplet,
  type WrittenDuration,
} from '../../../music/noteValues';
import type { SpelledPitch } from '../../../music/pitch';
import type { Note } from '../../../music/score';
import { spellNote } from '../../../music/spelling';
import {
  convertBeatsToTicks,
  getSpanTicks,
  TICKS_PER_QUARTER,
  type BarSpan,
} from '../../../music/time';
import { GLYPHS, REST_GLYPHS, type Glyph } from '../../glyphs';
import { getStaffY, MIDDLE_LINE, type Clef } from './clefs';

/**
 * One notehead or rest. Lengths are in staff spaces: y from the top line, and x
 * from the column. `measureStaves` fills in the positions.
 */
export interface StaffNote {
  note: Note;
  offsetTicks: number;
  value: NoteValue;
  tuplet: Tuplet | null;
  pitch: SpelledPitch | null;
  glyph: Glyph;
  x: number;
  y: number;
  isStemUp: boolean;
  /** Equals `y` for a note without a stem. */
  stemEndY: number;
  accidental: { glyph: Glyph; x: number } | null;
  dotX: number;
  dotY: number;
  isBeamed: boolean;
  isBeamedToNext: boolean;
  /** It is not the first note under its beam or tuplet bracket. */
  continuesGroup: boolean;
  isTiedFromPrevious: boolean;
  isTiedToNext: boolean;
  isSlurredFromPrevious: boolean;
  isSlurredToNext: boolean;
  /** A rest of a whole bar, drawn in its middle. */
  isCentered: boolean;
  /** The other voice on the staff draws the same rest or notehead. */
  isShared: boolean;
}

export interface StaffBar {
  span: BarSpan;
  metre: Metre;
  metricOffsetTicks: number;
  /** Where lines of text start. A system may break there, so beams do too. */
  textLineOffsets: number[];
  transposeSemitones: number;
}

const NOTEHEADS: Record<number, Glyph | undefined> = {
  [-3]: GLYPHS.noteheadDoubleWhole,
  [-2]: GLYPHS.noteheadWhole,
  [-1]: GLYPHS.noteheadHalf,
};

function createStaffNote(
  note: Note,
  pitch: SpelledPitch | null,
  { startTicks, value, tuplet }: WrittenDuration,
  clef: Clef,
  metricOffsetTicks: number,
): StaffNote {
  // A whole rest hangs from the line above the middle one.
  const restY = MIDDLE_LINE - Number(value.flagLevel === WHOLE_NOTE.flagLevel);
  const y = pitch ? getStaffY(pitch, clef) : restY;
  return {
    note,
    offsetTicks: startTicks - metricOffsetTicks,
    value,
    tuplet,
    pitch,
    glyph: pitch
      ? NOTEHEADS[value.flagLevel] ?? GLYPHS.noteheadBlack
      : REST_GLYPHS[value.flagLevel],
    x: 0,
    y,
    isStemUp: true,
    stemEndY: y,
    accidental: null,
    dotX: 0,
    dotY: y,
    isBeamed: false,
    isBeamedToNext: false,
    continuesGroup: tuplet !== null && startTicks > tuplet.startTicks,
    isTiedFromPrevious: pitch !== null,
    isTiedToNext: pitch !== null,
    isSlurredFromPrevious: false,
    isSlurredToNext: false,
    isCentered: false,
    isShared: false,
  };
}

function canBeam({ pitch, value }: StaffNote): boolean {
  return pitch !== null && value.flagLevel > 0;
}

function addBeams(staffNotes: StaffNote[], bar: StaffBar): void {
  const { beatTicks, accentTicks } = bar.metre;
  const groupTicks = beatTicks < TICKS_PER_QUARTER ? accentTicks : beatTicks;
  const getGroupIndex = ({ offsetTicks }: StaffNote): number =>
    Math.floor((offsetTicks + bar.metricOffsetTicks) / groupTicks);
  for (let index = 1; index < staffNotes.length; index++) {
    const previous = staffNotes[index - 1];
    const current = staffNotes[index];
    if (
      canBeam(previous) &&
      canBeam(current) &&
      previous.tuplet === current.tuplet &&
      getGroupIndex(previous) === getGroupIndex(current) &&
      !bar.textLineOffsets.includes(current.offsetTicks)
    ) {
      previous.isBeamed = previous.isBeamedToNext = true;
      current.isBeamed = current.continuesGroup = true;
    }
  }
}

/** Joins the noteheads of `notes[noteIndex]` to the neighbouring notes. */
function addTiesAndSlurs(
  heads: StaffNote[],
  notes: Note[],
  noteIndex: number,
): void {
  const isSlurred = isSlurredToNext(notes, noteIndex);
  for (const head of heads) {
    head.isSlurredFromPrevious = head.isSlurredToNext = isSlurred;
  }
  heads[0].isSlurredFromPrevious =
    noteIndex > 0 && isSlurredToNext(notes, noteIndex - 1);
  heads[0].isTiedFromPrevious = noteIndex > 0 && notes[noteIndex - 1].tie;
  heads[heads.length - 1].isTiedToNext = notes[noteIndex].tie;
}

/** Writes one bar of a part as noteheads and rests, with its beams, ties and slurs. */
export function createStaffNotes(
  notes: Note[],
  bar: StaffBar,
  clef: Clef,
): StaffNote[] {
  const { span, metre, metricOffsetTicks, transposeSemitones } = bar;
  const barTicks = getSpanTicks(span);
  const firstIndex = findBarStartIndex(notes, span.bar.number);
  const boundaries: number[] = [];
  let isSilent = true;
  for (let index = firstIndex; notes[index]?.bar === span.bar.number; index++) {
    boundaries.push(metricOffsetTicks + convertBeatsToTicks(notes[index].beat));
    isSilent &&= notes[index].midiPitch === null;
  }
  boundaries.push(metricOffsetTicks + barTicks);

  if (isSilent && barTicks === span.fullBarTicks) {
    const duration = { startTicks: 0, value: WHOLE_NOTE, tuplet: null };
    const rest = createStaffNote(notes[firstIndex], null, duration, clef, 0);
    rest.isCentered = true;
    return [rest];
  }

  const tuplets = findTuplets(boundaries);
  const staffNotes: StaffNote[] = [];
  for (let index = 0; index + 1 < boundaries.length; index++) {
    const noteIndex = firstIndex + index;
    const pitch = spellNote(notes, noteIndex, span.key, transposeSemitones);
    const heads = splitDuration(
      boundaries[index],
      boundaries[index + 1],
      pitch === null,
      metre,
      tuplets,
    ).map(duration =>
      createStaffNote(
        notes[noteIndex],
        pitch,
        duration,
        clef,
        metricOffsetTicks,
      ),
    );
    if (pitch) {
      addTiesAndSlurs(heads, notes, noteIndex);
    }
    staffNotes.push(...heads);
  }
  addBeams(staffNotes, bar);
  return staffNotes;
}
