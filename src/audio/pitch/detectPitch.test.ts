import {
  createPitchTracker,
  detectPitch,
  FRAME_SAMPLE_COUNT,
} from './detectPitch';
import { synthesiseNoise, synthesiseVoice } from './testing/synthesiseVoice';

test('is within 10 cents from a bass’s E2 to a soprano’s C6', () => {
  for (let midiPitch = 40; midiPitch <= 84; midiPitch += 0.37) {
    const detected = detectPitch(
      synthesiseVoice(midiPitch, FRAME_SAMPLE_COUNT),
    );
    expect(Math.abs(detected! - midiPitch)).toBeLessThan(0.1);
  }
});

test.each([45, 57, 69])('hears MIDI pitch %i over noise', midiPitch => {
  const noise = synthesiseNoise(1500, FRAME_SAMPLE_COUNT);
  const frame = synthesiseVoice(midiPitch, FRAME_SAMPLE_COUNT).map(
    (sample, index) => sample + noise[index],
  );
  expect(Math.abs(detectPitch(frame)! - midiPitch)).toBeLessThan(0.15);
});

test.each([
  ['silence', new Int16Array(FRAME_SAMPLE_COUNT)],
  ['noise', synthesiseNoise(8000, FRAME_SAMPLE_COUNT)],
  ['a constant offset', new Int16Array(FRAME_SAMPLE_COUNT).fill(900)],
])('finds no pitch in %s', (_, frame) => {
  expect(detectPitch(frame)).toBeNull();
});

test.each([700, 2100])(
  'reports one pitch a frame from blocks of %i samples',
  blockSize => {
    const samples = synthesiseVoice(60, 5 * FRAME_SAMPLE_COUNT);
    const pitches: number[] = [];
    const addSamples = createPitchTracker(pitch =>
      pitches.push(Math.round(pitch!)),
    );
    for (let offset = 0; offset < samples.length; offset += blockSize) {
      addSamples(samples.subarray(offset, offset + blockSize));
    }
    expect(pitches).toEqual([60, 60, 60, 60, 60]);
  },
);
