import type { Score } from '../music/score';
import { getMetricOffsetTicks } from '../music/solfa/pulses';
import {
  convertTicksToBeats,
  getBarSpans,
  getFullBarTicks,
  getPulseTicks,
  parseTimeSignature,
} from '../music/time';

const MIN_CLICK_COUNT = 2;
const PULSES_PER_COMPOUND_BEAT = 3;

export interface CountInClick {
  /** Seconds before the entry, at the written tempo. */
  leadSec: number;
  isDownbeat: boolean;
}

/** A conductor beats 6/8 in two. */
function getBeatTicks(timeSig: string): number {
  const { numerator } = parseTimeSignature(timeSig);
  const isCompound =
    numerator > PULSES_PER_COMPOUND_BEAT &&
    numerator % PULSES_PER_COMPOUND_BEAT === 0;
  return getPulseTicks(timeSig) * (isCompound ? PULSES_PER_COMPOUND_BEAT : 1);
}

/** Counts from a downbeat up to `entryTick`, so that a pickup enters on its own beat. */
export function createCountIn(score: Score, entryTick: number): CountInClick[] {
  const barSpans = getBarSpans(score);
  const barIndex = barSpans.findIndex(({ endTick }) => entryTick < endTick);
  const { timeSig, startTick } = barSpans[barIndex];
  const barTicks = getFullBarTicks(timeSig);
  const beatTicks = getBeatTicks(timeSig);
  let leadTicks =
    getMetricOffsetTicks(barSpans, barIndex) + entryTick - startTick;
  if (leadTicks < MIN_CLICK_COUNT * beatTicks) {
    leadTicks += barTicks;
  }
  return Array.from(
    { length: Math.ceil(leadTicks / beatTicks) },
    (_, index) => ({
      leadSec:
        (convertTicksToBeats(leadTicks - index * beatTicks) * 60) /
        score.tempoBpm,
      isDownbeat: (index * beatTicks) % barTicks === 0,
    }),
  );
}
