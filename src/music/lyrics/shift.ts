import { findFloorIndex } from '../collections';
import { replaceFields } from '../replaceFields';
import type { Note } from '../score';
import {
  getSlotIndices,
  readSlots,
  trimSlots,
  writeLineEnds,
  writeSyllables,
  type SlotText,
} from './slots';
import { joinSyllables, separateSyllables, setSyllables } from './syllables';

const EMPTY_SLOT: SlotText = { syllable: '', endsLine: false };

/** Returns the slot that contains the note, or the first slot for a leading rest. */
function findSlotIndex(slotIndices: number[], noteIndex: number): number {
  return findFloorIndex(slotIndices, noteIndex, index => index);
}

/** Line ends move with the first verse. */
function writeSlots(
  notes: Note[],
  slotIndices: number[],
  slots: SlotText[],
  verseIndex: number,
): Note[] {
  const written = writeSyllables(
    notes,
    slotIndices,
    trimSlots(slots),
    verseIndex,
  );
  return verseIndex === 0
    ? writeLineEnds(written, slotIndices, slots)
    : written;
}

function hasSyllablesFrom(slots: SlotText[], slotIndex: number): boolean {
  return trimSlots(slots).length > slotIndex;
}

/**
 * Moves the verse one slot later from the note on. A note that holds several
 * syllables passes on only its last.
 */
export function shiftSyllablesRight(
  notes: Note[],
  noteIndex: number,
  verseIndex: number,
): Note[] {
  const slotIndices = getSlotIndices(notes, verseIndex);
  const slotIndex = findSlotIndex(slotIndices, noteIndex);
  const slots = readSlots(notes, verseIndex);
  if (
    slotIndex === slotIndices.length - 1 ||
    !hasSyllablesFrom(slots, slotIndex)
  ) {
    return notes;
  }
  const syllables = separateSyllables(slots[slotIndex].syllable);
  const moved = { ...slots[slotIndex], syllable: syllables.pop() ?? '' };
  const kept = { ...EMPTY_SLOT, syllable: joinSyllables(syllables) };
  slots.splice(slotIndex, 1, kept, moved);
  return writeSlots(notes, slotIndices, slots, verseIndex);
}

/**
 * Moves the verse one slot earlier from the note on. The first syllable that
 * moves shares a note with any syllable already there.
 */
export function shiftSyllablesLeft(
  notes: Note[],
  noteIndex: number,
  verseIndex: number,
): Note[] {
  const slotIndices = getSlotIndices(notes, verseIndex);
  const slotIndex = findSlotIndex(slotIndices, noteIndex);
  const slots = readSlots(notes, verseIndex);
  const targetIndex = slots[slotIndex]?.syllable ? slotIndex - 1 : slotIndex;
  if (targetIndex < 0 || !hasSyllablesFrom(slots, slotIndex)) {
    return notes;
  }
  const [target, moved] = slots.slice(targetIndex);
  slots.splice(targetIndex, 2, {
    syllable: joinSyllables([target.syllable, moved.syllable]),
    endsLine: target.endsLine || moved.endsLine,
  });
  return writeSlots(notes, slotIndices, slots, verseIndex);
}

/**
 * Slurs the note to the next one, or removes that slur. The next note loses or
 * gains its slot, so every verse moves to the slots that result.
 */
export function toggleSlur(
  notes: Note[],
  noteIndex: number,
  verseCount: number,
): Note[] {
  const nextIndex = noteIndex + 1;
  const slur = !notes[noteIndex].slur;
  let result = [...notes];
  result[noteIndex] = replaceFields(notes[noteIndex], {
    slur: slur || undefined,
  });
  result[nextIndex] = setSyllables(notes[nextIndex], []);
  for (let verseIndex = 0; verseIndex < verseCount; verseIndex += 1) {
    const slots = readSlots(notes, verseIndex);
    const nextSlotIndex = getSlotIndices(notes, verseIndex).indexOf(nextIndex);
    if (slur && nextSlotIndex > 0 && slots[nextSlotIndex].syllable === '') {
      const [removed] = slots.splice(nextSlotIndex, 1);
      slots[nextSlotIndex - 1].endsLine ||= removed.endsLine;
    }
    const slotIndices = getSlotIndices(result, verseIndex);
    result = writeSlots(result, slotIndices, slots, verseIndex);
  }
  return result;
}
