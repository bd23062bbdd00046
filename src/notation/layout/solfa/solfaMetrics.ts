import type { SolfaName } from '../../../music/solfa/naming';
import type { MeasureText, TextFont } from '../../fonts';
import type { ScoreFormat } from '../context';

export const BRIDGE_FONT: TextFont = { name: 'serif', size: 10 };
export const HOLD_DASH = '–';
export const PULSE_MARK_WIDTH = 3;
export const BRIDGE_GAP = 1.5;

/** Octave ticks scale with the letter, so their sizes are in ems. */
export const OCTAVE_TICK = {
  gap: 0.1,
  width: 0.085,
  height: 0.34,
  highTop: -0.84,
  lowTop: -0.07,
};

/** Returns the x of a part's letter, which stands below the clef when there is a staff. */
export function getLabelX({ hasStaff }: ScoreFormat): number {
  return hasStaff ? 12 : 0;
}

export function getNameWidth(
  { syllable, octave }: SolfaName,
  font: TextFont,
  measureText: MeasureText,
): number {
  const tickWidth = (OCTAVE_TICK.gap + OCTAVE_TICK.width) * font.size;
  return measureText(syllable, font) + Math.abs(octave) * tickWidth;
}
