import type { Key } from '../score';
import { getSyllable, type SolfaNaming } from './naming';

const C_MAJOR: Key = { tonic: 0, mode: 'major' };
const A_MINOR: Key = { tonic: 9, mode: 'minor' };
const TONICS = Array.from({ length: 12 }, (_, tonic) => tonic);

function nameScale(
  steps: number[],
  key: Key,
  naming: SolfaNaming = 'standard',
) {
  return steps
    .map(step => getSyllable({ midiPitch: 60 + key.tonic + step }, key, naming))
    .join(' ');
}

test.each(TONICS)(
  'the major scale on pitch class %i runs from d to t',
  tonic => {
    expect(nameScale([0, 2, 4, 5, 7, 9, 11], { tonic, mode: 'major' })).toBe(
      'd r m f s l t',
    );
  },
);

test.each(TONICS)(
  'the minor scale on pitch class %i runs from l to s',
  tonic => {
    expect(nameScale([0, 2, 3, 5, 7, 8, 10], { tonic, mode: 'minor' })).toBe(
      'l t d r m f s',
    );
  },
);

test('the standard chromatic names are de, ma, fe, se and ta', () => {
  expect(nameScale([1, 3, 6, 8, 10], C_MAJOR)).toBe('de ma fe se ta');
});

test('"di ri fi si" replaces the raised names', () => {
  expect(nameScale([1, 3, 6, 8, 10], C_MAJOR, 'diRi')).toBe('di ri fi si ta');
});

test('a descending se stays se in minor', () => {
  expect(
    getSyllable({ midiPitch: 68, resolution: -1 }, A_MINOR, 'standard'),
  ).toBe('se');
});

test.each([
  ['D', 63, 're'],
  ['E', 63, 'ma'],
  ['G', 68, 'se'],
  ['A', 68, 'la'],
  ['A', 70, 'le'],
] as const)(
  '"as spelled" names %s at MIDI pitch %i %s',
  (spelling, midiPitch, expected) => {
    expect(getSyllable({ midiPitch, spelling }, C_MAJOR, 'asSpelled')).toBe(
      expected,
    );
  },
);

test('"as spelled" names the raised sixth of minor ba', () => {
  expect(getSyllable({ midiPitch: 66 }, A_MINOR, 'asSpelled')).toBe('ba');
});
