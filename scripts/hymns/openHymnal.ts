/** Reads mzealey/openhymnal, in which each ABC file holds a tune with its words. */
import path from 'node:path';
import { formatMetre, parseMetre } from '../../src/features/hymns/metre';
import { foldSearchText } from '../../src/i18n/foldSearchText';
import type { Verse } from '../../src/music/lyrics/verseSyntax';
import { getVerseTexts, readVerses } from '../../src/music/lyrics/verseText';
import type { Hymn, TitledScore } from '../../src/music/sheet';
import { listFiles } from './collections';
import { FIRST_NUMBERS } from './numbers';
import {
  convertFiles,
  createHymn,
  createSlug,
  type CollectionContents,
} from './setting';
import {
  importAbcFile,
  readFields,
  readSourceFile,
  type SourceFile,
} from './sourceFile';
import { applyMetre, removeCopiedWords } from './words';

const TUNE_NAME_PATTERN = /Music[a-z ]*: ['"](?!untitled)([^'"]+)['"]/i;

function isPublicDomain(file: SourceFile): boolean {
  return readFields(file, 'C: copyright:').some(terms =>
    terms.startsWith('public domain.'),
  );
}

/** Titles capitalise every word. Where the words quote the title, their case is used. */
function normaliseTitle(score: TitledScore): string {
  const wordCount = score.title.split(' ').length;
  const foldedTitle = foldSearchText(score.title);
  const words = (getVerseTexts(score)[0] ?? '').split(/\s+/);
  const quotation = words
    .map((_, index) => words.slice(index, index + wordCount).join(' '))
    .find(phrase => foldSearchText(phrase) === foldedTitle);
  const title = (quotation ?? score.title).replace(/"|[,;:.!]+"?$/g, '');
  return title[0].toUpperCase() + title.slice(1);
}

/** A metre that is stated only in words, such as "Peculiar", has no counts to print. */
function chooseMetre(
  statedMetre: string,
  statedCounts: number[],
  firstVerse: Verse,
): string {
  if (statedCounts.length > 0) {
    return formatMetre(statedCounts);
  }
  return /^[a-z]+$/i.test(statedMetre)
    ? 'Irregular'
    : formatMetre(firstVerse.map(line => line.length));
}

function convertFile(file: SourceFile, index: number): Hymn {
  const [statedMetre = ''] = readFields(file, '%OHMETRICAL');
  const statedCounts = parseMetre(statedMetre.replace(/[a-z]+/gi, ' '));
  const score = applyMetre(
    removeCopiedWords(importAbcFile(file)),
    statedCounts,
  );
  const [firstVerse] = readVerses(score);
  if (!firstVerse) {
    throw new Error('the score has no words');
  }
  const credits = readFields(file, 'C:');
  const tune = TUNE_NAME_PATTERN.exec(credits.join(' '))?.[1] ?? score.title;
  return createHymn(
    createSlug(path.basename(file.path, '.abc')),
    FIRST_NUMBERS.openHymnal + index,
    {
      ...score,
      title: normaliseTitle(score),
      tune: tune.replaceAll('`', '’'),
      metre: chooseMetre(statedMetre, statedCounts, firstVerse),
      credits: credits.map(line =>
        line.replace(/^copyright/, 'Copyright').replaceAll('`', '’'),
      ),
      lyricsLang: 'en',
    },
  );
}

export function readOpenHymnal(directory: string): CollectionContents {
  const files = listFiles(path.join(directory, 'Complete'), '.abc')
    .map(filePath => readSourceFile(filePath, 'latin1'))
    .filter(isPublicDomain);
  return convertFiles(files, convertFile);
}
