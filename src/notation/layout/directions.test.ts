import { setTypedVerses } from '../../music/lyrics/verseText';
import type { Bar } from '../../music/score';
import { buildScore } from '../../music/testing/buildScore';
import { GLYPHS } from '../glyphs';
import { engraveScore, findGlyphs, getTexts } from '../testing/engrave';

function buildWithSecondBar(marks: Partial<Bar>) {
  const bars = [
    { number: 1, durationBeats: 4 },
    { number: 2, durationBeats: 4, ...marks },
  ];
  return buildScore('C4*4 D4*4', { bars });
}

test.each<[Partial<Bar>, string]>([
  [{ fine: true }, 'Fine'],
  [{ jump: 'daCapo' }, 'D.C.'],
  [{ jump: 'dalSegno' }, 'D.S.'],
  [{ endings: [1, 2] }, '1,2.'],
  [{ endings: [2, 3, 4] }, '2–4.'],
  [{ timeSig: '2/2' }, '2/2'],
])('a bar with %j prints "%s"', (marks, expected) => {
  expect(getTexts(engraveScore(buildWithSecondBar(marks)))).toContain(expected);
});

test.each([
  ['closes', ['O God\nSing praise', 'My Lord'], [false, true]],
  ['opens', ['Sing praise\nO God', '_ _\nMy Lord'], [true, false]],
  ['is absent from', ['O God\nSing praise'], [false, false]],
])('the label follows a refrain that %s the song', (_, verses, expected) => {
  const score = setTypedVerses(buildScore('C4*4 '.repeat(4)), verses, 'en');
  expect(
    engraveScore(score).map(system => getTexts([system]).includes('Refrain')),
  ).toEqual(expected);
});

test('a segno stands above the system', () => {
  const [system] = engraveScore(buildWithSecondBar({ segno: true }));
  expect(findGlyphs([system], GLYPHS.segno)[0].y).toBeLessThan(system.musicTop);
});

test('transposition changes the heading of a key change', () => {
  const score = buildWithSecondBar({ key: { tonic: 2, mode: 'minor' } });
  expect(getTexts(engraveScore(score, { transposeSemitones: 2 }))).toContain(
    'Lah is E, Doh is G',
  );
});

test('parts that pause together share one fermata', () => {
  const systems = engraveScore(buildScore({ S: 'E4*4^', A: 'D4*2 C4*2^' }));
  expect(findGlyphs(systems, GLYPHS.fermataAbove)).toHaveLength(1);
});

test('a later system is numbered by its first bar', () => {
  const [, secondSystem] = engraveScore(buildScore('C4 '.repeat(16)));
  expect(getTexts([secondSystem])).toContain('3');
});
