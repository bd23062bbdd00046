import { TICKS_PER_QUARTER } from '../../time';
import { findWrittenTick } from '../noteGrid';
import type { ParsedScore, TickRange } from '../parsedScore';

/** Positions on 128th notes or nested triplets are meant as they are. */
const EXACT_BINARY_TICKS = TICKS_PER_QUARTER / 32;
const EXACT_TERNARY_TICKS = TICKS_PER_QUARTER / 9;

function correctTick(tick: number): number {
  const isExact =
    tick % EXACT_BINARY_TICKS === 0 || tick % EXACT_TERNARY_TICKS === 0;
  return isExact ? tick : findWrittenTick(tick) ?? tick;
}

function correctRange<Range extends TickRange>(range: Range): Range {
  const startTick = correctTick(range.startTick);
  const endTick = correctTick(range.endTick);
  return startTick === range.startTick && endTick === range.endTick
    ? range
    : { ...range, startTick, endTick };
}

/** Sibelius divides a quarter note into 256 and writes a triplet as 85, 85 and 86. */
export function restoreExactTuplets(parsed: ParsedScore): ParsedScore {
  return {
    ...parsed,
    barlineTicks: parsed.barlineTicks.map(correctTick),
    marks: parsed.marks.map(mark => ({
      ...mark,
      tick: correctTick(mark.tick),
    })),
    endings: parsed.endings.map(correctRange),
    tracks: parsed.tracks.map(track => ({
      ...track,
      voices: track.voices.map(({ notes, rests }) => ({
        notes: notes.map(correctRange),
        rests: rests.map(correctRange),
      })),
    })),
  };
}
