import { getPitchReading } from './pitchReading';

const G_MAJOR = { tonic: 7, mode: 'major' as const };

test.each([
  [67.1, 'doh', 'inTune'],
  [66.65, 'doh', 'flat'],
  [55.35, 'doh', 'sharp'],
  [66, 'te', 'low'],
  [71, 'me', 'high'],
])(
  'with doh due, MIDI pitch %d is %s and %s',
  (sungPitch, syllable, verdict) => {
    expect(
      getPitchReading(sungPitch, { midiPitch: 67 }, G_MAJOR, 'standard'),
    ).toMatchObject({ syllable, verdict });
  },
);

test('with no note due, the nearest syllable is the target', () => {
  expect(getPitchReading(61.7, null, G_MAJOR, 'standard')).toMatchObject({
    target: 'soh',
    cents: -30,
  });
});
