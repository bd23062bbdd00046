import { buildScore } from '../../music/testing/buildScore';
import { TICKS_PER_QUARTER } from '../../music/time';
import { GLYPHS } from '../glyphs';
import { buildFlow } from '../testing/buildFlow';
import { findGlyphs, getTextCommands } from '../testing/engrave';
import { findNoteAt } from './noteLocation';

const score = buildScore({ S: 'G4 A4 B4 G4', A: 'C4 D4*2 E4' });
const SECOND_ALTO_NOTE = {
  partName: 'A',
  noteIndex: 1,
  tick: TICKS_PER_QUARTER,
};

test.each([
  ['syllable', 'r'],
  ['dash', '–'],
])('a tap near a note’s %s finds the note', (_, text) => {
  const flow = buildFlow(score);
  const [{ block }] = flow.getBlocksBetween(0, 1);
  const { x, y } = getTextCommands([block]).find(
    command => command.text === text,
  )!;
  expect(findNoteAt(score, flow, x + 18, y)).toEqual(SECOND_ALTO_NOTE);
});

test('a tap on a notehead finds its voice', () => {
  const flow = buildFlow(score, 'staff');
  const [{ block }] = flow.getBlocksBetween(0, 1);
  const [{ x, y }] = findGlyphs([block], GLYPHS.noteheadHalf);
  expect(findNoteAt(score, flow, x, y)).toEqual(SECOND_ALTO_NOTE);
});

test('a tap below the music finds nothing', () => {
  const flow = buildFlow(score);
  flow.getBlocksBetween(0, 600);
  expect(findNoteAt(score, flow, 50, 500)).toBeNull();
});
