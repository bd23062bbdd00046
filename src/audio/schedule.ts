import { clamp } from '../music/arithmetic';
import { getPerformanceOrder } from '../music/barOrder';
import { findFloorIndex } from '../music/collections';
import type { Note, PartName, Score } from '../music/score';
import {
  convertBeatsToTicks,
  getBarSpans,
  TICKS_PER_QUARTER,
} from '../music/time';

/** A fermata adds the note's own length, within these bounds. */
const MIN_FERMATA_BEATS = 1;
const MAX_FERMATA_BEATS = 2;

/** Bar numbers, both included. */
export interface BarRange {
  firstBar: number;
  lastBar: number;
}

/** Times are in seconds at the written tempo. */
export interface ScheduledNote {
  partName: PartName;
  midiPitch: number;
  startSec: number;
  endSec: number;
}

/** The start of a note or rest in any part. */
export interface CursorStep {
  timeSec: number;
  /** Position in the written score. */
  tick: number;
  barNumber: number;
}

export interface Schedule {
  /** Sorted by `startSec`. Tied notes are one note. */
  notes: ScheduledNote[];
  /** Sorted by `timeSec`. */
  steps: CursorStep[];
  durationSec: number;
}

interface PartNote {
  partName: PartName;
  note: Note;
}

/** Returns the notes of all parts for each bar index, sorted by beat. */
function groupNotesByBar(score: Score): PartNote[][] {
  const groups = score.bars.map((): PartNote[] => []);
  for (const { name, notes } of score.parts) {
    for (const note of notes) {
      groups[note.bar - score.bars[0].number].push({ partName: name, note });
    }
  }
  return groups.map(group =>
    group.sort((left, right) => left.note.beat - right.note.beat),
  );
}

/** Maps a written beat of the bar to performed ticks. All parts wait for a fermata. */
function createBarTiming(barNotes: PartNote[]): (beat: number) => number {
  const holdTicksByOffset = new Map<number, number>();
  for (const { note } of barNotes) {
    if (note.fermata) {
      const holdBeats = clamp(
        note.durationBeats,
        MIN_FERMATA_BEATS,
        MAX_FERMATA_BEATS,
      );
      holdTicksByOffset.set(
        convertBeatsToTicks(note.beat + note.durationBeats),
        convertBeatsToTicks(holdBeats),
      );
    }
  }
  const holds = [...holdTicksByOffset];
  return beat => {
    const writtenTicks = convertBeatsToTicks(beat);
    return holds.reduce(
      (ticks, [offsetTicks, holdTicks]) =>
        offsetTicks <= writtenTicks ? ticks + holdTicks : ticks,
      writtenTicks,
    );
  };
}

export function isInBarRange(
  barNumber: number,
  { firstBar, lastBar }: BarRange,
): boolean {
  return barNumber >= firstBar && barNumber <= lastBar;
}

function getBarIndices(score: Score, barRange?: BarRange): number[] {
  if (!barRange) {
    return getPerformanceOrder(score.bars);
  }
  return score.bars.flatMap(({ number }, index) =>
    isInBarRange(number, barRange) ? [index] : [],
  );
}

/** Lays out the whole score with its repeats, or `barRange` once as written. */
export function createSchedule(
  score: Score,
  transposeSemitones: number,
  barRange?: BarRange,
): Schedule {
  const secondsPerTick = 60 / score.tempoBpm / TICKS_PER_QUARTER;
  const barSpans = getBarSpans(score);
  const notesByBar = groupNotesByBar(score);
  const notes: ScheduledNote[] = [];
  const steps: CursorStep[] = [];
  const tiedNotes: Partial<Record<PartName, ScheduledNote>> = {};
  let elapsedTicks = 0;
  for (const barIndex of getBarIndices(score, barRange)) {
    const { bar, startTick } = barSpans[barIndex];
    const getTicks = createBarTiming(notesByBar[barIndex]);
    for (const { partName, note } of notesByBar[barIndex]) {
      const endBeat = note.beat + note.durationBeats;
      const startSec = (elapsedTicks + getTicks(note.beat)) * secondsPerTick;
      const endSec = (elapsedTicks + getTicks(endBeat)) * secondsPerTick;
      if (steps[steps.length - 1]?.timeSec !== startSec) {
        const tick = startTick + convertBeatsToTicks(note.beat);
        steps.push({ timeSec: startSec, tick, barNumber: bar.number });
      }
      let scheduled = tiedNotes[partName];
      if (note.midiPitch !== null) {
        const midiPitch = note.midiPitch + transposeSemitones;
        if (scheduled?.midiPitch !== midiPitch) {
          scheduled = { partName, midiPitch, startSec, endSec };
          notes.push(scheduled);
        }
        scheduled.endSec = endSec;
      }
      tiedNotes[partName] = note.tie ? scheduled : undefined;
    }
    elapsedTicks += getTicks(bar.durationBeats);
  }
  return { notes, steps, durationSec: elapsedTicks * secondsPerTick };
}

/** Returns the last step at or before `timeSec`. */
export function findStepAtTime(
  { steps }: Schedule,
  timeSec: number,
): CursorStep | undefined {
  return steps[findFloorIndex(steps, timeSec, step => step.timeSec)];
}

/** Returns the first time that the written `tick` is played. */
export function findStepAtTick(
  { steps }: Schedule,
  tick: number,
): CursorStep | undefined {
  return steps.find(step => step.tick === tick);
}
