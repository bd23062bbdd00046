import { sumBy } from '../../arithmetic';
import { findMinimum } from '../../collections';
import type { VoiceName } from '../../score';
import type { ParsedNote } from '../parsedScore';
import { VOICE_RANGES } from './voiceRanges';

/** One monophonic line under construction. */
export interface Line {
  voice: VoiceName;
  notes: ParsedNote[];
  /** The furthest, in semitones, that the line leaps to join another in unison. */
  maxUnisonLeap: number;
}

/** A position in a chord. Undefined is a printed rest. */
export type ChordSlot = ParsedNote | undefined;

/** Lists the ways to give each line a slot, in order, so that every slot is used. */
function listDoublings(lineCount: number, slotCount: number): number[][] {
  if (slotCount < 1 || slotCount > lineCount) {
    return [];
  }
  if (lineCount === 1) {
    return [[0]];
  }
  return [
    ...listDoublings(lineCount - 1, slotCount),
    ...listDoublings(lineCount - 1, slotCount - 1),
  ].map(slotIndexes => [...slotIndexes, slotCount - 1]);
}

function getLeapCost({ voice, notes }: Line, slot: ChordSlot): number {
  const { centre } = VOICE_RANGES[voice];
  const previousPitch = notes[notes.length - 1]?.midiPitch ?? centre;
  return slot ? Math.abs(slot.midiPitch - (previousPitch + centre) / 2) : 0;
}

function canJoinUnison(line: Line, note: ParsedNote): boolean {
  const { lowest, highest } = VOICE_RANGES[line.voice];
  const isMelodyNote = line.voice === 'S' && note.syllables !== undefined;
  return (
    note.midiPitch >= lowest &&
    note.midiPitch <= highest &&
    (isMelodyNote || getLeapCost(line, note) <= line.maxUnisonLeap)
  );
}

/** Neighbouring lines sing in unison, except one for which the note is out of reach. */
function doubleSlots(lines: Line[], slots: ChordSlot[]): ChordSlot[] {
  const voicing = findMinimum(
    listDoublings(lines.length, slots.length),
    slotIndexes =>
      sumBy(lines, (line, index) =>
        getLeapCost(line, slots[slotIndexes[index]]),
      ),
  ).map(slotIndex => slots[slotIndex]);
  return voicing.map((note, index) => {
    if (!note || canJoinUnison(lines[index], note)) {
      return note;
    }
    const sharingLines = lines.filter((_, other) => voicing[other] === note);
    const nearestLine = findMinimum(sharingLines, line =>
      getLeapCost(line, note),
    );
    return nearestLine === lines[index] ? note : undefined;
  });
}

/** Keeps the upper notes and the bass, without a keyboard's lower octave. */
function dropSlots(lines: Line[], slots: ChordSlot[]): ChordSlot[] {
  if (lines.length === 1 && lines[0].voice !== 'B') {
    return [slots[0]];
  }
  const [above, lowest] = slots.slice(-2);
  const isOctaveDoubling =
    above && lowest && above.midiPitch - lowest.midiPitch === 12;
  return [
    ...slots.slice(0, lines.length - 1),
    isOctaveDoubling ? above : lowest,
  ];
}

/** Returns one slot per line. Both lists run from the highest to the lowest. */
export function voiceChord(lines: Line[], slots: ChordSlot[]): ChordSlot[] {
  if (slots.length === lines.length) {
    return slots;
  }
  return slots.length < lines.length
    ? doubleSlots(lines, slots)
    : dropSlots(lines, slots);
}
