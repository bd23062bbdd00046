import { extractInviteCode, parseInviteLink } from './inviteCode';

test.each([
  'K7RM4PXD',
  ' k7rm 4pxd\n',
  'K7RM-4PXD',
  'k 7 r m 4 p x d',
  'dohray://join/K7RM4PXD',
  'Join ST MARY CHURCHES: https://dohray.example/join/k7rm4pxd?from=chat.',
  'Enter the code K7RM 4PXD, then sign in',
  'Good evening!\nhere K7RM 4PXD then sing',
  'the code is *k7rm 4pxd*, thanks',
])('%j gives the code', text => {
  expect(extractInviteCode(text)).toBe('K7RM4PXD');
});

test('a code without digits is found in a message by its capitals', () => {
  expect(extractInviteCode('Next week we use WXYZ ABCD')).toBe('WXYZABCD');
});

test.each([
  '',
  'K7RM 4PX',
  'K7RM 4PXDA',
  'K7RM 4PX0',
  'see you next week then',
])('%j has no code', text => {
  expect(extractInviteCode(text)).toBeUndefined();
});

test.each([
  'dohray-auth://callback?code=K7RM4PXD',
  'dohray://join/',
  'dohray://join/K7RM4PXDA',
])('%s is not an invite link', url => {
  expect(parseInviteLink(url)).toBeUndefined();
});
