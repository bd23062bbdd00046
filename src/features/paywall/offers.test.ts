import { buildAccount } from '../../sync/testing/mockServer';
import { isReasonResolved, listOffers } from './offers';

const account = buildAccount('ada');
const member = { ...account, choir: { role: 'member', active: true } };
const lapsedDirector = {
  ...account,
  choir: { role: 'director', active: false },
};

test.each(['quota', 'link'])('%s offers Pro or one song', reason => {
  expect(listOffers(reason, account)).toEqual(['pro', 'song']);
});

test('the fair-use cap offers no subscription', () => {
  expect(listOffers('fairUse', lapsedDirector)).toEqual(['song']);
});

test('Harmonise offers no song', () => {
  expect(listOffers('harmony', account)).toEqual(['pro']);
});

test('a member of a choir is not offered the choir plan', () => {
  expect(listOffers('upgrade', member)).toEqual(['pro']);
});

test('a director whose plan has ended is offered it first', () => {
  expect(listOffers('quota', lapsedDirector)).toEqual(['choir', 'pro', 'song']);
});

test('Pro does not resolve starting a choir', () => {
  expect(isReasonResolved('choir', { ...account, plan: 'pro' })).toBe(false);
});

test('a song does not resolve Harmonise', () => {
  const refused = buildAccount('ada', { refusal: 'harmony_requires_plan' });
  expect(isReasonResolved('harmony', { ...refused, songCredits: 1 })).toBe(
    false,
  );
});
