import {
  clampZoom,
  getRevealingOffset,
  getViewport,
  MIN_PAGE_WIDTH,
} from './viewport';

const PHONE = { width: 360, height: 500 };
const viewport = getViewport(PHONE, 1, 1);

test('zooming in narrows the page, so that the lines reflow', () => {
  expect(getViewport(PHONE, 1.25, 1).pageWidth).toBeCloseTo(
    viewport.pageWidth / 1.25,
  );
});

test('large text enlarges the music as far as a bar still fits', () => {
  expect(getViewport(PHONE, 1, 2).pageWidth).toBeCloseTo(MIN_PAGE_WIDTH);
});

test('a pinch stops where the music stops growing', () => {
  expect(clampZoom(5, PHONE, 1)).toBe(1.55);
});

test('revealing what is already in view does not scroll', () => {
  expect(getRevealingOffset(100, 150, 400, viewport)).toBe(100);
});

test('revealing more than fits shows its top', () => {
  expect(getRevealingOffset(0, 1000, 2000, viewport)).toBe(1005);
});
