import { importSolfa } from '../../src/music/importers/solfa/importSolfa';
import { compileHymnbook } from './compileHymnbook';
import { createHymn } from './setting';

const MELODY = "d m s d' t l s f m r d";
const OTHER_MELODY = 's s, l, f m t, r l s t, d';
const WORDS = '1. Sing to the Lord, all lands, with joy and glad song';
const OTHER_WORDS = '1. Come, let us kneel and bow down at his bright throne';

function buildHymn(number: number, ...lines: string[]) {
  const score = importSolfa(lines.join('\n'));
  return createHymn(`hymn-${number}`, number, {
    ...score,
    tune: `Tune ${number}`,
    metre: '',
  });
}

function compileNumbers(...published: ReturnType<typeof buildHymn>[]) {
  return compileHymnbook([], published).map(hymn => hymn.number);
}

test('removes a hymn with the same text and melody, whatever its key', () => {
  expect(
    compileNumbers(
      buildHymn(101, MELODY, WORDS),
      buildHymn(102, 'Doh is F', MELODY, WORDS),
    ),
  ).toEqual([101]);
});

test('keeps two texts of one melody', () => {
  expect(
    compileNumbers(
      buildHymn(101, MELODY, WORDS),
      buildHymn(102, MELODY, OTHER_WORDS),
    ),
  ).toEqual([101, 102]);
});

test('keeps two melodies of one text', () => {
  expect(
    compileNumbers(
      buildHymn(101, MELODY, WORDS),
      buildHymn(102, OTHER_MELODY, WORDS),
    ),
  ).toEqual([101, 102]);
});

test('removes a hymn with the same text and tune name', () => {
  const original = buildHymn(101, MELODY, WORDS);
  const variant = {
    ...buildHymn(102, OTHER_MELODY, WORDS),
    tune: original.tune,
  };

  expect(compileNumbers(original, variant)).toEqual([101]);
});

test('removes a tune whose melody a hymn already has', () => {
  expect(
    compileNumbers(buildHymn(501, MELODY), buildHymn(101, MELODY, WORDS)),
  ).toEqual([101]);
});

test('removes a tune that only adds a refrain to another', () => {
  expect(
    compileNumbers(
      buildHymn(501, MELODY),
      buildHymn(502, `${MELODY} ${OTHER_MELODY}`),
    ),
  ).toEqual([501]);
});

test('gives our hymn the published setting, under our id and number', () => {
  const own = buildHymn(1, MELODY, WORDS);
  const published = buildHymn(101, 'Doh is F', MELODY, WORDS);

  expect(compileHymnbook([own], [published])).toMatchObject([
    { id: 'hymn-1', number: 1, parts: published.parts },
  ]);
});

test('sets our words under a published tune', () => {
  const own = buildHymn(1, MELODY, WORDS);
  const tune = buildHymn(501, 'Doh is F', MELODY);

  expect(compileHymnbook([own], [tune])).toMatchObject([
    { id: 'hymn-1', keyTonic: tune.keyTonic, words: own.words },
  ]);
});
