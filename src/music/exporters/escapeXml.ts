import { escapeUTF8 } from 'entities';

// eslint-disable-next-line no-control-regex -- XML 1.0 forbids these characters even when escaped.
const FORBIDDEN_CHARACTER_PATTERN = /[\0-\x08\v\f\x0e-\x1f\ufffe\uffff]/g;

/** Keeps `text` literal in XML and HTML, and drops the characters that XML forbids. */
export function escapeXml(text: string): string {
  return escapeUTF8(text.replace(FORBIDDEN_CHARACTER_PATTERN, ''));
}
