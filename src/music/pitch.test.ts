import { spellPitch } from './pitch';

test.each([
  [63, 'D', 1, 4],
  [63, 'E', -1, 4],
  [60, 'B', 1, 3],
  [59, 'C', -1, 4],
])(
  'MIDI pitch %i on %s has alteration %i in octave %i',
  (midiPitch, letter, alteration, octave) => {
    expect(spellPitch(midiPitch, letter)).toEqual({
      letter,
      alteration,
      octave,
    });
  },
);
