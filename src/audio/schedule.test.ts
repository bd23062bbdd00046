import { buildScore } from '../music/testing/buildScore';
import { createCountIn } from './countIn';
import { createSchedule } from './schedule';

function listTimes(score, barRange) {
  return createSchedule(score, 0, barRange).notes.map(
    note =>
      `${note.partName} ${+note.startSec.toFixed(3)}-${+note.endSec.toFixed(
        3,
      )}`,
  );
}

test('tied notes sound once', () => {
  expect(listTimes(buildScore('C4*6 R C4'))).toEqual([
    'melody 0-3',
    'melody 3.5-4',
  ]);
});

test('every part waits for a fermata', () => {
  const score = buildScore({ S: 'E4*2^ F4*2', B: 'C3*2 D3*2' });
  expect(listTimes(score)).toEqual(['S 0-2', 'B 0-2', 'S 2-3', 'B 2-3']);
});

test('a loop that starts inside a tie sounds the held note', () => {
  expect(
    listTimes(buildScore('C4*6 R*2'), { firstBar: 2, lastBar: 2 }),
  ).toEqual(['melody 0-1']);
});

test.each([
  ['a pickup in 4/4', { pickupBeats: 1 }, [1.5, 1, 0.5]],
  ['6/8', { timeSig: '6/8' }, [1.5, 0.75]],
])('the count-in fits %s', (_name, options, expected) => {
  expect(
    createCountIn(buildScore('C4*4', options), 0).map(click => click.leadSec),
  ).toEqual(expected);
});
