import { TICKS_PER_QUARTER } from '../../time';
import type { BarMark, BarStructure, TickRange } from '../parsedScore';

/** Stands for the end of a measure, whose length is known only once every part has been read. */
export const MEASURE_END_TICK = Infinity;

/** One measure of one part. Its ticks count from its own start. */
export interface Measure {
  /** The notes and rests, which are also held by their voices. */
  ranges: TickRange[];
  marks: BarMark[];
  endingPasses?: number[];
  contentTicks: number;
  /** The length that the time signature gives. */
  fullTicks: number;
  hasNotes: boolean;
}

/** A whole rest also fills a bar that is shorter than a whole note. */
function getContentTicks({
  hasNotes,
  contentTicks,
  fullTicks,
}: Measure): number {
  const isWholeRest = !hasNotes && contentTicks === 4 * TICKS_PER_QUARTER;
  return isWholeRest ? Math.min(contentTicks, fullTicks) : contentTicks;
}

/** A silent part often has a whole bar's rest against the pickup of the others. */
function getBarTicks(measures: Measure[], isFirstBar: boolean): number {
  const isSung = measures.some(measure => measure.hasNotes);
  const contentTicks = measures
    .filter(measure => measure.hasNotes || !isSung || !isFirstBar)
    .map(getContentTicks);
  return Math.max(...contentTicks) || measures[0].fullTicks;
}

/** Lines up the measures of all parts, and moves their notes to absolute ticks. */
export function joinMeasures(measuresByPart: Measure[][]): BarStructure {
  const structure: BarStructure = { barlineTicks: [], marks: [], endings: [] };
  const barCount = Math.max(...measuresByPart.map(measures => measures.length));
  let startTick = 0;
  for (let barIndex = 0; barIndex < barCount; barIndex++) {
    const measures = measuresByPart.flatMap(
      partMeasures => partMeasures[barIndex] ?? [],
    );
    const endTick = startTick + getBarTicks(measures, barIndex === 0);
    for (const measure of measures) {
      for (const range of measure.ranges) {
        range.startTick += startTick;
        range.endTick += startTick;
      }
      for (const { key, timeSig, ...mark } of measure.marks) {
        const tick = Math.min(startTick + mark.tick, endTick);
        structure.marks.push({
          ...mark,
          ...(measure === measures[0] && { key, timeSig }),
          tick,
        });
      }
    }
    const passes = measures.find(measure => measure.endingPasses)?.endingPasses;
    if (passes) {
      structure.endings.push({ startTick, endTick, passes });
    }
    structure.barlineTicks.push(endTick);
    startTick = endTick;
  }
  return structure;
}
