import { getOpeningKey } from './key';
import { formatPitchName } from './pitch';
import type { Score } from './score';
import { getSignatureAlteration, spellNote } from './spelling';
import { buildScore } from './testing/buildScore';

function spellMelody(score: Score, transposeSemitones = 0) {
  const { notes } = score.parts[0];
  return notes
    .map((_, index) =>
      spellNote(notes, index, getOpeningKey(score), transposeSemitones),
    )
    .map(pitch => (pitch ? formatPitchName(pitch) + pitch.octave : 'R'))
    .join(' ');
}

test.each([
  ['a rising chromatic note as a sharp', 'E4 Eb4 E4', 'E4 D♯4 E4'],
  ['a falling chromatic note as a flat', 'G4 G#4 G4', 'G4 A♭4 G4'],
  ['fe as a raised fourth even when it falls', 'G4 Gb4 F4', 'G4 F♯4 F4'],
  [
    'other chromatic notes as their syllables imply',
    'Db4 D#4 Ab4 A#4',
    'C♯4 E♭4 G♯4 B♭4',
  ],
])('spells %s', (_, notes, expected) => {
  const timeSig = `${notes.split(' ').length}/4`;
  expect(spellMelody(buildScore(notes, { timeSig }))).toBe(expected);
});

test('spells the fourth of G♭ major as C♭, in the octave above', () => {
  expect(spellMelody(buildScore('B4*4', { keyTonic: 6 }))).toBe('C♭5');
});

test('transposes the source’s spelling with the key', () => {
  const score = buildScore('D#4*4');
  score.parts[0].notes[0].spelling = 'D';
  expect(spellMelody(score, 2)).toBe('E♯4');
});

test.each([
  ['F', 1, 1],
  ['C', 1, 0],
  ['E', -2, -1],
  ['A', -2, 0],
] as const)(
  '%s in a signature of %i fifths is altered by %i',
  (letter, fifths, expected) => {
    expect(getSignatureAlteration(letter, fifths)).toBe(expected);
  },
);
