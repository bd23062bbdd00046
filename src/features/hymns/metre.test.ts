import { formatMetre, parseMetre } from './metre';

test.each([
  'CM',
  'c.m.',
  'Common Metre',
  '8.6.8.6',
  '86 86',
  '8686',
  '8, 6, 8, 6',
  'C.M. with refrain',
])('reads "%s" as common metre', text => {
  expect(parseMetre(text)).toEqual([8, 6, 8, 6]);
});

test.each(['CMD', 'D.C.M.', '86.86 D', '8.6.8.6 doubled'])(
  'reads "%s" as double common metre',
  text => {
    expect(parseMetre(text)).toEqual([8, 6, 8, 6, 8, 6, 8, 6]);
  },
);

test.each(['11.10.11.10', '1110 1110'])(
  'reads the long lines of "%s"',
  text => {
    expect(parseMetre(text)).toEqual([11, 10, 11, 10]);
  },
);

test.each(['', 'Old 100th', 'come'])('finds no metre in "%s"', text => {
  expect(parseMetre(text)).toEqual([]);
});

test.each([
  [[8, 8, 8, 8], 'L.M.'],
  [[6, 6, 8, 6, 6, 6, 8, 6], 'S.M. D'],
  [[7, 6, 7, 6, 7, 6, 7, 6], '7.6.7.6 D'],
  [[8, 7, 8, 7], '8.7.8.7'],
  [[], ''],
])('prints %j as "%s"', (syllableCounts, expected) => {
  expect(formatMetre(syllableCounts)).toBe(expected);
});
