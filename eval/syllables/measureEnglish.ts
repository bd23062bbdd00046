/**
 * Compares the English splitter with hyphenated hymn texts.
 * Usage: tsx eval/syllables/measureEnglish.ts HYMN_SOURCE_DIRECTORY
 */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { splitWord } from '../../src/music/lyrics/splitWord';

const WORD_PATTERN = /[a-z]+(?:['’-]+[a-z]+)*/g;
const LISTED_ERROR_COUNT = 15;

function readTexts(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(name => name.endsWith(extension))
    .map(name => readFileSync(join(directory, name), 'utf8').toLowerCase());
}

/** The verses lie between the title and a rule, under labels such as "Verse 2:". */
function extractFreeHymnsVerses(text: string): string {
  const [body] = text.slice(text.indexOf('\n')).split('\n---');
  return body.replace(/^\W*(verse.*:|refrain.*|chorus.*:)\s*$/gm, '');
}

/** ABC writes "a- maz- ing", with `*` and `_` for further notes of a syllable. */
function extractAbcVerses(text: string): string {
  return (text.match(/(?<=^w:).*/gm) ?? [])
    .join('\n')
    .replace(/ *-[-*_ ]*/g, '-');
}

function formatShare(count: number, total: number): string {
  return `${((100 * count) / total).toFixed(1)}% of ${total}`;
}

function hasSyllableCount(word: string): boolean {
  const syllables = word.split('-');
  return splitWord(syllables.join(''), 'en').length === syllables.length;
}

function reportAccuracy(name: string, verses: string[]): void {
  const words = verses.flatMap(text => text.match(WORD_PATTERN) ?? []);
  const longWords = [...new Set(words)].filter(word => word.includes('-'));
  const errorCounts = new Map<string, number>();
  for (const word of words.filter(text => !hasSyllableCount(text))) {
    errorCounts.set(word, (errorCounts.get(word) ?? 0) + 1);
  }
  const commonErrors = [...errorCounts]
    .sort((left, right) => right[1] - left[1])
    .slice(0, LISTED_ERROR_COUNT)
    .map(([word, count]) => `${word} (${count})`);
  const [allShare, longShare] = [words, longWords].map(sample =>
    formatShare(sample.filter(hasSyllableCount).length, sample.length),
  );
  console.log(`${name}: right syllable count`);
  console.log(`  running words: ${allShare}`);
  console.log(`  distinct words of several syllables: ${longShare}`);
  console.log(`  most frequent errors: ${commonErrors.join(', ')}`);
}

const [sourceDirectory] = process.argv.slice(2);
reportAccuracy(
  'freehymns',
  readTexts(join(sourceDirectory, 'freehymns/en'), '.txt').map(
    extractFreeHymnsVerses,
  ),
);
reportAccuracy(
  'openhymnal',
  readTexts(join(sourceDirectory, 'openhymnal'), '.abc').map(extractAbcVerses),
);
