import { findMinimum } from '../findMinimum';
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
  return findMinimum(lines, line => -getSungNotes(line).length);
}

/** A score prints the words once for all the voices that share them. This gives each line its copy. */
export function shareWords(linesByTrack: Line[][]): void {
  const scoreDonor = findMostWorded(linesByTrack.flat());
  for (const lines of linesByTrack) {
    const trackDonor = findMostWorded(lines);
    const donor = getSungNotes(trackDonor).length > 0 ? trackDonor : scoreDonor;
    copyWords(scoreDonor, donor);
    lines.forEach(line => copyWords(donor, line));
  }
}
