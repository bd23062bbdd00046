import { distance } from 'fastest-levenshtein';
import { hasWords } from '../../src/features/hymns/hymnSummary';
import { foldSearchText } from '../../src/i18n/foldSearchText';
import { readVerses } from '../../src/music/lyrics/verseText';
import type { Hymn } from '../../src/music/sheet';
import { encodeMelody, isSameMelody } from './melody';
import { createHymn } from './setting';
import { copyMelismas, removeWords, setWords } from './words';

/** Hymn books vary in spelling and single words, so openings are compared loosely. */
const TEXT_OPENING_LENGTH = 40;
const MAX_TEXT_DISTANCE = 10;

/** A hymn with the keys by which duplicates are found. */
interface Entry {
  hymn: Hymn;
  melody: string;
  opening: string;
}

function createEntry(hymn: Hymn): Entry {
  const firstVerse = foldSearchText(hymn.words[0] ?? '');
  const opening = firstVerse.slice(0, TEXT_OPENING_LENGTH);
  return { hymn, melody: encodeMelody(hymn), opening };
}

/** A tune without words adds nothing to any hymn that has its melody. */
function isDuplicate(entry: Entry, original: Entry): boolean {
  return (
    (!hasWords(entry.hymn) ||
      distance(entry.opening, original.opening) <= MAX_TEXT_DISTANCE) &&
    isSameMelody(entry.melody, original.melody)
  );
}

/** One hymn to one named tune, in a form too different for `isSameMelody`. */
function isVariant({ hymn, opening }: Entry, original: Entry): boolean {
  return (
    hasWords(hymn) &&
    opening === original.opening &&
    hymn.tune === original.hymn.tune
  );
}

/**
 * Returns `published` with our verses where they fit its notes. Otherwise a
 * hymn keeps its own verses, and a bare tune is of no use.
 */
function adoptSetting(own: Hymn, published: Hymn): Hymn | undefined {
  if (!hasWords(own)) {
    return published;
  }
  const tune = removeWords(published);
  const verses = readVerses(own);
  const setting =
    setWords(tune, verses) ?? setWords(copyMelismas(tune, own), verses);
  if (hasWords(published)) {
    return setting ?? published;
  }
  const authors = own.credits?.filter(line => line.startsWith('Words:')) ?? [];
  const credits = [...authors, ...(published.credits ?? [])];
  return setting && { ...setting, credits };
}

/** The result keeps our id, number and headings, whichever setting it has. */
function preferPublishedSetting(own: Entry, published: Entry[]): Hymn {
  const [setting = own.hymn] = published
    .filter(entry => isDuplicate(entry, own))
    .flatMap(({ hymn }) => adoptSetting(own.hymn, hymn) ?? []);
  const { id, number, title, tune, metre } = own.hymn;
  return createHymn(id, number, { ...setting, title, tune, metre });
}

/** Merges our edition with the published hymns, without duplicates, by number. */
export function compileHymnbook(edition: Hymn[], published: Hymn[]): Hymn[] {
  const publishedEntries = published.map(createEntry);
  const candidates = edition
    .map(hymn => preferPublishedSetting(createEntry(hymn), publishedEntries))
    .map(createEntry)
    .concat(publishedEntries)
    .sort((a, b) => Number(hasWords(b.hymn)) - Number(hasWords(a.hymn)));
  const entries: Entry[] = [];
  for (const candidate of candidates) {
    if (
      !entries.some(
        entry => isDuplicate(candidate, entry) || isVariant(candidate, entry),
      )
    ) {
      entries.push(candidate);
    }
  }
  return entries.map(({ hymn }) => hymn).sort((a, b) => a.number - b.number);
}
