import { formatPart } from '../../testing/formatPart';
import { importAbc } from '../testing/files';

const SATB = { S: 'G4*2 A4*2', A: 'E4*2 F4*2', T: 'C4*2 C4*2', B: 'C3*2 F3*2' };
const SONG_WITH_PIANO =
  'V:1 name=Voice\nG4\nV:2 name=Piano\n[CE]4\nV:3 name=Piano\nC,4';

function importParts(body, choices) {
  const { score } = importAbc(body, choices);
  return Object.fromEntries(
    score.parts.map(({ name }) => [name, formatPart(score, name)]),
  );
}

function listTopSyllables(body) {
  return importAbc(body).score.parts[0].notes.flatMap(
    note => note.syllable ?? [],
  );
}

describe('parts', () => {
  test.each([
    ['an open score', 'V:1\nG2 A2\nV:2\nE2 F2\nV:3\nC2 C2\nV:4\nC,2 F,2'],
    ['staves in any order', 'V:1\nC,2 F,2\nV:2\nE2 F2\nV:3\nC2 C2\nV:4\nG2 A2'],
    [
      'a closed score',
      '%%score (1 2) (3 4)\nV:1\nG2 A2\nV:2\nE2 F2\nV:3\nC2 C2\nV:4\nC,2 F,2',
    ],
    ['chords on two staves', 'V:1\n[EG]2 [FA]2\nV:2\n[C,C]2 [F,C]2'],
    ['three notes over one', 'V:1\n[CEG]2 [CFA]2\nV:2\nC,2 F,2'],
    ['chords on one staff', '[C,CEG]2 [F,CFA]2'],
  ])('come from %s', (_, body) => {
    expect(importParts(body)).toEqual(SATB);
  });

  test('follow their names rather than their pitch', () => {
    expect(importParts('V:Tenor\nE4\nV:Alto\nC4')).toEqual({
      A: 'C4*4',
      T: 'E4*4',
    });
  });

  test('of an unnamed duet are named by range', () => {
    expect(Object.keys(importParts('V:1\nA,4\nV:2\nA,,4'))).toEqual(['T', 'B']);
  });

  test('keep their notes where voices cross', () => {
    expect(importParts('%%score (1 2)\nV:1\nc E c2\nV:2\nE G E2').A).toBe(
      'E4 G4 E4*2',
    );
  });

  test('share a single note between chords', () => {
    expect(importParts('[EG] F [EG]2').A).toBe('E4 F4 E4*2');
  });

  test.each([
    ['sing in unison over a hidden rest', 'x', 'E4 G4 E4*2'],
    ['are silent at a printed rest', 'z', 'E4 R E4*2'],
  ])('%s', (_, rest, expected) => {
    expect(importParts(`%%score (1 2)\nV:1\nG G G2\nV:2\nE ${rest} E2`).A).toBe(
      expected,
    );
  });

  test('are one melody when chords are rare', () => {
    expect(importParts('C D E [CEG]')).toEqual({ melody: 'C4 D4 E4 G4' });
  });

  test('include the harmony of a refrain after a long unison verse', () => {
    const body = `${'GGGG|'.repeat(6)}${'[EG][EG][EG][EG]|'.repeat(2)}`;
    expect(importParts(body).A).toMatch(/E4 E4 E4 E4$/);
  });

  test('keep a low unison note that has words in the melody', () => {
    expect(importParts('[CEGc] [CEGc] D [CEGc]\nw: a b c d').S).toBe(
      'C5=a C5=b D4=c C5=d',
    );
  });

  test.each([
    [
      'a tenor at written pitch',
      'V:S\nG4\nV:Tenor\nc4',
      { S: 'G4*4', T: 'C4*4' },
    ],
    [
      'a bass clef two octaves up',
      'V:1\nG4\nV:2 clef=bass middle=d\nc4',
      { S: 'G4*4', B: 'C3*4' },
    ],
  ])('lower %s to its range', (_, body, expected) => {
    expect(importParts(body)).toEqual(expected);
  });

  test('report a lowered octave', () => {
    expect(importAbc('V:Tenor\nc4').warnings).toEqual(['octaveLowered']);
  });

  test('report the notes that none of them takes', () => {
    expect(importAbc('C D E [CEG]').warnings).toEqual(['extraNotes']);
  });
});

describe('tracks', () => {
  test('an accompaniment is left out and reported', () => {
    expect(importAbc(SONG_WITH_PIANO).omittedTracks).toMatchObject([
      { name: 'Piano' },
      { name: 'Piano' },
    ]);
  });

  test('a piano that carries the words is the choir', () => {
    const body = 'V:1 name=Piano\n[EG]4\nw: Lord\nV:2 name=Piano\n[C,C]4';
    expect(Object.keys(importParts(body))).toEqual(['S', 'A', 'T', 'B']);
  });

  test('five unnamed lines leave the selection uncertain', () => {
    expect(
      importAbc('V:1\nc\nV:2\nG\nV:3\nE\nV:4\nC\nV:5\nC,').isSelectionUncertain,
    ).toBe(true);
  });

  test('the caller can choose others', () => {
    expect(importParts(SONG_WITH_PIANO, { trackIndexes: [0, 2] })).toEqual({
      S: 'G4*4',
      B: 'C3*4',
    });
  });
});

describe('words', () => {
  test('under the alto move to the soprano', () => {
    expect(
      importParts('%%score (1 2)\nV:1\nG2 A2\nV:2\nE2 F2\nw: A-men'),
    ).toEqual({
      S: 'G4*2=A- A4*2=men',
      A: 'E4*2 F4*2',
    });
  });

  test('of an answering part stay with it', () => {
    expect(importParts('V:S\nG4\nw: Come\nV:B\nz2 C, C,\nw: O come').B).toBe(
      'R*2 C3=O C3=come',
    );
  });

  test('cut a phrase mark between their syllables', () => {
    expect(importParts('(C D E F)\nw: a * b c').melody).toBe(
      'C4_=a D4 E4=b F4=c',
    );
  });

  test('end a line at punctuation before a capital', () => {
    const { score } = importAbc(
      'C C C C | C C C C\nw: Sing, all you saints, And bless His name',
    );
    const lineEnds = score.parts[0].notes.filter(note => note.lineEnd);
    expect(lineEnds.map(note => note.syllable)).toEqual(['saints,', 'name']);
  });

  test('of a refrain have no later verses', () => {
    const { score } = importAbc(
      'C2 C2 |\nw: a b\nw: c d\nC C C2 |\nw: sing it out',
    );
    expect(
      score.parts[0].notes.slice(2).filter(note => note.laterSyllables),
    ).toEqual([]);
  });

  test('of a refrain on the middle line are sung in every verse', () => {
    const body = 'C C C C\nw: a\nw: b sing it out\nw: c';
    expect(importParts(body).melody).toBe('C4=a C4=sing C4=it C4=out');
  });

  test('stay in the top part where a lower voice has a chord', () => {
    const body = '%%score (1 2)\nV:1\nc E c2\nw: a b c\nV:2\nx [GA] x2';
    expect(listTopSyllables(body)).toEqual(['a', 'b', 'c']);
  });

  test("are not copied onto a descant's own melisma", () => {
    const body =
      'V:1\n(cdcd|cdcd|c4)\nw: Ah\nV:2\nEEEE|EEEE|E4\nw: a b c d e f g h i';
    expect(listTopSyllables(body)).toEqual(['Ah']);
  });

  test('are not repeated as a stanza below the music', () => {
    const { score } = importAbc(
      'C2 C2\nw: A-men\nW: 1. Amen.\nW: 2. Praise Him',
    );
    expect(score.extraVerses).toEqual(['Praise Him']);
  });

  test.each([
    ['en', 'the Lord of all'],
    ['und', 'Nko-si the-tha'],
  ])('have the language %s in "%s"', (expected, words) => {
    expect(importAbc(`C C C C\nw: ${words}`).score.lyricsLang).toBe(expected);
  });

  test('of a later verse survive a note that only that verse has', () => {
    const { score } = importAbc(
      '%%score (1 2)\nV:1\nC2 DD|EEEE\nw: Lord\nw: heav-\nV:2\nx C x2\nw: *\nw: en',
    );
    expect(score.parts[0].notes[0].laterSyllables).toEqual(['heav-en']);
  });

  test('that only verse 1 has are not a refrain', () => {
    const { score } = importAbc('C C C2\nw: heav-en-ly\nw: ho-*ly');
    expect(score.parts[0].notes[1].laterSyllables).toEqual(['']);
  });
});

describe('bars', () => {
  test('unbarred music is divided by its time signature', () => {
    expect(
      importAbc('C4 C4 C2').score.bars.map(bar => bar.durationBeats),
    ).toEqual([4, 4, 2]);
  });

  test('a part that ends early is filled with rests', () => {
    expect(importParts('V:S\nG4 |\nV:B\nC,4 | C,4 |').S).toBe('G4*4 | R*4');
  });

  test('voices that are out of step are reported', () => {
    expect(
      importAbc('V:S\nG4 | G4 | G4 |\nV:B\nC,3 | C,4 | C,4 |').warnings,
    ).toEqual(['unevenVoices']);
  });

  test('a jump with a coda is written out', () => {
    expect(
      importParts('C4 | SD4 "To Coda"| "D.S. al Coda"E4 || OF4 |]').melody,
    ).toBe('C4*4 | D4*4 | E4*4 | D4*4 | F4*4');
  });
});

test('a bare key signature is minor when the harmony closes on lah', () => {
  expect(importAbc('[E,B,E^G]2 [A,,CEA]2').score).toMatchObject({
    keyTonic: 9,
    mode: 'minor',
  });
});
