import type { Score } from '../score';
import { flowVerses } from './flow';
import { convertSlotsToVerse, readSlots, trimSlots } from './slots';
import { getLyricPart, getPartVerseCount, joinSyllables } from './syllables';
import { formatVerse, splitVerse, type Verse } from './verseSyntax';

/** Returns the verses under the lyric part; the inverse of `flowVerses`. */
export function readVerses(score: Score): Verse[] {
  const part = getLyricPart(score);
  return Array.from({ length: getPartVerseCount(part) }, (_, verseIndex) =>
    convertSlotsToVerse(trimSlots(readSlots(part.notes, verseIndex))),
  );
}

/** Writes a verse as it is read, without syllable breaks. */
export function formatPlainVerse(verse: Verse): string {
  return verse
    .map(line => joinSyllables(line).replace(/-(?=.)/g, ''))
    .filter(Boolean)
    .join('\n');
}

/** Returns the plain text of every verse, with "\n" between lines. */
export function getVerseTexts(score: Score): string[] {
  return [
    ...readVerses(score).map(formatPlainVerse),
    ...(score.extraVerses ?? []),
  ];
}

/** Returns every verse with its typed marks, as `setTypedVerses` reads it. */
export function getTypedVerses(score: Score): string[] {
  return [
    ...readVerses(score).map(verse => formatVerse(verse, score.lyricsLang)),
    ...(score.extraVerses ?? []),
  ];
}

/** Sets `texts` under the notes. Unchanged `extraVerses` at the end stay as stanzas. */
export function setTypedVerses<S extends Score>(
  score: S,
  texts: string[],
  lyricsLang: string,
): S {
  let flowedCount = texts.length;
  while (score.extraVerses?.includes(texts[flowedCount - 1])) {
    flowedCount -= 1;
  }
  const verses = texts
    .slice(0, flowedCount)
    .map(text => splitVerse(text, lyricsLang));
  return {
    ...flowVerses(score, verses),
    lyricsLang,
    extraVerses:
      flowedCount < texts.length ? texts.slice(flowedCount) : undefined,
  };
}
