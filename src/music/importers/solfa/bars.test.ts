import { importSolfa } from './importSolfa';
import { parseSolfa } from './parseSolfa';
import { expectNotes } from './testing/expectNotes';

function getBarLengths(text: string) {
  return importSolfa(text).bars.map(bar => bar.durationBeats);
}

test.each(['!', '/', '|'])('in 4/4, reads %s as the medium accent', mark => {
  expect(getBarLengths(`4/4\n|d:r${mark}m:f|s:l${mark}t:d|`)).toEqual([4, 4]);
});

test('in 2/4, reads d:r|m:f as two bars', () => {
  expect(getBarLengths('Time: 2/4\nd:r|m:f')).toEqual([2, 2]);
});

test('reads slashes as bar lines when there are no others', () => {
  expect(getBarLengths('3/4\nd:r:m/f:s:l//')).toEqual([3, 3]);
});

test.each([
  ['d:r|m:f', ['4/4', '2/4']],
  ['d:r:m|f:s:l', ['3/4', '6/8']],
  [':s|d:r!m:f|s:-!-', ['4/4']],
  ['|d:-:r!m:-:-|', ['6/8']],
  ['Time: 2/4\nd:r|m:f', ['2/4']],
])('offers the time signatures that fit %j', (text, timeSigs) => {
  expect(parseSolfa(text).timeSigs).toEqual(timeSigs);
});

test('bars the music by the chosen time signature', () => {
  expect(parseSolfa('d:r|m:f', { timeSig: '2/4' }).score?.bars).toHaveLength(2);
});

test('ignores a choice that the text rules out', () => {
  const { score } = parseSolfa('d:r:m|f:s:l', { timeSig: '2/4' });

  expect(score?.timeSig).toBe('3/4');
});

test.each([
  [':s', 1],
  ['s', 1],
  ['|:s', 1],
  ['.s', 0.5],
  ['.s:l', 1.5],
])('reads the opening %s as a pickup', (pickup, durationBeats) => {
  const [bar] = importSolfa(`3/4\n${pickup}|d:-:m|s:-`).bars;

  expect(bar).toEqual({ number: 0, durationBeats });
});

test.each(['||:s', '||\n:s', '|\n:s', '||\n|s', ':\ns'])(
  'keeps one bar across the line end %j',
  lineEnd => {
    expect(getBarLengths(`3/4\n|d:r:m|f:-${lineEnd}|d:-:-|`)).toEqual([
      3, 3, 3,
    ]);
  },
);

test('marks the note before a double bar as a line end', () => {
  const [{ notes }] = importSolfa('3/4\n|d:r||:m|f:-:-|').parts;

  expect(notes.findIndex(note => note.lineEnd)).toBe(1);
});

test.each([
  '|d:r:m||: f:s:l|t:-:- :||',
  '|d:r:m||:f:s:l|t:-:-:||',
  '|d:r:m|:f:s:l|t:-:-:|',
  '|d:r:m|: f:s:l|t:-:- :|',
])('reads the repeat signs of %s', row => {
  expect(importSolfa(`3/4\n${row}`).bars).toEqual([
    { number: 1, durationBeats: 3 },
    { number: 2, durationBeats: 3, repeatStart: true },
    { number: 3, durationBeats: 3, repeatEnd: true },
  ]);
});

test('reads |: and :| as rests where the bars need them', () => {
  expectNotes('3/4\n|:d:r|m:-:|', 'R C4 D4 E4*2 R');
});

test('extends a first-time bar to the repeat sign', () => {
  const { bars } = importSolfa('2/4\n|d:r|(1.) m:f|s:- :|| (2.) d:-||');

  expect(bars.map(bar => bar.endings)).toEqual([undefined, [1], [1], [2]]);
});

test('attaches Fine and D.C. to the bars that they follow', () => {
  const { bars } = importSolfa('2/4\n|d:-|| Fine\n|s:-|| D.C. al Fine');

  expect(bars).toMatchObject([{ fine: true }, { jump: 'daCapo' }]);
});
