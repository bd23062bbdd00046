import type { NoteLetter } from '../../score';
import { parseEndingPasses } from '../directions';
import { ImportError } from '../importError';
import { parseNoteLetter } from '../noteLetter';
import { ACCIDENTAL_ALTERATIONS } from './keyField';

export interface AbcPitch {
  letter: NoteLetter;
  octave: number;
  /** Undefined when the note has no accidental. */
  alteration?: number;
  /** A tie written inside a chord. */
  tie: boolean;
}

export interface BarlineToken {
  type: 'barline';
  isRepeatStart: boolean;
  isRepeatEnd: boolean;
  /** Any bar line other than a single thin one. */
  isSectionEnd: boolean;
  /** The passes of an ending that starts here, as in `:|2`. */
  passes: number[];
}

export interface TupletToken {
  type: 'tuplet';
  /** `(p:q:r` puts p notes in the time of q, for the next r notes. */
  actualCount: number;
  normalCount?: number;
  noteCount: number;
}

/** A `length` is a multiple of the unit note length. */
export type MusicToken =
  | BarlineToken
  | TupletToken
  | { type: 'chord'; pitches: AbcPitch[]; length: number }
  | { type: 'rest'; isPrinted: boolean; length: number }
  | { type: 'barRest'; isPrinted: boolean; barCount: number }
  | { type: 'ending'; passes: number[] }
  | { type: 'brokenRhythm'; firstFactor: number }
  | { type: 'decoration'; name: string }
  | { type: 'tie' | 'slurStart' | 'slurEnd' | 'overlay' };

export type AbcToken =
  | MusicToken
  | { type: 'field'; field: string; text: string }
  | { type: 'symbols'; symbols: string };

type TokenRule = [RegExp, (match: RegExpExecArray) => AbcToken | undefined];

const LENGTH = String.raw`(\d*\/*\d*)`;
const PITCH = String.raw`(?:(\^\^?|__?|=)(?:\d?\/\d?)? ?)?([A-Ga-g])([,']*)`;
const CHORD_NOTE_PATTERN = new RegExp(`${PITCH}${LENGTH}(-?)`, 'g');

function parseLength(text: string): number {
  if (text === '') {
    return 1;
  }
  const [numerator, ...divisors] = text.split('/');
  return divisors.reduce(
    (length, divisor) => length / Number(divisor || 2),
    Number(numerator || 1),
  );
}

function parsePitch(match: RegExpMatchArray): AbcPitch {
  const [, accidental, name, octaveMarks, , tie] = match;
  const letter = parseNoteLetter(name);
  let octave = name === letter ? 4 : 5;
  for (const mark of octaveMarks) {
    octave += mark === ',' ? -1 : 1;
  }
  return {
    letter,
    octave,
    alteration: ACCIDENTAL_ALTERATIONS[accidental],
    tie: tie === '-',
  };
}

/** A chord has the length of its first note. */
function parseChord([chord, content, length]: RegExpExecArray): AbcToken {
  const notes = [
    ...content.replace(/![^!]*!|"[^"]*"/g, '').matchAll(CHORD_NOTE_PATTERN),
  ];
  if (notes.length === 0) {
    throw new ImportError('invalidSyntax', `chord "${chord}" has no notes`);
  }
  return {
    type: 'chord',
    pitches: notes.map(parsePitch),
    length: parseLength(notes[0][4]) * parseLength(length),
  };
}

function parseBarline([, sign, label = '']: RegExpExecArray): AbcToken {
  return {
    type: 'barline',
    isRepeatStart: sign.endsWith(':'),
    isRepeatEnd: sign.startsWith(':'),
    isSectionEnd: sign !== '|' && sign !== '[|]',
    passes: label ? parseEndingPasses(label) : [],
  };
}

function parseTuplet([, actual, normal, count]: RegExpExecArray): AbcToken {
  return {
    type: 'tuplet',
    actualCount: Number(actual),
    normalCount: normal ? Number(normal) : undefined,
    noteCount: Number(count || actual),
  };
}

function parseBrokenRhythm([signs]: RegExpExecArray): AbcToken {
  const shortFactor = 0.5 ** signs.length;
  return {
    type: 'brokenRhythm',
    firstFactor: signs.startsWith('<') ? shortFactor : 2 - shortFactor,
  };
}

/** The first rule that matches wins. */
const TOKEN_RULES: TokenRule[] = [
  [
    new RegExp(PITCH + LENGTH, 'y'),
    match => ({
      type: 'chord',
      pitches: [parsePitch(match)],
      length: parseLength(match[4]),
    }),
  ],
  [/(:*\[?\|[|\]]*:*|::+)(\d[\d,-]*)?/y, parseBarline],
  [
    new RegExp(`([zx])${LENGTH}`, 'y'),
    ([, name, length]) => ({
      type: 'rest',
      isPrinted: name === 'z',
      length: parseLength(length),
    }),
  ],
  [/\((\d+)(?::(\d*))?(?::(\d*))?/y, parseTuplet],
  [/\([,']?/y, () => ({ type: 'slurStart' })],
  [/\)/y, () => ({ type: 'slurEnd' })],
  [/-[,']?/y, () => ({ type: 'tie' })],
  [/>+|<+/y, parseBrokenRhythm],
  [
    /\[([A-Za-z]):([^\]]*)\]/y,
    ([, field, text]) => ({ type: 'field', field, text: text.trim() }),
  ],
  [
    /\[(\d[\d,-]*|"\d[^"]*")/y,
    ([, label]) => ({ type: 'ending', passes: parseEndingPasses(label) }),
  ],
  [new RegExp(String.raw`\[([^[\]|]{1,200})\]${LENGTH}`, 'y'), parseChord],
  [
    /!([^!|]{0,40})!|\+([^+|\s]{1,40})\+|"[\^_<>@]?([^"]*)"/y,
    ([, name, oldStyleName, annotation]) => ({
      type: 'decoration',
      name: name ?? oldStyleName ?? annotation,
    }),
  ],
  [
    /([ZX])(\d*)/y,
    ([, name, count]) => ({
      type: 'barRest',
      isPrinted: name === 'Z',
      barCount: Number(count || 1),
    }),
  ],
  [/&/y, () => ({ type: 'overlay' })],
  [/[H-Wh-w~]+/y, ([symbols]) => ({ type: 'symbols', symbols })],
  // Grace notes, spacers, staccato dots, line breaks and stray punctuation.
  [/\{[^{}]*\}|y[\d/]*|[\s.\\$!`\]:,'#*;?@]/y, () => undefined],
];

/** Calls `onToken` for each token of one line of music. */
export function scanMusicLine(
  text: string,
  onToken: (token: AbcToken) => void,
): void {
  let offset = 0;
  const applyRule = ([pattern, createToken]: TokenRule): boolean => {
    pattern.lastIndex = offset;
    const match = pattern.exec(text);
    if (!match) {
      return false;
    }
    offset += match[0].length;
    const token = createToken(match);
    if (token) {
      onToken(token);
    }
    return true;
  };
  while (offset < text.length) {
    if (text[offset] === ' ') {
      offset++;
    } else if (!TOKEN_RULES.some(applyRule)) {
      throw new ImportError(
        'invalidSyntax',
        `unexpected "${text[offset]}" at column ${offset + 1}`,
      );
    }
  }
}
