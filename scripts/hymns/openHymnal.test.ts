import { readOpenHymnal } from './openHymnal';
import { createDirectory, removeDirectories } from './testing/directories';

afterEach(removeDirectories);

function readScore({
  terms = 'public domain.',
  metre = '3 5',
  music = 'C D E F | G A B c |]',
}) {
  const abc = `%OHMETRICAL ${metre}
X: 1
T: Sing To God
C: Music: 'Müller' A. Composer, 1800.
C: copyright: ${terms}
M: 4/4
L: 1/4
K: C
${music}
w: 1.~Sing to God, Praise his ho- ly name.
`;
  return readOpenHymnal(
    createDirectory({
      'Complete/Sing/Sing_To_God-Muller.abc': Buffer.from(abc, 'latin1'),
    }),
  );
}

test('reads the headings of a public-domain score', () => {
  expect(readScore({}).hymns).toMatchObject([
    {
      id: 'sing-to-god-muller',
      number: 101,
      title: 'Sing to God',
      tune: 'Müller',
      credits: [
        "Music: 'Müller' A. Composer, 1800.",
        'Copyright: public domain.',
      ],
    },
  ]);
});

test('breaks the lines of the words by the stated metre', () => {
  expect(readScore({}).hymns[0].words).toEqual([
    'Sing to God,\nPraise his holy name.',
  ]);
});

test('derives a missing metre from the syllables', () => {
  expect(readScore({ metre: '' }).hymns[0].metre).toBe('8');
});

test('does not count the syllables of an irregular metre', () => {
  expect(readScore({ metre: 'Peculiar' }).hymns[0].metre).toBe('Irregular');
});

test('rejoins a bar that is split at a line end', () => {
  const [hymn] = readScore({ music: 'C D E F | G A B | c |]' }).hymns;

  expect(hymn.bars.map(bar => bar.durationBeats)).toEqual([4, 4]);
});

test('corrects a time signature that the bars contradict', () => {
  const [hymn] = readScore({ music: 'C D E | F G A | B c2 |]' }).hymns;

  expect(hymn.timeSig).toBe('3/4');
});

test.each([
  ['6/8', 'C D/ E3/2 | F G/ A3/2 | B c/ c3/2 |]'],
  ['3/2', 'C2 D2 E2 | F2 G2 A2 | B2 c4 |]'],
  ['6/4', 'C2 D E3 | F2 G2 A2 | c6 |]'],
])('writes %s when the beats fall as in %s', (expected, music) => {
  expect(readScore({ music }).hymns[0].timeSig).toBe(expected);
});

test('leaves out a score with any other terms', () => {
  const terms = 'music and setting public domain. Words: Copyright 2010';

  expect(readScore({ terms }).hymns).toEqual([]);
});

test('names a file that cannot be imported', () => {
  expect(readScore({ music: '' }).failures).toEqual([
    expect.stringContaining('Sing_To_God-Muller.abc'),
  ]);
});
