import { groupBy } from '../../collections';
import { flowVerses } from '../../lyrics/flow';
import {
  getPartVerseCount,
  getSyllables,
  hasSyllable,
} from '../../lyrics/syllables';
import { splitVerse } from '../../lyrics/verseSyntax';
import type { Note, Part } from '../../score';
import type { TitledScore } from '../../sheet';
import { IMPORT_LIMITS, MAX_TEXT_LENGTH } from '../limits';
import type { Words } from './words';

const MAX_VERSE_COUNT = IMPORT_LIMITS.tooManyVerses.maximum;

/** Verse 1 holds its syllable over a note of the same line that only a later verse sings. */
function slurSkippedNotes(notes: Note[]): Note[] {
  let isInSyllable = false;
  return notes.map((note, index) => {
    const next: Note | undefined = notes[index + 1];
    isInSyllable =
      (isInSyllable || Boolean(note.syllable)) &&
      note.midiPitch !== null &&
      !note.lineEnd;
    return isInSyllable && next && !next.syllable && hasSyllable(next)
      ? { ...note, slur: true }
      : note;
  });
}

function setPartVerses(
  score: TitledScore,
  part: Part,
  texts: string[],
): Part | undefined {
  const verses = texts.map(text => splitVerse(text, score.lyricsLang));
  if (verses.flat(2).length > part.notes.length * MAX_VERSE_COUNT) {
    return undefined;
  }
  const [flowed] = flowVerses({ ...score, parts: [part] }, verses).parts;
  const fits =
    getPartVerseCount(flowed) <= MAX_VERSE_COUNT &&
    flowed.notes
      .flatMap(getSyllables)
      .every(syllable => syllable.length <= MAX_TEXT_LENGTH);
  return fits
    ? { ...flowed, notes: slurSkippedNotes(flowed.notes) }
    : undefined;
}

/**
 * Words of no lower part go under the top one. Returns undefined when the words
 * need more verses than a sheet can hold.
 */
export function setVerses(
  score: TitledScore,
  versesByPart: Words['versesByPart'],
): TitledScore | undefined {
  const entriesByIndex = groupBy([...versesByPart], ([name]) =>
    Math.max(
      0,
      score.parts.findIndex(part => part.name === name),
    ),
  );
  const parts = [...score.parts];
  for (const [index, entries] of entriesByIndex) {
    const part = setPartVerses(
      score,
      parts[index],
      entries.flatMap(([, texts]) => texts),
    );
    if (!part) {
      return undefined;
    }
    parts[index] = part;
  }
  return { ...score, parts };
}
