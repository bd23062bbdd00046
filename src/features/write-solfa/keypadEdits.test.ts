import { createCaret, createEditorText } from './editorText';
import {
  deleteBackward,
  getLastPitch,
  insertSound,
  joinLastNotes,
  shiftLastNote,
  startPartRow,
} from './keypadEdits';

function typeSounds(text: string, sounds: string) {
  return [...sounds].reduce(insertSound, createEditorText(text)).text;
}

describe('a note key', () => {
  test.each([
    ['4/4', 'd :r !m :f |s :- !-'],
    ['3/4', 'd :r :m |f :s :- |-'],
    ['6/8', 'd :r :m !f :s :- |-'],
  ])('writes the pulse marks of %s', (timeSig, expected) => {
    expect(typeSounds(`${timeSig}\n`, 'drmfs--')).toBe(
      `${timeSig}\n${expected}`,
    );
  });

  test('counts from the bar line after a pickup', () => {
    expect(typeSounds('2/4\ns |', 'drm')).toBe('2/4\ns |d :r |m');
  });

  test.each(['d.', 'd.,', 'd :', 'A: ', 'A: :', 'd :r\n:', 'd |Segno '])(
    'adds no mark after %j',
    text => {
      expect(typeSounds(text, 'r')).toBe(`${text}r`);
    },
  );

  test('continues the bar after a double bar', () => {
    expect(typeSounds('3/4\n|d :- || ', 'sd')).toBe('3/4\n|d :- || :s |d');
  });

  test('continues the bar on the next row of the part', () => {
    expect(typeSounds('3/4\n|d :- ||\n', 'sd')).toBe('3/4\n|d :- ||\n:s |d');
  });

  test('starts a new line when the caret is in a heading', () => {
    const current = { text: 'Doh is G', selection: createCaret(3) };

    expect(insertSound(current, 'd').text).toBe('Doh is G\nd');
  });

  test('replaces the selection', () => {
    const current = { text: 'd :q :m', selection: { start: 3, end: 4 } };

    expect(insertSound(current, 'r').text).toBe('d :r :m');
  });
});

test.each([
  ['d :s', -12, 'd :s₁'],
  ['d :s,', 12, 'd :s'],
  ['d :- !-', 12, 'd¹ :- !-'],
  ['d :f', 1, 'd :fe'],
  ['d :t', -1, 'd :ta'],
  ['d :r', -1, 'd :ra'],
  ['d :ra', 12, 'd :ra¹'],
  ['d :t', 1, 'd :d¹'],
])('moves the last note of %j by %d semitones', (text, semitones, expected) => {
  expect(
    shiftLastNote(createEditorText(text), semitones, 'standard').text,
  ).toBe(expected);
});

test.each([
  ['d :r.m', 'd :[r.m]'],
  ['[d :r].m', '[d :r.m]'],
  ['[d :r]', '[d :r]'],
  ['d', 'd'],
])('the slur key turns %j into %j', (text, expected) => {
  expect(joinLastNotes(createEditorText(text))).toEqual(
    createEditorText(expected),
  );
});

test.each([
  ['d :fe₁', 'd :'],
  ['d :r :', 'd :r'],
  ['A: d', 'A: '],
  ['d\n', 'd'],
  ['Praise 🙏', 'Praise '],
  ['', ''],
])('the delete key turns %j into %j', (text, expected) => {
  expect(deleteBackward(createEditorText(text))).toEqual(
    createEditorText(expected),
  );
});

test('a new part starts below the caret’s row', () => {
  const current = { text: 'd :r\n1. Sing', selection: createCaret(1) };

  expect(startPartRow(current, 'A').text).toBe('d :r\nA: \n1. Sing');
});

test('a typed note sounds in its key and voice', () => {
  expect(getLastPitch(createEditorText('Doh is D\nS: d\nB: m'))).toBe(54);
});
