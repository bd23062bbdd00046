import { fillBars } from '../../src/music/barring';
import type { Bar, Score } from '../../src/music/score';
import {
  convertBeatsToTicks,
  getBarSpans,
  getNoteBarSpan,
  getPulseTicks,
  getSpanTicks,
  parseTimeSignature,
  type BarSpan,
} from '../../src/music/time';

function completesBar(first: Bar, { bar, fullBarTicks }: BarSpan): boolean {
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
      fullBarTicks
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

/** Bars of one length, felt in three beats or in two. */
const TRIPLE_AND_DUPLE_TIME_SIGS = [
  ['3/4', '6/8'],
  ['3/2', '6/4'],
];
/** A tune that mixes the two keeps its source's signature. */
const MIN_ONSET_RATIO = 2;

/** Counts the melody's notes that start at `barFraction` of a full bar. */
function countOnsets(score: Score, barFraction: number): number {
  const barSpans = getBarSpans(score);
  const [{ notes }] = score.parts;
  return notes.filter((note, index) => {
    const span = getNoteBarSpan(barSpans, note);
    return (
      note.midiPitch !== null &&
      !notes[index - 1]?.tie &&
      getSpanTicks(span) === span.fullBarTicks &&
      convertBeatsToTicks(note.beat) ===
        Math.round(barFraction * span.fullBarTicks)
    );
  }).length;
}

/** Sources write 3/4 for 6/8, and 6/4 for 3/2. A staff hides that, but solfa marks every pulse. */
export function correctBeatGrouping<S extends Score>(score: S): S {
  const timeSigs = TRIPLE_AND_DUPLE_TIME_SIGS.find(pair =>
    pair.includes(score.timeSig),
  );
  if (!timeSigs || score.bars.some(bar => bar.timeSig)) {
    return score;
  }
  const [tripleTimeSig, dupleTimeSig] = timeSigs;
  const tripleCount = countOnsets(score, 2 / 3);
  const dupleCount = countOnsets(score, 1 / 2);
  if (tripleCount > MIN_ONSET_RATIO * dupleCount) {
    return { ...score, timeSig: tripleTimeSig };
  }
  return dupleCount > MIN_ONSET_RATIO * tripleCount
    ? { ...score, timeSig: dupleTimeSig }
    : score;
}
