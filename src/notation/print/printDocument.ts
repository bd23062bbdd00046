import { findMinimum } from '../../music/collections';
import { escapeXml } from '../../music/exporters/escapeXml';
import type { TitledScore } from '../../music/sheet';
import { Drawing, SECONDARY, type Block, type PlacedBlock } from '../drawing';
import type { FontData, MeasureText } from '../fonts';
import { SMALL_FONT } from '../layout/dimensions';
import { wrapText } from '../layout/words/wrapText';
import { renderFontStyles, renderSvg } from '../renderers/svg';
import { paginateBlocks } from './paginate';
import { createPrintBlocks, type PrintOptions } from './printBlocks';

/** In PostScript points. */
export interface PageSize {
  width: number;
  height: number;
}

export const PAPER_SIZES = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
} satisfies Record<string, PageSize>;

const MARGINS = { side: 40, top: 36, bottom: 50 };
const FOOTER_GAP = 10;
/** Each SVG is slightly shorter than its page, so that rounding never adds a blank page. */
const PAGE_HEIGHT_TOLERANCE = 2;

/** Points per layout unit. A smaller one is used only when it saves a page of a short piece. */
const PRINT_SCALES = [0.8, 0.75, 0.7, 0.65];
const MAX_SHORT_PAGE_COUNT = 5;

export interface PrintLayout {
  scale: number;
  /** The size of the area inside the margins, in layout units. */
  width: number;
  height: number;
  pages: PlacedBlock[][];
}

function layOutAtScale(
  score: TitledScore,
  options: PrintOptions,
  pageSize: PageSize,
  scale: number,
): PrintLayout {
  const width = (pageSize.width - 2 * MARGINS.side) / scale;
  const height = (pageSize.height - MARGINS.top - MARGINS.bottom) / scale;
  const pages = paginateBlocks(
    createPrintBlocks(score, options, width),
    height,
  );
  return { scale, width, height, pages };
}

export function layOutPages(
  score: TitledScore,
  options: PrintOptions,
  pageSize: PageSize,
): PrintLayout {
  const [fullScale, ...reducedScales] = PRINT_SCALES;
  const fullSize = layOutAtScale(score, options, pageSize, fullScale);
  const pageCount = fullSize.pages.length;
  if (pageCount === 1 || pageCount > MAX_SHORT_PAGE_COUNT) {
    return fullSize;
  }
  const reducedLayouts = reducedScales.map(scale =>
    layOutAtScale(score, options, pageSize, scale),
  );
  return findMinimum(
    [fullSize, ...reducedLayouts],
    ({ pages }) => pages.length,
  );
}

function createFooterBlock(
  title: string,
  pageLabel: string,
  width: number,
  measureText: MeasureText,
): Block {
  const drawing = new Drawing();
  const [shortTitle] = wrapText(title, SMALL_FONT, width * 0.75, measureText);
  const labelX = width - measureText(pageLabel, SMALL_FONT);
  drawing.addText(shortTitle, SMALL_FONT, 0, SMALL_FONT.size, SECONDARY);
  drawing.addText(pageLabel, SMALL_FONT, labelX, SMALL_FONT.size, SECONDARY);
  return { height: SMALL_FONT.size, getDrawing: () => drawing };
}

/** Returns a self-contained HTML document with one SVG for each page. */
export function renderPrintHtml(
  score: TitledScore,
  options: PrintOptions,
  pageSize: PageSize,
  fontData: FontData,
): string {
  const { scale, width, height, pages } = layOutPages(score, options, pageSize);
  const viewBox = {
    x: -MARGINS.side / scale,
    y: -MARGINS.top / scale,
    width: pageSize.width / scale,
    height: (pageSize.height - PAGE_HEIGHT_TOLERANCE) / scale,
  };
  const svgs = pages.map((blocks, index) => {
    const pageLabel = options.t('notation.pageNumber', {
      page: index + 1,
      pageCount: pages.length,
    });
    const footer = createFooterBlock(
      score.title,
      pageLabel,
      width,
      options.measureText,
    );
    const footerTop = height + FOOTER_GAP / scale;
    return renderSvg([...blocks, { block: footer, top: footerTop }], viewBox);
  });
  return [
    '<!DOCTYPE html><html><head><meta charset="utf-8">',
    `<title>${escapeXml(score.title)}</title><style>`,
    `@page{size:${pageSize.width}pt ${pageSize.height}pt;margin:0}body{margin:0}`,
    'svg{display:block;width:100%;height:auto;page-break-inside:avoid}',
    'svg+svg{page-break-before:always}',
    renderFontStyles(fontData),
    '</style></head><body>',
    ...svgs,
    // The phones print at the load event. An early layout makes it wait for the fonts.
    '<script>document.body.offsetHeight</script></body></html>',
  ].join('');
}
