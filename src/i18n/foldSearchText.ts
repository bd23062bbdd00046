/** Letters that Unicode decomposition leaves unchanged, and their usual stand-ins. */
const BASE_LETTERS: Record<string, string> = {
  ɛ: 'e',
  ǝ: 'e',
  ə: 'e',
  ɔ: 'o',
  ø: 'o',
  ŋ: 'n',
  ɓ: 'b',
  ɗ: 'd',
  ɖ: 'd',
  đ: 'd',
  ƒ: 'f',
  ƙ: 'k',
  ł: 'l',
  ʋ: 'v',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
};

const BASE_LETTER_PATTERN = new RegExp(
  `[${Object.keys(BASE_LETTERS).join('')}]`,
  'g',
);
const ACCENT_OR_APOSTROPHE_PATTERN = /[\u0300-\u036f'‘’`]/g;
const SEPARATOR_PATTERN = /[\s!-/:-@[-_{-~«»“”–—…·]+/g;

/**
 * Returns the form in which searches compare text: lower case, without accents
 * or apostrophes, and with one space for each run of other punctuation.
 *
 * @example foldSearchText("Ọlọ́run’s  name, O!") // 'oloruns name o'
 */
export function foldSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(ACCENT_OR_APOSTROPHE_PATTERN, '')
    .replace(BASE_LETTER_PATTERN, letter => BASE_LETTERS[letter])
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
}
