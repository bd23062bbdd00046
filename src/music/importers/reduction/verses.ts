import { splitIntoRuns } from '../../collections';
import { MIN_REFRAIN_SYLLABLE_COUNT } from '../../lyrics/refrain';
import { MAX_TEXT_LENGTH } from '../limits';
import type { ParsedNote } from '../parsedScore';

/** Returns -1 unless exactly one verse has a syllable in `row`. */
function findSoleVerseIndex(row: string[]): number {
  return row.filter(Boolean).length === 1 ? row.findIndex(Boolean) : -1;
}

/** A refrain is printed on the first line of words, or centred on an inner one. */
function collapseRefrains(rows: string[][]): string[][] {
  const hasStackedVerses = rows.some(row => row.filter(Boolean).length > 1);
  const runs = splitIntoRuns(
    rows,
    (previous, row) => findSoleVerseIndex(previous) === findSoleVerseIndex(row),
  );
  return runs.flatMap((run, runIndex) => {
    const verseIndex = findSoleVerseIndex(run[0]);
    const isLong = run.length >= MIN_REFRAIN_SYLLABLE_COUNT;
    const isCentred =
      hasStackedVerses && verseIndex > 0 && verseIndex < run[0].length - 1;
    const isRefrain =
      verseIndex === 0
        ? isLong || runIndex === runs.length - 1
        : isLong && isCentred;
    return isRefrain ? run.map(row => [row[verseIndex]]) : run;
  });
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
    collapseRefrains(rows).forEach(
      (row, index) => (sungNotes[index].syllables = row),
    );
  }
}
