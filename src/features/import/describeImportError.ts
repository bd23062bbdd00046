import type { TFunction } from 'i18next';
import {
  ImportError,
  type ImportErrorCode,
} from '../../music/importers/importError';
import {
  BYTES_PER_MEGABYTE,
  IMPORT_LIMITS,
} from '../../music/importers/limits';

/** The value of each limit in the unit that its message names. */
const STATED_LIMITS: Partial<Record<ImportErrorCode, number>> = {
  fileTooLarge: IMPORT_LIMITS.fileTooLarge.maximum / BYTES_PER_MEGABYTE,
  unpackedTooLarge: IMPORT_LIMITS.unpackedTooLarge.maximum / BYTES_PER_MEGABYTE,
  tooManyNotes: IMPORT_LIMITS.tooManyNotes.maximum,
  tooManyBars: IMPORT_LIMITS.tooManyBars.maximum,
  tooManyVoices: IMPORT_LIMITS.tooManyVoices.maximum,
  tooManyVerses: IMPORT_LIMITS.tooManyVerses.maximum,
};

/** Says what is wrong with a file, and at which line or bar. */
export function describeImportError(error: unknown, t: TFunction): string {
  if (!(error instanceof ImportError)) {
    return t('importing.failure.unknown');
  }
  const { line, bar } = error.location;
  const reason = t(`importing.errors.${error.code}`, {
    limit: STATED_LIMITS[error.code]?.toLocaleString() ?? '',
  });
  if (bar !== undefined) {
    return `${reason} ${t('importing.failure.atBar', { bar })}`;
  }
  return line === undefined
    ? reason
    : `${reason} ${t('importing.failure.atLine', { line })}`;
}
