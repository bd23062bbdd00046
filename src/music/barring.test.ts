import { createBars, fillBars } from './barring';
import { TICKS_PER_QUARTER as QUARTER } from './time';

const TWO_BARS = createBars('2/4', 0, 4 * QUARTER);

test('a pickup is bar 0', () => {
  expect(createBars('3/4', QUARTER, 4 * QUARTER)).toEqual([
    { number: 0, durationBeats: 1 },
    { number: 1, durationBeats: 3 },
  ]);
});

test('a note that crosses a bar line is tied', () => {
  const [head, tail] = fillBars(
    [{ midiPitch: 60, durationTicks: 3 * QUARTER }],
    TWO_BARS,
  );
  expect(head).toMatchObject({ bar: 1, durationBeats: 2, tie: true });
  expect(tail).toMatchObject({ bar: 2, durationBeats: 1, tie: false });
});

test('a tied continuation does not repeat the syllable', () => {
  const notes = fillBars(
    [{ midiPitch: 60, durationTicks: 4 * QUARTER, syllable: 'Lord' }],
    TWO_BARS,
  );
  expect(notes.map(note => note.syllable)).toEqual(['Lord', undefined]);
});

test('rests fill the bars after the last note', () => {
  const notes = fillBars([{ midiPitch: 60, durationTicks: QUARTER }], TWO_BARS);
  expect(notes.slice(1)).toEqual([
    { bar: 1, beat: 1, durationBeats: 1, midiPitch: null, tie: false },
    { bar: 2, beat: 0, durationBeats: 2, midiPitch: null, tie: false },
  ]);
});

test('notes past the last bar raise an error', () => {
  expect(() =>
    fillBars([{ midiPitch: 60, durationTicks: 5 * QUARTER }], TWO_BARS),
  ).toThrow(RangeError);
});
