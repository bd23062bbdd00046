import { buildScore } from '../../../music/testing/buildScore';
import type { Block } from '../../drawing';
import {
  ACCIDENTAL_GLYPHS,
  getTimeSignatureGlyphs,
  getTupletGlyphs,
  GLYPHS,
  REST_GLYPHS,
  UP_FLAG_GLYPHS,
} from '../../glyphs';
import { engraveScore, findGlyphs, getCommands } from '../../testing/engrave';
import type { System } from '../System';

const CLEFS = [GLYPHS.gClef, GLYPHS.gClef8vb, GLYPHS.fClef];
const [FLAT, NATURAL, SHARP] = [-1, 0, 1].map(
  alteration => ACCIDENTAL_GLYPHS[alteration],
);

function engraveStaff(...args: Parameters<typeof buildScore>) {
  return engraveScore(buildScore(...args), { notation: 'staff' }, 700);
}

function getStaffNotes(systems: System[], rowIndex = 0) {
  return systems
    .flatMap(system => system.content.columns)
    .flatMap(column => column.staffNotes[rowIndex] ?? []);
}

function getAccidentals(systems: System[]) {
  return getStaffNotes(systems).map(staffNote => staffNote.accidental?.glyph);
}

function countCommands(blocks: Block[], kind: string) {
  return getCommands(blocks).filter(command => command.kind === kind).length;
}

describe('clefs', () => {
  test.each([
    ['a melody', { melody: 'G4*4' }, [GLYPHS.gClef]],
    ['a melody in a man’s range', { melody: 'D3*4' }, [GLYPHS.gClef8vb]],
    ['the tenor alone', { T: 'G3*4' }, [GLYPHS.gClef8vb]],
    ['the bass alone', { B: 'C3*4' }, [GLYPHS.fClef]],
    [
      'four parts',
      { S: 'G4*4', A: 'E4*4', T: 'G3*4', B: 'C3*4' },
      [GLYPHS.gClef, GLYPHS.fClef],
    ],
  ])('suit %s', (_, parts, expected) => {
    expect(
      findGlyphs(engraveStaff(parts), ...CLEFS).map(({ glyph }) => glyph),
    ).toEqual(expected);
  });
});

describe('signatures', () => {
  test.each([
    [2, SHARP, 3],
    [-5, SHARP, 2],
    [-1, FLAT, 6],
  ])(
    'G major transposed by %i has its new key signature',
    (transposeSemitones, glyph, count) => {
      const systems = engraveScore(buildScore('G4*4', { keyTonic: 7 }), {
        notation: 'staff',
        transposeSemitones,
      });
      expect(findGlyphs(systems, glyph)).toHaveLength(count);
    },
  );

  test('a change to C major cancels the old key signature', () => {
    const bars = [
      { number: 1, durationBeats: 4 },
      {
        number: 2,
        durationBeats: 4,
        key: { tonic: 0, mode: 'major' as const },
      },
    ];
    expect(
      findGlyphs(engraveStaff('D4*4 G4*4', { keyTonic: 2, bars }), NATURAL),
    ).toHaveLength(2);
  });

  test('the time signature shows once, and again where it changes', () => {
    const bars = [
      { number: 1, durationBeats: 3 },
      { number: 2, durationBeats: 3 },
      { number: 3, durationBeats: 2, timeSig: '2/4' },
    ];
    const systems = engraveStaff('G4*8', { timeSig: '3/4', bars });
    expect(findGlyphs(systems, ...getTimeSignatureGlyphs(4))).toHaveLength(2);
  });
});

describe('accidentals', () => {
  test('hold to the end of the bar', () => {
    expect(getAccidentals(engraveStaff('F#4*2 F#4*2 F#4*4'))).toEqual([
      SHARP,
      undefined,
      SHARP,
    ]);
  });

  test('are cancelled by a natural', () => {
    expect(getAccidentals(engraveStaff('F#4*2 F4*2'))).toEqual([
      SHARP,
      NATURAL,
    ]);
  });

  test('apply to one octave', () => {
    expect(getAccidentals(engraveStaff('F#4*2 F#5*2'))).toEqual([SHARP, SHARP]);
  });

  test('skip a tied note and return on the next one', () => {
    expect(getAccidentals(engraveStaff('F#4*6 F#4*2'))).toEqual([
      SHARP,
      undefined,
      SHARP,
    ]);
  });

  test('of one voice are cancelled for the other', () => {
    const [, secondAlto] = getStaffNotes(
      engraveStaff({ S: 'F#4*2 A4*2', A: 'D4*2 F4*2' }),
      1,
    );
    expect(secondAlto.accidental?.glyph).toBe(NATURAL);
  });
});

describe('stems and beams', () => {
  test('a single voice turns its stems down from the middle line', () => {
    const staffNotes = getStaffNotes(engraveStaff('G4 A4 B4 C5'));
    expect(staffNotes.map(({ isStemUp }) => isStemUp)).toEqual([
      true,
      true,
      false,
      false,
    ]);
  });

  test('two voices keep their stems apart', () => {
    const systems = engraveStaff({ S: 'F5*2 F5*2', A: 'C4*2 C4*2' });
    expect([0, 1].map(row => getStaffNotes(systems, row)[0].isStemUp)).toEqual([
      true,
      false,
    ]);
  });

  test.each([
    ['3/4', 3],
    ['6/8', 2],
  ])('six eighths in %s make %i beams', (timeSig, beamCount) => {
    expect(
      countCommands(engraveStaff('G4/2 '.repeat(6), { timeSig }), 'polygon'),
    ).toBe(beamCount);
  });

  test('a lone eighth has a flag', () => {
    expect(
      findGlyphs(engraveStaff('G4*3/2 G4/2'), UP_FLAG_GLYPHS[1]),
    ).toHaveLength(1);
  });
});

test('voices a second apart stand side by side', () => {
  const [upper, lower] = findGlyphs(
    engraveStaff({ S: 'A4*4', A: 'G4*4' }),
    GLYPHS.noteheadWhole,
  );
  expect(lower.x).toBeGreaterThan(upper.x);
});

test('A5 and C4 have one ledger line each, and C6 has two', () => {
  const ledgerLines = getCommands(engraveStaff('A5 C4 C6*2')).filter(
    command =>
      command.kind === 'rect' && command.height < 2 && command.width < 20,
  );
  expect(ledgerLines).toHaveLength(4);
});

test.each([
  ['a note held over the bar line is tied', 'G4*6'],
  ['notes on one syllable share one slur', 'G4_ A4_ B4'],
])('%s', (_, notes) => {
  expect(countCommands(engraveStaff(notes), 'curve')).toBe(1);
});

test('a triplet has one figure 3', () => {
  expect(
    findGlyphs(engraveStaff('G4/3 A4/3 B4/3'), ...getTupletGlyphs(3)),
  ).toHaveLength(1);
});

test('a silent bar of 3/4 has one whole rest', () => {
  const staffNotes = getStaffNotes(engraveStaff('R R*2', { timeSig: '3/4' }));
  expect(staffNotes.map(({ glyph }) => glyph)).toEqual([REST_GLYPHS[-2]]);
});

test('a repeated bar has two dots at each end', () => {
  const bars = [
    { number: 1, durationBeats: 4, repeatStart: true, repeatEnd: true },
  ];
  expect(
    findGlyphs(engraveStaff('G4*4', { bars }), GLYPHS.augmentationDot),
  ).toHaveLength(4);
});
