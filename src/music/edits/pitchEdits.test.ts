import { buildScore } from '../testing/buildScore';
import { formatPart } from '../testing/formatPart';
import { confirmPitch, movePitch } from './pitchEdits';
import { createPosition } from './testing/createPosition';

const first = createPosition(0);

test.each([
  ['E4', 'step', 1, 'F#4'],
  ['G4', 'step', -1, 'F#4'],
  ['C#4', 'step', 1, 'D4'],
  ['E4', 'halfStep', 1, 'F4'],
  ['E4', 'octave', -1, 'E3'],
])(
  'in G, %s moved by a %s in direction %d is %s',
  (pitch, interval, direction, expected) => {
    const score = buildScore(`${pitch}*4`, { keyTonic: 7 });
    expect(formatPart(movePitch(score, first, interval, direction))).toBe(
      `${expected}*4`,
    );
  },
);

test('a step follows a key change', () => {
  const score = buildScore('E4*4 E4*4');
  score.bars[1].key = { tonic: 7, mode: 'major' };
  expect(formatPart(movePitch(score, createPosition(4), 'step', 1))).toBe(
    'E4*4 | F#4*4',
  );
});

test('tied notes move together', () => {
  const moved = movePitch(
    buildScore('C4*6 C4*2'),
    createPosition(4),
    'step',
    1,
  );
  expect(formatPart(moved)).toBe('D4*4~ | D4*2 C4*2');
});

test('a note stays within the range of a piano', () => {
  const score = buildScore('C8*4');
  expect(movePitch(score, first, 'octave', 1)).toBe(score);
});

test('other parts and notes keep their identity', () => {
  const score = buildScore({ S: 'C4*2 D4*2', B: 'C3*4' });
  const moved = movePitch(score, createPosition(0, 'S'), 'step', 1);
  expect(moved.parts[1]).toBe(score.parts[1]);
  expect(moved.parts[0].notes[1]).toBe(score.parts[0].notes[1]);
});

test('a confirmed note is no longer uncertain', () => {
  const score = buildScore('C4*4');
  score.parts[0].notes[0].confidence = 0.2;
  expect(
    confirmPitch(score, first).parts[0].notes[0].confidence,
  ).toBeUndefined();
});
