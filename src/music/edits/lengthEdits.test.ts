import { buildScore } from '../testing/buildScore';
import { formatPart } from '../testing/formatPart';
import { convertBeatsToTicks } from '../time';
import {
  deleteNote,
  insertNote,
  setNoteLength,
  toggleDot,
} from './lengthEdits';
import { createPosition } from './testing/createPosition';

function setLength(score, startBeats, lengthBeats, partName) {
  return setNoteLength(
    score,
    createPosition(startBeats, partName),
    convertBeatsToTicks(lengthBeats),
  );
}

describe('setNoteLength', () => {
  test('a longer note pushes the melody over the bar line', () => {
    expect(formatPart(setLength(buildScore('C4 D4 E4*2'), 0, 2))).toBe(
      'C4*2 D4 E4~ | E4 R*3',
    );
  });

  test('a shorter note pulls a tied note back into one bar', () => {
    expect(formatPart(setLength(buildScore('C4*2 D4 E4*2'), 0, 1))).toBe(
      'C4 D4 E4*2',
    );
  });

  test('a reflow keeps the notes of earlier bars, tied ones included', () => {
    const score = buildScore('C4*6 D4*2 E4 F4 G4');
    const [{ notes }] = setLength(score, 9, 2).parts;
    expect(notes[0]).toBe(score.parts[0].notes[0]);
  });

  test('a following rest is used up before anything moves', () => {
    expect(formatPart(setLength(buildScore('C4 R D4'), 0, 3))).toBe('C4*3 D4');
  });

  test('a longer pickup leaves bar one in place', () => {
    const score = buildScore('G3 C4*4', { pickupBeats: 1 });
    expect(formatPart(setLength(score, 0, 2))).toBe('G3*2 | C4*4');
  });

  test('a chord changes length in every part', () => {
    const score = buildScore({ S: 'E4 F4 G4', B: 'C3 D3 E3' });
    expect(formatPart(setLength(score, 0, 2, 'S'), 'B')).toBe('C3*2 D3 E3');
  });

  test('a passing note exchanges time inside its own part', () => {
    const score = buildScore({ S: 'G4*4', A: 'E4*2 D4*2' });
    const edited = setLength(score, 0, 3, 'A');
    expect(formatPart(edited, 'A')).toBe('E4*3 D4');
    expect(edited.parts[0]).toBe(score.parts[0]);
  });

  test('a key change stays with its first note', () => {
    const score = buildScore('C4*2 D4*2 G4*4');
    score.bars[1].key = { tonic: 7, mode: 'major' };
    const edited = setLength(score, 0, 3);
    expect(formatPart(edited)).toBe('C4*3 D4~ | D4 | G4*4');
    expect(edited.bars.map(bar => bar.key?.tonic)).toEqual([
      undefined,
      undefined,
      7,
    ]);
  });

  test('the notes and bars before the edit keep their identity', () => {
    const score = buildScore('C4*4 D4 E4*3');
    const edited = setLength(score, 4, 2);
    expect(edited.parts[0].notes[0]).toBe(score.parts[0].notes[0]);
    expect(edited.bars[0]).toBe(score.bars[0]);
  });
});

test.each([
  ['C4/2 R*7/2', 'C4*3/4 R*13/4'],
  ['C4*3 R', 'C4*2 R*2'],
])('toggleDot turns %s into %s', (source, expected) => {
  expect(formatPart(toggleDot(buildScore(source), createPosition(0)))).toBe(
    expected,
  );
});

describe('insertNote', () => {
  test('repeats the note and moves the rest of the melody', () => {
    const score = buildScore('C4*2=Praise D4=God');
    expect(formatPart(insertNote(score, createPosition(0)))).toBe(
      'C4*2=Praise C4 D4=God',
    );
  });

  test('the other parts hold their chord', () => {
    const score = buildScore({ S: 'E4 G4*2', B: 'C3 E3*2' });
    expect(formatPart(insertNote(score, createPosition(0, 'S')), 'B')).toBe(
      'C3*2 E3*2',
    );
  });
});

describe('deleteNote', () => {
  test('closes the gap and drops the emptied last bar', () => {
    expect(
      formatPart(deleteNote(buildScore('C4 D4 E4 F4 G4'), createPosition(1))),
    ).toBe('C4 E4 F4 G4');
  });

  test('the previous note is held while another part sings', () => {
    const score = buildScore({ S: 'G4*4', A: 'E4*2 D4*2' });
    expect(formatPart(deleteNote(score, createPosition(2, 'A')), 'A')).toBe(
      'E4*4',
    );
  });

  test('the syllable moves to a next note that has none', () => {
    const score = buildScore('C4=A- D4=men E4*3');
    expect(formatPart(deleteNote(score, createPosition(1)))).toBe(
      'C4=A- E4*3=men',
    );
  });

  test('the syllable and line end otherwise join the previous note', () => {
    const score = buildScore('C4=A- D4;=men E4*3=Praise');
    expect(formatPart(deleteNote(score, createPosition(1)))).toBe(
      'C4;=A-men E4*3=Praise',
    );
  });

  test('deleting the pickup starts the sheet at bar one', () => {
    const score = buildScore('G3 C4*4', { pickupBeats: 1 });
    expect(deleteNote(score, createPosition(0)).bars).toEqual([
      { number: 1, durationBeats: 4 },
    ]);
  });

  test('the only note stays', () => {
    const score = buildScore('C4');
    expect(deleteNote(score, createPosition(0))).toBe(score);
  });
});
