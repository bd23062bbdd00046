import { findMaximum, findMinimum } from '../../collections';
import { getFullBarTicks, TICKS_PER_QUARTER } from '../../time';
import { assertWithinLimit } from '../limits';
import { getEndTick, type ParsedNote } from '../parsedScore';
import { DEFAULT_TIME_SIG } from '../signatures';
import type { TimeSigChange } from './metaEvents';

export interface BarLines {
  /** Where the first bar starts. Anything earlier is silence. */
  startTick: number;
  barlineTicks: number[];
  timeSigs: TimeSigChange[];
}

const COMMON_TIME_SIGS = [DEFAULT_TIME_SIG, '3/4'];
const DOWNBEAT_STEP_TICKS = TICKS_PER_QUARTER / 2;
/** Other bar lines replace the file's own only when they are this much better accented. */
const FILE_BARRING_PREFERENCE = 1.5;
const MIN_INFERENCE_BAR_COUNT = 4;
const MAX_ACCENT_TICKS = 3 * TICKS_PER_QUARTER;

/** Returns each possible first downbeat, with how strongly long notes favour it. */
function rateDownbeats(
  notes: ParsedNote[],
  timeSig: string,
): (TimeSigChange & { accent: number })[] {
  const barTicks = getFullBarTicks(timeSig);
  const accents = new Map([[0, 0]]);
  for (const { startTick, endTick } of notes) {
    const tick = startTick % barTicks;
    if (tick % DOWNBEAT_STEP_TICKS === 0) {
      accents.set(
        tick,
        (accents.get(tick) ?? 0) +
          Math.min(endTick - startTick, MAX_ACCENT_TICKS),
      );
    }
  }
  return [...accents].map(([tick, accent]) => ({
    tick,
    timeSig,
    accent: accent * barTicks,
  }));
}

/** Many programs start a pickup at tick 0, which puts all the file's bar lines off the beat. */
function inferFirstBar(
  notes: ParsedNote[],
  timeSigs: string[],
  isTickZeroLikely: boolean,
): TimeSigChange {
  if (
    getEndTick(notes) <
    MIN_INFERENCE_BAR_COUNT * getFullBarTicks(timeSigs[0])
  ) {
    return { tick: 0, timeSig: timeSigs[0] };
  }
  return findMaximum(
    timeSigs.flatMap(timeSig => rateDownbeats(notes, timeSig)),
    ({ tick, accent }) =>
      accent * (tick === 0 && isTickZeroLikely ? FILE_BARRING_PREFERENCE : 1),
  );
}

/**
 * MIDI has no short bar, so programs give a time signature of its own to a pickup,
 * a short last bar, and each half of a bar that a repeat sign splits.
 */
function removeShortBarSignatures(
  changes: TimeSigChange[],
  endTick: number,
): TimeSigChange[] {
  const barTicks = changes.map(({ timeSig }) => getFullBarTicks(timeSig));
  const distinctBarTicks = new Set(barTicks);
  const longestBarTicks = findMaximum(barTicks, ticks => ticks);
  const isShortBar = changes.map(
    ({ tick }, index) =>
      barTicks[index] < longestBarTicks &&
      (changes[index + 1]?.tick ?? endTick) - tick <= barTicks[index],
  );
  return changes.filter((_, index) => {
    const isAtEdge = index === 0 || index === changes.length - 1;
    const isSplitBar = [index - 1, index + 1].some(
      other =>
        isShortBar[other] &&
        distinctBarTicks.has(barTicks[index] + barTicks[other]),
    );
    return !(isShortBar[index] && (isAtEdge || isSplitBar));
  });
}

function listBarlineTicks(changes: TimeSigChange[], endTick: number): number[] {
  const barlineTicks = [changes[0].tick];
  changes.forEach((change, index) => {
    const nextChangeTick = changes[index + 1]?.tick ?? Infinity;
    const barTicks = getFullBarTicks(change.timeSig);
    for (
      let tick = change.tick;
      tick < Math.min(nextChangeTick, endTick);
      tick += barTicks
    ) {
      assertWithinLimit('tooManyBars', barlineTicks.length);
      barlineTicks.push(Math.min(tick + barTicks, nextChangeTick));
    }
  });
  return barlineTicks;
}

/** Sequencers pad a pickup to a whole bar, often after an empty bar for the count-in. */
function skipLeadingSilence(
  notes: ParsedNote[],
  barlineTicks: number[],
): number {
  const firstOnsetTick = findMinimum(notes, note => note.startTick).startTick;
  const barStartTick =
    barlineTicks.filter(tick => tick <= firstOnsetTick).pop() ?? 0;
  return (
    firstOnsetTick - ((firstOnsetTick - barStartTick) % DOWNBEAT_STEP_TICKS)
  );
}

/** Bars quantised notes. A file with several time signature events is taken at its word. */
export function findBarLines(
  notes: ParsedNote[],
  statedTimeSigs: TimeSigChange[],
): BarLines {
  const endTick = getEndTick(notes);
  const stated = statedTimeSigs.filter(change => change.tick < endTick);
  const candidates = stated.length > 0 ? [stated[0].timeSig] : COMMON_TIME_SIGS;
  let changes = stated;
  if (stated[0]?.tick > 0) {
    changes = [{ tick: 0, timeSig: DEFAULT_TIME_SIG }, ...stated];
  } else if (stated.length < 2) {
    changes = [inferFirstBar(notes, candidates, stated.length > 0)];
  }
  const barlineTicks = listBarlineTicks(changes, endTick);
  const startTick =
    stated.length < 2 ? skipLeadingSilence(notes, barlineTicks) : 0;
  return {
    startTick,
    barlineTicks: barlineTicks.filter(tick => tick > startTick),
    timeSigs: removeShortBarSignatures(changes, endTick).map(
      ({ tick, timeSig }, index) => ({
        tick: index === 0 ? 0 : tick,
        timeSig,
      }),
    ),
  };
}
