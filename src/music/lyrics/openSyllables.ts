import { findNuclei, splitBetweenNuclei } from './vowelGroups';

export interface OpenSyllableRules {
  /** Matches a nasal at the start of a word that is a syllable by itself. */
  initialNasalPattern?: RegExp;
  /** Matches the consonants between two vowels when the first one closes a syllable. */
  codaPattern: RegExp;
}

/** Any single vowel, or a nasal that carries a tone mark, with its combining marks. */
const NUCLEUS_PATTERN =
  /((?:[aeiouà-åè-ïò-öù-üāēīōūĩũẽẹịọụɛɔńǹḿ]|[mn][\u0300\u0301\u0304])[\u0300-\u036f]*)/g;

/** A nasal before a consonant belongs to that consonant: Nko-si, Mu-ngu. */
const BANTU_RULES: OpenSyllableRules = { codaPattern: /^[lr][^hwy]/ };

/** M-tu and n-chi, but mbi-ngu and mwa-na. */
const SWAHILI_RULES: OpenSyllableRules = {
  ...BANTU_RULES,
  initialNasalPattern: /^m(?=[^aeioubvw])|^[mn](?=[^aeiouwy][^aeiou]*[aeiou]$)/,
};

/** N-ke and m-ma; an "n" after a vowel nasalises it: ọ-kùn-rin. */
const WEST_AFRICAN_RULES: OpenSyllableRules = {
  initialNasalPattern: /^[mnŋ](?=[b-df-hj-np-tvzṣ])/,
  codaPattern: /^[lmnr][^hwy]/,
};

/** Rules by primary language subtag. */
export const OPEN_SYLLABLE_LANGUAGES = new Map<string, OpenSyllableRules>([
  ['ak', WEST_AFRICAN_RULES],
  ['ee', WEST_AFRICAN_RULES],
  ['ig', WEST_AFRICAN_RULES],
  ['ln', BANTU_RULES],
  ['ny', BANTU_RULES],
  ['rw', BANTU_RULES],
  ['sn', BANTU_RULES],
  ['sw', SWAHILI_RULES],
  ['tw', WEST_AFRICAN_RULES],
  ['xh', BANTU_RULES],
  ['yo', WEST_AFRICAN_RULES],
  ['zu', BANTU_RULES],
]);

/** Splits a lower-case word after each vowel and syllabic nasal. */
export function splitOpenSyllables(
  word: string,
  rules: OpenSyllableRules,
): string[] {
  const nuclei = findNuclei(word, NUCLEUS_PATTERN);
  if (rules.initialNasalPattern?.test(word)) {
    nuclei.unshift({ start: 0, end: 1 });
  }
  return splitBetweenNuclei(word, nuclei, consonants =>
    rules.codaPattern.test(consonants) ? 1 : 0,
  );
}
