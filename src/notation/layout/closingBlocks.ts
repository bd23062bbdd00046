import { getVerseCount } from '../../music/lyrics/syllables';
import { getVerseTexts } from '../../music/lyrics/verseText';
import type { TitledScore } from '../../music/sheet';
import { Drawing, PRIMARY, SECONDARY } from '../drawing';
import type { MeasureText, TextFont } from '../fonts';
import { SMALL_FONT } from './dimensions';
import type { EngravingOptions } from './options';
import {
  createCenteredBlock,
  FIRST_BASELINE,
  LINE_HEIGHT,
  type TextBlock,
} from './textBlocks';
import { wrapText } from './words/wrapText';

const STANZA_FONT: TextFont = { name: 'sans', size: 13.5 };
const STANZA_LINE_HEIGHT = LINE_HEIGHT * STANZA_FONT.size;
const STANZA_MARGIN_TOP = 12;
const NUMBER_WIDTH = 25;
const COLUMN_GAP = 22;
const MAX_COLUMN_GAP = 64;
/** A longer stanza continues in another block, so that each block fits a page. */
const MAX_BLOCK_LINE_COUNT = 24;
const CREDITS_MARGIN_TOP = 14;

interface Stanza {
  /** Such as "2.". Empty on the continuation of a long stanza. */
  label: string;
  lines: string[];
}

/** Returns the verses other than the one under the notes, wrapped to `width`. */
function getStanzas(
  score: TitledScore,
  { verseIndex, measureText }: EngravingOptions,
  width: number,
): Stanza[] {
  const underlaidIndex = verseIndex < getVerseCount(score) ? verseIndex : -1;
  const stanzas: Stanza[] = [];
  getVerseTexts(score).forEach((text, index) => {
    if (index === underlaidIndex || text === '') {
      return;
    }
    const lines = text
      .split('\n')
      .flatMap(line => wrapText(line, STANZA_FONT, width, measureText));
    for (let start = 0; start < lines.length; start += MAX_BLOCK_LINE_COUNT) {
      stanzas.push({
        label: start === 0 ? `${index + 1}.` : '',
        lines: lines.slice(start, start + MAX_BLOCK_LINE_COUNT),
      });
    }
  });
  return stanzas;
}

/** Returns the x of one or two columns, centred on the page as a hymn book sets them. */
function getColumnXs(
  stanzas: Stanza[],
  width: number,
  measureText: MeasureText,
): number[] {
  const lineWidths = stanzas.flatMap(({ lines }) =>
    lines.map(line => measureText(line, STANZA_FONT)),
  );
  const columnWidth = NUMBER_WIDTH + Math.max(0, ...lineWidths);
  const spareWidth = width - 2 * columnWidth;
  if (stanzas.length < 2 || spareWidth < COLUMN_GAP) {
    return [(width - columnWidth) / 2];
  }
  const gap = Math.min(spareWidth, MAX_COLUMN_GAP);
  const leftX = (spareWidth - gap) / 2;
  return [leftX, leftX + columnWidth + gap];
}

function createStanzaRow(stanzas: Stanza[], columnXs: number[]): TextBlock {
  const drawing = new Drawing();
  const firstBaseline = STANZA_MARGIN_TOP + FIRST_BASELINE * STANZA_FONT.size;
  stanzas.forEach(({ label, lines }, column) => {
    const x = columnXs[column];
    drawing.addText(label, STANZA_FONT, x, firstBaseline, SECONDARY);
    lines.forEach((line, index) => {
      const y = firstBaseline + index * STANZA_LINE_HEIGHT;
      drawing.addText(line, STANZA_FONT, x + NUMBER_WIDTH, y, PRIMARY);
    });
  });
  const lineCount = Math.max(...stanzas.map(({ lines }) => lines.length));
  return {
    texts: stanzas.map(({ label, lines }) => [label, ...lines].join(' ')),
    height: STANZA_MARGIN_TOP + lineCount * STANZA_LINE_HEIGHT,
    getDrawing: () => drawing,
  };
}

/** Returns what follows the music: the other verses as numbered stanzas, then the credits. */
export function createClosingBlocks(
  score: TitledScore,
  options: EngravingOptions,
  width: number,
): TextBlock[] {
  const stanzas = getStanzas(score, options, width - NUMBER_WIDTH);
  const columnXs = getColumnXs(stanzas, width, options.measureText);
  const blocks: TextBlock[] = [];
  for (let start = 0; start < stanzas.length; start += columnXs.length) {
    blocks.push(
      createStanzaRow(stanzas.slice(start, start + columnXs.length), columnXs),
    );
  }
  score.credits?.forEach((credit, index) => {
    const style = {
      font: SMALL_FONT,
      role: SECONDARY,
      marginTop: index === 0 ? CREDITS_MARGIN_TOP : 0,
    };
    blocks.push({
      ...createCenteredBlock(credit, style, width, options.measureText),
      keepsWithPrevious: true,
    });
  });
  return blocks;
}
