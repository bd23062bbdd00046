import { getMetre, getMetricOffsetTicks } from '../music/metre';
import type { Score } from '../music/score';
import { convertTicksToBeats, getBarSpans } from '../music/time';

const MIN_CLICK_COUNT = 2;

export interface CountInClick {
  /** Seconds before the entry, at the written tempo. */
  leadSec: number;
  isDownbeat: boolean;
}

/** Counts from a downbeat up to `entryTick`, so that a pickup enters on its own beat. */
export function createCountIn(score: Score, entryTick: number): CountInClick[] {
  const barSpans = getBarSpans(score);
  const barIndex = barSpans.findIndex(({ endTick }) => entryTick < endTick);
  const { timeSig, fullBarTicks, startTick } = barSpans[barIndex];
  const { beatTicks } = getMetre(timeSig);
  let leadTicks =
    getMetricOffsetTicks(barSpans, barIndex) + entryTick - startTick;
  if (leadTicks < MIN_CLICK_COUNT * beatTicks) {
    leadTicks += fullBarTicks;
  }
  return Array.from(
    { length: Math.ceil(leadTicks / beatTicks) },
    (_, index) => ({
      leadSec:
        (convertTicksToBeats(leadTicks - index * beatTicks) * 60) /
        score.tempoBpm,
      isDownbeat: (index * beatTicks) % fullBarTicks === 0,
    }),
  );
}
