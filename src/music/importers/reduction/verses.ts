import { MAX_TEXT_LENGTH } from '../limits';
import type { ParsedNote } from '../parsedScore';

/** Fewer consecutive syllables in verse 1 alone are extra syllables of that verse, not a refrain. */
const MIN_REFRAIN_SYLLABLE_COUNT = 3;

function isInRefrain(hasLaterVerses: boolean[], index: number): boolean {
  const reach = MIN_REFRAIN_SYLLABLE_COUNT - 1;
  const isAfterVerses =
    index < reach ||
    hasLaterVerses.slice(index - reach, index + 1).includes(true);
  return (
    !isAfterVerses ||
    !hasLaterVerses.slice(index, index + reach + 1).includes(true)
  );
}

/**
 * Drops verse numbers that no line uses, and gives every sung note an entry for
 * each verse. A note of a refrain keeps a single entry, which serves all verses.
 */
export function alignVerses(notesByLine: ParsedNote[][]): void {
  const usedIndexes = new Set<number>();
  for (const { syllables } of notesByLine.flat()) {
    syllables?.forEach((syllable, index) => syllable && usedIndexes.add(index));
  }
  const verseIndexes = [...usedIndexes].sort((first, second) => first - second);
  for (const notes of notesByLine) {
    const sungNotes = notes.filter(note => note.syllables);
    const rows = sungNotes.map(note =>
      verseIndexes.map(
        index => note.syllables?.[index]?.slice(0, MAX_TEXT_LENGTH) ?? '',
      ),
    );
    const hasLaterVerses = rows.map(row => row.slice(1).some(Boolean));
    sungNotes.forEach((note, index) => {
      note.syllables = isInRefrain(hasLaterVerses, index)
        ? rows[index].slice(0, 1)
        : rows[index];
    });
  }
}
