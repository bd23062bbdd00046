import { i18n } from '../../src/i18n/i18n';
import type { TitledScore } from '../../src/music/sheet';
import { getBottom } from '../../src/notation/drawing';
import { stackBlocks } from '../../src/notation/print/paginate';
import {
  createPrintBlocks,
  type PrintOptions,
} from '../../src/notation/print/printBlocks';
import { renderFontStyles, renderSvg } from '../../src/notation/renderers/svg';
import {
  measureTextInNode,
  readFontDataInNode,
} from '../../src/notation/testing/nodeFonts';

const CONTENT_WIDTH = 760;
const MARGIN = 30;

/** Returns the score in staff and solfa as one SVG of any height, with its fonts embedded. */
export function renderScoreSvg(score: TitledScore): string {
  const options: PrintOptions = {
    notation: 'both',
    naming: 'standard',
    partNames: score.parts.map(part => part.name),
    transposeSemitones: 0,
    measureText: measureTextInNode,
    t: i18n.t,
  };
  const blocks = stackBlocks(createPrintBlocks(score, options, CONTENT_WIDTH));
  const viewBox = {
    x: -MARGIN,
    y: -MARGIN,
    width: CONTENT_WIDTH + 2 * MARGIN,
    height: getBottom(blocks.at(-1)) + 2 * MARGIN,
  };
  return renderSvg(blocks, viewBox, renderFontStyles(readFontDataInNode()));
}
