/**
 * Typed words. A hyphen splits a word, `_` skips a note, and square brackets
 * keep their text on one note: `[the e]-ter-nal`.
 */
import { splitWord } from './splitWord';

/**
 * Lines of syllables. A trailing hyphen means that the word continues, and an
 * empty string skips a note.
 */
export type Verse = string[][];

type WordSplitter = (word: string) => string[];

export const SKIP_MARK = '_';
const WORD_PATTERN = /(?:\[[^[\]]*\]|\S)+/g;
const SYLLABLE_PATTERN = /_|((?:\[[^[\]]*\]|[^-_])+)(-?)/g;
const TYPED_MARK_PATTERN = /[-_]|\[.*\]/;
const BRACKETED_PATTERN = /\[([^[\]]*)\]/g;
const PUNCTUATION_PATTERN = /^[!-%(-/:-?«»–—‘’“”…]+$/;

function splitTypedWord(word: string): string[] {
  return [...word.matchAll(SYLLABLE_PATTERN)].map(([token, text, hyphen]) =>
    token === SKIP_MARK ? '' : text.replace(BRACKETED_PATTERN, '$1') + hyphen,
  );
}

function addHyphens(pieces: string[]): string[] {
  return pieces.map((piece, index) =>
    index < pieces.length - 1 ? `${piece}-` : piece,
  );
}

function splitLine(line: string, split: WordSplitter): string[] {
  const syllables: string[] = [];
  for (const word of line.match(WORD_PATTERN) ?? []) {
    const lastIndex = syllables.length - 1;
    if (PUNCTUATION_PATTERN.test(word) && syllables[lastIndex]) {
      syllables[lastIndex] += word;
    } else if (TYPED_MARK_PATTERN.test(word)) {
      syllables.push(...splitTypedWord(word));
    } else {
      syllables.push(...addHyphens(split(word)));
    }
  }
  return syllables;
}

function splitLines(text: string, split: WordSplitter): Verse {
  return text
    .split('\n')
    .map(line => splitLine(line, split))
    .filter(syllables => syllables.length > 0);
}

/** Splits at typed marks first, and other words by the rules of `lang`. */
export function splitVerse(text: string, lang: string): Verse {
  return splitLines(text, word => splitWord(word, lang));
}

/** Splits at typed marks only: any other word is one syllable. */
export function splitHyphenatedVerse(text: string): Verse {
  return splitLines(text, word => [word]);
}

function formatLine(syllables: string[], lang: string): string {
  let line = '';
  for (const syllable of syllables) {
    const isInsideWord = line.endsWith('-');
    const text = syllable.replace(/-$/, '');
    const continuesWord = syllable === '' ? isInsideWord : text !== syllable;
    const isWholeWord = !isInsideWord && !continuesWord;
    const needsBrackets =
      /[-_\s]/.test(text) ||
      PUNCTUATION_PATTERN.test(text) ||
      (isWholeWord && splitWord(text, lang).length > 1);
    line += needsBrackets ? `[${text}]` : text || SKIP_MARK;
    line += continuesWord ? '-' : ' ';
  }
  return line.trimEnd();
}

/** The inverse of `splitVerse`. */
export function formatVerse(verse: Verse, lang: string): string {
  return verse.map(syllables => formatLine(syllables, lang)).join('\n');
}

/** Writes out every syllable break, keeping the lines and blank lines. */
export function hyphenateText(text: string, lang: string): string {
  return text
    .split('\n')
    .map(line => formatVerse(splitVerse(line, lang), lang))
    .join('\n');
}
