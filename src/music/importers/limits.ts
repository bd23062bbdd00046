import { ImportError } from './importError';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Titles, credits and syllables are cut to this length, the most that the server stores. */
export const MAX_TEXT_LENGTH = 500;

/** The largest accepted values, by the error code that a larger value raises. */
export const IMPORT_LIMITS = {
  fileTooLarge: { maximum: 16 * BYTES_PER_MEGABYTE, unit: 'bytes' },
  unpackedTooLarge: {
    maximum: 16 * BYTES_PER_MEGABYTE,
    unit: 'unpacked bytes',
  },
  nestingTooDeep: { maximum: 32, unit: 'nested elements' },
  tooManySymbols: {
    maximum: 600000,
    unit: 'XML elements, ABC lines or characters in an ABC tune',
  },
  tooManyNotes: { maximum: 40000, unit: 'notes and rests' },
  tooManyBars: { maximum: 2000, unit: 'bars' },
  tooManyVoices: { maximum: 64, unit: 'voices' },
  tooManyVerses: { maximum: 20, unit: 'verses' },
};

export type LimitCode = keyof typeof IMPORT_LIMITS;

export function assertWithinLimit(code: LimitCode, count: number): void {
  const { maximum, unit } = IMPORT_LIMITS[code];
  if (count > maximum) {
    throw new ImportError(
      code,
      `input exceeds the limit of ${maximum} ${unit}`,
    );
  }
}
