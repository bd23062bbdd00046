import { getPerformanceOrder } from '../../barOrder';
import { getVerseTexts } from '../../lyrics/verseText';
import { importSolfa } from './importSolfa';
import { parseSolfa } from './parseSolfa';
import { expectNotes } from './testing/expectNotes';

function getSungBarIndices(text: string) {
  return getPerformanceOrder(importSolfa(`2/4\n${text}`).bars);
}

describe('a repeat count', () => {
  test.each(['x2', '×2', '*2', '(2x)', '[x 2]', '2ce', 'twice', '(repeat)'])(
    '%s repeats its row',
    count => {
      expect(getSungBarIndices(`d r\nm f ${count}\ns l`)).toEqual([0, 1, 1, 2]);
    },
  );

  test('of three sings its row three times', () => {
    expect(getSungBarIndices('d:r (3x)\nm:f x2')).toEqual([0, 0, 0, 1, 1]);
  });

  test.each([
    ['after a bracketed row', '(d r m f) x2\ns l'],
    ['under a paragraph', 'd:r\nm:f\n(x2)\n\ns:l'],
    ['after a section’s name', 'Chorus (2x)\nd:r\nm:f\n\ns:l'],
    ['after the words under a row', 'd:r|m:f\nO God our help x2\ns:l\nAmen'],
    ['after the words above a row', 'O God our help x2\nd:r|m:f\nAmen\ns:l'],
  ])('%s repeats those bars', (_, text) => {
    expect(getSungBarIndices(text)).toEqual([0, 1, 0, 1, 2]);
  });

  test('on a line of its own reaches back only to the previous count', () => {
    expect(getSungBarIndices('d:r\nx3\nx2')).toEqual([0, 0, 0]);
  });

  test('on one part also closes the short bar of the others', () => {
    expect(getSungBarIndices('S: m x2\nA: d\n\nS: s:l\nA: m:f')).toEqual([
      0, 0, 1,
    ]);
  });

  test('repeats the words of a verse whose music is written out', () => {
    expect(getVerseTexts(importSolfa('d:r:m:f\n\n1. O God (2x)'))).toEqual([
      'O God\nO God',
    ]);
  });

  test('inside a row is reported', () => {
    expect(parseSolfa('d r x2 m f').problems).toMatchObject([
      { code: 'unknownSymbol', text: 'x2' },
    ]);
  });
});

describe('a section’s name', () => {
  test('is no title', () => {
    expect(importSolfa('*Chorus*\nd:r').title).toBe('');
  });

  test('is not sung', () => {
    expect(getVerseTexts(importSolfa('Intro\nd:r\n[Bridge]\nm:f'))).toEqual([]);
  });

  test('leaves the words of its rows in order', () => {
    const text =
      'Verse 1\nd\nOne\n\nChorus\nr\nTwo\nm\nThree\n\nVerse 2\nf\nFour';

    expect(getVerseTexts(importSolfa(text))).toEqual(['One\nTwo\nThree\nFour']);
  });
});

test.each([
  ['an exported chat', '08/01/2027, 9:14\u202fPM - Bro Tunde: d:r\nm:f'],
  ['a direction mark before the sender', '\u200e[8/1, 21:14] Ama: d:r\nm:f'],
  ['Telegram’s headers', 'd:r\n\nKofi Mensah, [08.01.2027 21:15]\nm:f'],
  ['times', 'd:r 9:15 pm\n21:14\nm:f'],
  ['notices', 'd:r <This message was edited>\nm:f'],
  ['emoji', '🎵 d:r 🎵\nm:f 🙏🏾'],
  ['quotation marks', '> d:r\n> m:f'],
  ['dashes as bullets', '- d:r\n- m:f'],
  ['code marks', '`d:r`\n`m:f`'],
  ['who sings', 'Call: d:r\nResponse: m:f'],
])('ignores %s', (_, text) => {
  expectNotes(text, 'C4 D4 E4 F4');
});

test('keeps a Bible reference as the title', () => {
  expect(importSolfa('John 3:16\nd:r').title).toBe('John 3:16');
});

test('sings "Lyrics:" when the rows have "Solfa:"', () => {
  expect(getVerseTexts(importSolfa('Solfa: d r\nLyrics: O God'))).toEqual([
    'O God',
  ]);
});

test.each([
  'Doh, ray, me, fah, soh',
  'do-re-mi-fa-so',
  'd-r-m f-s',
  'd,r,m\nf,s',
  'd.r.m.f.s.',
  'doh reh mee faa soh',
])('reads %j as one note to a pulse', text => {
  expectNotes(text, 'C4 D4 E4 F4 G4');
});

test('reads commas as octave marks when some notes have none', () => {
  expectNotes('Doh is G\ns, l, t, d r', 'D4 E4 F#4 G4 A4');
});

test('reads the French names', () => {
  expectNotes('ré mi sol si', 'D4 E4 G4 B4');
});

test.each([
  ['d r m slowly', 'slowly'],
  ['doh fah soh lahh lah', 'lahh'],
])('reports the stray word in %j, which has no marks', (row, text) => {
  expect(parseSolfa(`${row}\nd r`).problems).toMatchObject([{ text }]);
});
