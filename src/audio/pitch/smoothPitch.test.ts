import { createPitchSmoother } from './smoothPitch';

test.each([
  ['averages vibrato', [60.5, 59.5, 60], 60],
  ['follows a new note at once', [60, 60, 64], 64],
  ['holds through a consonant', [60, null, null], 60],
  [
    'falls silent when the singer stops',
    [60, null, null, null, null, null],
    null,
  ],
])('%s', (_, pitches, expected) => {
  expect(pitches.map(createPitchSmoother()).pop()).toBe(expected);
});
