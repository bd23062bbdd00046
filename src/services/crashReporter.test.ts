import { redactAddresses } from './crashReporter';

test.each([
  'ada@example.com',
  'https://youtu.be/abc?t=1',
  '/data/drafts/take.wav',
])('%s is removed from a message', address => {
  expect(redactAddresses(`Cannot use ${address} now`)).toBe(
    'Cannot use [redacted] now',
  );
});
