import { summariseHymn } from './hymnSummary';
import { searchHymns } from './searchHymns';
import { buildHymn } from './testing/buildHymn';

const hymns = [
  { number: 1, title: 'It came upon the midnight clear', metre: 'C.M. D' },
  { number: 2, title: 'Amazing grace', tune: 'New Britain', metre: 'C.M.' },
  { number: 3, title: 'Grace, ’tis a charming sound', metre: 'S.M.' },
  { number: 4, title: 'It is well', firstLine: 'When peace like a river' },
  { number: 25, title: 'Pass me not, O gentle Savior', tune: 'Zürich' },
].map(fields => summariseHymn(buildHymn(fields)));

function findNumbers(query: string) {
  return searchHymns(hymns, query).map(hymn => hymn.number);
}

test('lists every hymn for an empty query', () => {
  expect(findNumbers(' ')).toEqual([1, 2, 3, 4, 25]);
});

test.each([
  ['title', 'AMAZ', 2],
  ['first line', 'peace like a', 4],
  ['tune', 'new britain', 2],
  ['words in any order', 'clear midnight', 1],
  ['words without their punctuation', 'grace tis', 3],
  ['words without their accents', 'zurich', 25],
  ['the British spelling', 'oh gentle saviour', 25],
  ['a half-typed British spelling', 'saviou', 25],
  ['number', 'No. 25', 25],
])('finds a hymn by %s', (_, query, number) => {
  expect(findNumbers(query)).toEqual([number]);
});

test('puts a title that starts with the query first', () => {
  expect(findNumbers('grace')).toEqual([3, 2]);
});

test('puts the exact number before numbers that start with it', () => {
  expect(findNumbers('2')).toEqual([2, 25]);
});

test.each(['CM', 'C.M.', '8.6.8.6', '86 86'])(
  '"%s" finds common metre, then the metres that start with it',
  query => {
    expect(findNumbers(query)).toEqual([2, 1]);
  },
);

test('matches only the starts of words', () => {
  expect(findNumbers('race')).toEqual([]);
});
