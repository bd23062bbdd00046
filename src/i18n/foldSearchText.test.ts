import { foldSearchText } from './foldSearchText';

test.each([
  ['letter case', 'Amazing GRACE', 'amazing grace'],
  ['stacked accents', 'Ẹ́ ṣe Ọlọ́run', 'e se olorun'],
  ['letters without a decomposition', 'Ɔdɔ yɛ ŋø', 'odo ye no'],
  ['apostrophes', "The Lord’s, o'er", 'the lords oer'],
  ['punctuation', ' Holy, holy—holy! ', 'holy holy holy'],
])('ignores %s', (_, text, expected) => {
  expect(foldSearchText(text)).toBe(expected);
});

test('keeps the letters of other scripts', () => {
  expect(foldSearchText('ሰላም Мир')).toBe('ሰላም мир');
});
