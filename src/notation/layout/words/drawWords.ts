import { SECONDARY, type Drawing, type Role } from '../../drawing';
import type { Word } from '../column';
import {
  NOTE_CENTER_OFFSET,
  SMALL_FONT,
  WORD_FONT,
  WORD_LINE_HEIGHT,
} from '../dimensions';
import type { SpacedSystem } from '../spacing';
import { getLabelX } from '../solfa/solfaMetrics';
import { MAIN_LINE, type WordLine } from './wordLines';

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

/** Returns where the line's next word starts, if the system has one, and where the last note of this word ends. */
function findWordEnd(
  { columns, columnXs }: SpacedSystem,
  lineIndex: number,
  wordIndex: number,
): { nextWordX: number | null; lastNoteX: number } {
  let lastNoteX = columnXs[wordIndex];
  for (let index = wordIndex + 1; index < columns.length; index++) {
    const nextWord = columns[index].words[lineIndex];
    if (nextWord) {
      return { nextWordX: columnXs[index] - nextWord.leftWidth, lastNoteX };
    }
    if (lineIndex === MAIN_LINE && columns[index].extendsWord) {
      lastNoteX = columnXs[index] + 2 * NOTE_CENTER_OFFSET;
    }
  }
  return { nextWordX: null, lastNoteX };
}

/** Draws syllables, the hyphens between them and the lines that extend a melisma. */
export function drawWordLine(
  drawing: Drawing,
  system: SpacedSystem,
  { lineIndex, label }: WordLine,
  top: number,
): void {
  if (label) {
    drawing.addText(
      label,
      SMALL_FONT,
      getLabelX(system.format),
      top + WORD_BASELINE,
      SECONDARY,
    );
  }
  system.columns.forEach(({ words, tick }, index) => {
    const word = words[lineIndex];
    if (!word) {
      return;
    }
    const role: Role = label ? SECONDARY : { tone: 'primary', wordTick: tick };
    const leftX = system.columnXs[index] - word.leftWidth;
    const rightX = leftX + word.width;
    let y = top + WORD_BASELINE - WORD_LINE_HEIGHT;
    for (const line of word.lines) {
      y += WORD_LINE_HEIGHT;
      drawing.addText(line, WORD_FONT, leftX, y, role);
    }

    const { nextWordX, lastNoteX } = findWordEnd(system, lineIndex, index);
    if (word.hasHyphen) {
      const hyphenX = nextWordX
        ? (rightX + nextWordX - HYPHEN_WIDTH) / 2
        : rightX + HYPHEN_GAP;
      drawing.addText('-', WORD_FONT, hyphenX, y, role);
      return;
    }
    const extenderX = rightX + EXTENDER_GAP;
    const extenderWidth =
      Math.min(lastNoteX, (nextWordX ?? Infinity) - WORD_SPACE) - extenderX;
    if (extenderWidth >= MIN_EXTENDER_WIDTH) {
      drawing.addRect(extenderX, y, extenderWidth, EXTENDER_THICKNESS, role);
    }
  });
}
