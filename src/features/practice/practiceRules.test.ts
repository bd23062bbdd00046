import { buildScore } from '../../music/testing/buildScore';
import {
  createLoop,
  findFirstPitch,
  getPracticeGains,
  getPracticePart,
} from './practiceRules';

const score = buildScore(
  { S: 'G4*17', A: 'R*9 E4*8', B: 'C3*17' },
  { pickupBeats: 1 },
);

test('the chosen part plays at full volume and the others at a quarter', () => {
  expect(getPracticeGains(score, 'A')).toEqual({ S: 0.25, A: 1, B: 0.25 });
});

test('a singer whose part is missing gets the top part', () => {
  expect(getPracticePart(score, 'T').name).toBe('S');
});

test.each([
  ['starts where it is asked to', 2, 2, { firstBar: 2, lastBar: 3 }],
  [
    'keeps its length at the end of the score',
    4,
    2,
    { firstBar: 3, lastBar: 4 },
  ],
  ['does not count a pickup as a bar', 0, 2, { firstBar: 0, lastBar: 2 }],
  ['shrinks to a short score', 3, 8, { firstBar: 1, lastBar: 4 }],
])('a loop %s', (_, firstBar, barCount, expected) => {
  expect(createLoop(score.bars, firstBar, barCount)).toEqual(expected);
});

test('the first note is the one after the part’s opening rests', () => {
  expect(findFirstPitch(score, { partName: 'A', tick: 0 })).toBe(64);
});

test('a part that rests throughout the loop has no first note', () => {
  expect(
    findFirstPitch(
      score,
      { partName: 'A', tick: 0 },
      { firstBar: 1, lastBar: 2 },
    ),
  ).toBeNull();
});
