import { Skia } from '@shopify/react-native-skia';
import { Drawing, PRIMARY } from '../drawing';
import type { TextFont } from '../fonts';
import { measureTextInNode, readFontDataInNode } from '../testing/nodeFonts';
import { SkiaRenderer } from './SkiaRenderer';

const SIZE = 100;
const BASELINE = 70;
const FONT: TextFont = { name: 'sans', size: 50 };
const renderer = new SkiaRenderer(Skia, readFontDataInNode());

/** Draws `text` and returns the coordinates of its inked pixels. */
function getInk(text: string) {
  const surface = Skia.Surface.Make(SIZE, SIZE)!;
  const drawing = new Drawing();
  drawing.addText(text, FONT, 20, BASELINE, PRIMARY);
  renderer.drawCommands(surface.getCanvas(), drawing.commands, () => 'black');
  const pixels = surface.makeImageSnapshot().readPixels()!;
  const inked = Array.from({ length: SIZE * SIZE }, (_, index) => index).filter(
    index => pixels[index * 4 + 3] > 127,
  );
  return {
    xs: inked.map(index => index % SIZE),
    ys: inked.map(index => Math.floor(index / SIZE)),
  };
}

test.each(['ẹ́', 'ọ̀', 'ṣ', 'ɛ', 'ɔ', 'ṭ', 'ŵ', 'ô', '♭', '₁'])(
  'draws %s with a glyph of its own',
  text => {
    const missingGlyph = getInk('\u0378');
    expect(getInk(text).xs).not.toEqual([]);
    expect(getInk(text)).not.toEqual(missingGlyph);
  },
);

test.each([
  ['Ẹ́', 'Ẹ'],
  ['Ɔ̀', 'Ɔ'],
  ['m̄', 'm'],
])('puts the tone mark of %s directly above its letter', (marked, letter) => {
  expect(Math.min(...getInk(marked).ys)).toBeLessThan(
    Math.min(...getInk(letter).ys),
  );
  expect(Math.max(...getInk(marked).xs)).toBe(Math.max(...getInk(letter).xs));
});

test('sets text on its baseline', () => {
  expect(Math.max(...getInk('L').ys)).toBe(BASELINE - 1);
});

test('measures text as the layout tests do', () => {
  const text = 'Wonderful Ọlọ́run ';
  expect(renderer.measureText(text, FONT)).toBeCloseTo(
    measureTextInNode(text, FONT),
    0,
  );
});
