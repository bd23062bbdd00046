import { findMaximum, splitIntoRuns } from '../../collections';
import type { ParsedNote } from '../parsedScore';
import type { Line } from './chordVoicing';

/** A part with words of its own takes those of another only for a passage at least this long. */
const MIN_SHARED_SYLLABLE_COUNT = 8;

function getSungNotes(line: Line): ParsedNote[] {
  return line.notes.filter(note => note.syllables);
}

/** Returns the source's sung notes in the passages where the target has no words. */
function findSharedNotes(
  sourceNotes: ParsedNote[],
  target: Line,
): ParsedNote[] {
  const sharedSyllables = new Set(sourceNotes.map(note => note.syllables));
  const ownNotes = getSungNotes(target).filter(
    note => !sharedSyllables.has(note.syllables),
  );
  if (ownNotes.length === 0) {
    return sourceNotes;
  }
  const passages: ParsedNote[][] = [[], ...ownNotes.map(() => [])];
  let passageIndex = 0;
  for (const note of sourceNotes) {
    while (ownNotes[passageIndex]?.startTick <= note.startTick) {
      passageIndex++;
    }
    passages[passageIndex].push(note);
  }
  return passages.flatMap((passage, index) => {
    const isInsideWord = ownNotes[index - 1]?.syllables?.[0].endsWith('-');
    return passage.length >= MIN_SHARED_SYLLABLE_COUNT && !isInsideWord
      ? passage
      : [];
  });
}

/** Leaves out tied notes, and the melismas of the target's own syllables. */
function listFreeAttacks(
  sourceNotes: ParsedNote[],
  target: Line,
): ParsedNote[] {
  const sharedSyllables = new Set(sourceNotes.map(note => note.syllables));
  return splitIntoRuns(target.notes, ({ tie, slur }) =>
    Boolean(tie || slur),
  ).flatMap(group =>
    group[0].syllables && !sharedSyllables.has(group[0].syllables)
      ? group.filter(note => note.syllables)
      : group.filter((_, index) => !group[index - 1]?.tie),
  );
}

/** Each syllable goes to the target's first new note before the next syllable. */
function copyWords(source: Line, target: Line): void {
  if (source === target) {
    return;
  }
  const sourceNotes = getSungNotes(source);
  const sharedNotes = new Set(findSharedNotes(sourceNotes, target));
  const attacks = listFreeAttacks(sourceNotes, target);
  let attackIndex = 0;
  sourceNotes.forEach((note, index) => {
    while (attacks[attackIndex]?.startTick < note.startTick) {
      attackIndex++;
    }
    const attack = attacks[attackIndex];
    const nextSyllableTick = sourceNotes[index + 1]?.startTick ?? note.endTick;
    if (attack?.startTick < nextSyllableTick && sharedNotes.has(note)) {
      attack.syllables ??= note.syllables;
      attack.lineEnd ||= note.lineEnd;
    }
  });
}

function findMostWorded(lines: Line[]): Line {
  return findMaximum(lines, line => getSungNotes(line).length);
}

/**
 * A score prints words once for all the voices that share them, under any one
 * of those voices. This moves them to the top line, which wordless parts follow,
 * and completes the words of a staff that has only a few of its own.
 */
export function shareWords(topLine: Line, linesByTrack: Line[][]): void {
  copyWords(findMostWorded(linesByTrack.flat()), topLine);
  const topSyllables = new Set(
    getSungNotes(topLine).map(note => note.syllables),
  );
  const hasOwnWords = (line: Line): boolean =>
    getSungNotes(line).some(note => !topSyllables.has(note.syllables));
  for (const lines of linesByTrack) {
    const lowerLines = lines.filter(line => line !== topLine);
    const staffSource = lowerLines.find(hasOwnWords);
    for (const line of lowerLines) {
      if (staffSource) {
        copyWords(staffSource, line);
        copyWords(topLine, line);
      } else {
        line.notes.forEach(note => (note.syllables = undefined));
      }
    }
  }
}
