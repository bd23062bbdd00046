import { fillBars } from '../../src/music/barring';
import type { Bar, Score } from '../../src/music/score';
import {
  convertBeatsToTicks,
  getBarSpans,
  getFullBarTicks,
  getPulseTicks,
  parseTimeSignature,
  type BarSpan,
} from '../../src/music/time';

function completesBar(first: Bar, { bar, timeSig }: BarSpan): boolean {
  const hasSignBetween =
    first.repeatEnd ||
    first.fine ||
    first.jump ||
    bar.repeatStart ||
    bar.segno ||
    bar.key ||
    bar.timeSig ||
    String(first.endings) !== String(bar.endings);
  return (
    first.number > 0 &&
    !hasSignBetween &&
    convertBeatsToTicks(first.durationBeats + bar.durationBeats) ===
      getFullBarTicks(timeSig)
  );
}

/** Rejoins each bar that the source split in two at the end of a printed line. */
export function joinSplitBars<S extends Score>(score: S): S {
  const bars: Bar[] = [];
  for (const span of getBarSpans(score)) {
    const previous = bars.at(-1);
    if (previous && completesBar(previous, span)) {
      Object.assign(previous, span.bar, {
        number: previous.number,
        durationBeats: previous.durationBeats + span.bar.durationBeats,
      });
    } else {
      bars.push({ ...span.bar, number: score.bars[0].number + bars.length });
    }
  }
  const parts = score.parts.map(part => ({
    ...part,
    notes: fillBars(
      part.notes.map(note => ({
        ...note,
        durationTicks: convertBeatsToTicks(note.durationBeats),
      })),
      bars,
    ),
  }));
  return { ...score, bars, parts };
}

/** Where most bars contradict a score's only time signature, the bars are right. */
export function correctTimeSignature<S extends Score>(score: S): S {
  const lengths = score.bars.map(bar => convertBeatsToTicks(bar.durationBeats));
  const usualTicks = lengths.find(
    ticks =>
      lengths.filter(other => other === ticks).length > lengths.length / 2,
  );
  const pulseCount = (usualTicks ?? NaN) / getPulseTicks(score.timeSig);
  if (!Number.isInteger(pulseCount) || score.bars.some(bar => bar.timeSig)) {
    return score;
  }
  const { denominator } = parseTimeSignature(score.timeSig);
  return { ...score, timeSig: `${pulseCount}/${denominator}` };
}
