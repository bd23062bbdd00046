import type { Note, Score } from '../score';
import { replaceWords } from './lyricPart';
import { isFirstVerseExtra, markInnerRefrains } from './refrain';
import {
  convertSlotsToVerse,
  convertVerseToSlots,
  getSlotIndices,
  readSlots,
  writeLineEnds,
  writeSyllables,
} from './slots';
import {
  getLyricPart,
  joinSyllables,
  setSyllable,
  setSyllables,
} from './syllables';
import type { Verse } from './verseSyntax';

/** A line of a later verse is fitted to the tune's when this close in syllables. */
const MAX_LINE_DIFFERENCE = 2;
/** A longer surplus at the end of the tune starts another verse. */
const MAX_OVERFLOW_SYLLABLES = 4;
/** Two syllables that singers run together: heav'n, pow'r, vict'ry, Spirit. */
const ELISION_PATTERN = /^[^-]*(?:v-en|w-er|i-[aou]|ir-it|-[^aeiou][eo]-$)/i;

/** Puts two neighbouring syllables on one note, preferring a customary elision. */
function shortenLine(line: string[]): string[] {
  const elisionIndex = line.findIndex(
    (syllable, index) =>
      syllable.endsWith('-') &&
      ELISION_PATTERN.test(syllable + (line[index + 1] ?? '')),
  );
  if (elisionIndex < 0) {
    return [...line.slice(0, -2), joinSyllables(line.slice(-2))];
  }
  return [
    ...line.slice(0, elisionIndex),
    line[elisionIndex].slice(0, -1) + line[elisionIndex + 1],
    ...line.slice(elisionIndex + 2),
  ];
}

function fitLine(line: string[], slotCount: number): string[] {
  return line.length > slotCount
    ? fitLine(shortenLine(line), slotCount)
    : Array.from({ length: slotCount }, (_, index) => line[index] ?? '');
}

/** Starts each line with the tune's, so that one irregular line moves no other. */
function alignLines(verse: Verse, tuneLines: Verse): Verse {
  const isSameMetre = verse.every(
    (line, index) =>
      index < tuneLines.length &&
      Math.abs(line.length - tuneLines[index].length) <= MAX_LINE_DIFFERENCE,
  );
  return isSameMetre
    ? verse.map((line, index) => fitLine(line, tuneLines[index].length))
    : verse;
}

/** Cuts text that is much longer than the tune into verses, at a line end if one is near. */
function wrapVerse(verse: Verse, slotCount: number): Verse[] {
  const verses: Verse[] = [];
  const slots = convertVerseToSlots(verse);
  while (slots.length > slotCount + MAX_OVERFLOW_SYLLABLES) {
    const lineEndIndex = slots.findIndex(
      (slot, index) =>
        slot.endsLine && Math.abs(index + 1 - slotCount) <= MAX_LINE_DIFFERENCE,
    );
    const length = lineEndIndex < 0 ? slotCount : lineEndIndex + 1;
    verses.push(convertSlotsToVerse(slots.splice(0, length)));
  }
  return [...verses, convertSlotsToVerse(slots)];
}

/** Line ends after the last typed line, such as a transcription's phrases, stay. */
function flowLineEnds(notes: Note[], firstVerse: Verse): Note[] {
  if (firstVerse.length < 2) {
    return notes;
  }
  const slots = convertVerseToSlots(firstVerse);
  return writeLineEnds(notes, getSlotIndices(notes, 0), [
    ...slots,
    ...readSlots(notes, 0).slice(slots.length),
  ]);
}

/** A syllable that only the first verse sang must not turn into a refrain. */
function keepFirstVerseExtras(notes: Note[], oldNotes: Note[]): Note[] {
  return notes.map((note, index) =>
    !note.laterSyllables && isFirstVerseExtra(oldNotes[index])
      ? setSyllable(note, 1, '')
      : note,
  );
}

/**
 * Replaces the words under the lyric part, one syllable to a slot. The first
 * verse sets the line ends, and what it has beyond the other verses is a refrain.
 */
export function flowVerses<S extends Score>(score: S, verses: Verse[]): S {
  const part = getLyricPart(score);
  if (part.notes.every(note => note.midiPitch === null)) {
    return score;
  }
  const wrappedVerses = verses.flatMap((verse, verseIndex) =>
    wrapVerse(verse, getSlotIndices(part.notes, verseIndex).length),
  );
  const tune = flowLineEnds(part.notes, wrappedVerses[0] ?? []);
  let notes = tune.map(note => setSyllables(note, []));
  wrappedVerses.forEach((verse, verseIndex) => {
    const aligned =
      verseIndex === 0
        ? verse
        : alignLines(verse, convertSlotsToVerse(readSlots(tune, verseIndex)));
    notes = writeSyllables(
      notes,
      getSlotIndices(tune, verseIndex),
      convertVerseToSlots(aligned),
      verseIndex,
    );
  });
  return replaceWords(
    score,
    part,
    wrappedVerses.length > 1
      ? keepFirstVerseExtras(markInnerRefrains(notes), tune)
      : notes,
  );
}
