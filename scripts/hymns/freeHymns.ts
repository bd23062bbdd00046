/**
 * Reads freehymns/hymns, which keeps tunes and texts in separate files. A
 * tune's lyrics are placeholders (A1, A2, ...) that show its lines and melismas.
 */
import path from 'node:path';
import { formatMetre } from '../../src/features/hymns/metre';
import { readVerses } from '../../src/music/lyrics/verseText';
import type { Hymn } from '../../src/music/sheet';
import { listFiles } from './collections';
import { parseHymnText, type HymnText } from './freeHymnsText';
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
import { removeWords, setWords } from './words';

const PUBLIC_DOMAIN_PATTERN = /^(?:Z:)?Terms:\s*Public\s+Domain/m;
const COLLECTION_CREDIT = 'Public domain. From the Free Hymns collection.';
const MIN_VERSE_LINE_COUNT = 2;

function readFiles(directory: string, extension: string): SourceFile[] {
  return listFiles(directory, extension).map(file => readSourceFile(file));
}

function isPublicDomain(file: SourceFile): boolean {
  return PUBLIC_DOMAIN_PATTERN.test(file.text);
}

/** "StAnne" becomes "St Anne". */
function separateWords(fileName: string): string {
  return fileName.replace(/(?<=.)(?=[A-Z])|(?<=[a-z])(?=\d)/g, ' ');
}

function getTuneId(tuneName: string): string {
  return `tune-${createSlug(separateWords(tuneName))}`;
}

/** Titles are often in capitals, and some hold only a metre in brackets. */
function normaliseTuneTitle(title: string, tuneName: string): string {
  const name = title.replace(/\([^)]*\d[^)]*\)/, '').trim();
  if (name === '') {
    return separateWords(tuneName);
  }
  return name.replace(/(?<=\p{Lu}['’]?)\p{Lu}/gu, letter =>
    letter.toLowerCase(),
  );
}

/** A text that is sung to the tune shows where its verse ends and its refrain starts. */
function deriveMetre(syllableCounts: number[], text?: HymnText): string {
  const lineCount = text?.verses[0]?.length ?? 0;
  const hasRefrain =
    text?.refrain.length &&
    lineCount >= MIN_VERSE_LINE_COUNT &&
    lineCount < syllableCounts.length;
  return hasRefrain
    ? `${formatMetre(syllableCounts.slice(0, lineCount))} with refrain`
    : formatMetre(syllableCounts);
}

function readTuneCredits(file: SourceFile): string[] {
  const readCredits = (prefix: string, label: string): string[] =>
    readFields(file, prefix).map(value => `${label}: ${value}`);
  return [
    ...readCredits('C:', 'Music'),
    ...readCredits('Z:Arrangement:', 'Arrangement'),
    ...readCredits('Z:Harmony:', 'Harmony'),
    ...readCredits('Z:Source:', 'Source'),
    ...readCredits('Z:Sources:', 'Source'),
    COLLECTION_CREDIT,
  ];
}

function convertTune(file: SourceFile, index: number, texts: HymnText[]): Hymn {
  const tuneName = path.basename(file.path, '.abc');
  const score = importAbcFile(file);
  const [placeholders = []] = readVerses(score);
  const title = normaliseTuneTitle(readFields(file, 'T:')[0] ?? '', tuneName);
  return createHymn(getTuneId(tuneName), FIRST_NUMBERS.freeHymnsTunes + index, {
    ...removeWords(score),
    title,
    tune: title,
    metre: deriveMetre(
      placeholders.map(line => line.filter(Boolean).length).filter(Boolean),
      texts.find(text => text.tuneName === tuneName),
    ),
    credits: readTuneCredits(file),
    lyricsLang: 'en',
  });
}

function convertText(file: SourceFile, index: number, tunes: Hymn[]): Hymn {
  const { title, verses, refrain, credits, tuneName } = parseHymnText(file);
  const tune = tunes.find(({ id }) => id === getTuneId(tuneName));
  if (!tune) {
    throw new Error(`no public-domain tune is named ${tuneName}`);
  }
  const [firstVerse = [], ...laterVerses] = verses;
  const score = setWords(tune, [[...firstVerse, ...refrain], ...laterVerses]);
  if (!score) {
    throw new Error(`the first verse does not fit the tune ${tuneName}`);
  }
  return createHymn(
    createSlug(separateWords(path.basename(file.path, '.txt') + tuneName)),
    FIRST_NUMBERS.freeHymnsTexts + index,
    { ...score, title, credits: [...credits, ...(tune.credits ?? [])] },
  );
}

export function readFreeHymns(directory: string): CollectionContents {
  const textFiles = readFiles(path.join(directory, 'en'), '.txt');
  const texts = textFiles.map(parseHymnText);
  const tunes = convertFiles(
    readFiles(path.join(directory, 'music'), '.abc').filter(isPublicDomain),
    (file, index) => convertTune(file, index, texts),
  );
  const paired = convertFiles(textFiles.filter(isPublicDomain), (file, index) =>
    convertText(file, index, tunes.hymns),
  );
  return {
    hymns: [...paired.hymns, ...tunes.hymns],
    failures: [...paired.failures, ...tunes.failures],
  };
}
