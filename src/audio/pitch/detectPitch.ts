import { MICROPHONE_SAMPLE_RATE } from '../../services/microphone';

/** 64 ms. */
export const FRAME_SAMPLE_COUNT = 1024;

const MIN_FREQUENCY_HZ = 70;
const MAX_FREQUENCY_HZ = 1200;
const MIN_LAG = Math.floor(MICROPHONE_SAMPLE_RATE / MAX_FREQUENCY_HZ);
const MAX_LAG = Math.ceil(MICROPHONE_SAMPLE_RATE / MIN_FREQUENCY_HZ);
const WINDOW_SAMPLE_COUNT = FRAME_SAMPLE_COUNT - MAX_LAG;
/** Sums skip samples, which cuts their cost and leaves the lag resolution as it is. */
const SAMPLE_STRIDE = 2;

const MAX_APERIODICITY = 0.2;
/** About -46 dBFS. */
const MIN_PEAK_AMPLITUDE = 160;

function getSquaredDifference(frame: Int16Array, lag: number): number {
  let sum = 0;
  for (let index = 0; index < WINDOW_SAMPLE_COUNT; index += SAMPLE_STRIDE) {
    const difference = frame[index] - frame[index + lag];
    sum += difference * difference;
  }
  return sum;
}

/** Returns the fractional position of the minimum of the parabola through three values around `index`. */
function interpolateMinimum(values: number[], index: number): number {
  const [left, middle, right] = values.slice(index - 1, index + 2);
  return index + (left - right) / (2 * (left - 2 * middle + right));
}

/**
 * Returns the fractional MIDI pitch of a frame of `FRAME_SAMPLE_COUNT` samples,
 * or null for silence and noise. This is YIN, stopped at the first good period.
 */
export function detectPitch(frame: Int16Array): number | null {
  if (!frame.some(sample => sample > MIN_PEAK_AMPLITUDE)) {
    return null;
  }
  const differences = [0];
  let differenceSum = 0;
  let previousAperiodicity = 1;
  for (let lag = 1; lag <= MAX_LAG; lag++) {
    const difference = getSquaredDifference(frame, lag);
    differences.push(difference);
    differenceSum += difference;
    const hasPassedMinimum = difference > differences[lag - 1];
    if (previousAperiodicity < MAX_APERIODICITY && hasPassedMinimum) {
      const frequencyHz =
        MICROPHONE_SAMPLE_RATE / interpolateMinimum(differences, lag - 1);
      return lag > MIN_LAG ? 69 + 12 * Math.log2(frequencyHz / 440) : null;
    }
    previousAperiodicity = (difference * lag) / differenceSum;
  }
  return null;
}

/** Returns a consumer of blocks of any length, which reports the pitch of each complete frame. */
export function createPitchTracker(
  onPitch: (midiPitch: number | null) => void,
): (samples: Int16Array) => void {
  const frame = new Int16Array(FRAME_SAMPLE_COUNT);
  let filledCount = 0;
  return samples => {
    for (let offset = 0; offset < samples.length; ) {
      const chunk = samples.subarray(
        offset,
        offset + frame.length - filledCount,
      );
      frame.set(chunk, filledCount);
      offset += chunk.length;
      filledCount = (filledCount + chunk.length) % frame.length;
      if (filledCount === 0) {
        onPitch(detectPitch(frame));
      }
    }
  };
}
