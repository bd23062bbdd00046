import { getOpeningKey, transposeKey } from '../../music/key';
import type { Score } from '../../music/score';
import { Drawing, PRIMARY, SECONDARY, type Block, type Role } from '../drawing';
import type { MeasureText, TextFont } from '../fonts';
import { HEADING_FONT, WORD_FONT, WORD_LINE_HEIGHT } from './dimensions';
import { drawHeadingText } from './headingText';
import type { EngravingOptions } from './options';
import { wrapText } from './words/wrapText';

/** In ems. Both leave room for a tone mark over a capital and a dot under a letter. */
export const LINE_HEIGHT = 1.45;
export const FIRST_BASELINE = 1.1;

const HEADING_BASELINE = 18;
const HEADING_HEIGHT = 28;

export interface TextBlock extends Block {
  /** What a screen reader says. */
  texts: string[];
}

export interface ParagraphStyle {
  font: TextFont;
  role: Role;
  marginTop: number;
}

export function createCenteredBlock(
  text: string,
  { font, role, marginTop }: ParagraphStyle,
  width: number,
  measureText: MeasureText,
): TextBlock {
  const drawing = new Drawing();
  let top = marginTop;
  for (const line of wrapText(text, font, width, measureText)) {
    const x = (width - measureText(line, font)) / 2;
    const y = top + FIRST_BASELINE * font.size;
    drawHeadingText(drawing, { text: line, font, x, y, role }, measureText);
    top += LINE_HEIGHT * font.size;
  }
  return { texts: [text], height: top, getDrawing: () => drawing };
}

/** The opening key on the left and `timing` on the right, or under it when both do not fit. */
export function createHeadingBlock(
  score: Score,
  timing: string,
  { formatKeyHeading, transposeSemitones, measureText }: EngravingOptions,
  width: number,
): TextBlock {
  const drawing = new Drawing();
  const heading = formatKeyHeading(
    transposeKey(getOpeningKey(score), transposeSemitones),
  );
  const headingWidth = drawHeadingText(
    drawing,
    {
      text: heading,
      font: HEADING_FONT,
      x: 0,
      y: HEADING_BASELINE,
      role: PRIMARY,
    },
    measureText,
  );
  const timingX = width - measureText(timing, WORD_FONT);
  const fitsOneLine = timingX > headingWidth + WORD_FONT.size;
  const drop = fitsOneLine ? 0 : WORD_LINE_HEIGHT;
  const x = fitsOneLine ? timingX : 0;
  drawing.addText(timing, WORD_FONT, x, HEADING_BASELINE + drop, SECONDARY);
  return {
    texts: [heading, timing],
    height: HEADING_HEIGHT + drop,
    getDrawing: () => drawing,
  };
}
