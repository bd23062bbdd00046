import { readStanzas } from '../lyrics/stanzas';

/** "1.", "1)", "1*." for an optional verse, or a bare number before a capital. */
const VERSE_NUMBER_PATTERN = /^\d{1,2}(?:\*?[.)]\s*(?!\d)|\s+(?=[A-Z]))/;

/** Removes the number that scores print before the first word of a verse. */
export function stripVerseNumber(text: string): string {
  return text.replace(VERSE_NUMBER_PATTERN, '');
}

export function startsWithVerseNumber(text: string): boolean {
  return VERSE_NUMBER_PATTERN.test(text);
}

/** Groups the lines that a score prints below its music into stanzas. */
export function groupStanzas(lines: string[]): string[] {
  const text = lines
    .map(line => line.trim().replace(VERSE_NUMBER_PATTERN, '\n'))
    .join('\n');
  return readStanzas(text).map(stanza => stanza.text);
}
