import { buildSheet } from '../../../music/testing/buildScore';
import { createKeyPreview, needsDohChoice } from './dohOptions';

function withConfidence(confidence) {
  return { keyCandidates: [{ tonic: 0, mode: 'major', confidence }] };
}

test.each([
  ['confidence under 0.75', withConfidence(0.74), true],
  ['confidence of 0.75', withConfidence(0.75), false],
  ['a stated key', {}, false],
  [
    'a key that the user chose',
    { ...withConfidence(0.5), keyConfirmed: true },
    false,
  ],
  ['a read-only sheet', { ...withConfidence(0.5), readOnly: true }, false],
])('whether the chooser opens for %s', (_name, fields, expected) => {
  expect(needsDohChoice(buildSheet('C4', fields))).toBe(expected);
});

test('a preview ends on the transposed chord of the key', () => {
  const notes = createKeyPreview(
    buildSheet('C4 E4', { transposeSemitones: 2 }),
    { tonic: 9, mode: 'minor' },
  );
  expect(notes.slice(-4).map(note => note.midiPitch)).toEqual([71, 74, 66, 59]);
});

test('a preview of a slow tune with a late entry stays short', () => {
  const notes = createKeyPreview(
    buildSheet('R*8 C4*8 E4*8', { tempoBpm: 40 }),
    { tonic: 0, mode: 'major' },
  );
  expect(notes.at(-1).endSec).toBeLessThan(6);
});
