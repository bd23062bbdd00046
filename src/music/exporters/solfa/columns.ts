import type { Note, Part, Score } from '../../score';
import { createSolfaRow, getSolfaPulses } from '../../solfa/cells';
import type { SolfaNaming } from '../../solfa/naming';
import {
  convertBeatsToTicks,
  getBarSpans,
  getNoteStartTick,
  type BarSpan,
} from '../../time';
import { getBarText, MARK_TEXTS, type BarText } from './barText';
import { formatPulse, VISIBLE_REST, type CellDecorator } from './pulseText';

/** One pulse of the score. */
export interface Column {
  /** The pulse's mark and notes in each part. */
  texts: string[];
  /** The bar that starts with this pulse. */
  startedBar?: BarSpan;
  endsLine: boolean;
}

/** A line also takes the rests that fill its last bar. */
function findLineEndTicks({ notes }: Part, barSpans: BarSpan[]): Set<number> {
  const ticks = new Set<number>();
  let lastSung: Note | undefined;
  for (const note of notes) {
    const isRest = note.midiPitch === null;
    if (lastSung?.lineEnd && !(isRest && note.bar === lastSung.bar)) {
      ticks.add(getNoteStartTick(barSpans, note));
      lastSung = undefined;
    }
    lastSung = isRest ? lastSung : note;
  }
  return ticks;
}

/** Returns, for each bar, the text of each of the part's pulses. */
function formatPart(
  part: Part,
  naming: SolfaNaming,
  barSpans: BarSpan[],
  barTexts: BarText[],
): string[][] {
  const row = createSolfaRow(part, barSpans, naming);
  const lineEndTicks = findLineEndTicks(part, barSpans);
  let isUnderlined = false;
  const decorateCell: CellDecorator = (text, cell) => {
    const note = part.notes[cell.noteIndex];
    const hasFermata =
      note.fermata && convertBeatsToTicks(note.beat) === cell.offsetTicks;
    const prefix = !isUnderlined && cell.isUnderlinedToNext ? '[' : '';
    const suffix = isUnderlined && !cell.isUnderlinedToNext ? ']' : '';
    isUnderlined = cell.isUnderlinedToNext;
    return (
      prefix + (hasFermata ? `${text.trim() || VISIBLE_REST}^` : text) + suffix
    );
  };
  return barTexts.map(({ pulses }, barIndex) => {
    const { startTick } = barSpans[barIndex];
    return getSolfaPulses(row, barIndex, pulses).map((solfaPulse, index) =>
      formatPulse(solfaPulse, pulses[index], decorateCell, cell =>
        lineEndTicks.has(startTick + cell.offsetTicks),
      ),
    );
  });
}

export function createColumns(score: Score, naming: SolfaNaming): Column[] {
  const barSpans = getBarSpans(score);
  const barTexts = barSpans.map((_, index) => getBarText(barSpans, index));
  const lineEndTicks = findLineEndTicks(score.parts[0], barSpans);
  const partTexts = score.parts.map(part =>
    formatPart(part, naming, barSpans, barTexts),
  );
  return barTexts.flatMap(({ pulses, opening, closing }, barIndex) =>
    pulses.map((pulse, index) => {
      const span = barSpans[barIndex];
      const endTick = span.startTick + pulse.offsetTicks + pulse.durationTicks;
      const endsLine = lineEndTicks.has(Math.min(endTick, span.endTick));
      const endsBar = index === pulses.length - 1;
      // A blank between two bar lines or after a repeat sign is not read as a rest.
      const needsVisibleRest =
        index === 0 && (endsBar || endsLine || span.bar.repeatStart);
      const texts = partTexts.map(bars => {
        const text = bars[barIndex][index];
        return (
          (index === 0 ? opening : MARK_TEXTS[pulse.mark]) +
          (needsVisibleRest ? text.replace(/^ /, VISIBLE_REST) : text) +
          (endsBar ? closing : '')
        );
      });
      return { texts, startedBar: index === 0 ? span : undefined, endsLine };
    }),
  );
}
