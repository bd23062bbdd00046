import { ENGLISH_LEXICON } from './englishLexicon';
import { findNuclei, splitBetweenNuclei, type Nucleus } from './vowelGroups';

/** Skips consonantal "u" and "y", and reads "o'er" and "e'en" as one vowel. */
const VOWEL_GROUP_PATTERN =
  /[gq]u(?=[aeio'’])|y(?=[aou])|^y(?=[ei])|([eo]['’]e|[aeo]w|[aeiou]+y?|ye?)/g;
const SILENT_ENDING_PATTERN = /[^aeiou]e[sd]?$|[gq]ue[sd]?$/;
const SOUNDED_ENDING_PATTERN =
  /[^aeiouylrw]le[sd]?$|[^aeiouyr'’]re[sd]?$|[td]ed$|(?:[scgxz]|[cs]h)es$/;
/** Matches at the first of two adjacent vowels that are sung apart. */
const HIATUS_PATTERN =
  /^(?:[^aeiouy]*|de[fn]|re[l]|sc)(?=i(?:[aou]|e[nt][^d]))|^(?:re)?cr(?=eat)|[^gqs](?=u(?:a|el|ou|in|en))/;
/** Each captures two parts of a word that keep their own syllables. */
const COMPOUND_PATTERNS = [
  /^(bride|else|every|ever|eye|fare|fire|fore|hence|here|home|life|like|some|there|where)(.*[aeiouy].*)$/,
  /^(.+[aeiouy].*|[aeiou]...+)(ness|less|ments?|ful|wards?|some)$/,
  /^(.+[aeiou][^aeiou]e|.*[aeiou].*(?:d|ght|ful))(ly|li|ty)$/,
  /^(.*(?:o|ru|[ln]i))(eth|est)$/,
  /^(.*[aeiouy]|.*[aeiouy](?:[^aeiou]|ll|ss|ck|ng|nd|st|ght|[cst]h|tch|[lr][^aeioulr]))(ings?)$/,
];
/** A stem and an ending that adds no syllable. */
const CONTRACTION_PATTERN = /^(.+)(['’](?:s|d|ll|re|ve|st))$/;
const INFLECTION_PATTERN = /^(.+[^es]|.+[^st]e)([sd])$/;

function findEnglishNuclei(word: string): Nucleus[] {
  const nuclei = findNuclei(word, VOWEL_GROUP_PATTERN);
  const hasSilentEnding =
    SILENT_ENDING_PATTERN.test(word) && !SOUNDED_ENDING_PATTERN.test(word);
  if (hasSilentEnding && nuclei.length > 1) {
    nuclei.pop();
  }
  const hiatus = HIATUS_PATTERN.exec(word);
  const cutIndex = hiatus ? hiatus.index + hiatus[0].length + 1 : 0;
  return nuclei.flatMap(({ start, end }) =>
    start < cutIndex && cutIndex < end
      ? [
          { start, end: cutIndex },
          { start: cutIndex, end },
        ]
      : [{ start, end }],
  );
}

function appendEnding(syllables: string[], ending: string): string[] {
  return [...syllables.slice(0, -1), syllables[syllables.length - 1] + ending];
}

function lookUpWord(word: string): string[] | undefined {
  const [, stem, ending] = INFLECTION_PATTERN.exec(word) ?? [];
  const stemSyllables = ENGLISH_LEXICON.get(stem);
  return (
    ENGLISH_LEXICON.get(word) ??
    (stemSyllables && appendEnding(stemSyllables, ending))
  );
}

/** Splits a lower-case English word into sung syllables. */
export function splitEnglishWord(word: string): string[] {
  const knownSyllables = lookUpWord(word);
  if (knownSyllables) {
    return knownSyllables;
  }
  const contraction = CONTRACTION_PATTERN.exec(word);
  if (contraction) {
    return appendEnding(splitEnglishWord(contraction[1]), contraction[2]);
  }
  for (const pattern of COMPOUND_PATTERNS) {
    const compound = pattern.exec(word);
    if (compound) {
      return compound.slice(1).flatMap(splitEnglishWord);
    }
  }
  return splitBetweenNuclei(word, findEnglishNuclei(word));
}
