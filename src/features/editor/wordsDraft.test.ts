import { buildScore } from '../../music/testing/buildScore';
import {
  applyWordsDraft,
  getSyllableSurpluses,
  readWordsDraft,
} from './wordsDraft';

function applyText(text) {
  return applyWordsDraft(buildScore('C4 D4 E4 F4'), { text, lang: 'en' });
}

test('pasted verses come back hyphenated', () => {
  expect(
    readWordsDraft(applyText('1. Amazing grace\n2. Through many toils')).text,
  ).toBe('A-maz-ing grace\n\nThrough man-y toils');
});

test('each verse reports how far it is from fitting the tune', () => {
  expect(
    getSyllableSurpluses(
      applyText('O God our help\n\nO God\n\nO God our help and hope'),
    ),
  ).toEqual([0, -2, 2]);
});

test.each([
  ['too much text', 'la '.repeat(10000)],
  ['too many verses', 'la\n\n'.repeat(51)],
  ['an endless word', 'la'.repeat(100)],
])('%s is refused', (_name, text) => {
  expect(applyText(text)).toBeNull();
});
