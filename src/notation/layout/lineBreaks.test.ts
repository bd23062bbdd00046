import type { Score } from '../../music/score';
import { buildScore } from '../../music/testing/buildScore';
import { convertTicksToBeats } from '../../music/time';
import { engraveScore } from '../testing/engrave';

function getSystemLengths(score: Score, width?: number) {
  return engraveScore(score, {}, width).map(system =>
    convertTicksToBeats(system.endTick - system.startTick),
  );
}

function buildLines(beatsPerLine: number, lineCount: number) {
  return `${'C4=la '.repeat(beatsPerLine - 1)} C4;=la `.repeat(lineCount);
}

test('a system ends with its line of text, even inside a bar', () => {
  expect(
    getSystemLengths(buildScore(buildLines(8, 3), { pickupBeats: 1 })),
  ).toEqual([8, 8, 9]);
});

test('a wide page takes two whole lines of text in each system', () => {
  expect(getSystemLengths(buildScore(buildLines(8, 4)), 720)).toEqual([16, 16]);
});

test('a line that is too long breaks at a bar line, and the next still starts a system', () => {
  expect(
    getSystemLengths(buildScore(buildLines(12, 2), { timeSig: '3/4' }), 300),
  ).toEqual([6, 6, 6, 6]);
});

test('a very short line of text does not take a system to itself', () => {
  const score = buildScore(buildLines(4, 1) + buildLines(32, 1));
  expect(getSystemLengths(score, 640)[0]).toBeGreaterThan(4);
});

test('a bar wider than the page breaks at a medium accent', () => {
  const score = buildScore('C4/2=strength '.repeat(12), { timeSig: '12/8' });
  expect(getSystemLengths(score, 400)).toEqual([3, 3]);
});

test('a key change starts a system', () => {
  const bars = [
    { number: 1, durationBeats: 4 },
    { number: 2, durationBeats: 4, key: { tonic: 7, mode: 'major' as const } },
  ];
  expect(getSystemLengths(buildScore('C4*4 D4*4', { bars }))).toEqual([4, 4]);
});
