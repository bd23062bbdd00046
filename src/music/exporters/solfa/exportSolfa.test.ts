import { createKeyFromFifths } from '../../key';
import { buildScore } from '../../testing/buildScore';
import { exportSolfa } from './exportSolfa';

function exportRows(...buildArguments: Parameters<typeof buildScore>) {
  const [, ...blocks] = exportSolfa(buildScore(...buildArguments)).split(
    '\n\n',
  );
  return blocks.join('\n').trimEnd();
}

test('writes the headings, the rows and the verses in that order', () => {
  const score = buildScore('D4=A- G4*2=maz- B4/2_=ing G4/2 B4*2=grace', {
    title: 'Amazing grace',
    keyTonic: 7,
    timeSig: '3/4',
    pickupBeats: 1,
  });

  expect(exportSolfa(score)).toBe(
    [
      'Title: Amazing grace',
      'Doh is G',
      'Time: 3/4',
      'Tempo: 120',
      '',
      ':s₁ |d :- :[m.d] |m :- :  ||',
      '',
      '1. A-maz-ing grace',
      '',
    ].join('\n'),
  );
});

test.each([
  ['C4*3/2 D4/2', '|d :-.r ||'],
  ['C4*3/4 D4/4 E4', '|d.,r :m ||'],
  ['C4/4 D4/2 E4/4 F4', '|d,r.-,m :f ||'],
  ['C4/3 D4/3 E4/3 F4', '|d‘r‘m :f ||'],
  ['C4*7/8 D4/8 E4', '|d‘-‘-‘-‘-‘-‘-‘r :m ||'],
  ['R*3/2 G4/2', '|  : .s ||'],
])('writes %s as %s', (notes, expected) => {
  expect(exportRows(notes, { timeSig: '2/4' })).toBe(expected);
});

test('lines up the pulses of all parts', () => {
  expect(
    exportRows({ S: 'C5/2 B4/2 C5', B: 'C3 G2' }, { timeSig: '2/4' }),
  ).toBe('S: |d¹.t :d¹ ||\nB: |d    :s₁ ||');
});

test('starts a new row where a line of words ends', () => {
  expect(exportRows('C4 D4; E4 F4*3', { timeSig: '3/4' })).toBe(
    '|d :r ||\n:m |f :- :- ||',
  );
});

test('writes a key change as a heading and a bridge note', () => {
  const bars = [
    { number: 1, durationBeats: 2 },
    { number: 2, durationBeats: 2, key: createKeyFromFifths(1, 'major') },
  ];

  expect(exportRows('C4*2 G4*2', { timeSig: '2/4', bars })).toBe(
    '|d :- |\nDoh is G\n|(s)d :- ||',
  );
});

test('names both lah and doh of a minor key', () => {
  const score = buildScore('E4*4', { keyTonic: 4, mode: 'minor' });

  expect(exportSolfa(score)).toContain('Lah is E, Doh is G');
});
