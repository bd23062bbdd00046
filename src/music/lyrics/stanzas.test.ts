import { splitIntoVerses } from './stanzas';

test.each([
  ['blank lines', 'O God\r\nour help\r\n \r\nMy Lord'],
  ['verse numbers', '1. O God\nour help\n2. My Lord'],
  ['labels', '[Verse 1]\nO God\nour help\nVerse 2:\nMy Lord'],
])('%s separate verses', (_name, text) => {
  expect(splitIntoVerses(text)).toEqual(['O God\nour help', 'My Lord']);
});

test('a chorus that follows every verse joins the first one once', () => {
  expect(
    splitIntoVerses('O God\n\nChorus:\nSing\n\nMy Lord\n\n[Chorus]\nSing'),
  ).toEqual(['O God\nSing', 'My Lord']);
});

test('a chorus that opens the text stays before the first verse', () => {
  expect(splitIntoVerses('Refrain: Sing\n1. O God')).toEqual(['Sing\nO God']);
});

test('a line with a repeat count is written out', () => {
  expect(splitIntoVerses('1. O God (2x)\nAmen')).toEqual([
    'O God\nO God\nAmen',
  ]);
});

test('"repeat" at the end of a line is one of its words', () => {
  expect(splitIntoVerses('The hills repeat')).toEqual(['The hills repeat']);
});

test.each([
  ['chat markup', '[12/03, 18:04] Ama: *O God* 🙏🏾\nour help'],
  ['who sings each line', 'Call: O God\nResponse: our help'],
  ['a reminder of the chorus', 'O God\nour help\n(Repeat chorus)'],
])('the words leave out %s', (_name, text) => {
  expect(splitIntoVerses(text)).toEqual(['O God\nour help']);
});
