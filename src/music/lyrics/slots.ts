/** A slot is a note that starts a syllable, with the notes up to the next slot. */
import { splitIntoRuns } from '../collections';
import { replaceFields } from '../replaceFields';
import type { Note } from '../score';
import {
  getSyllable,
  joinSyllables,
  separateSyllables,
  setSyllable,
} from './syllables';
import type { Verse } from './verseSyntax';

export interface SlotText {
  syllable: string;
  endsLine: boolean;
}

/**
 * Returns the indices of the notes that take a syllable. A note reached by a
 * tie or slur takes none, unless the verse already has one there.
 */
export function getSlotIndices(notes: Note[], verseIndex: number): number[] {
  const indices: number[] = [];
  notes.forEach((note, index) => {
    const previous: Note | undefined = notes[index - 1];
    const startsSyllable =
      note.midiPitch !== null && !previous?.tie && !previous?.slur;
    if (startsSyllable || getSyllable(note, verseIndex) !== '') {
      indices.push(index);
    }
  });
  return indices;
}

/** Returns one entry per slot, then one per syllable that overflowed onto the last. */
export function readSlots(notes: Note[], verseIndex: number): SlotText[] {
  const indices = getSlotIndices(notes, verseIndex);
  const slots = indices.map((noteIndex, slotIndex) => ({
    syllable: getSyllable(notes[noteIndex], verseIndex),
    endsLine: notes
      .slice(noteIndex, indices[slotIndex + 1])
      .some(note => note.lineEnd),
  }));
  const lastSlot: SlotText | undefined = slots[slots.length - 1];
  if (!lastSlot?.syllable) {
    return slots;
  }
  const overflow = separateSyllables(lastSlot.syllable).map(
    (syllable, index, syllables) => ({
      syllable,
      endsLine: lastSlot.endsLine && index === syllables.length - 1,
    }),
  );
  return [...slots.slice(0, -1), ...overflow];
}

/** Removes the empty slots after the last syllable. */
export function trimSlots(slots: SlotText[]): SlotText[] {
  let length = slots.length;
  while (length > 0 && slots[length - 1].syllable === '') {
    length -= 1;
  }
  return slots.slice(0, length);
}

/** Syllables beyond the last slot share its note, so that none is lost. */
export function writeSyllables(
  notes: Note[],
  slotIndices: number[],
  slots: SlotText[],
  verseIndex: number,
): Note[] {
  const written = [...notes];
  const syllables = slots.map(slot => slot.syllable);
  const isInSungLine = convertSlotsToVerse(slots).flatMap(line =>
    new Array<boolean>(line.length).fill(line.some(Boolean)),
  );
  slotIndices.forEach((noteIndex, slotIndex) => {
    const syllable =
      slotIndex === slotIndices.length - 1
        ? joinSyllables(syllables.slice(slotIndex))
        : syllables[slotIndex] ?? '';
    const note = notes[noteIndex];
    // An empty syllable outside the verse's own lines would hide the refrain.
    if (
      syllable !== '' ||
      isInSungLine[slotIndex] ||
      getSyllable(note, verseIndex) !== ''
    ) {
      written[noteIndex] = setSyllable(note, verseIndex, syllable);
    }
  });
  return written;
}

/** Marks the last sounding note of each slot that ends a line, and no other note. */
export function writeLineEnds(
  notes: Note[],
  slotIndices: number[],
  slots: SlotText[],
): Note[] {
  const lineEndIndices = new Set<number>();
  slots.forEach((slot, slotIndex) => {
    if (slot.endsLine) {
      let noteIndex = (slotIndices[slotIndex + 1] ?? notes.length) - 1;
      while (noteIndex > 0 && notes[noteIndex].midiPitch === null) {
        noteIndex -= 1;
      }
      lineEndIndices.add(noteIndex);
    }
  });
  return notes.map((note, index) =>
    Boolean(note.lineEnd) === lineEndIndices.has(index)
      ? note
      : replaceFields(note, {
          lineEnd: lineEndIndices.has(index) || undefined,
        }),
  );
}

export function convertVerseToSlots(verse: Verse): SlotText[] {
  return verse.flatMap(line =>
    line.map((syllable, index) => ({
      syllable,
      endsLine: index === line.length - 1,
    })),
  );
}

export function convertSlotsToVerse(slots: SlotText[]): Verse {
  return splitIntoRuns(slots, previous => !previous.endsLine).map(line =>
    line.map(slot => slot.syllable),
  );
}
