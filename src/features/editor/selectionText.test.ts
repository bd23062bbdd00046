import { i18n } from '../../i18n/i18n';
import { createPosition } from '../../music/edits/testing/createPosition';
import { buildSheet } from '../../music/testing/buildScore';
import { describeNote } from './describeNote';
import { formatSpokenSelection } from './selectionText';

const sheet = buildSheet('C4 D4*3/2 R*3/2');
sheet.parts[0].notes[1].confidence = 0.3;

test.each([
  [0, 'doh, C4, 1 beat, Melody · bar 1, beat 1'],
  [1, 'ray, D4, 1½ beats, doubtful, Melody · bar 1, beat 2'],
  [3, 'rest, 1½ beats, Melody · bar 1, beat 3'],
])('the note after %d beats is spoken as "%s"', (beats, expected) => {
  const selection = describeNote(sheet, createPosition(beats), 'standard');
  expect(formatSpokenSelection(selection, i18n.t)).toBe(expected);
});
