import { createPosition } from '../../music/edits/testing/createPosition';
import { buildSheet } from '../../music/testing/buildScore';
import { convertBeatsToTicks } from '../../music/time';
import { describeNote } from './describeNote';

test('transposition changes the letter name and not the syllable', () => {
  const sheet = buildSheet('G4', { keyTonic: 7, transposeSemitones: 3 });
  expect(describeNote(sheet, createPosition(0), 'standard').pitch).toEqual({
    syllable: 'doh',
    name: 'B♭4',
  });
});

test('beats in 6/8 are eighth notes', () => {
  const sheet = buildSheet('C4*3/2 D4*3/2', { timeSig: '6/8' });
  expect(describeNote(sheet, createPosition(1.5), 'standard').beat).toBe(4);
});

test('the length includes tied notes', () => {
  expect(
    describeNote(buildSheet('C4*6'), createPosition(4), 'standard')
      .durationTicks,
  ).toBe(convertBeatsToTicks(6));
});

test('a selection that no longer exists falls on the last note of the top part', () => {
  expect(
    describeNote(buildSheet('C4*2 D4*2'), createPosition(9, 'A'), 'standard'),
  ).toMatchObject({ partName: 'melody', noteIndex: 1 });
});
