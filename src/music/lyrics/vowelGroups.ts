/** The vowels of one syllable, as a half-open range of indices in a word. */
export interface Nucleus {
  start: number;
  end: number;
}

/** Consonants that begin a syllable together. */
const ONSET_PATTERN =
  /(?:[cpstw]h|thr|chr|shr|[bcdfgpt][lr]|[gq]u|['’]?[^'’])$/;
/** Spellings that end a syllable and never begin one. */
const CODA_PATTERN = /(?:ck|x|gh)$/;
/** "y" before a vowel and "u" after "q" are consonants. */
const VOWEL_GROUP_PATTERN =
  /qu|y(?=[aeiou])|((?:[aeiouà-æè-ïò-öø-üœŵŷ][\u0300-\u036f]*|y(?![aeiou]))+)/g;

/** Returns the ranges that the first capture group of `pattern` matches. */
export function findNuclei(word: string, pattern: RegExp): Nucleus[] {
  return [...word.matchAll(pattern)]
    .filter(match => match[1] !== undefined)
    .map(match => ({ start: match.index, end: match.index + match[0].length }));
}

/** Returns how many of the consonants between two vowels end the first syllable. */
function getCodaLength(consonants: string): number {
  if (CODA_PATTERN.test(consonants)) {
    return consonants.length;
  }
  return ONSET_PATTERN.exec(consonants)?.index ?? consonants.length;
}

/** Cuts `word` once between each pair of nuclei. */
export function splitBetweenNuclei(
  word: string,
  nuclei: Nucleus[],
  measureCoda: (consonants: string) => number = getCodaLength,
): string[] {
  const starts = nuclei.slice(1).map((nucleus, index) => {
    const previousEnd = nuclei[index].end;
    return previousEnd + measureCoda(word.slice(previousEnd, nucleus.start));
  });
  return [0, ...starts].map((start, index) => word.slice(start, starts[index]));
}

/** Gives each run of vowels in a lower-case word one syllable. */
export function splitByVowelGroups(word: string): string[] {
  return splitBetweenNuclei(word, findNuclei(word, VOWEL_GROUP_PATTERN));
}
