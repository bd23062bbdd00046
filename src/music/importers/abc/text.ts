import { decodeHTMLStrict } from 'entities';

const COMBINING_ACCENTS: Record<string, string> = {
  '`': '\u0300',
  "'": '\u0301',
  '^': '\u0302',
  '~': '\u0303',
  '=': '\u0304',
  u: '\u0306',
  '.': '\u0307',
  '"': '\u0308',
  o: '\u030a',
  H: '\u030b',
  v: '\u030c',
  c: '\u0327',
  ',': '\u0327',
  ';': '\u0328',
};

const SPECIAL_LETTERS: Record<string, string> = {
  ss: 'ß',
  AA: 'Å',
  aa: 'å',
  AE: 'Æ',
  ae: 'æ',
  OE: 'Œ',
  oe: 'œ',
  '/O': 'Ø',
  '/o': 'ø',
  DH: 'Ð',
  dh: 'ð',
  TH: 'Þ',
  th: 'þ',
};

const ESCAPE_PATTERN = /\\(?:u([\da-fA-F]{4})|(.)([A-Za-z]?))/g;

function decodeEscape(
  _escape: string,
  hexCode: string | undefined,
  symbol: string,
  letter: string,
): string {
  if (hexCode) {
    return String.fromCharCode(parseInt(hexCode, 16));
  }
  const specialLetter = SPECIAL_LETTERS[symbol + letter];
  const accent = letter && COMBINING_ACCENTS[symbol];
  return (
    specialLetter ?? (accent ? (letter + accent).normalize() : symbol + letter)
  );
}

/** Resolves ABC's escapes (`\'e`, `\u00e9`, `&eacute;`) and collapses white space. */
export function decodeAbcText(text: string): string {
  const withoutEntities = text.includes('&') ? decodeHTMLStrict(text) : text;
  return withoutEntities
    .replace(ESCAPE_PATTERN, decodeEscape)
    .replace(/\s+/g, ' ')
    .trim();
}
