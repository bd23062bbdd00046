import { EXTRA_VERSES_LABEL } from '../../importers/solfa/words';
import { getWordsOwner } from '../../lyrics/lyricPart';
import { hasSyllable } from '../../lyrics/syllables';
import { formatVerse, SKIP_MARK } from '../../lyrics/verseSyntax';
import { readVerses } from '../../lyrics/verseText';
import type { Note, Part, Score } from '../../score';
import { PART_LABELS } from '../partLabels';

/** Typed verses skip held and underlined notes, so a note that any verse sings must be free. */
export function separateSungNotes(part: Part): Part {
  const notes = part.notes.map((note, index) => {
    const next: Note | undefined = part.notes[index + 1];
    return next && hasSyllable(next)
      ? { ...note, slur: false, tie: false }
      : note;
  });
  return { ...part, notes };
}

function formatPartVerses(score: Score, part: Part): string[] {
  return readVerses({ ...score, parts: [part] }).map(
    (verse, index) =>
      `${index + 1}. ${formatVerse(verse, score.lyricsLang) || SKIP_MARK}`,
  );
}

/** Returns the paragraphs below the music: the verses, those of lower parts, then further stanzas. */
export function formatWords(score: Score): string[] {
  const [topPart, ...lowerParts] = score.parts;
  const verses = formatPartVerses(score, topPart);
  const lowerVerses = lowerParts
    .filter(part => getWordsOwner(score, part.name) === part)
    .flatMap(part => [
      `${PART_LABELS[part.name]} words:`,
      ...formatPartVerses(score, part),
    ]);
  const stanzas = (score.extraVerses ?? []).map(
    (text, index) => `${verses.length + index + 1}. ${text}`,
  );
  return [
    ...verses,
    ...lowerVerses,
    ...(stanzas.length > 0 ? [EXTRA_VERSES_LABEL, ...stanzas] : []),
  ];
}
