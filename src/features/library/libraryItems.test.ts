import { buildSheet } from '../../music/testing/buildScore';
import { describeSheet } from '../../sync/sheets/sheetEntry';
import { groupEntries, searchEntries } from './libraryItems';

const buildEntry = fields => ({
  ...fields,
  ...describeSheet(buildSheet('C4*4', fields)),
});

const entries = [
  buildEntry({ title: 'Ẹ́ ṣeun, Olúwa' }),
  buildEntry({ title: 'Abide with me', source: 'hymn', ownerId: 'ada' }),
  buildEntry({ title: 'Harvest anthem', ownerId: 'ada', choirId: 'choir' }),
  buildEntry({
    title: 'Evening prayer',
    ownerId: 'director',
    choirId: 'choir',
  }),
];

function findTitles(search) {
  return searchEntries(entries, {
    query: '',
    filter: 'all',
    accountId: 'ada',
    ...search,
  }).map(entry => entry.title);
}

test('search ignores case and accents', () => {
  expect(findTitles({ query: 'SEUN oluwa' })).toEqual(['Ẹ́ ṣeun, Olúwa']);
});

test('search matches words in any order', () => {
  expect(findTitles({ query: 'anth harv' })).toEqual(['Harvest anthem']);
});

test.each([
  ['mine', ['Ẹ́ ṣeun, Olúwa', 'Abide with me', 'Harvest anthem']],
  ['choir', ['Harvest anthem', 'Evening prayer']],
  ['hymns', ['Abide with me']],
])('the %s filter keeps its sheets', (filter, expected) => {
  expect(findTitles({ filter })).toEqual(expected);
});

test('the last seven calendar days are this week', () => {
  const recent = buildEntry({ updatedAt: '2027-01-02T00:01' });
  const older = buildEntry({ updatedAt: '2027-01-01T23:59' });
  expect(groupEntries([recent, older], new Date('2027-01-08T20:00'))).toEqual([
    'thisWeek',
    recent,
    'earlier',
    older,
  ]);
});

test('an empty section has no heading', () => {
  expect(groupEntries([], new Date())).toEqual([]);
});
