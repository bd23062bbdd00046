import type { Score } from '../score';
import { buildScore } from '../testing/buildScore';
import { getBarSpans } from '../time';
import { createSolfaRow, getSolfaPulses, type SolfaCell } from './cells';
import { formatSolfaName } from './naming';

const MARKS = { strong: '|', medium: '!', weak: ':', none: '' };
const FILLERS = { hold: '-', rest: '␣' };

/** `!` is a short bar line, `␣` a blank, `[]` an underline and `()` a bridge note. */
function formatSolfa(score: Score) {
  const row = createSolfaRow(score.parts[0], getBarSpans(score), 'standard');
  let isUnderlined = false;
  function formatCell({ separator, bridge, content, ...cell }: SolfaCell) {
    const startsUnderline = cell.isUnderlinedToNext && !isUnderlined;
    isUnderlined = cell.isUnderlinedToNext;
    return [
      separator,
      startsUnderline ? '[' : '',
      bridge ? `(${formatSolfaName(bridge)})` : '',
      typeof content === 'string' ? FILLERS[content] : formatSolfaName(content),
      cell.endsUnderline ? ']' : '',
    ].join('');
  }
  return score.bars
    .flatMap((_, barIndex) => getSolfaPulses(row, barIndex))
    .map(({ mark, cells }) => MARKS[mark] + cells.map(formatCell).join(''))
    .join('');
}

test.each([
  ['2/4', 'C4 E4', '|d:m'],
  ['3/4', 'C4*2 G4', '|d:-:s'],
  ['4/4', 'C4 D4 E4 F4', '|d:r!m:f'],
  ['2/2', 'C4*2 D4 E4', '|d:r.m'],
  ['3/2', 'C4*2 D4*3 E4', '|d:r:-.m'],
  ['5/4', 'C4 D4 E4 F4 G4', '|d:r:m!f:s'],
  ['6/8', 'C4 D4/2 E4*3/2', '|d:-:r!m:-:-'],
  ['6/4', 'E4*2 F4 G4*2 G4', '|m:-:f!s:-:s'],
  ['9/8', 'C4*3 D4/2 E4/2 F4/2', '|d:-:-!-:-:-!r:m:f'],
  ['12/8', 'C4*3/2 D4*3/2 E4*3', '|d:-:-!r:-:-!m:-:-!-:-:-'],
])('marks the pulses of %s', (timeSig, notes, expected) => {
  expect(formatSolfa(buildScore({ S: notes }, { timeSig }))).toBe(expected);
});

test.each([
  ['C4*3/2 D4/2', '|d:-.r'],
  ['C4*3/4 D4/4 E4', '|d.,r:m'],
  ['C4/4 D4/4 E4/4 F4/4 G4', '|d,r.m,f:s'],
  ['C4/2 D4/4 E4/4 F4/4 G4/4 A4/2', '|d.r,m:f,s.l'],
  ['C4/4 D4/2 E4/4 F4', '|d,r.-,m:f'],
  ['C4/3 D4/3 E4/3 F4', '|d‘r‘m:f'],
  ['C4*2/3 D4*2/3 E4*2/3', '|d‘-‘r:-‘m‘-'],
  ['C4/2 D4/6 E4/6 F4/6 G4', '|d.r‘m‘f:s'],
  ['C4/8 D4/8 E4/4 F4/2 G4', '|dr,m.f:s'],
  ['C4/5 D4/5 E4/5 F4/5 G4/5 A4', '|drmfs:l'],
  ['R*3/2 G4/2', '|␣:␣.s'],
  ['C4 D4*2 E4', '|d:r|-:m'],
])('divides %s as %s', (notes, expected) => {
  expect(formatSolfa(buildScore({ S: notes }, { timeSig: '2/4' }))).toBe(
    expected,
  );
});

test.each([
  ['C4 C#4 D4', '|d:de:r'],
  ['D4 C#4 D4', '|r:de:r'],
  ['D4 Db4 C4', '|r:ra:d'],
  ['A4 Ab4 G4', '|l:lo:s'],
  ['A4 G#4 B4', '|l:se:t'],
  ['G4 F#4 F4', '|s:fe:f'],
  ['Db4 Db4 C4', '|ra:ra:d'],
])('names the chromatic note in %s', (notes, expected) => {
  expect(formatSolfa(buildScore({ S: notes }, { timeSig: '3/4' }))).toBe(
    expected,
  );
});

describe('octave marks', () => {
  test('leave a doh as high as B♭4 unmarked', () => {
    const score = buildScore(
      { S: 'Bb4 A4 G4' },
      { timeSig: '3/4', keyTonic: 10 },
    );
    expect(formatSolfa(score)).toBe('|d:t₁:l₁');
  });

  test('print the bass an octave above its sound', () => {
    const score = buildScore(
      { B: 'G2 D3 G3' },
      { timeSig: '3/4', keyTonic: 7 },
    );
    expect(formatSolfa(score)).toBe('|d₁:s₁:d');
  });

  test('print the tenor an octave above its sound', () => {
    expect(formatSolfa(buildScore({ T: 'G3 C4' }, { timeSig: '2/4' }))).toBe(
      '|s:d¹',
    );
  });

  test('print a melody in a man’s range an octave above its sound', () => {
    expect(formatSolfa(buildScore('C3 G3', { timeSig: '2/4' }))).toBe('|d:s');
  });

  test.each([
    ['a tenor’s tune on the low doh', 'G3 B3 D4 G4', 7, '|d:m!s:d¹'],
    ['a tune that only dips below doh', 'D4 E4 F#4 G4', 7, '|s₁:l₁!t₁:d'],
    ['a tune too high for a tenor', 'Bb3 D4 F4 Bb4', 10, '|d₁:m₁!s₁:d'],
    ['a tune with one low doh', 'G4 A4 G4 G3', 7, '|d:r!d:d₁'],
  ])('suit %s', (_, notes, keyTonic, expected) => {
    expect(formatSolfa(buildScore(notes, { keyTonic }))).toBe(expected);
  });

  test('count from doh in a minor key', () => {
    const score = buildScore(
      { S: 'E4 D#4 E4' },
      { timeSig: '3/4', keyTonic: 4, mode: 'minor' },
    );
    expect(formatSolfa(score)).toBe('|l₁:se₁:l₁');
  });
});

describe('short bars', () => {
  test('a pickup starts with its own mark, and a slur is underlined', () => {
    const score = buildScore(
      { S: 'D4 G4*2 B4/2_ G4/2' },
      { timeSig: '3/4', keyTonic: 7, pickupBeats: 1 },
    );
    expect(formatSolfa(score)).toBe(':s₁|d:-:[m.d]');
  });

  test('a pickup of half a pulse starts with the full stop', () => {
    const score = buildScore('G4/2 C4*2', { timeSig: '2/4', pickupBeats: 0.5 });
    expect(formatSolfa(score)).toBe('.s|d:-');
  });

  test.each([
    ['a pickup in mid-piece is not padded', [4, 1, 4], '|d:d!d:d:d|d:d!d:d'],
    ['a split bar keeps its accents', [2, 2, 4, 1], '|d:d!d:d|d:d!d:d|d'],
  ])('%s', (_, lengths, expected) => {
    const bars = lengths.map((durationBeats, index) => ({
      number: index + 1,
      durationBeats,
    }));
    expect(formatSolfa(buildScore('C4 '.repeat(9), { bars }))).toBe(expected);
  });
});

describe('a change from A♭ to E♭', () => {
  const bars = [
    { number: 1, durationBeats: 4 },
    { number: 2, durationBeats: 4, key: { tonic: 3, mode: 'major' as const } },
  ];

  test('prints the old name of the first note as a bridge note', () => {
    const score = buildScore(
      { S: 'Ab4*4 Bb4 Bb4 Bb4 C5' },
      { keyTonic: 8, bars },
    );
    expect(formatSolfa(score)).toBe('|d:-!-:-|(r)s:s!s:l');
  });

  test('puts the bridge note after a held note and a rest', () => {
    const score = buildScore({ S: 'Ab4*5 R Bb4 C5' }, { keyTonic: 8, bars });
    expect(formatSolfa(score)).toBe('|d:-!-:-|-:␣!(r)s:l');
  });
});
