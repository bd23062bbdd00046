import { getPitchFifths } from '../../pitch';
import { NOTE_LETTERS, type Key, type NoteLetter } from '../../score';
import { getSignatureAlteration } from '../../spelling';
import { ImportError } from '../importError';
import { parseNoteLetter } from '../noteLetter';
import { classifyMode, createKey } from '../signatures';

export const ACCIDENTAL_ALTERATIONS: Record<string, number> = {
  __: -2,
  _: -1,
  '=': 0,
  '^': 1,
  '^^': 2,
};

export type LetterAlterations = Partial<Record<NoteLetter, number>>;

export interface KeyField {
  key: Key;
  isModeStated: boolean;
  alterations: LetterAlterations;
}

/** Fifths from the major key on the same tonic, by the first three letters of the mode. */
const MODE_FIFTHS: Record<string, number> = {
  lyd: 1,
  maj: 0,
  ion: 0,
  mix: -1,
  dor: -2,
  m: -3,
  min: -3,
  aeo: -3,
  phr: -4,
  loc: -5,
};
const TONIC_ALTERATIONS: Record<string, number> = {
  '': 0,
  '#': 1,
  '♯': 1,
  b: -1,
  '♭': -1,
};

const KEY_PATTERN =
  /^([A-G])([#b♯♭]?) *(?:(lyd|maj|ion|mix|dor|min|aeo|phr|loc)[a-z]*|(m))?(?![a-z\d#])/i;
const PROPERTIES_ONLY_PATTERN =
  /^(treble|bass|tenor|alto|baritone|perc|[a-z]{2,}=)/;
const EXPLICIT_ACCIDENTAL_PATTERN = /(\^\^?|__?|=)([A-Ga-g])/g;

function getSignatureAlterations(fifths: number): LetterAlterations {
  return Object.fromEntries(
    NOTE_LETTERS.map(letter => [
      letter,
      getSignatureAlteration(letter, fifths),
    ]),
  );
}

/** Reads `K:`. Returns undefined when the field only changes the clef or transposition. */
export function parseKeyField(text: string): KeyField | undefined {
  if (PROPERTIES_ONLY_PATTERN.test(text)) {
    return undefined;
  }
  // Highland pipe music (HP) sounds two sharps.
  const keyText = text.replace(/^(none|$)/i, 'C').replace(/^H[Pp]/, 'D');
  const match = KEY_PATTERN.exec(keyText);
  if (!match) {
    throw new ImportError('invalidKey', `invalid key "${text}"`);
  }
  const [keyName, tonic, tonicAccidental, longMode, shortMode] = match;
  const modeName: string | undefined = longMode ?? shortMode;
  const tonicFifths = getPitchFifths({
    letter: parseNoteLetter(tonic),
    alteration: TONIC_ALTERATIONS[tonicAccidental.toLowerCase()],
  });
  const fifths = tonicFifths + MODE_FIFTHS[modeName?.toLowerCase() ?? 'maj'];

  const modifiers = keyText
    .slice(keyName.length)
    .replace(/\b[a-z]{2,}=\S+/g, '');
  const alterations = /\bexp\b/.test(modifiers)
    ? {}
    : getSignatureAlterations(fifths);
  for (const [, accidental, letter] of modifiers.matchAll(
    EXPLICIT_ACCIDENTAL_PATTERN,
  )) {
    alterations[parseNoteLetter(letter)] = ACCIDENTAL_ALTERATIONS[accidental];
  }
  return {
    key: createKey(fifths, classifyMode(modeName ?? 'maj')),
    isModeStated: modeName !== undefined,
    alterations,
  };
}
