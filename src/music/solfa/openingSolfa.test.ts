import { buildScore } from '../testing/buildScore';
import { formatOpeningSolfa, formatOpeningSyllables } from './openingSolfa';

const score = buildScore('D4 G4*2 B4/2 G4/2 B4*2 A4 G4*2 E4 D4*3', {
  timeSig: '3/4',
  keyTonic: 7,
  pickupBeats: 1,
});

test('formats the first pulses with their rhythm', () => {
  expect(formatOpeningSolfa(score)).toBe(':s₁ | d :– :m .d | m :– :r | d');
});

test('formats the first syllables without rhythm', () => {
  expect(formatOpeningSyllables(score)).toBe('s₁ d m d m r d');
});

test('skips opening bars of rest', () => {
  expect(formatOpeningSolfa(buildScore('R*4 C4 D4', { timeSig: '2/4' }))).toBe(
    '| d :r',
  );
});

test('is empty for a score without notes', () => {
  expect(formatOpeningSolfa(buildScore('R*4'))).toBe('');
});
