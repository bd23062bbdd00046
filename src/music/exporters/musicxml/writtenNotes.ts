import { groupBy } from '../../collections';
import { getMetre, getMetricOffsetTicks } from '../../metre';
import {
  findTuplets,
  splitDuration,
  type WrittenDuration,
} from '../../noteValues';
import type { SpelledPitch } from '../../pitch';
import type { Note, Part } from '../../score';
import { spellNote } from '../../spelling';
import { convertBeatsToTicks, type BarSpan } from '../../time';

/** One notehead or rest. A note that no single value expresses is several, tied. */
export interface WrittenNote extends WrittenDuration {
  note: Note;
  noteIndex: number;
  pitch: SpelledPitch | null;
  endTicks: number;
  isFirst: boolean;
  isLast: boolean;
  slurType?: 'start' | 'stop';
}

/** A slur runs on through tied notes to the last note of its syllable. */
function listSlurTypes(notes: Note[]): WrittenNote['slurType'][] {
  let isOpen = false;
  return notes.map((note, index) => {
    const wasOpen = isOpen;
    const joinsTwoNotes =
      note.midiPitch !== null && (notes[index + 1]?.midiPitch ?? null) !== null;
    isOpen = joinsTwoNotes && (note.slur === true || (wasOpen && note.tie));
    if (isOpen === wasOpen) {
      return undefined;
    }
    return isOpen ? 'start' : 'stop';
  });
}

/** Returns the noteheads and rests of each bar. */
export function listWrittenNotes(
  { notes }: Part,
  barSpans: BarSpan[],
): WrittenNote[][] {
  const slurTypes = listSlurTypes(notes);
  const noteIndexesByBar = groupBy(
    [...notes.keys()],
    index => notes[index].bar,
  );
  return barSpans.map(({ bar, timeSig, key }, barIndex) => {
    const noteIndexes = noteIndexesByBar.get(bar.number) ?? [];
    const offsetTicks = getMetricOffsetTicks(barSpans, barIndex);
    const boundaries = [
      ...noteIndexes.map(index => notes[index].beat),
      bar.durationBeats,
    ].map(beat => offsetTicks + convertBeatsToTicks(beat));
    const tuplets = findTuplets(boundaries);
    return noteIndexes.flatMap((noteIndex, index) => {
      const [startTicks, endTicks] = boundaries.slice(index, index + 2);
      const pitch = spellNote(notes, noteIndex, key);
      const durations = splitDuration(
        startTicks,
        endTicks,
        !pitch,
        getMetre(timeSig),
        tuplets,
      );
      return durations.map((duration, durationIndex) => ({
        ...duration,
        note: notes[noteIndex],
        noteIndex,
        pitch,
        endTicks: durations[durationIndex + 1]?.startTicks ?? endTicks,
        isFirst: durationIndex === 0,
        isLast: durationIndex === durations.length - 1,
        slurType: durationIndex === 0 ? slurTypes[noteIndex] : undefined,
      }));
    });
  });
}

export function getWrittenTicks({ startTicks, endTicks }: WrittenNote): number {
  return Math.round(endTicks) - Math.round(startTicks);
}
