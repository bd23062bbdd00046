import { splitEnglishWord } from './english';
import { OPEN_SYLLABLE_LANGUAGES, splitOpenSyllables } from './openSyllables';
import { splitByVowelGroups } from './vowelGroups';

/** Longer runs of text are not words, and would make the patterns slow. */
const MAX_WORD_LENGTH = 40;
/** From the first Latin letter to the last, leaving out punctuation. */
const LETTERS_PATTERN = /[a-zà-ɏɛɔḀ-ỿ](?:.*[a-zà-ɏɛɔḀ-ỿ])?[\u0300-\u036f]*/;

function splitLetters(letters: string, lang: string): string[] {
  const primaryLang = lang.toLowerCase().split('-')[0];
  if (primaryLang === 'en') {
    return splitEnglishWord(letters);
  }
  const rules = OPEN_SYLLABLE_LANGUAGES.get(primaryLang);
  return rules
    ? splitOpenSyllables(letters, rules)
    : splitByVowelGroups(letters);
}

/**
 * Splits one word by the rules of `lang`, a BCP 47 tag. The pieces keep the
 * word's case and punctuation, so joining them returns `word`.
 */
export function splitWord(word: string, lang: string): string[] {
  const letters =
    word.length <= MAX_WORD_LENGTH && LETTERS_PATTERN.exec(word.toLowerCase());
  if (!letters) {
    return [word];
  }
  let endIndex = letters.index;
  const cutIndices = splitLetters(letters[0], lang)
    .slice(0, -1)
    .map(syllable => (endIndex += syllable.length));
  return [0, ...cutIndices].map((start, index) =>
    word.slice(start, cutIndices[index]),
  );
}
