import { getSyllable, hasSyllable } from '../../../music/lyrics/syllables';
import type { Note } from '../../../music/score';
import { findBarStartIndex } from '../../../music/solfa/cells';
import { convertBeatsToTicks } from '../../../music/time';
import type { MeasureText } from '../../fonts';
import type { GetColumn, Word } from '../column';
import type { LayoutContext } from '../context';
import { NOTE_CENTER_OFFSET, WORD_FONT } from '../dimensions';
import { wrapText } from './wrapText';

/** Longer text on one note wraps, so that it fits the narrowest system. */
const MAX_WORD_WIDTH = 90;
/** A long syllable starts near its note instead of being centred under it. */
const MAX_WORD_LEFT_WIDTH = 13;

/** A note without later syllables belongs to a refrain, which every verse shares. */
function getSungText(note: Note, verseIndex: number): string {
  return getSyllable(note, note.laterSyllables ? verseIndex : 0);
}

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
  return { lines, hasHyphen, leftWidth, width };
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

/** While the lyric part rests, the first shown part that has words supplies them. */
function findCueNotes({ rows }: LayoutContext, rest: Note): Note[] {
  const endTicks = convertBeatsToTicks(rest.beat + rest.durationBeats);
  for (const { part } of rows) {
    const cueNotes = part.notes
      .slice(
        findBarStartIndex(part.notes, rest.bar),
        findBarStartIndex(part.notes, rest.bar + 1),
      )
      .filter(
        note =>
          hasSyllable(note) &&
          note.beat >= rest.beat &&
          convertBeatsToTicks(note.beat) < endTicks,
      );
    if (cueNotes.length > 0) {
      return cueNotes;
    }
  }
  return [];
}

export function measureWords(
  context: LayoutContext,
  barNumber: number,
  getColumn: GetColumn,
): void {
  const { notes } = context.lyricPart;
  const { verseIndex, measureText } = context.format.options;

  function addWord(note: Note, previous: Note | undefined): void {
    const text = getSungText(note, verseIndex);
    if (text) {
      getColumn(convertBeatsToTicks(note.beat)).word = createWord(
        text,
        measureText,
      );
    } else if (previous?.slur || (previous?.tie && context.format.hasStaff)) {
      getColumn(convertBeatsToTicks(note.beat)).extendsWord = true;
    }
  }

  let index = findBarStartIndex(notes, barNumber);
  for (; notes[index]?.bar === barNumber; index++) {
    if (notes[index].midiPitch === null) {
      findCueNotes(context, notes[index]).forEach(cueNote =>
        addWord(cueNote, undefined),
      );
    } else {
      addWord(notes[index], notes[index - 1]);
    }
  }
}
