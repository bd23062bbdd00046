import { sumBy } from '../../music/arithmetic';
import { getSungSyllable } from '../../music/lyrics/refrain';
import { getSlotIndices } from '../../music/lyrics/slots';
import { splitIntoVerses } from '../../music/lyrics/stanzas';
import {
  getLyricPart,
  getPartVerseCount,
  separateSyllables,
} from '../../music/lyrics/syllables';
import { getTypedVerses, setTypedVerses } from '../../music/lyrics/verseText';
import type { Score } from '../../music/score';

export const MAX_WORD_LENGTH = 80;
export const MAX_VERSE_COUNT = 50;
const MAX_TEXT_LENGTH = 20000;

export interface WordsDraft {
  /** All verses, with a blank line between them. */
  text: string;
  lang: string;
}

export function readWordsDraft(score: Score): WordsDraft {
  return { text: getTypedVerses(score).join('\n\n'), lang: score.lyricsLang };
}

/** Returns null when the text, one of its words or its verse count exceeds a limit. */
export function applyWordsDraft<S extends Score>(
  score: S,
  { text, lang }: WordsDraft,
): S | null {
  if (
    text.length > MAX_TEXT_LENGTH ||
    text.split(/\s/).some(word => word.length > MAX_WORD_LENGTH)
  ) {
    return null;
  }
  const edited = setTypedVerses(score, splitIntoVerses(text), lang);
  return getPartVerseCount(getLyricPart(edited)) > MAX_VERSE_COUNT
    ? null
    : edited;
}

/** Returns, for each verse, its syllables (a refrain's included) less the notes that take one. */
export function getSyllableSurpluses(score: Score): number[] {
  const part = getLyricPart(score);
  return Array.from({ length: getPartVerseCount(part) }, (_, verseIndex) =>
    sumBy(getSlotIndices(part.notes, verseIndex), noteIndex => {
      const syllable = getSungSyllable(part.notes[noteIndex], verseIndex);
      return separateSyllables(syllable).length - 1;
    }),
  );
}
