import { getSungSyllable } from '../../../music/lyrics/refrain';
import { hasSyllable } from '../../../music/lyrics/syllables';
import { findBarStartIndex, getBarNotes } from '../../../music/notes';
import type { Note } from '../../../music/score';
import { convertBeatsToTicks } from '../../../music/time';
import type { MeasureText } from '../../fonts';
import type { GetColumn, Word } from '../column';
import type { LayoutContext } from '../context';
import { NOTE_CENTER_OFFSET, WORD_FONT } from '../dimensions';
import { getPartLineIndex, MAIN_LINE } from './wordLines';
import { wrapText } from './wrapText';

/** Longer text on one note wraps, so that it fits the narrowest system. */
const MAX_WORD_WIDTH = 90;
/** A long syllable starts near its note instead of being centred under it. */
const MAX_WORD_LEFT_WIDTH = 13;

function createWord(text: string, measureText: MeasureText): Word {
  const hasHyphen = text.length > 1 && text.endsWith('-');
  const lines = wrapText(
    hasHyphen ? text.slice(0, -1) : text,
    WORD_FONT,
    MAX_WORD_WIDTH,
    measureText,
  );
  const width = Math.max(...lines.map(line => measureText(line, WORD_FONT)));
  const leftWidth = Math.min(
    width / 2 - NOTE_CENTER_OFFSET,
    MAX_WORD_LEFT_WIDTH,
  );
  return { text, lines, hasHyphen, leftWidth, width };
}

/** Rests after a line's last note belong to that line, up to the end of the bar. */
function isTextLineStart(notes: Note[], noteIndex: number): boolean {
  const { midiPitch, beat } = notes[noteIndex];
  if (midiPitch === null && beat > 0) {
    return false;
  }
  for (let index = noteIndex - 1; index >= 0; index--) {
    const earlier = notes[index];
    if (earlier.lineEnd || earlier.midiPitch !== null || earlier.beat === 0) {
      return earlier.lineEnd === true;
    }
  }
  return false;
}

/** Puts a double bar before each line of text that starts in the bar, and returns their offsets. */
export function markTextLines(
  { lyricPart: { notes } }: LayoutContext,
  barNumber: number,
  getColumn: GetColumn,
): number[] {
  const offsets: number[] = [];
  let index = findBarStartIndex(notes, barNumber);
  for (; notes[index]?.bar === barNumber; index++) {
    if (isTextLineStart(notes, index)) {
      const offsetTicks = convertBeatsToTicks(notes[index].beat);
      const column = getColumn(offsetTicks);
      column.startsTextLine = true;
      column.closingLine = 'double';
      offsets.push(offsetTicks);
    }
  }
  return offsets;
}

/** Parts are often punctuated differently where they sing the same words. */
function getComparableText(notes: Note[], verseIndex: number): string {
  return notes
    .map(note => getSungSyllable(note, verseIndex))
    .join('')
    .replace(/[-\s.,;:!?]/g, '')
    .toLowerCase();
}

function markMelismas(
  { lyricPart: { notes }, format }: LayoutContext,
  barNumber: number,
  getColumn: GetColumn,
): void {
  let index = Math.max(1, findBarStartIndex(notes, barNumber));
  for (; notes[index]?.bar === barNumber; index++) {
    const { slur, tie } = notes[index - 1];
    if (notes[index].midiPitch !== null && (slur || (tie && format.hasStaff))) {
      const column = getColumn(convertBeatsToTicks(notes[index].beat));
      column.extendsWord = !column.words[MAIN_LINE];
    }
  }
}

/** Adds the lyric part's words, and those of each part that sings other words in this bar. */
export function measureWords(
  context: LayoutContext,
  barNumber: number,
  getColumn: GetColumn,
): void {
  const { lyricPart, refrainStart, rows } = context;
  const { verseIndex, measureText } = context.format.options;

  function addWords(notes: Note[], lineIndex: number): void {
    for (const note of notes) {
      const text = getSungSyllable(note, verseIndex);
      if (text) {
        const column = getColumn(convertBeatsToTicks(note.beat));
        column.words[lineIndex] = createWord(text, measureText);
      }
    }
  }

  const mainNotes = getBarNotes(lyricPart.notes, barNumber);
  addWords(mainNotes, MAIN_LINE);
  markMelismas(context, barNumber, getColumn);
  if (refrainStart?.bar === barNumber) {
    getColumn(convertBeatsToTicks(refrainStart.beat)).startsRefrain = true;
  }
  rows.forEach(({ part }, rowIndex) => {
    const notes = part === lyricPart ? [] : getBarNotes(part.notes, barNumber);
    if (
      notes.some(hasSyllable) &&
      getComparableText(notes, verseIndex) !==
        getComparableText(mainNotes, verseIndex)
    ) {
      addWords(notes, getPartLineIndex(rowIndex));
    }
  });
}
