/** Finds the beat of a performance that ignores the file's tempo, by beam search. */

import { clamp } from '../../arithmetic';
import { TICKS_PER_QUARTER } from '../../time';
import { roundToDivision } from '../noteGrid';

export interface PlayedChord {
  onsetSec: number;
  noteCount: number;
}

interface Hypothesis {
  tick: number;
  beatSec: number;
  cost: number;
  previous?: Hypothesis;
}

const BEAM_WIDTH = 16;
const INITIAL_TEMPOS_BPM = [52, 60, 69, 79, 91, 104, 120, 138, 158];
const TYPICAL_BEAT_SEC = 0.62;
const TEMPO_PRIOR_WEIGHT = 1.5;
/** How much of a timing error counts as a change of tempo, and the largest error that does. */
const TEMPO_ADAPTATION = 0.3;
const MAX_ADAPTED_LOG_ERROR = 0.2;
const TEMPO_BINS_PER_LOG_UNIT = 20;
/** Timing error is relative, with a floor that keeps short notes from dominating. */
const TIMING_SCALE = 0.1;
const TIMING_FLOOR_BEATS = 0.3;
const TIMING_WEIGHT = 3;
/** The cost of starting a chord on each division of the beat. */
const DIVISION_COSTS = [
  { division: 1, cost: 0 },
  { division: 2, cost: 0.8 },
  { division: 4, cost: 2 },
  { division: 3, cost: 2.4 },
];
const SYNCOPATION_COST = 2;
const FULL_CHORD_NOTE_COUNT = 4;

function getRhythmCost(
  fromTick: number,
  tick: number,
  noteCount: number,
): number {
  const { cost } =
    DIVISION_COSTS.find(
      ({ division }) => tick % (TICKS_PER_QUARTER / division) === 0,
    ) ?? DIVISION_COSTS[0];
  const offbeatTicks = fromTick % TICKS_PER_QUARTER;
  const isSyncopated =
    offbeatTicks > 0 && offbeatTicks + tick - fromTick > TICKS_PER_QUARTER;
  const fullness =
    Math.min(noteCount, FULL_CHORD_NOTE_COUNT) / FULL_CHORD_NOTE_COUNT;
  return (cost * (1 + fullness)) / 2 + (isSyncopated ? SYNCOPATION_COST : 0);
}

function extendHypothesis(
  previous: Hypothesis,
  intervalSec: number,
  noteCount: number,
): Hypothesis[] {
  const playedBeats = intervalSec / previous.beatSec;
  const playedTick = previous.tick + playedBeats * TICKS_PER_QUARTER;
  return DIVISION_COSTS.map(({ division }) => {
    const stepTicks = TICKS_PER_QUARTER / division;
    const earliestTick =
      (Math.floor(previous.tick / stepTicks) + 1) * stepTicks;
    const tick = Math.max(roundToDivision(playedTick, division), earliestTick);
    const writtenBeats = (tick - previous.tick) / TICKS_PER_QUARTER;
    const logError = Math.log(
      (playedBeats + TIMING_FLOOR_BEATS) / (writtenBeats + TIMING_FLOOR_BEATS),
    );
    const adaptedError = clamp(
      logError,
      -MAX_ADAPTED_LOG_ERROR,
      MAX_ADAPTED_LOG_ERROR,
    );
    const beatSec =
      previous.beatSec * Math.exp(TEMPO_ADAPTATION * adaptedError);
    const cost =
      previous.cost +
      TIMING_WEIGHT * Math.log(1 + (logError / TIMING_SCALE) ** 2 / 2) +
      TEMPO_PRIOR_WEIGHT * Math.log(beatSec / TYPICAL_BEAT_SEC) ** 2 +
      getRhythmCost(previous.tick, tick, noteCount);
    return { tick, beatSec, cost, previous };
  });
}

/** Keeps the cheapest hypotheses, and only one for each phase and tempo. */
function pruneBeam(hypotheses: Hypothesis[]): Hypothesis[] {
  const cheapestByState = new Map<number, Hypothesis>();
  for (const hypothesis of hypotheses) {
    const tempoBin = Math.round(
      Math.log(hypothesis.beatSec) * TEMPO_BINS_PER_LOG_UNIT,
    );
    const state =
      tempoBin * TICKS_PER_QUARTER + (hypothesis.tick % TICKS_PER_QUARTER);
    if (hypothesis.cost < (cheapestByState.get(state)?.cost ?? Infinity)) {
      cheapestByState.set(state, hypothesis);
    }
  }
  return [...cheapestByState.values()]
    .sort((first, second) => first.cost - second.cost)
    .slice(0, BEAM_WIDTH);
}

/** Returns the written tick of each chord. The first is on a beat or half a beat before one. */
export function trackBeats(chords: PlayedChord[]): number[] {
  let beam: Hypothesis[] = INITIAL_TEMPOS_BPM.flatMap(tempoBpm => [
    { tick: 0, beatSec: 60 / tempoBpm, cost: 0 },
    {
      tick: TICKS_PER_QUARTER / 2,
      beatSec: 60 / tempoBpm,
      cost: SYNCOPATION_COST,
    },
  ]);
  chords.slice(1).forEach(({ onsetSec, noteCount }, index) => {
    const intervalSec = onsetSec - chords[index].onsetSec;
    beam = pruneBeam(
      beam.flatMap(hypothesis =>
        extendHypothesis(hypothesis, intervalSec, noteCount),
      ),
    );
  });
  const ticks: number[] = [];
  for (let step: Hypothesis | undefined = beam[0]; step; step = step.previous) {
    ticks.push(step.tick);
  }
  return ticks.reverse();
}
