import { replaceFields } from '../replaceFields';
import type { Note, Part, PartName, Score } from '../score';

/** Returns the note's syllable in the zero-based verse, or an empty string. */
export function getSyllable(note: Note, verseIndex: number): string {
  const syllable =
    verseIndex === 0 ? note.syllable : note.laterSyllables?.[verseIndex - 1];
  return syllable ?? '';
}

/** Returns the note's syllables by verse; it may be shorter than the verse count. */
export function getSyllables(note: Note): string[] {
  return [note.syllable ?? '', ...(note.laterSyllables ?? [])];
}

export function hasSyllable(note: Note): boolean {
  return Boolean(note.syllable || note.laterSyllables?.some(Boolean));
}

/**
 * Replaces the syllables of every verse, and returns `note` itself when they
 * are equal. A note with one syllable and no later ones is part of a refrain.
 */
export function setSyllables(note: Note, syllables: string[]): Note {
  const [syllable = '', ...later] = syllables.some(Boolean) ? syllables : [];
  if ([syllable, ...later].join('\n') === getSyllables(note).join('\n')) {
    return note;
  }
  return replaceFields(note, {
    syllable: syllable || undefined,
    laterSyllables: later.length > 0 ? later : undefined,
  });
}

export function setSyllable(
  note: Note,
  verseIndex: number,
  syllable: string,
): Note {
  const length = Math.max(getSyllables(note).length, verseIndex + 1);
  return setSyllables(
    note,
    Array.from({ length }, (_, index) =>
      index === verseIndex ? syllable : getSyllable(note, index),
    ),
  );
}

/** Writes several syllables as the text of one note: "cheer-ful voice". */
export function joinSyllables(syllables: string[]): string {
  return syllables.filter(Boolean).join(' ').replace(/- /g, '-');
}

/** The inverse of `joinSyllables`. */
export function separateSyllables(text: string): string[] {
  return text.match(/-*[^-\s]+-*|-+/g) ?? [];
}

export function hasWords(part: Part): boolean {
  return part.notes.some(hasSyllable);
}

/** Returns the part whose words `partName` sings: itself, or the first part with words. */
export function getLyricPart({ parts }: Score, partName?: PartName): Part {
  return (
    parts.find(part => part.name === partName && hasWords(part)) ??
    parts.find(hasWords) ??
    parts[0]
  );
}

export function getPartVerseCount(part: Part): number {
  return part.notes.reduce(
    (count, note) =>
      hasSyllable(note)
        ? Math.max(count, 1 + (note.laterSyllables?.length ?? 0))
        : count,
    0,
  );
}

/** Counts the verses set under the notes, leaving out `extraVerses`. */
export function getVerseCount(score: Score): number {
  return Math.max(0, ...score.parts.map(getPartVerseCount));
}
