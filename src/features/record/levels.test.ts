import { getLevelRating, getPeakLevel, resampleLevels } from './levels';

const getLevel = peak => getPeakLevel(Int16Array.of(0, -peak, 1));

test('digital silence has level 0', () => {
  expect(getPeakLevel(new Int16Array(8))).toBe(0);
});

test('a full-scale sample has level 1', () => {
  expect(getLevel(32768)).toBe(1);
});

test.each([
  [100, 'quiet'],
  [8000, 'good'],
  [32767, 'loud'],
])('a peak of %d is %s', (peak, expected) => {
  expect(getLevelRating([getLevel(peak)])).toBe(expected);
});

test('a breath after singing is not too quiet', () => {
  expect(getLevelRating([getLevel(8000), getLevel(10)])).toBe('good');
});

test('averages a long take into fewer bars', () => {
  expect(resampleLevels([0, 1, 1, 1], 2)).toEqual([0.5, 1]);
});

test('stretches a short take over all bars', () => {
  expect(resampleLevels([0, 1], 4)).toEqual([0, 0, 1, 1]);
});
