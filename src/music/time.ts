import { clamp } from './arithmetic';
import { getOpeningKey } from './key';
import type { Bar, Key, Note, Score } from './score';

/** Divisible by 32, 9, 5 and 7, so 128th notes and common tuplets are exact. */
export const TICKS_PER_QUARTER = 10080;

export const MIN_TEMPO_BPM = 20;
export const MAX_TEMPO_BPM = 400;

export interface TimeSignature {
  numerator: number;
  denominator: number;
}

/** A bar with its absolute position and the signatures in force. */
export interface BarSpan {
  bar: Bar;
  startTick: number;
  endTick: number;
  timeSig: string;
  /** The length that `timeSig` gives a bar. */
  fullBarTicks: number;
  key: Key;
}

export function convertBeatsToTicks(beats: number): number {
  return Math.round(beats * TICKS_PER_QUARTER);
}

export function convertTicksToBeats(ticks: number): number {
  return ticks / TICKS_PER_QUARTER;
}

/** Returns the nearest tempo that a score can have. */
export function clampTempo(tempoBpm: number): number {
  return clamp(Math.round(tempoBpm), MIN_TEMPO_BPM, MAX_TEMPO_BPM);
}

export function parseTimeSignature(timeSig: string): TimeSignature {
  const [numerator, denominator] = timeSig.split('/').map(Number);
  return { numerator, denominator };
}

export function getFullBarTicks(timeSig: string): number {
  const { numerator, denominator } = parseTimeSignature(timeSig);
  return (numerator * 4 * TICKS_PER_QUARTER) / denominator;
}

/** A solfa pulse is the denominator's note value: an eighth note in 6/8. */
export function getPulseTicks(timeSig: string): number {
  return (4 * TICKS_PER_QUARTER) / parseTimeSignature(timeSig).denominator;
}

/** Returns one span per bar, in written order (repeats are not expanded). */
export function getBarSpans(score: Score): BarSpan[] {
  let endTick = 0;
  let timeSig = score.timeSig;
  let fullBarTicks = getFullBarTicks(timeSig);
  let key = getOpeningKey(score);
  return score.bars.map(bar => {
    const startTick = endTick;
    endTick += convertBeatsToTicks(bar.durationBeats);
    if (bar.timeSig) {
      timeSig = bar.timeSig;
      fullBarTicks = getFullBarTicks(timeSig);
    }
    key = bar.key ?? key;
    return { bar, startTick, endTick, timeSig, fullBarTicks, key };
  });
}

export function getNoteBarSpan(barSpans: BarSpan[], note: Note): BarSpan {
  return barSpans[note.bar - barSpans[0].bar.number];
}

export function getNoteStartTick(barSpans: BarSpan[], note: Note): number {
  return (
    getNoteBarSpan(barSpans, note).startTick + convertBeatsToTicks(note.beat)
  );
}

/** Returns 0 for a span before the first bar or after the last. */
export function getSpanTicks(span: BarSpan | undefined): number {
  return span ? span.endTick - span.startTick : 0;
}
