import {
  isomorphicDecode,
  legacyHookDecode,
  normalizeEncoding,
} from '@exodus/bytes/encoding-lite.js';
import { ImportError } from './importError';

const DECLARATION_SEARCH_BYTES = 8192;

/** A byte-order mark overrides `encoding`. Invalid bytes become U+FFFD. */
export function decodeText(bytes: Uint8Array, encoding = 'utf-8'): string {
  try {
    return legacyHookDecode(bytes, encoding);
  } catch {
    throw new ImportError(
      'unsupportedEncoding',
      `unsupported text encoding "${encoding}"`,
    );
  }
}

/** Returns the encoding named by the first group of `declarationPattern`. */
export function readDeclaredEncoding(
  bytes: Uint8Array,
  declarationPattern: RegExp,
): string | undefined {
  const head = isomorphicDecode(bytes.subarray(0, DECLARATION_SEARCH_BYTES));
  const label = declarationPattern.exec(head)?.[1];
  // Unicode needs no declaration, and editors leave a stale one when they re-encode.
  return label && !normalizeEncoding(label)?.startsWith('utf-')
    ? label
    : undefined;
}
