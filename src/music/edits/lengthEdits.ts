/** Edits that can move the notes after them. Each returns `score` itself when it cannot apply. */
import type { Score } from '../score';
import { convertTicksToBeats, getNoteBarSpan, getPulseTicks } from '../time';
import { readPassage, type Passage } from './passage';
import { locateNote, type NotePosition } from './position';
import { resizeScore } from './reflow';
import { createRest, splitSound, isRest, type Sound } from './sounds';
import {
  moveWordsToNeighbour,
  replaceSounds,
  selectSound,
  type SoundSelection,
} from './soundSelection';
import { locateTick } from './timeline';

const DOT_FACTOR = 1.5;

function isPlainLength(ticks: number): boolean {
  return Number.isInteger(Math.log2(convertTicksToBeats(ticks)));
}

/** Includes the sound before the selection, whose tie or slur the edit can break. */
function readSelectedPassage(score: Score, selection: SoundSelection): Passage {
  return readPassage(score, selection.startTick - 1);
}

/** Describes what each part does while the selected sound lasts. */
function compareParts(
  passage: Passage,
  selection: SoundSelection,
): { isSilent: boolean; hasSameSpan: boolean }[] {
  const startTick = selection.startTick - passage.startTick;
  const endTick = selection.endTick - passage.startTick;
  return passage.lines.map(line => {
    const first = locateTick(line, startTick);
    const last = locateTick(line, endTick - 1);
    return {
      isSilent: line.slice(first.index, last.index + 1).every(isRest),
      hasSameSpan: first.startTick === startTick && first.endTick === endTick,
    };
  });
}

/** Negative `ticks` go to the next sound, or become a rest at the end of the part. */
function takeTimeFromNext<S extends Score>(
  score: S,
  selection: SoundSelection,
  ticks: number,
): S {
  const [sound, next = createRest(0)] = selection.sounds.slice(selection.index);
  return replaceSounds(score, selection, 2, [
    { ...sound, durationTicks: sound.durationTicks + ticks },
    { ...next, durationTicks: next.durationTicks - ticks },
  ]);
}

/**
 * Sets the length of a note or rest. A rest after a note absorbs the change.
 * Otherwise a melody note or a whole chord moves all that follows, while a note
 * with a rhythm of its own exchanges time with the next note of its part.
 */
export function setNoteLength<S extends Score>(
  score: S,
  position: NotePosition,
  durationTicks: number,
): S {
  const selection = selectSound(score, position);
  const sound = selection.sounds[selection.index];
  const next: Sound | undefined = selection.sounds[selection.index + 1];
  const deltaTicks = durationTicks - sound.durationTicks;
  if (deltaTicks === 0) {
    return score;
  }
  if (next && isRest(next) && !isRest(sound)) {
    return setNoteLength(
      takeTimeFromNext(
        score,
        selection,
        Math.min(deltaTicks, next.durationTicks),
      ),
      { ...position, tick: selection.startTick },
      durationTicks,
    );
  }
  const passage = readSelectedPassage(score, selection);
  const isChord = compareParts(passage, selection).every(
    ({ hasSameSpan, isSilent }) => hasSameSpan || isSilent,
  );
  return !isChord && deltaTicks < (next?.durationTicks ?? 0)
    ? takeTimeFromNext(score, selection, deltaTicks)
    : resizeScore(score, passage, selection.endTick, deltaTicks);
}

/** Makes a plain length half as long again, or a dotted length plain. */
export function toggleDot<S extends Score>(
  score: S,
  position: NotePosition,
): S {
  const { startTick, endTick } = selectSound(score, position);
  const ticks = endTick - startTick;
  if (isPlainLength(ticks)) {
    return setNoteLength(score, position, Math.round(ticks * DOT_FACTOR));
  }
  return isPlainLength(ticks / DOT_FACTOR)
    ? setNoteLength(score, position, ticks / DOT_FACTOR)
    : score;
}

/** Repeats the selected note after itself, for at most one pulse. */
export function insertNote<S extends Score>(
  score: S,
  position: NotePosition,
): S {
  const { part, noteIndex, barSpans } = locateNote(score, position);
  const { timeSig } = getNoteBarSpan(barSpans, part.notes[noteIndex]);
  const { sounds, index, startTick } = selectSound(score, position);
  if (isRest(sounds[index])) {
    return score;
  }
  const { durationTicks } = sounds[index];
  const start = { ...position, tick: startTick };
  const addedTicks = Math.min(durationTicks, getPulseTicks(timeSig));
  const lengthened = setNoteLength(score, start, durationTicks + addedTicks);
  const selection = selectSound(lengthened, start);
  const sound = selection.sounds[selection.index];
  return replaceSounds(
    lengthened,
    selection,
    1,
    splitSound(sound, durationTicks),
  );
}

/**
 * Removes a note or rest and closes the gap. While another part sings, the
 * previous note is held through the gap instead.
 */
export function deleteNote<S extends Score>(
  score: S,
  position: NotePosition,
): S {
  const selection = moveWordsToNeighbour(selectSound(score, position));
  if (!selection) {
    return score;
  }
  const { part, sounds, index, endTick } = selection;
  const { durationTicks } = sounds[index];
  const reworded = replaceSounds(score, selection, 0, []);
  const passage = readSelectedPassage(reworded, selection);
  const isSolo = compareParts(passage, selection).every(
    ({ isSilent }, partIndex) => isSilent || score.parts[partIndex] === part,
  );
  if (isSolo) {
    return resizeScore(reworded, passage, endTick, -durationTicks);
  }
  if (index === 0) {
    return isRest(sounds[0])
      ? score
      : replaceSounds(score, selection, 1, [createRest(durationTicks)]);
  }
  const previous = sounds[index - 1];
  return replaceSounds(score, { ...selection, index: index - 1 }, 2, [
    { ...previous, durationTicks: previous.durationTicks + durationTicks },
  ]);
}
