import { getBarLineWidth } from './barLines';
import type { BarLine, Column } from './column';
import type { ScoreFormat } from './context';
import { MARK_GAP } from './dimensions';
import { PULSE_MARK_WIDTH } from './solfa/solfaMetrics';
import { getTimeSignatureWidth } from './staff/signatures';

/** A notehead needs more room after a bar line than a solfa letter does. */
const STAFF_BAR_LINE_GAP = 7;

/** A sign that stands before a column's notes. */
export interface Prefix {
  kind: BarLine | 'timeSignature' | 'pulseMark';
  /** From the sign's left edge to the column's x. */
  offset: number;
}

/**
 * Returns the signs before a column, from right to left. A bar line replaces
 * the pulse mark, except that a system always opens with its own mark.
 */
export function getPrefixes(
  column: Column,
  { hasSolfa, hasStaff }: ScoreFormat,
  startsSystem: boolean,
): Prefix[] {
  const prefixes: Prefix[] = [];
  const gap = hasStaff ? STAFF_BAR_LINE_GAP : MARK_GAP + 1;
  const hasTimeSignature = hasStaff && column.showsTimeSignature;
  const closingLine = startsSystem ? null : column.closingLine;
  let offset = column.contentLeftWidth;
  if (column.startsRepeat) {
    offset += gap + getBarLineWidth('repeatStart');
    prefixes.push({ kind: 'repeatStart', offset });
  } else if (hasSolfa && !closingLine && column.pulseMark !== 'none') {
    const markOffset = offset + MARK_GAP + PULSE_MARK_WIDTH;
    prefixes.push({ kind: 'pulseMark', offset: markOffset });
  }
  if (hasTimeSignature) {
    offset += gap + getTimeSignatureWidth(column.span.timeSig);
    prefixes.push({ kind: 'timeSignature', offset });
  }
  const isReplacedByRepeat =
    column.startsRepeat && !hasTimeSignature && closingLine !== 'repeatEnd';
  if (closingLine && !isReplacedByRepeat) {
    offset += gap + getBarLineWidth(closingLine);
    prefixes.push({ kind: closingLine, offset });
  }
  return prefixes;
}

/** Returns how far the column and its prefixes extend to the left of its x. */
export function getLeftWidth(
  column: Column,
  format: ScoreFormat,
  startsSystem: boolean,
): number {
  const leftmost = getPrefixes(column, format, startsSystem).pop();
  return leftmost?.offset ?? column.contentLeftWidth;
}
