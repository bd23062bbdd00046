import { buildScore } from '../testing/buildScore';
import { formatPart } from '../testing/formatPart';
import {
  joinNotes,
  splitIntoTriplet,
  splitNote,
  toggleRest,
  toggleTie,
  toggleFermata,
} from './rhythmEdits';
import { createPosition } from './testing/createPosition';

test.each([
  ['split halves a note', splitNote, 'C4*4^=Sing', 'C4*2=Sing C4*2^'],
  ['split cuts off a dot', splitNote, 'C4*3 D4', 'C4*2 C4 D4'],
  [
    'a triplet has three equal notes',
    splitIntoTriplet,
    'C4 D4*3',
    'C4/3 C4/3 C4/3 D4*3',
  ],
  [
    'join keeps both syllables',
    joinNotes,
    'C4=on D4=earth E4*2',
    'C4*2=on earth E4*2',
  ],
  ['join holds a note through a rest', joinNotes, 'C4 R E4*2', 'C4*2 E4*2'],
  ['join on a rest starts the next note earlier', joinNotes, 'R E4*3', 'E4*4'],
  ['join ties over a bar line', joinNotes, 'C4*4 D4*4', 'C4*4~ | C4*4'],
  [
    'a note made a rest passes on its syllable',
    toggleRest,
    'C4=O D4*3=God',
    'R D4*3=O God',
  ],
  [
    'a rest made a note takes a neighbouring pitch',
    toggleRest,
    'R D4*3',
    'D4 D4*3',
  ],
  [
    'a tie collects the syllables on its first note',
    toggleTie,
    'C4=A- C4*3=men',
    'C4~=A-men C4*3',
  ],
  ['a tie can be removed', toggleTie, 'C4*8', 'C4*4 | C4*4'],
])('%s', (_name, edit, source, expected) => {
  expect(formatPart(edit(buildScore(source), createPosition(0)))).toBe(
    expected,
  );
});

test.each([
  ['a tie between different pitches', toggleTie, 'C4 D4'],
  ['splitting a demisemiquaver', splitNote, 'C4/8 D4'],
  ['joining the last note', joinNotes, 'C4*4'],
  ['silencing the only note', toggleRest, 'C4*4'],
])('%s changes nothing', (_name, edit, source) => {
  const score = buildScore(source);
  expect(edit(score, createPosition(0))).toBe(score);
});

test('a fermata goes on the last of tied notes', () => {
  expect(formatPart(toggleFermata(buildScore('C4*8'), createPosition(0)))).toBe(
    'C4*4~ | C4*4^',
  );
});

test('a fermata is removed from the whole chord', () => {
  const score = buildScore({ S: 'E4*4^', B: 'C3*2 G3*2^' });
  expect(formatPart(toggleFermata(score, createPosition(0, 'S')), 'B')).toBe(
    'C3*2 G3*2',
  );
});
