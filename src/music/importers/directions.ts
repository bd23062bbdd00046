import type { BarSigns } from './parsedScore';

const MAX_PASS_NUMBER = 20;

const DIRECTION_PATTERNS: [RegExp, BarSigns][] = [
  [/^(d\.\s?c\b|dc\b|da\s?capo)/i, { jump: 'daCapo' }],
  [/^(d\.\s?s\b|ds\b|dal\s?segno)/i, { jump: 'dalSegno' }],
  [/^fine\.?$/i, { fine: true }],
  [/^segno$/i, { segno: true }],
  [/^((to|al|da)\s?)?coda\b/i, { toCoda: true }],
];

/** Reads printed words such as "D.C. al Fine". Returns undefined for any other text. */
export function parseDirection(text: string): BarSigns | undefined {
  const words = text.trim();
  return DIRECTION_PATTERNS.find(([pattern]) => pattern.test(words))?.[1];
}

/** Reads the label of an ending, such as "1, 2" or "1-3". */
export function parseEndingPasses(label: string): number[] {
  const passes = new Set<number>();
  for (const [, first, last = first] of label.matchAll(/(\d+)(?:-(\d+))?/g)) {
    const lastPass = Math.min(Number(last), MAX_PASS_NUMBER);
    for (let pass = Math.max(Number(first), 1); pass <= lastPass; pass++) {
      passes.add(pass);
    }
  }
  return [...passes];
}
