/** Messages often list the notes of a tune without its rhythm: "do-re-mi" or "d, r, m". */

/** Fewer notes can be one divided pulse, or low notes that lead up to doh: "s, l, t, d". */
const MIN_LISTED_NOTE_COUNT = 5;
const LIST_SEPARATORS = [/,/, /\./, /-/, /-| +/];
const NOTE_NAME_PATTERN = /^\s*[a-zé]+['’¹₁]*\s*$/i;

function isNoteList(rowTexts: string[], separator: RegExp): boolean {
  const names = rowTexts.flatMap(text =>
    text.replace(/\.$/, '').split(separator),
  );
  return (
    names.length >= MIN_LISTED_NOTE_COUNT &&
    names.every(name => NOTE_NAME_PATTERN.test(name))
  );
}

/** Whether one kind of punctuation, and nothing else, stands between all the notes of every row. */
export function hasListedNotes(rowTexts: string[]): boolean {
  return LIST_SEPARATORS.some(separator => isNoteList(rowTexts, separator));
}

/** Returns a listed row as notes of one pulse each, at the same offsets. */
export function blankListSeparators(rowText: string): string {
  return rowText.replace(/[,.-]/g, ' ');
}
