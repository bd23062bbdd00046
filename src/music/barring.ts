import type { Bar, Note } from './score';
import {
  convertBeatsToTicks,
  convertTicksToBeats,
  getFullBarTicks,
} from './time';

/** A note or rest that has a length but no position yet. */
export interface UnbarredNote
  extends Omit<Note, 'bar' | 'beat' | 'durationBeats' | 'tie'> {
  durationTicks: number;
  tie?: boolean;
}

/** Returns an optional pickup and as many full bars as `totalTicks` needs. */
export function createBars(
  timeSig: string,
  pickupTicks: number,
  totalTicks: number,
): Bar[] {
  const barTicks = getFullBarTicks(timeSig);
  const fullBarCount = Math.max(
    1,
    Math.ceil((totalTicks - pickupTicks) / barTicks),
  );
  const fullBars = Array.from({ length: fullBarCount }, (_, index) => ({
    number: index + 1,
    durationBeats: convertTicksToBeats(barTicks),
  }));
  const pickup = { number: 0, durationBeats: convertTicksToBeats(pickupTicks) };
  return pickupTicks > 0 ? [pickup, ...fullBars] : fullBars;
}

/**
 * Splits a note into two tied notes after `headTicks`. The head keeps what
 * belongs to the onset, and the tail keeps what belongs to the release.
 */
function splitUnbarredNote(
  note: UnbarredNote,
  headTicks: number,
): [UnbarredNote, UnbarredNote] {
  const { slur, fermata, lineEnd, ...head } = note;
  const { syllable, laterSyllables, recordingSec, ...tail } = note;
  return [
    { ...head, durationTicks: headTicks, tie: note.midiPitch !== null },
    { ...tail, durationTicks: note.durationTicks - headTicks },
  ];
}

/**
 * Positions consecutive notes in `bars`. A note that crosses a bar line is
 * tied, and rests fill the bars after the last note.
 */
export function fillBars(unbarredNotes: UnbarredNote[], bars: Bar[]): Note[] {
  const notes: Note[] = [];
  const pending = [...unbarredNotes].reverse();
  for (const bar of bars) {
    const barTicks = convertBeatsToTicks(bar.durationBeats);
    for (let offsetTicks = 0; offsetTicks < barTicks; ) {
      const freeTicks = barTicks - offsetTicks;
      let next = pending.pop() ?? { midiPitch: null, durationTicks: freeTicks };
      if (next.durationTicks > freeTicks) {
        const [head, tail] = splitUnbarredNote(next, freeTicks);
        next = head;
        pending.push(tail);
      }
      const { durationTicks, tie = false, ...fields } = next;
      notes.push({
        ...fields,
        bar: bar.number,
        beat: convertTicksToBeats(offsetTicks),
        durationBeats: convertTicksToBeats(durationTicks),
        tie,
      });
      offsetTicks += durationTicks;
    }
  }
  if (pending.length > 0) {
    throw new RangeError(
      `${pending.length} notes do not fit in ${bars.length} bars`,
    );
  }
  return notes;
}
