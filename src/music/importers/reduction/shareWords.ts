import { findMaximum } from '../../collections';
import type { ParsedNote } from '../parsedScore';
import type { Line } from './chordVoicing';

/** A part with words of its own borrows others only for a passage at least this long. */
const MIN_BORROWED_SYLLABLE_COUNT = 8;

function getSungNotes(line: Line): ParsedNote[] {
  return line.notes.filter(note => note.syllables);
}

/** Returns the donor's sung notes in the passages where the receiver has no words. */
function findBorrowableNotes(
  donorNotes: ParsedNote[],
  receiver: Line,
): ParsedNote[] {
  const sharedSyllables = new Set(donorNotes.map(note => note.syllables));
  const ownNotes = getSungNotes(receiver).filter(
    note => !sharedSyllables.has(note.syllables),
  );
  if (ownNotes.length === 0) {
    return donorNotes;
  }
  const passages: ParsedNote[][] = [[], ...ownNotes.map(() => [])];
  let passageIndex = 0;
  for (const note of donorNotes) {
    while (ownNotes[passageIndex]?.startTick <= note.startTick) {
      passageIndex++;
    }
    passages[passageIndex].push(note);
  }
  return passages.flatMap((passage, index) => {
    const isInsideWord = ownNotes[index - 1]?.syllables?.[0].endsWith('-');
    return passage.length >= MIN_BORROWED_SYLLABLE_COUNT && !isInsideWord
      ? passage
      : [];
  });
}

/** Each syllable goes to the receiver's first new note before the next syllable. */
function copyWords(donor: Line, receiver: Line): void {
  if (donor === receiver) {
    return;
  }
  const donorNotes = getSungNotes(donor);
  const borrowableNotes = new Set(findBorrowableNotes(donorNotes, receiver));
  const attacks = receiver.notes.filter(
    (_, index) => !receiver.notes[index - 1]?.tie,
  );
  let attackIndex = 0;
  donorNotes.forEach((note, index) => {
    while (attacks[attackIndex]?.startTick < note.startTick) {
      attackIndex++;
    }
    const attack = attacks[attackIndex];
    const nextSyllableTick = donorNotes[index + 1]?.startTick ?? note.endTick;
    if (attack?.startTick < nextSyllableTick && borrowableNotes.has(note)) {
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
    const staffDonor = lowerLines.find(hasOwnWords);
    for (const line of lowerLines) {
      if (staffDonor) {
        copyWords(staffDonor, line);
        copyWords(topLine, line);
      } else {
        line.notes.forEach(note => (note.syllables = undefined));
      }
    }
  }
}
