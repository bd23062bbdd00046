import { getPerformanceOrder } from './barOrder';

const start = { repeatStart: true };
const end = { repeatEnd: true };

test.each([
  ['a repeat', [{}, start, end, {}], '012123'],
  ['two repeats without start signs', [end, {}, end], '001212'],
  [
    'first and second endings',
    [{}, { ...end, endings: [1] }, { endings: [2] }, {}],
    '01023',
  ],
  [
    'three passes',
    [{}, { ...end, endings: [1, 2] }, { endings: [3] }],
    '010102',
  ],
  ['D.C. al Fine', [{}, { fine: true }, { jump: 'daCapo' }], '01201'],
  ['D.S.', [{}, { segno: true }, { jump: 'dalSegno' }, {}], '012123'],
  ['D.S. without a segno', [{}, { jump: 'dalSegno' }], '0101'],
  [
    'endings after D.C.',
    [{}, { ...end, endings: [1] }, { endings: [2] }, { jump: 'daCapo' }],
    '01023023',
  ],
])('the order of bars follows %s', (_name, signs, expected) => {
  const bars = signs.map((fields, index) => ({
    number: index + 1,
    durationBeats: 4,
    ...fields,
  }));
  expect(getPerformanceOrder(bars).join('')).toBe(expected);
});
