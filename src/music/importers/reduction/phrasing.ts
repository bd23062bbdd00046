import type { ParsedNote } from '../parsedScore';

/** A longer run of notes without words is an interlude unless the source slurs it. */
const MAX_IMPLIED_MELISMA_NOTES = 8;
const MIN_LINE_SYLLABLE_COUNT = 4;
const LINE_PUNCTUATION_PATTERN = /[,.;:!?]["'’”»)]*$/;
const OPENING_PUNCTUATION_PATTERN = /^["'‘’“«(¡¿]+/;

function isFollowedDirectly(
  note: ParsedNote,
  next: ParsedNote | undefined,
): boolean {
  return next?.startTick === note.endTick;
}

/** Keeps a tie only between adjacent notes of one pitch. Between two pitches it means a slur. */
export function resolveTies(notes: ParsedNote[]): void {
  notes.forEach((note, index) => {
    const next = notes[index + 1];
    if (
      note.tie &&
      !(isFollowedDirectly(note, next) && next.midiPitch === note.midiPitch)
    ) {
      note.tie = false;
      note.slur = true;
    }
  });
}

/** Slurs the notes of each syllable of verse 1, and cuts phrase marks between syllables. */
export function resolveSlurs(notes: ParsedNote[]): void {
  const syllableIndexes = notes.flatMap((note, index) =>
    note.syllables?.[0] ? [index] : [],
  );
  syllableIndexes.forEach((startIndex, index) => {
    const melisma = notes.slice(
      startIndex,
      syllableIndexes[index + 1] ?? startIndex,
    );
    if (
      melisma.length <= MAX_IMPLIED_MELISMA_NOTES ||
      melisma[0].syllables?.[0].endsWith('-')
    ) {
      melisma.forEach(note => (note.slur = true));
    }
  });
  notes.forEach((note, index) => {
    const next = notes[index + 1];
    note.slur &&=
      !note.tie && isFollowedDirectly(note, next) && !next.syllables?.[0];
  });
}

function isCapitalised(syllable: string): boolean {
  const initial = syllable.replace(OPENING_PUNCTUATION_PATTERN, '').charAt(0);
  return initial !== initial.toLowerCase();
}

/** A line starts where every verse has a capital. With few verses it must also follow punctuation. */
function isLineStart(
  syllables: string[],
  previousSyllables: string[],
): boolean {
  const sungSyllables = syllables.filter(Boolean);
  return (
    Boolean(syllables[0]) &&
    sungSyllables.every(isCapitalised) &&
    (sungSyllables.length > 2 ||
      previousSyllables.some(syllable =>
        LINE_PUNCTUATION_PATTERN.test(syllable),
      ))
  );
}

/** Finds the lines of the poem from its capitals and punctuation. */
export function inferLineEnds(notes: ParsedNote[]): void {
  const sungNotes = notes.filter(note => note.syllables);
  let lineStartIndex = 0;
  sungNotes.forEach(({ syllables = [] }, index) => {
    const previous = sungNotes[index - 1];
    if (
      index - lineStartIndex >= MIN_LINE_SYLLABLE_COUNT &&
      sungNotes.length - index >= MIN_LINE_SYLLABLE_COUNT &&
      isLineStart(syllables, previous.syllables ?? [])
    ) {
      previous.lineEnd = true;
      lineStartIndex = index;
    }
  });
  if (lineStartIndex > 0) {
    sungNotes[sungNotes.length - 1].lineEnd = true;
  }
}

/** Moves each line end to the last note of its syllable. */
export function resolveLineEnds(notes: ParsedNote[]): void {
  notes.forEach((note, index) => {
    if (note.lineEnd && (note.tie || note.slur)) {
      note.lineEnd = false;
      notes[index + 1].lineEnd = true;
    }
  });
}
