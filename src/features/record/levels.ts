const FULL_SCALE = 32768;
const METER_RANGE_DB = 60;
const QUIET_DBFS = -36;
const LOUD_DBFS = -1;

type LevelRating = 'quiet' | 'good' | 'loud';

function convertDbfsToLevel(dbfs: number): number {
  return Math.max(0, 1 + dbfs / METER_RANGE_DB);
}

/** Returns the peak on a decibel scale: 0 at -60 dBFS or less, 1 at full scale. */
export function getPeakLevel(samples: Int16Array): number {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    peak = Math.max(peak, Math.abs(samples[index]));
  }
  return convertDbfsToLevel(20 * Math.log10(peak / FULL_SCALE));
}

/** Rates the loudest of `recentLevels`, so that a breath is not reported as too quiet. */
export function getLevelRating(recentLevels: number[]): LevelRating {
  const peakLevel = Math.max(0, ...recentLevels);
  if (peakLevel < convertDbfsToLevel(QUIET_DBFS)) {
    return 'quiet';
  }
  return peakLevel > convertDbfsToLevel(LOUD_DBFS) ? 'loud' : 'good';
}

/** Resamples `levels` to `barCount` means of consecutive ranges. */
export function resampleLevels(levels: number[], barCount: number): number[] {
  const levelsPerBar = levels.length / barCount;
  return Array.from(
    { length: levels.length === 0 ? 0 : barCount },
    (_, index) => {
      const range = levels.slice(
        Math.floor(index * levelsPerBar),
        Math.ceil((index + 1) * levelsPerBar),
      );
      return range.reduce((sum, level) => sum + level) / range.length;
    },
  );
}

/** Expands the loud end of the decibel scale, so that a waveform shows each syllable. */
export function getBarHeight(level: number): number {
  return level ** 2;
}
