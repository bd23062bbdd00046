import { DOH_TO_LAH_FIFTHS, getDohPitchClass } from '../../key';
import { getPitchFifths } from '../../pitch';
import { VOICE_NAMES, type Key, type Mode, type PartName } from '../../score';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../../time';
import { parseNoteLetter } from '../noteLetter';
import { createKey, isValidTimeSig } from '../signatures';
import type { TextRange } from './problems';

/** What the heading lines of typed solfa can state. */
export interface Headings {
  title?: string;
  tune?: string;
  metre?: string;
  credit?: string;
  lyricsLang?: string;
  key?: Key;
  timeSig?: string;
  tempoBpm?: number;
  /** The melody sounds an octave below its solfa. */
  isLowMelody?: boolean;
  generatedParts?: PartName[];
}

/** Longer lines are not signatures, and would make the patterns slow. */
const MAX_SIGNATURE_LINE_LENGTH = 200;

const FIELD_PATTERN = /^([a-z]+)\s*:\s*(.+)$/i;
export const CREDIT_PATTERN =
  /^(?:(?:words|lyrics|text|music|harmony|setting|words and music)(?:\s*:| by )|(?:composer|author|arranger|source)\s*:|(?:composed|arranged|written|translated) by\b|arr\.)/i;
const KEY_PATTERN =
  /\b(?:(do|lah?)\s*(?:is|dia|=|:(?!.*[:|!]))|(?:doh|tonic|key(?: signature)?)\s*(?:is|of|=|:(?!\s*[a-z]\s*[:|!])|-)?)\s*([a-g])(?:[ -]?(b|♭|flat)|[ -]?(#|♯|sharp))?\s*(?:major|maj|(minor|min|m))?(?![a-z])/gi;
const TIME_PATTERN =
  /(?:\btime(?: signature)?\s*(?:is|=|:|-)?\s*)?\b([1-9]\d?)\s*\/\s*([1-9]\d?)\b(?:\s*time)?/i;
const TEMPO_PATTERN =
  /(?:\btempo\s*(?:is|=|:|-)?\s*(?:♩\s*=\s*)?|♩\s*=\s*)(\d+)(?:\s*bpm)?/i;
/** A key, with any time signature after it, that shares its line with a title or a direction. */
const INLINE_KEY_PATTERN =
  /\(?\b(?:[Kk]ey|KEY|[Dd]oh|DOH) ?(?:is|of|[=:-])? ?[A-G](?:[b♭#♯]|[ -][Ff]lat|[ -][Ss]harp)?(?:m| [Mm]inor| [Mm]ajor)?(?![A-Za-z-])[.,;]?(?: *\d\d?\/\d\d?)?\)?/;
/** The start of a line that can only be meant as a key, time or tempo heading. */
const SIGNATURE_LABEL_PATTERN =
  /^(?:(?:doh|lah) is\b|(?:key|time|tempo)\s*[:=])/i;

function readKey([, degree, letter, flat, sharp, minor]: string[]): Key {
  const mode: Mode = minor || /^l/i.test(degree ?? '') ? 'minor' : 'major';
  const tonicFifths = getPitchFifths({
    letter: parseNoteLetter(letter),
    alteration: (sharp ? 1 : 0) - (flat ? 1 : 0),
  });
  const fifths = tonicFifths - (mode === 'minor' ? DOH_TO_LAH_FIFTHS : 0);
  return createKey(fifths, mode);
}

/** Reads a line that holds only a key, a time signature and a tempo, or some of them. */
function readSignatures(line: string): Headings | undefined {
  if (line.length > MAX_SIGNATURE_LINE_LENGTH) {
    return undefined;
  }
  const remainder = line.replace(TIME_PATTERN, '').replace(TEMPO_PATTERN, '');
  const keys = [...remainder.matchAll(KEY_PATTERN)].map(readKey);
  const time = TIME_PATTERN.exec(line);
  const tempo = TEMPO_PATTERN.exec(line);
  const tempoBpm = Number(tempo?.[1]);
  const isValid =
    (keys.length > 0 || time || tempo) &&
    !/[a-z\d]/i.test(remainder.replace(KEY_PATTERN, '')) &&
    new Set(keys.map(getDohPitchClass)).size <= 1 &&
    (!time || isValidTimeSig(Number(time[1]), Number(time[2]))) &&
    (!tempo || (tempoBpm >= MIN_TEMPO_BPM && tempoBpm <= MAX_TEMPO_BPM));
  if (!isValid) {
    return undefined;
  }
  const key = keys.find(({ mode }) => mode === 'minor') ?? keys[0];
  return {
    ...(key && { key }),
    ...(time && { timeSig: `${time[1]}/${time[2]}` }),
    ...(tempo && { tempoBpm }),
  };
}

function readField(name: string, value: string): Headings | undefined {
  switch (name.toLowerCase()) {
    case 'title':
      return { title: value };
    case 'tune':
      return { tune: value };
    case 'metre':
    case 'meter':
      return readSignatures(value) ?? { metre: value };
    case 'tempo':
      return /\d/.test(value) ? undefined : { credit: value };
    case 'credit':
      return { credit: value };
    case 'language':
      return /^[a-z]{2,3}(-[A-Za-z\d]{1,8}){0,3}$/.test(value)
        ? { lyricsLang: value }
        : undefined;
    case 'voice':
      return { isLowMelody: /^(low|m[ae]n|male|tenor|bass)/i.test(value) };
    case 'generated':
      return {
        generatedParts: VOICE_NAMES.filter(voice => value.includes(voice)),
      };
    default:
      return undefined;
  }
}

/** Returns undefined when the trimmed `line` is not a heading. */
export function readHeading(line: string): Headings | undefined {
  if (CREDIT_PATTERN.test(line)) {
    return { credit: line };
  }
  const field = FIELD_PATTERN.exec(line);
  return (field && readField(field[1], field[2])) ?? readSignatures(line);
}

export function hasSignatureLabel(line: string): boolean {
  return SIGNATURE_LABEL_PATTERN.test(line);
}

export function findInlineKey(line: string): TextRange | undefined {
  const match = INLINE_KEY_PATTERN.exec(line);
  return match
    ? { start: match.index, end: match.index + match[0].length }
    : undefined;
}
