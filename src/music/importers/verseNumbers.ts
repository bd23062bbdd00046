/** Removes the "1." that scores print before the first word of a verse. */
export function stripVerseNumber(text: string): string {
  return text.replace(/^\d{1,2}\*?[.)]\s*(?!\d)/, '');
}
