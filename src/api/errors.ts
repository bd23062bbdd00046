import { errors } from '../i18n/en/errors';
import type { ErrorCode } from './endpoints.generated';

export type AppErrorCode =
  | ErrorCode
  | 'offline'
  | 'app_outdated'
  | 'recording_missing'
  | 'unknown';

/** The annotation fails to compile when a code has no sentence. */
const messages: Record<AppErrorCode, string> = errors;

export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

function isErrorCode(code: unknown): code is AppErrorCode {
  return typeof code === 'string' && code in messages;
}

/** Returns the key of the error's sentence in `errors`. */
export function getErrorCode(error: unknown): AppErrorCode {
  const hasCode =
    typeof error === 'object' && error !== null && 'code' in error;
  return hasCode && isErrorCode(error.code) ? error.code : 'unknown';
}
