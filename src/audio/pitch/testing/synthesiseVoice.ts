import { sumBy } from '../../../music/arithmetic';
import { MICROPHONE_SAMPLE_RATE } from '../../../services/microphone';

/** The second harmonic is the strongest, as it is on a phone's microphone. */
const HARMONIC_AMPLITUDES = [2500, 5000, 2000, 1000, 500];

export function synthesiseVoice(
  midiPitch: number,
  sampleCount: number,
): Int16Array {
  const frequencyHz = 440 * 2 ** ((midiPitch - 69) / 12);
  const phaseStep = (2 * Math.PI * frequencyHz) / MICROPHONE_SAMPLE_RATE;
  return new Int16Array(sampleCount).map((_, sampleIndex) =>
    sumBy(
      HARMONIC_AMPLITUDES,
      (amplitude, index) =>
        amplitude * Math.sin((index + 1) * phaseStep * sampleIndex),
    ),
  );
}

export function synthesiseNoise(
  amplitude: number,
  sampleCount: number,
): Int16Array {
  let seed = 1;
  return new Int16Array(sampleCount).map(() => {
    seed = (seed * 48271) % 2147483647;
    return amplitude * (seed / 2 ** 30 - 1);
  });
}
