import type { Bar } from '../../score';
import { getBarPulses, type Pulse, type PulseMark } from '../../solfa/pulses';
import { getSpanTicks, type BarSpan } from '../../time';

export const MARK_TEXTS: Record<PulseMark, string> = {
  strong: '|',
  medium: '!',
  weak: ':',
  none: '',
};

const ORDINAL_SUFFIXES = ['st', 'nd', 'rd'];
/** Enough to recover a length in ticks. */
const PULSE_COUNT_DECIMALS = 5;

/** A bar's pulses, with the text before the first one's content and after the last. */
export interface BarText {
  pulses: Pulse[];
  opening: string;
  closing: string;
}

/** The reader expects only the pickup and the last bar to be short. */
function needsDeclaredLength(
  barSpans: BarSpan[],
  barIndex: number,
  pulses: Pulse[],
): boolean {
  const { bar, startTick, endTick, fullBarTicks } = barSpans[barIndex];
  const missingTicks = fullBarTicks - (endTick - startTick);
  const isPickup = bar.number === 0 && pulses[0].mark !== 'strong';
  const isPlainEnding =
    pulses[0].mark === 'strong' &&
    barIndex > 1 &&
    barIndex === barSpans.length - 1 &&
    missingTicks % pulses[0].durationTicks === 0;
  return missingTicks < 0 || (missingTicks > 0 && !isPickup && !isPlainEnding);
}

function formatOpeningDirections({ endings, segno }: Bar): string {
  const ordinals = endings?.map(
    pass => pass + (ORDINAL_SUFFIXES[pass - 1] ?? 'th'),
  );
  const endingText = ordinals ? `(${ordinals.join(', ')} time) ` : '';
  return endingText + (segno ? 'Segno ' : '');
}

function formatClosing({ fine, jump, repeatEnd }: Bar): string {
  return [
    fine ? ' Fine ' : '',
    jump === 'daCapo' ? ' D.C. ' : '',
    jump === 'dalSegno' ? ' D.S. ' : '',
    repeatEnd ? ' :|| ' : '',
  ].join('');
}

export function getBarText(barSpans: BarSpan[], barIndex: number): BarText {
  const span = barSpans[barIndex];
  const { bar } = span;
  const pulses = getBarPulses(barSpans, barIndex);
  const pulseCount = getSpanTicks(span) / pulses[0].durationTicks;
  const unit = pulseCount === 1 ? 'beat' : 'beats';
  const length = needsDeclaredLength(barSpans, barIndex, pulses)
    ? ` (${Number(pulseCount.toFixed(PULSE_COUNT_DECIMALS))} ${unit}) `
    : '';
  const mark = bar.repeatStart ? '||: ' : MARK_TEXTS[pulses[0].mark];
  return {
    pulses,
    opening: length + mark + formatOpeningDirections(bar),
    closing: formatClosing(bar),
  };
}
