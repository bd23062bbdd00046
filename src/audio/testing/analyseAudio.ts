import { SAMPLE_RATE } from './renderAudio';

// Jest's sandbox makes each lookup of a global slow.
const { abs, cos, sin, PI } = Math;

const WINDOW_SEC = 0.04;
const HOP_SEC = 0.002;

export function sliceSeconds(
  samples: Float32Array,
  fromSec: number,
  toSec: number,
): Float32Array {
  return samples.subarray(
    Math.round(fromSec * SAMPLE_RATE),
    Math.round(toSec * SAMPLE_RATE),
  );
}

export function getFrequency(midiPitch: number): number {
  return 440 * 2 ** ((midiPitch - 69) / 12);
}

/** Returns the amplitude at one frequency, through a Hann window. */
export function measureAmplitude(
  samples: Float32Array,
  frequency: number,
): number {
  let real = 0;
  let imaginary = 0;
  samples.forEach((sample, index) => {
    const weighted = sample * (1 - cos((2 * PI * index) / samples.length));
    const phase = (2 * PI * frequency * index) / SAMPLE_RATE;
    real += weighted * cos(phase);
    imaginary += weighted * sin(phase);
  });
  return (2 * Math.hypot(real, imaginary)) / samples.length;
}

/** Returns the times at which the pitch rises through a third of its greatest amplitude. */
export function findOnsets(samples: Float32Array, midiPitch: number): number[] {
  const hopCount = Math.floor(
    (samples.length / SAMPLE_RATE - WINDOW_SEC) / HOP_SEC,
  );
  const amplitudes = Array.from({ length: hopCount }, (_, index) =>
    measureAmplitude(
      sliceSeconds(samples, index * HOP_SEC, index * HOP_SEC + WINDOW_SEC),
      getFrequency(midiPitch),
    ),
  );
  const threshold = Math.max(...amplitudes) / 3;
  return amplitudes.flatMap((amplitude, index) =>
    amplitude >= threshold && amplitudes[index - 1] < threshold
      ? [index * HOP_SEC + WINDOW_SEC / 2]
      : [],
  );
}

export function getIntervals(times: number[]): number[] {
  return times
    .slice(1)
    .map((time, index) => Number((time - times[index]).toFixed(2)));
}

export function getPeak(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, abs(sample)), 0);
}

/** Returns the peak third difference, which is tiny for a tone and twice the height of a step. */
export function measureClick(samples: Float32Array): number {
  return getPeak(
    samples
      .subarray(3)
      .map(
        (sample, index) =>
          sample -
          3 * samples[index + 2] +
          3 * samples[index + 1] -
          samples[index],
      ),
  );
}
