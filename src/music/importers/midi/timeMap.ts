import { findFloorIndex, findPartitionIndex } from '../../collections';
import { TICKS_PER_QUARTER } from '../../time';
import {
  isSequenced,
  measureClickLatency,
  snapSequencedTick,
  snapToClick,
} from './beatGrid';
import { trackBeats } from './trackBeats';

export type Timing = 'sequenced' | 'playedToClick' | 'playedFreely';

/** Converts performed ticks to written ones. */
export interface TimeMap {
  timing: Timing;
  /** Written beats per performed beat, which scales the file's tempo. */
  tempoFactor: number;
  /** Returns the written tick of the chord nearest to `tick`. */
  mapOnset(tick: number): number;
  /** Interpolates between chords, so the result is not on a grid. */
  mapTime(tick: number): number;
}

/** Notes this close together are one chord. */
const SEQUENCED_CHORD_TICKS = 0.05 * TICKS_PER_QUARTER;
const PLAYED_CHORD_GAP_SEC = 0.05;
const PLAYED_CHORD_SPREAD_SEC = 0.14;

function groupChords(
  onsetTicks: number[],
  maxGapTicks: number,
  maxSpreadTicks: number,
): number[][] {
  const chords: number[][] = [];
  onsetTicks.forEach((tick, index) => {
    const chord = chords[chords.length - 1];
    if (
      chord &&
      tick - onsetTicks[index - 1] <= maxGapTicks &&
      tick - chord[0] <= maxSpreadTicks
    ) {
      chord.push(tick);
    } else {
      chords.push([tick]);
    }
  });
  return chords;
}

function getMedian(sortedValues: number[]): number {
  return sortedValues[(sortedValues.length - 1) >> 1];
}

function createTimeMap(
  timing: Timing,
  chords: number[][],
  writtenTicks: number[],
): TimeMap {
  const playedTicks = chords.map(getMedian);
  const lastIndex = chords.length - 1;
  const tempoFactor =
    timing === 'playedFreely'
      ? (writtenTicks[lastIndex] - writtenTicks[0]) /
        (playedTicks[lastIndex] - playedTicks[0])
      : 1;
  const boundaryTicks = chords
    .slice(1)
    .map(
      (chord, index) =>
        (chords[index][chords[index].length - 1] + chord[0]) / 2,
    );
  const interpolateTick = (tick: number): number => {
    const index = findFloorIndex(playedTicks, tick, playedTick => playedTick);
    const slope =
      index < lastIndex && tick >= playedTicks[0]
        ? (writtenTicks[index + 1] - writtenTicks[index]) /
          (playedTicks[index + 1] - playedTicks[index])
        : tempoFactor;
    return writtenTicks[index] + slope * (tick - playedTicks[index]);
  };
  return {
    timing,
    tempoFactor,
    mapOnset: tick =>
      writtenTicks[
        findPartitionIndex(boundaryTicks, boundary => boundary <= tick)
      ],
    mapTime: timing === 'playedFreely' ? interpolateTick : tick => tick,
  };
}

/** Works out the written rhythm of a file from its onsets, of which there must be at least one. */
export function inferTimeMap(onsetTicks: number[], tempoBpm: number): TimeMap {
  const sortedTicks = Array.from(Float64Array.from(onsetTicks).sort());
  const exactChords = groupChords(
    sortedTicks,
    SEQUENCED_CHORD_TICKS,
    2 * SEQUENCED_CHORD_TICKS,
  );
  const exactTicks = exactChords.map(chord => chord[0]);
  if (isSequenced(exactTicks)) {
    return createTimeMap(
      'sequenced',
      exactChords,
      exactTicks.map(snapSequencedTick),
    );
  }

  const ticksPerSec = (TICKS_PER_QUARTER * tempoBpm) / 60;
  const chords = groupChords(
    sortedTicks,
    PLAYED_CHORD_GAP_SEC * ticksPerSec,
    PLAYED_CHORD_SPREAD_SEC * ticksPerSec,
  );
  const playedTicks = chords.map(getMedian);
  const latencyTicks = measureClickLatency(playedTicks);
  if (latencyTicks !== undefined) {
    const correctedTicks = playedTicks.map(tick =>
      Math.max(0, tick - latencyTicks),
    );
    return createTimeMap('playedToClick', chords, snapToClick(correctedTicks));
  }
  const playedChords = chords.map((chord, index) => ({
    onsetSec: playedTicks[index] / ticksPerSec,
    noteCount: chord.length,
  }));
  return createTimeMap('playedFreely', chords, trackBeats(playedChords));
}
