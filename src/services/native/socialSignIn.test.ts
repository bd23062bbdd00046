import { authorize } from 'react-native-app-auth';
import { createNativeSocialSignIn } from './socialSignIn';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));

const { requestGrant } = createNativeSocialSignIn('https://api.invalid');

test('the grant holds the code and its PKCE verifier', async () => {
  authorize.mockResolvedValue({
    authorizationCode: 'code',
    codeVerifier: 'verifier',
  });
  expect(await requestGrant('apple')).toEqual({
    code: 'code',
    codeVerifier: 'verifier',
  });
});

test.each([
  ['access_denied', 'access_denied'],
  ['authentication_error', 'User cancelled flow'],
  [
    'authentication_failed',
    'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  ],
  [
    'authentication_failed',
    'No se ha podido completar la operación. (Error -3 de org.openid.appauth.general)',
  ],
])('%s with "%s" is a cancellation', async (code, message) => {
  authorize.mockRejectedValue({ code, message });
  expect(await requestGrant('google')).toBeNull();
});

test('any other failure rejects', async () => {
  const error = { code: 'browser_not_found', message: 'No browser' };
  authorize.mockRejectedValue(error);
  await expect(requestGrant('google')).rejects.toBe(error);
});
