import { getBarNotes } from '../../notes';
import type { Bar, Score } from '../../score';
import { getBarSpans, type BarSpan } from '../../time';
import { assertWithinLimit } from '../limits';
import type { ImportedBar } from './buildBars';

/** After a jump, repeats are not taken, so only the last ending of each is sung. */
function isSungAfterJump(spans: BarSpan[], index: number): boolean {
  const { endings } = spans[index].bar;
  const nextSection = spans
    .slice(index)
    .find(span => span.bar.endings !== endings);
  return !endings || !nextSection?.bar.endings;
}

function copyBars(
  score: Score,
  spans: BarSpan[],
): Pick<Score, 'bars' | 'parts'> {
  const bars = spans.map((span, index): Bar => {
    const { timeSig, key, segno, jump, ...bar } = span.bar;
    const previous = spans[index - 1] ?? span;
    return {
      ...bar,
      number: score.bars[0].number + index,
      ...(span.timeSig !== previous.timeSig && { timeSig: span.timeSig }),
      ...(span.key !== previous.key && { key: span.key }),
    };
  });
  const parts = score.parts.map(part => {
    const notes = spans.flatMap((span, index) =>
      getBarNotes(part.notes, span.bar.number).map(note => ({
        ...note,
        bar: bars[index].number,
      })),
    );
    return { ...part, notes };
  });
  return { bars, parts };
}

/**
 * A sheet has no coda sign, so "D.S. al Coda" is replaced by the bars that it
 * repeats. Returns undefined when `importedBars` has no such jump.
 */
export function writeOutCoda(
  score: Score,
  importedBars: ImportedBar[],
): Pick<Score, 'bars' | 'parts'> | undefined {
  const jumpIndex = importedBars.findIndex(bar => bar.jump);
  const exitIndex = importedBars.findIndex(bar => bar.toCoda);
  if (
    exitIndex < 0 ||
    exitIndex >= jumpIndex ||
    jumpIndex === importedBars.length - 1
  ) {
    return undefined;
  }
  const segnoIndex = Math.max(
    0,
    importedBars.findIndex(bar => bar.segno),
  );
  const startIndex =
    importedBars[jumpIndex].jump === 'dalSegno' ? segnoIndex : 0;
  const spans = getBarSpans(score);
  const repeatedSpans = spans
    .filter(
      (_, index) =>
        index >= startIndex &&
        index <= exitIndex &&
        isSungAfterJump(spans, index),
    )
    .map(span => ({
      ...span,
      bar: { number: span.bar.number, durationBeats: span.bar.durationBeats },
    }));
  assertWithinLimit('tooManyBars', spans.length + repeatedSpans.length);
  return copyBars(score, [
    ...spans.slice(0, jumpIndex + 1),
    ...repeatedSpans,
    ...spans.slice(jumpIndex + 1),
  ]);
}
