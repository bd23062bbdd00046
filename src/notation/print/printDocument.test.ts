import { i18n } from '../../i18n/i18n';
import { VOICE_NAMES } from '../../music/score';
import type { TitledScore } from '../../music/sheet';
import { getBottom } from '../drawing';
import { NOTATIONS } from '../layout/options';
import { measureTextInNode } from '../testing/nodeFonts';
import { buildChorale } from '../testing/sampleScores';
import type { PrintOptions } from './printBlocks';
import { layOutPages, PAPER_SIZES, renderPrintHtml } from './printDocument';

const FONT_DATA = { serif: 'AAAA', sans: 'BBBB', music: 'CCCC' };
const options: PrintOptions = {
  notation: 'solfa',
  naming: 'standard',
  partNames: VOICE_NAMES,
  transposeSemitones: 0,
  measureText: measureTextInNode,
  t: i18n.t,
};

function renderHtml(score: TitledScore, changes?: Partial<PrintOptions>) {
  return renderPrintHtml(
    score,
    { ...options, ...changes },
    PAPER_SIZES.a4,
    FONT_DATA,
  );
}

describe.each(Object.entries(PAPER_SIZES))(
  '64 four-part bars on %s',
  (_, pageSize) => {
    test.each(NOTATIONS)(
      'in %s keep every system whole on its page',
      notation => {
        const { pages, height } = layOutPages(
          buildChorale(64),
          { ...options, notation },
          pageSize,
        );
        expect(Math.max(...pages.flat().map(getBottom))).toBeLessThanOrEqual(
          height + 0.01,
        );
      },
    );
  },
);

test('each page is one SVG with its own number', () => {
  const pages = renderHtml(buildChorale(64)).split('<svg').slice(1);
  expect(pages.map(page => page.match(/Page \d+ of \d+/)?.[0])).toEqual([
    'Page 1 of 3',
    'Page 2 of 3',
    'Page 3 of 3',
  ]);
});

test('a hymn that just overflows is set smaller, on one page', () => {
  expect(
    layOutPages(buildChorale(28), options, PAPER_SIZES.a4).pages,
  ).toHaveLength(1);
});

test('a hymn in both notations is set on as few pages as it can be', () => {
  const bothOptions: PrintOptions = { ...options, notation: 'both' };
  expect(
    layOutPages(buildChorale(32), bothOptions, PAPER_SIZES.a4).pages,
  ).toHaveLength(3);
});

test('a title with markup prints as typed', () => {
  const html = renderHtml({ ...buildChorale(4), title: '<b>&' });
  expect(html).toContain('>&lt;b&gt;&amp;</text>');
  expect(html).not.toContain('<b>');
});

test('the heading names the transposed key', () => {
  expect(renderHtml(buildChorale(4), { transposeSemitones: 2 })).toContain(
    '>Doh is A<',
  );
});

test('the page of one part names it', () => {
  expect(renderHtml(buildChorale(4), { partNames: ['A'] })).toContain('>Alto<');
});

test('every font is embedded', () => {
  expect(renderHtml(buildChorale(4)).match(/(?<=base64,)\w+/g)).toEqual(
    Object.values(FONT_DATA),
  );
});
