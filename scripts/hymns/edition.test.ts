import fs from 'node:fs';
import { hasWords } from '../../src/features/hymns/hymnSummary';
import { readVerses } from '../../src/music/lyrics/verseText';
import { buildHymnbook } from './buildHymnbook';
import { EDITION_FINGERPRINTS_PATH, readEdition } from './edition';
import { findHymnFaults } from './hymnFaults';
import { FIRST_NUMBERS } from './numbers';
import { createFingerprint } from './outputs';
import { createDirectory, removeDirectories } from './testing/directories';

const edition = readEdition();

afterEach(removeDirectories);

test('has at least 40 hymns with words', () => {
  expect(edition.filter(hasWords).length).toBeGreaterThanOrEqual(40);
});

test.each(['id', 'number'] as const)('gives each hymn its own %s', field => {
  expect(new Set(edition.map(hymn => hymn[field])).size).toBe(edition.length);
});

test('keeps its numbers outside the collections’ ranges', () => {
  const clashing = edition.filter(
    ({ number }) =>
      number >= FIRST_NUMBERS.freeHymnsTunes ||
      (number >= FIRST_NUMBERS.openHymnal &&
        number < FIRST_NUMBERS.editionTunes),
  );

  expect(clashing).toEqual([]);
});

test('marks the three lower parts of every hymn as generated', () => {
  const markings = edition.map(hymn =>
    hymn.parts.map(part => part.generated).join(),
  );

  expect(new Set(markings)).toEqual(new Set(['false,true,true,true']));
});

test('starts every line of every verse with a capital letter', () => {
  const lines = edition
    .flatMap(readVerses)
    .flat()
    .map(line => line.join(''));

  expect(lines.filter(line => !/^[“’]?[A-Z]/.test(line))).toEqual([]);
});

test('lays out in both notations with every bar filled', () => {
  expect(edition.flatMap(findHymnFaults)).toEqual([]);
});

test('matches the fingerprints that the server embeds', () => {
  const committed = JSON.parse(
    fs.readFileSync(EDITION_FINGERPRINTS_PATH, 'utf8'),
  );

  expect(committed).toEqual(edition.map(createFingerprint));
});

describe('without the collections', () => {
  function buildOffline() {
    return buildHymnbook({ cacheRoot: createDirectory({}), isOffline: true });
  }

  test('the hymnbook is our edition, with one warning', () => {
    expect(buildOffline()).toMatchObject({
      hymns: edition.map(({ id }) => ({ id })),
      warnings: [expect.stringContaining('only our own edition')],
    });
  });

  test('the hymnbook is too small for a store build', () => {
    expect(buildOffline().isComplete).toBe(false);
  });
});
