import { importSolfa } from './importSolfa';
import { parseSolfa } from './parseSolfa';
import { expectNotes } from './testing/expectNotes';

const FOUR_PARTS = [
  "|d':t!l:s|f:r!d:-|",
  '|m:r!d:d|d:t,!s,:-|',
  '|s:s!f:s|l:s!m:-|',
  '|d:s,!f:m|f:s!d:-|',
].join('\n');

describe('headings', () => {
  test.each([
    ['Doh is G', 1, 'major'],
    ['DOH = B♭', -2, 'major'],
    ['key bb', -2, 'major'],
    ['Key: E flat major', -3, 'major'],
    ['Key of D#', -3, 'major'],
    ['Key: F#m', 3, 'minor'],
    ['Lah is E, Doh is G', 1, 'minor'],
    ['Doh G', 1, 'major'],
    ['Tonic: Eb', -3, 'major'],
    ['Key signature: F major', -1, 'major'],
    ['Do dia Ab', -4, 'major'],
    ['_Key G_', 1, 'major'],
    ['Key F. 2/4 Slowly', -1, 'major'],
    ['Amazing Grace (Key G)', 1, 'major'],
  ])('reads the key of "%s"', (heading, keyFifths, mode) => {
    expect(importSolfa(`${heading}\nd:r`)).toMatchObject({ keyFifths, mode });
  });

  test('reads key, time and tempo from one line', () => {
    expect(importSolfa('Key F. 3/4 time. ♩ = 72\nd:r:m')).toMatchObject({
      keyTonic: 5,
      timeSig: '3/4',
      tempoBpm: 72,
    });
  });

  test.each([
    ['its key on the same line', 'Harvest - Key G\nd:r', 'Harvest'],
    ['a hymn number', '23. Harvest\nDoh is G\nd:r', '23. Harvest'],
    ['a chorus label between its rows', 'Harvest\nd:r\nChorus\nm:f', 'Harvest'],
  ])('finds the title of a text with %s', (_, text, title) => {
    expect(importSolfa(text).title).toBe(title);
  });

  test('takes free text above the music as title and credits', () => {
    expect(importSolfa('Harvest song\nby E. Amu\nd:r')).toMatchObject({
      title: 'Harvest song',
      credits: ['by E. Amu'],
    });
  });
});

describe('rows', () => {
  test.each([
    'S: s:l\nA: m:f',
    'S:s:l\nA:m:f',
    's: s:l\na: m:f',
    'S- s:l\nA- m:f',
    'S : s:l\nA : m:f',
    'S |s:l\nA |m:f',
    'Sopranos: s:l\n(Alto) m:f',
    '1st part\ns:l\n2nd part\nm:f',
    'Sop. s:l\nAlto - m:f',
    'SOPRANO\ns:l\n\nALTO\nm:f',
  ])('reads the labels of %j', text => {
    expectNotes(text, { S: 'G4 A4', A: 'E4 F4' });
  });

  test('reads a capital that the keyboard added as a note', () => {
    expectNotes('S:l:t', 'G4 A4 B4');
  });

  test('gives an unlabelled block the labels of the one before', () => {
    expectNotes('S: s:l\nA: m:f\n\nt:s\nr:m', {
      S: 'G4 A4 B4 G4',
      A: 'E4 F4 D4 E4',
    });
  });

  test('takes four unlabelled rows in harmony for parts', () => {
    expect(parseSolfa(FOUR_PARTS).rowLayouts).toEqual(['parts', 'melody']);
  });

  test('takes four unlabelled lines of a tune for a melody', () => {
    const text = [
      '|m:m!f:s|s:f!m:r|',
      '|d:d!r:m|m:-!r:-|',
      '|m:m!f:s|s:f!m:r|',
      '|d:d!r:m|r:-!d:-|',
    ].join('\n');

    expect(parseSolfa(text).rowLayouts).toEqual(['melody', 'parts']);
  });

  test('lays the rows out as chosen', () => {
    const { score } = parseSolfa(FOUR_PARTS, { rowLayout: 'melody' });

    expect(score?.parts.map(part => part.name)).toEqual(['melody']);
  });

  test.each([
    ['Windows line ends', 'Doh is G\r\n|d:-:r|\r\n|m:-:-|\r\n'],
    ['tabs and no-break spaces', 'Doh is G\n\t|d\u00a0:-\t:r |m :- :- |'],
    ['typographic dashes', 'Doh is G\n|d:–:r|m:—:—|'],
    ['semicolons', 'Doh is G\n|d;-;r|m;-;-|'],
    ['capitals', 'DOH IS G\n|D:-:R|M:-:-|'],
    ['chat markup', '[12/03, 18:04] Ama: *Doh is G*\n\u200e|d:-:r|m:-:-|'],
    ['bullets', 'Doh is G\n• |d:-:r|m:-:-|'],
    ['a section name', 'Doh is G\nChorus: |d:-:r|m:-:-|'],
    ['numbered rows', 'Doh is G\n1. |d:-:r|\n2. |m:-:-|'],
  ])('ignores %s', (_, text) => {
    expectNotes(text, 'G4*2 A4 B4*3');
  });
});
