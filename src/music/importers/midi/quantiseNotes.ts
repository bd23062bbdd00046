import { findPartitionIndex } from '../../collections';
import { TICKS_PER_QUARTER } from '../../time';
import type { ParsedNote } from '../parsedScore';
import { snapSequencedTick } from './beatGrid';
import type { MidiNote } from './readMidiFile';
import type { TimeMap } from './timeMap';

const EIGHTH_TICKS = TICKS_PER_QUARTER / 2;
const SIXTEENTH_TICKS = TICKS_PER_QUARTER / 4;
const SHORTEST_NOTE_TICKS = TICKS_PER_QUARTER / 16;
/** Programs detach notes by releasing them up to this share of their length early. */
const MAX_DETACHED_SHARE = 0.22;
const MIN_DETACHED_NOTE_SHARE = 0.4;
/** A player's silence is a rest from this length, and an overlap is a held note from this one. */
const MIN_PLAYED_REST_TICKS = 1.1 * TICKS_PER_QUARTER;
const MAX_LEGATO_OVERLAP_TICKS = 0.3 * TICKS_PER_QUARTER;
const LATE_RELEASE_STEPS = 0.2;

function getReleaseStepTicks(durationTicks: number): number {
  if (durationTicks > TICKS_PER_QUARTER + EIGHTH_TICKS) {
    return TICKS_PER_QUARTER;
  }
  return durationTicks > SIXTEENTH_TICKS ? EIGHTH_TICKS : SIXTEENTH_TICKS;
}

/** Rounds a release before a rest up to a value that suits the note's length. */
function roundReleaseUp({ startTick, endTick }: ParsedNote): number {
  const stepTicks = getReleaseStepTicks(endTick - startTick);
  return Math.ceil(endTick / stepTicks - LATE_RELEASE_STEPS) * stepTicks;
}

/** Returns the first onset after a note's start that its release does not clearly overlap. */
function findNextOnset(
  note: ParsedNote,
  onsetTicks: number[],
  overlapTicks: number,
): number {
  const earliestTick = Math.max(note.startTick, note.endTick - overlapTicks);
  const index = findPartitionIndex(onsetTicks, tick => tick <= earliestTick);
  return onsetTicks[index] ?? Infinity;
}

function getPlayedEndTick(note: ParsedNote, onsetTicks: number[]): number {
  const nextTick = findNextOnset(note, onsetTicks, MAX_LEGATO_OVERLAP_TICKS);
  return nextTick - note.endTick < MIN_PLAYED_REST_TICKS
    ? nextTick
    : roundReleaseUp(note);
}

function listSequencedEndTicks(
  notes: ParsedNote[],
  onsetTicks: number[],
): number[] {
  const nextTicks = notes.map(note =>
    findNextOnset(note, onsetTicks, SHORTEST_NOTE_TICKS / 2),
  );
  const gapShares = notes.map(
    (note, index) =>
      1 - (note.endTick - note.startTick) / (nextTicks[index] - note.startTick),
  );
  const detachedCount = gapShares.filter(
    share => share > 0 && share <= MAX_DETACHED_SHARE,
  ).length;
  if (detachedCount <= MIN_DETACHED_NOTE_SHARE * notes.length) {
    return notes.map(note => snapSequencedTick(note.endTick));
  }
  return notes.map((note, index) =>
    gapShares[index] <= MAX_DETACHED_SHARE
      ? nextTicks[index]
      : roundReleaseUp(note),
  );
}

/** Gives the notes of one track their written onsets and lengths. */
export function quantiseNotes(
  midiNotes: MidiNote[],
  timeMap: TimeMap,
): ParsedNote[] {
  const notes = midiNotes.map(note => ({
    midiPitch: note.midiPitch,
    startTick: timeMap.mapOnset(note.startTick),
    endTick: timeMap.mapTime(note.endTick),
  }));
  const onsetTicks = notes.map(note => note.startTick);
  const endTicks =
    timeMap.timing === 'sequenced'
      ? listSequencedEndTicks(notes, onsetTicks)
      : notes.map(note => getPlayedEndTick(note, onsetTicks));
  notes.forEach((note, index) => {
    note.endTick =
      endTicks[index] > note.startTick
        ? endTicks[index]
        : note.startTick + SIXTEENTH_TICKS;
  });
  return notes;
}
