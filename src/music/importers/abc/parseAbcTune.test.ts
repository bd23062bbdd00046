import { getOpeningKey } from '../../key';
import { getSyllable } from '../../solfa/naming';
import { formatPart } from '../../testing/formatPart';
import { importScore, listTuneTitles } from '../importScore';
import { importAbc } from '../testing/files';

function createFile(text) {
  return { name: 'tunes.abc', bytes: Buffer.from(text) };
}

test.each([
  ['octave marks', "C, C c c'", 'C3 C4 C5 C6'],
  ['lengths', 'C2 D/ E// F/4 G3/4 z/4', 'C4*2 D4/2 E4/4 F4/4 G4*3/4 R/4'],
  ['broken rhythm', 'C>D E<<F', 'C4*3/2 D4/2 E4/4 F4*7/4'],
  ['a triplet', '(3CDE F2', 'C4*2/3 D4*2/3 E4*2/3 F4*2'],
  ['a tuplet with a note count', '(3:2:2C2D E2', 'C4*4/3 D4*2/3 E4*2'],
  ['an accidental until the bar line', '^F F f2 | F4', 'F#4 F#4 F5*2 | F4*4'],
  ['an accidental through a tie', '^F4- | F2 F2', 'F#4*4~ | F#4*2 F4*2'],
  ['a slur', '(C D E) F', 'C4_ D4_ E4 F4'],
  ['a tie between two pitches as a slur', 'C2- D2', 'C4*2_ D4*2'],
  ['fermatas', 'HC2 !fermata!D2', 'C4*2^ D4*2^'],
  ['a redefined symbol', 'U:W=!fermata!\nWC4', 'C4*4^'],
  ['rests of whole bars', 'Z2 | C4', 'R*4 | R*4 | C4*4'],
  ['an inline unit length', 'C2 [L:1/8] D2 E2', 'C4*2 D4 E4'],
  ['a transposing voice', 'V:1 transpose=-2\nD4', 'C4*4'],
  ['an octave shift', 'V:1 octave=-1\nc4', 'C4*4'],
  ['accidentals added to a key', 'K:Dmix=f^g\nF2 G2', 'F4*2 G#4*2'],
  [
    'past grace notes, chord symbols and ornaments',
    '"Am"{ga}~C2 !trill!.D2 % E',
    'C4*2 D4*2',
  ],
  ['past a blank line in the music', 'C4 |\n\nD4 |', 'C4*4 | D4*4'],
  ['no prose after the tune', 'C4 |\n\nA face in a cage', 'C4*4'],
])('reads %s', (_, body, expected) => {
  expect(formatPart(importAbc(body).score)).toBe(expected);
});

test.each([
  ['Bb', -2, 'major'],
  ['F#m', 3, 'minor'],
  ['E Minor', 1, 'minor'],
  ['Ddor', 0, 'minor'],
  ['A Mixolydian', 2, 'major'],
  ['G clef=bass middle=d', 1, 'major'],
  ['none', 0, 'major'],
])('K:%s has %i fifths and is %s', (key, keyFifths, mode) => {
  expect(importAbc(`K:${key}\nC4`).score).toMatchObject({ keyFifths, mode });
});

test.each([
  ['C', '4/4'],
  ['C|', '2/2'],
  ['(2+3)/8', '5/8'],
])('M:%s is %s', (meter, expected) => {
  expect(importAbc(`M:${meter}\nC`).score.timeSig).toBe(expected);
});

test.each([
  ['2/4', 0.25],
  ['3/4', 0.5],
])('the default unit in %s is %d quarter notes', (meter, expected) => {
  const { score } = importScore(createFile(`X:1\nM:${meter}\nK:C\nC`));
  expect(score.parts[0].notes[0].durationBeats).toBe(expected);
});

test('converts the tempo to quarter notes', () => {
  expect(importAbc('Q:"Brisk" 3/8=60\nC4').score.tempoBpm).toBe(90);
});

test('keeps key and time changes', () => {
  expect(importAbc('C4 | [K:G][M:3/4] F3 |').score.bars[1]).toEqual({
    number: 2,
    durationBeats: 3,
    timeSig: '3/4',
    key: { tonic: 7, mode: 'major', fifths: 1 },
  });
});

test.each(['|: C4 |1 D4 :|2 E4 || F4', '|: C4 | [1 D4 :| [2 E4 |] F4'])(
  'reads the repeat and endings of %s',
  body => {
    expect(
      importAbc(body).score.bars.map(
        ({ number, durationBeats, ...signs }) => signs,
      ),
    ).toEqual([
      { repeatStart: true },
      { endings: [1], repeatEnd: true },
      { endings: [2] },
      {},
    ]);
  },
);

test('reads segno, Fine and D.S.', () => {
  expect(
    importAbc('C4 | !segno!D4 !fine!| "^D.S. al Fine"E4 |').score.bars,
  ).toMatchObject([{}, { segno: true, fine: true }, { jump: 'dalSegno' }]);
});

test.each(['clef=treble-8', 'treble-8'])('%s sounds an octave lower', clef => {
  expect(formatPart(importAbc(`V:1 ${clef}\nc4`).score)).toBe('C4*4');
});

test('a tie crosses a line end with another voice between', () => {
  const { score } = importAbc(
    '[V:S] G4- |\n[V:A] E4 |\nw: la\n[V:S] G4 |\n[V:A] E4 |',
  );
  expect([formatPart(score, 'S'), formatPart(score, 'A')]).toEqual([
    'G4*4~=la | G4*4',
    'E4*4 | E4*4',
  ]);
});

test('an overlay is a second voice', () => {
  expect(formatPart(importAbc('G2 A2 & E2 F2 |').score, 'A')).toBe('E4*2 F4*2');
});

test('chromatic notes keep their spelling after save and reload', () => {
  const score = JSON.parse(JSON.stringify(importAbc('^D _E ^G _A').score));
  const syllables = score.parts[0].notes.map(note =>
    getSyllable(note, getOpeningKey(score), 'asSpelled'),
  );
  expect(syllables).toEqual(['re', 'ma', 'se', 'la']);
});

describe('words', () => {
  test.each([
    ['hyphens', 'C D E F\nw: ho-ly - Lord', 'C4=ho- D4_=ly- E4 F4=Lord'],
    ['holds and skips', 'C D E F\nw: Oh_ * Lord', 'C4_=Oh D4_ E4 F4=Lord'],
    ['rests', 'C z E2\nw: one two', 'C4=one R E4*2=two'],
    ['a verse number', 'C2 D2\nw: 1.~Praise Him', 'C4*2=Praise D4*2=Him'],
    [
      'a detached verse number',
      'C2 D2\nw: 1. Praise Him',
      'C4*2=Praise D4*2=Him',
    ],
    ['a bar line', 'C2 z D | E4\nw: one | two', 'C4*2=one R D4 | E4*4=two'],
    ['escapes', 'C D E2\nw: f\\"ur &eacute; \\u1eb9', 'C4=für D4=é E4*2=ẹ'],
    ['a wordless first line', 'C4 |\nD4 |\nw: Lord', 'C4*4 | D4*4=Lord'],
    ['one w: for several lines', 'C4 |\nD4 |\nw: O Lord', 'C4*4=O | D4*4=Lord'],
    ['continued lines', 'C D E F\nw: a b\n+: c d', 'C4=a D4;=b E4=c F4;=d'],
  ])('align across %s', (_, body, expected) => {
    expect(formatPart(importAbc(body).score)).toBe(expected);
  });

  test('each further w: line is a verse', () => {
    const [note] = importAbc('C4\nw: one\nw: *\nw: three\nD4\nw: a\nw: b').score
      .parts[0].notes;
    expect(note).toMatchObject({
      syllable: 'one',
      laterSyllables: ['', 'three'],
    });
  });

  test('W: lines become stanzas', () => {
    expect(
      importAbc('C4\nW: 2. First\nW: second\nW: 3. Third').score.extraVerses,
    ).toEqual(['First\nsecond', 'Third']);
  });
});

describe('a file with several tunes', () => {
  const file = createFile(
    'L:1/1\n\nX:1\nT:Morning\nK:C\nC|\n\nX:2\nT:Evening\nK:C\nD|\n\nX:3\nK:Q\n',
  );

  test('lists their titles', () => {
    expect(listTuneTitles(file)).toEqual(['Morning', 'Evening', '']);
  });

  test('imports the chosen one, whatever is wrong with the others', () => {
    expect(formatPart(importScore(file, { tuneIndex: 1 }).score)).toBe('D4*4');
  });
});

test.each([
  ['[CE', 'invalidSyntax'],
  ['C "open', 'invalidSyntax'],
  ['this is not music', 'invalidSyntax'],
  ['K:Q', 'invalidKey'],
  ['M:4/0', 'invalidTimeSignature'],
  ['C0', 'invalidDuration'],
  ['C/0', 'invalidDuration'],
  ["c''''''", 'invalidPitch'],
  ['Z999999999', 'tooManyBars'],
])('%s raises %s at its line', (line, code) => {
  expect(() => importAbc(`C4 |\n${line}`)).toThrow(
    expect.objectContaining({ code, location: { line: 6 } }),
  );
});

test.each([
  ['a backslash continues a line of words', 'w: Praise \\\nw: Him'],
  ['a verse number without a full stop is not sung', 'w: 1~Praise Him'],
])('%s', (_, words) => {
  expect(formatPart(importAbc(`C2 D2\n${words}`).score)).toBe(
    'C4*2=Praise D4*2=Him',
  );
});

test('a last ending without a double bar is as long as the first', () => {
  const { bars } = importAbc('C4 |1 D4 :|2 E4 | F4 |]').score;
  expect(bars.map(bar => bar.endings)).toEqual([
    undefined,
    [1],
    [2],
    undefined,
  ]);
});
