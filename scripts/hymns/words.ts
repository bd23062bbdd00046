import { flowVerses } from '../../src/music/lyrics/flow';
import { getWordsOwner } from '../../src/music/lyrics/lyricPart';
import {
  getSlotIndices,
  readSlots,
  writeLineEnds,
} from '../../src/music/lyrics/slots';
import type { Verse } from '../../src/music/lyrics/verseSyntax';
import type { Part, Score } from '../../src/music/score';

const CAPITAL_PATTERN = /^[^\p{L}]*\p{Lu}/u;

function removeSyllables(part: Part, keepsLineEnds: boolean): Part {
  const notes = part.notes.map(({ syllable, laterSyllables, ...note }) =>
    keepsLineEnds ? note : { ...note, lineEnd: undefined },
  );
  return { ...part, notes };
}

/** Keeps the slurs and the melody's line ends, so that other words can be set. */
export function removeWords<S extends Score>(score: S): S {
  const parts = score.parts.map((part, index) =>
    removeSyllables(part, index === 0),
  );
  return { ...score, parts };
}

/** A part without words shows the melody's, so the bundle stores them once. */
export function removeCopiedWords<S extends Score>(score: S): S {
  const parts = score.parts.map(part =>
    getWordsOwner(score, part.name) === part
      ? part
      : removeSyllables(part, false),
  );
  return { ...score, parts };
}

/**
 * Moves the melody's line ends to where `syllableCounts` puts them, for as
 * many lines as the capital letters of the first verse agree.
 */
export function applyMetre<S extends Score>(
  score: S,
  syllableCounts: number[],
): S {
  const [melody, ...lowerParts] = score.parts;
  const slots = readSlots(melody.notes, 0);
  let lineStart = 0;
  for (const count of syllableCounts) {
    const lineEnd = lineStart + count;
    const startsLine = CAPITAL_PATTERN.test(slots[lineEnd]?.syllable ?? '');
    if (!startsLine && lineEnd !== slots.length) {
      break;
    }
    slots.slice(lineStart, lineEnd).forEach((slot, index) => {
      slot.endsLine = index === count - 1;
    });
    lineStart = lineEnd;
  }
  const slotIndices = getSlotIndices(melody.notes, 0);
  const notes = writeLineEnds(melody.notes, slotIndices, slots);
  return { ...score, parts: [{ ...melody, notes }, ...lowerParts] };
}

/** Returns undefined unless the first verse has exactly one syllable for each slot. */
export function setWords<S extends Score>(
  tune: S,
  verses: Verse[],
): S | undefined {
  const slotCount = getSlotIndices(tune.parts[0].notes, 0).length;
  return verses[0].flat().length === slotCount
    ? flowVerses(tune, verses)
    : undefined;
}
