import { sumBy } from '../arithmetic';
import { createKeyFromFifths, MAX_KEY_FIFTHS } from '../key';
import { ENHARMONIC_FIFTHS } from '../pitch';
import type { Key, Mode } from '../score';
import { ImportError } from './importError';

export const DEFAULT_TIME_SIG = '4/4';

const MAX_NUMERATOR = 64;
const DENOMINATORS = [1, 2, 4, 8, 16, 32, 64, 128];
const MINOR_MODE_PATTERN = /^(m$|min|aeo|dor|phr|loc)/i;

export function isValidTimeSig(
  numerator: number,
  denominator: number,
): boolean {
  return (
    Number.isInteger(numerator) &&
    numerator >= 1 &&
    numerator <= MAX_NUMERATOR &&
    DENOMINATORS.includes(denominator)
  );
}

export function createTimeSig(numerator: number, denominator: number): string {
  const timeSig = `${numerator}/${denominator}`;
  if (!isValidTimeSig(numerator, denominator)) {
    throw new ImportError(
      'invalidTimeSignature',
      `unsupported time signature ${timeSig}`,
    );
  }
  return timeSig;
}

/** Adds up a numerator such as "2+2+3". */
export function sumBeatGroups(numerator: string): number {
  return sumBy(numerator.split('+'), Number);
}

/** Doh follows the signature in every mode; a mode with a minor third counts as minor. */
export function classifyMode(modeName: string): Mode {
  return MINOR_MODE_PATTERN.test(modeName) ? 'minor' : 'major';
}

/** A theoretical key, such as G♯ major, becomes its enharmonic equivalent. */
export function createKey(fifths: number, mode: Mode): Key {
  if (!Number.isInteger(fifths) || Math.abs(fifths) > 2 * MAX_KEY_FIFTHS) {
    throw new ImportError(
      'invalidKey',
      `invalid key signature of ${fifths} fifths`,
    );
  }
  const isTheoretical = Math.abs(fifths) > MAX_KEY_FIFTHS;
  return createKeyFromFifths(
    isTheoretical ? fifths - Math.sign(fifths) * ENHARMONIC_FIFTHS : fifths,
    mode,
  );
}
