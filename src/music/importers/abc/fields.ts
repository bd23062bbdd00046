import { sumBy } from '../../arithmetic';
import { TICKS_PER_QUARTER } from '../../time';
import { ImportError } from '../importError';
import { createTimeSig, sumBeatGroups } from '../signatures';
import { decodeAbcText } from './text';

export const TICKS_PER_WHOLE = 4 * TICKS_PER_QUARTER;

/** Semitones from written to sounding pitch, by the property that sets them. */
export interface PitchOffsets {
  clef?: number;
  octave?: number;
  transpose?: number;
}

export interface VoiceField {
  id: string;
  name?: string;
  offsets: PitchOffsets;
}

const CLEF_PATTERN =
  /(?:^|\s)(?:clef\s*=\s*[A-Za-z]+|treble|bass|tenor|alto|baritone)\d?([+-]8)?(?=\s|$)/i;

/** Reads `M:`. Free metre is undefined. */
export function parseMeter(text: string): string | undefined {
  const meter = text.replace(/[\s()]/g, '');
  if (meter === '' || meter.toLowerCase() === 'none') {
    return undefined;
  }
  if (/^C\|?$/i.test(meter)) {
    return meter.endsWith('|') ? '2/2' : '4/4';
  }
  const match = /^\(?([\d+]+)\)? *\/ *(\d+)/.exec(text);
  if (!match) {
    throw new ImportError('invalidTimeSignature', `invalid meter "${text}"`);
  }
  return createTimeSig(sumBeatGroups(match[1]), Number(match[2]));
}

/** Reads `L:`. */
export function parseUnitTicks(text: string): number {
  const [, numerator, denominator = 1] =
    /^(\d+)(?: *\/ *(\d+))?$/.exec(text) ?? [];
  const ticks = (TICKS_PER_WHOLE * Number(numerator)) / Number(denominator);
  if (!Number.isFinite(ticks) || ticks <= 0) {
    throw new ImportError(
      'invalidDuration',
      `invalid unit note length "${text}"`,
    );
  }
  return ticks;
}

/** Reads `Q:` as quarter notes per minute. Words alone, such as "Slowly", give undefined. */
export function parseTempo(
  text: string,
  unitTicks: number,
): number | undefined {
  const match = /^(?:([^=]*)=)? *(\d+)/.exec(
    text.replace(/"[^"]*"/g, '').trim(),
  );
  if (!match) {
    return undefined;
  }
  const [, beat = '', count] = match;
  const beatTicks = sumBy(
    [...beat.matchAll(/(\d{1,3})\/([1-9]\d*)/g)],
    ([, numerator, denominator]) =>
      (TICKS_PER_WHOLE * Number(numerator)) / Number(denominator),
  );
  return (Number(count) * (beatTicks || unitTicks)) / TICKS_PER_QUARTER;
}

/** Reads the clef and transposition properties of `K:` and `V:`. */
export function parsePitchOffsets(text: string): PitchOffsets {
  const properties = text.replace(/"[^"]*"/g, '');
  const clef = CLEF_PATTERN.exec(properties);
  const octave = /\boctave=([+-]?\d+)/.exec(properties);
  const transpose = /\bt(?:ranspose)?=([+-]?\d+)/.exec(properties);
  return {
    ...(clef && { clef: 12 * Math.sign(Number(clef[1] ?? 0)) }),
    ...(octave && { octave: 12 * Number(octave[1]) }),
    ...(transpose && { transpose: Number(transpose[1]) }),
  };
}

/** Reads `V:`. */
export function parseVoiceField(text: string): VoiceField {
  const [id] = text.split(/\s/, 1);
  const properties = text.slice(id.length);
  const name = /\b(?:name|nm)=(?:"([^"]*)"|(\S+))/.exec(properties);
  return {
    id,
    name: name
      ? decodeAbcText((name[1] ?? name[2]).replace(/\\n/g, ' '))
      : undefined,
    offsets: parsePitchOffsets(properties),
  };
}

/** Reads `%%score (S A) (T B)` as the voice ids on each staff. */
export function parseStaffLayout(text: string): string[][] {
  const staves = text.match(/\([^()]*\)|[^\s()[\]{}|*]+/g) ?? [];
  return staves.map(staff => staff.match(/[^\s()|*]+/g) ?? []);
}
