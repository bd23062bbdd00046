import type { Drawing, Role } from '../../drawing';
import type { Column, Word } from '../column';
import { NOTE_CENTER_OFFSET, WORD_FONT, WORD_LINE_HEIGHT } from '../dimensions';

const WORD_BASELINE = 14;
const WORD_SPACE = 4.5;
const HYPHEN_WIDTH = 4;
const HYPHEN_GAP = 0.5;
const EXTENDER_GAP = 1.5;
const EXTENDER_THICKNESS = 0.8;
const MIN_EXTENDER_WIDTH = 7;

/** Returns how far to the right of its column's x the next word may start. */
export function getWordRightWidth(word: Word): number {
  const gap = word.hasHyphen ? HYPHEN_WIDTH + 2 * HYPHEN_GAP : WORD_SPACE;
  return word.width - word.leftWidth + gap;
}

/** Returns the index of the next column with a word, and of the last note before it that the word covers. */
function findWordEnd(
  columns: Column[],
  wordIndex: number,
): { nextWordIndex: number; lastNoteIndex: number } {
  let lastNoteIndex = wordIndex;
  let index = wordIndex + 1;
  for (; index < columns.length && !columns[index].word; index++) {
    if (columns[index].extendsWord) {
      lastNoteIndex = index;
    }
  }
  return { nextWordIndex: index, lastNoteIndex };
}

/** Draws syllables, the hyphens between them and the lines that extend a melisma. */
export function drawWords(
  drawing: Drawing,
  columns: Column[],
  columnXs: number[],
  top: number,
): void {
  columns.forEach(({ word, tick }, index) => {
    if (!word) {
      return;
    }
    const role: Role = { tone: 'primary', wordTick: tick };
    const leftX = columnXs[index] - word.leftWidth;
    const rightX = leftX + word.width;
    let y = top + WORD_BASELINE - WORD_LINE_HEIGHT;
    for (const line of word.lines) {
      y += WORD_LINE_HEIGHT;
      drawing.addText(line, WORD_FONT, leftX, y, role);
    }

    const { nextWordIndex, lastNoteIndex } = findWordEnd(columns, index);
    const nextWord = columns[nextWordIndex]?.word;
    const nextX = nextWord
      ? columnXs[nextWordIndex] - nextWord.leftWidth
      : Infinity;
    if (word.hasHyphen) {
      const hyphenX = nextWord
        ? (rightX + nextX - HYPHEN_WIDTH) / 2
        : rightX + HYPHEN_GAP;
      drawing.addText('-', WORD_FONT, hyphenX, y, role);
      return;
    }
    const extenderX = rightX + EXTENDER_GAP;
    const lastNoteRightX = columnXs[lastNoteIndex] + 2 * NOTE_CENTER_OFFSET;
    const extenderWidth =
      Math.min(lastNoteRightX, nextX - WORD_SPACE) - extenderX;
    if (extenderWidth >= MIN_EXTENDER_WIDTH) {
      drawing.addRect(extenderX, y, extenderWidth, EXTENDER_THICKNESS, role);
    }
  });
}
