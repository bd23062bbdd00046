import {
  formatPlainVerse,
  getVerseTexts,
  readVerses,
} from '../../lyrics/verseText';
import type { TitledScore } from '../../sheet';
import { UNDETERMINED_LANGUAGE } from './headings';

const COMMON_ENGLISH_WORDS =
  'the and of with that our you your thy thee his lord'.split(' ');
const MIN_ENGLISH_WORD_COUNT = 3;

function listWords(text: string): string[] {
  return text.toLowerCase().match(/[^\s!-@‘’“”–—]+/g) ?? [];
}

/** Some files print the whole poem below the music, starting with the verses under the notes. */
export function removeSungStanzas(score: TitledScore): TitledScore {
  const { extraVerses = [], ...music } = score;
  const verses = extraVerses.length > 0 ? readVerses(score) : [];
  const repeatsVerses = verses.every(
    (verse, index) =>
      index < extraVerses.length &&
      listWords(formatPlainVerse(verse))
        .join('')
        .startsWith(listWords(extraVerses[index]).join('')),
  );
  const stanzas = extraVerses.slice(repeatsVerses ? verses.length : 0);
  return stanzas.length > 0 ? { ...music, extraVerses: stanzas } : music;
}

/** Few files state a language, and the general syllable rule splits English badly. */
export function inferLanguage(score: TitledScore): string {
  if (score.lyricsLang !== UNDETERMINED_LANGUAGE) {
    return score.lyricsLang;
  }
  const words = new Set(getVerseTexts(score).flatMap(listWords));
  const englishWords = COMMON_ENGLISH_WORDS.filter(word => words.has(word));
  return englishWords.length >= MIN_ENGLISH_WORD_COUNT
    ? 'en'
    : UNDETERMINED_LANGUAGE;
}
