import {
  joinRepeatedNotes,
  measureFrameF1,
  measureNoteF1,
} from './eventMetrics';
import { measureSheet } from './sheetMetrics';
import type { WrittenMelody } from './types';

const createEvent = (onsetSec: number, offsetSec: number, midiPitch = 60) => ({
  onsetSec,
  offsetSec,
  midiPitch,
});

function createMelody(
  pitches: number[],
  { noteBeats = 1, firstBeat = 0, keyTonic = 0 } = {},
): WrittenMelody {
  const notes = pitches.map((midiPitch, index) => ({
    midiPitch,
    startBeat: firstBeat + index * noteBeats,
  }));
  return { keyTonic, mode: 'major', timeSig: '4/4', notes };
}

const SCALE = [60, 62, 64, 65, 67];

test('one detected note matches only one of two expected notes', () => {
  const expected = [createEvent(0, 0.04), createEvent(0.04, 1)];

  expect(measureNoteF1(expected, [createEvent(0.02, 1)], 0.05)).toBeCloseTo(
    2 / 3,
  );
});

test('a note gives up its partner when that lets both notes match', () => {
  const expected = [createEvent(0.04, 1), createEvent(0, 0.04)];
  const actual = [createEvent(0.02, 0.08), createEvent(0.08, 1)];

  expect(measureNoteF1(expected, actual, 0.05)).toBe(1);
});

test('frames at another pitch do not count', () => {
  const actual = [createEvent(0, 0.5), createEvent(0.5, 1, 61)];

  expect(measureFrameF1([createEvent(0, 1)], actual)).toBe(0.5);
});

test('repeated notes are joined across a short gap only', () => {
  const events = [createEvent(0, 1), createEvent(1.1, 2), createEvent(2.5, 3)];

  expect(joinRepeatedNotes(events)).toEqual([
    createEvent(0, 2),
    createEvent(2.5, 3),
  ]);
});

test('a missing note costs one syllable', () => {
  expect(
    measureSheet(createMelody(SCALE), createMelody([60, 62, 65, 67])).syllable,
  ).toBe(0.8);
});

test('a wrong doh is told apart from wrong notes', () => {
  const metrics = measureSheet(
    createMelody(SCALE),
    createMelody(SCALE, { keyTonic: 5 }),
  );

  expect(metrics).toMatchObject({ doh: 0, syllableBestDoh: 1 });
});

test('halved note values are the same rhythm', () => {
  expect(
    measureSheet(createMelody(SCALE), createMelody(SCALE, { noteBeats: 0.5 }))
      .rhythm,
  ).toBe(1);
});

test('a false pickup misplaces every bar line', () => {
  expect(
    measureSheet(createMelody(SCALE), createMelody(SCALE, { firstBeat: 3 }))
      .barLine,
  ).toBe(0);
});
