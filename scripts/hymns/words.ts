import { sumValues } from '../../src/music/arithmetic';
import { flowVerses } from '../../src/music/lyrics/flow';
import { getWordsOwner } from '../../src/music/lyrics/lyricPart';
import {
  getSlotIndices,
  readSlots,
  writeLineEnds,
  type SlotText,
} from '../../src/music/lyrics/slots';
import { hasSyllable } from '../../src/music/lyrics/syllables';
import type { Verse } from '../../src/music/lyrics/verseSyntax';
import type { Note, Part, Score } from '../../src/music/score';

const CAPITAL_PATTERN = /^[^\p{L}]*\p{Lu}/u;
const PUNCTUATION_PATTERN = /[,.;:!?]['"]*$/;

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
  return { ...score, parts, extraVerses: undefined };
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

/** Whether a line can end before `next`: between words, at a capital or after punctuation. */
function isLineBreak(last?: SlotText, next?: SlotText): boolean {
  return (
    last !== undefined &&
    (next === undefined ||
      CAPITAL_PATTERN.test(next.syllable) ||
      PUNCTUATION_PATTERN.test(last.syllable))
  );
}

/**
 * Moves the melody's line ends to where `syllableCounts` puts them. Unless the
 * counts add up to the first verse, it stops at the first that its words contradict.
 */
export function applyMetre<S extends Score>(
  score: S,
  syllableCounts: number[],
): S {
  const [melody, ...lowerParts] = score.parts;
  const slots = readSlots(melody.notes, 0);
  const isExact = sumValues(syllableCounts) === slots.length;
  let lineStart = 0;
  for (const count of syllableCounts) {
    const lineEnd = lineStart + count;
    if (!isExact && !isLineBreak(slots[lineEnd - 1], slots[lineEnd])) {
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

/** Slurs each note of the tune's melody on which `model` starts no syllable. */
export function copyMelismas<S extends Score>(tune: S, model: Score): S {
  const getPosition = (note: Note): string => `${note.bar} ${note.beat}`;
  const sungPositions = new Set(
    model.parts[0].notes.filter(hasSyllable).map(getPosition),
  );
  const [melody, ...lowerParts] = tune.parts;
  const notes = melody.notes.map((note, index) => {
    const next = melody.notes.at(index + 1);
    return next?.midiPitch && !note.tie && !sungPositions.has(getPosition(next))
      ? { ...note, slur: true }
      : note;
  });
  return { ...tune, parts: [{ ...melody, notes }, ...lowerParts] };
}
