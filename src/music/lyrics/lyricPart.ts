import { replaceFields } from '../replaceFields';
import type { Note, Part, PartName, Score } from '../score';
import { getLyricPart, getSyllables, hasSyllable } from './syllables';

function getWordsKey(note: Note): string {
  return [note.bar, note.beat, ...getSyllables(note)].join('\n');
}

/** Whether every syllable of `part` stands at the same position in `leadPart`. */
function repeatsWords(part: Part, leadPart: Part): boolean {
  const sungNotes = part.notes.filter(hasSyllable);
  if (sungNotes.length === 0) {
    return true;
  }
  const leadKeys = new Set(leadPart.notes.map(getWordsKey));
  return sungNotes.every(note => leadKeys.has(getWordsKey(note)));
}

/** Returns `partName` when it sings words of its own, and else the lyric part. */
export function getWordsOwner(score: Score, partName: PartName): Part {
  const leadPart = getLyricPart(score);
  const part = getLyricPart(score, partName);
  return part === leadPart || repeatsWords(part, leadPart) ? leadPart : part;
}

function hasWordMarks(note: Note): boolean {
  return hasSyllable(note) || note.lineEnd === true;
}

function removeWords(part: Part): Part {
  if (!part.notes.some(hasWordMarks)) {
    return part;
  }
  const notes = part.notes.map(note =>
    hasWordMarks(note)
      ? replaceFields(note, {
          syllable: undefined,
          laterSyllables: undefined,
          lineEnd: undefined,
        })
      : note,
  );
  return { ...part, notes };
}

/**
 * Replaces the notes of `owner` after its words changed. A part that held a
 * copy of those words drops it, and so shows the new ones.
 */
export function replaceWords<S extends Score>(
  score: S,
  owner: Part,
  notes: Note[],
): S {
  if (notes.every((note, index) => note === owner.notes[index])) {
    return score;
  }
  const isLead = owner === getLyricPart(score);
  const parts = score.parts.map(part => {
    if (part === owner) {
      return { ...part, notes };
    }
    return isLead && repeatsWords(part, owner) ? removeWords(part) : part;
  });
  return { ...score, parts };
}
