import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { startSession } from '../../sync/session/sessionActions';
import {
  buildFailure,
  buildSession,
  MOCK_API_URL,
  mockServer,
} from '../../sync/testing/mockServer';
import { startDevice } from '../../sync/testing/testDevice';
import { renderScreens } from '../testing/renderScreens';
import { SignInScreen } from './SignInScreen';
import { useRequireSignIn } from './useRequireSignIn';
import { VerifyCodeScreen } from './VerifyCodeScreen';

jest.useFakeTimers();
jest.mock('../social-sign-in/SocialSignInButtons', () => ({
  SocialSignInButtons: () => null,
}));

let requireSignIn;

function CallerScreen() {
  requireSignIn = useRequireSignIn();
  return null;
}

async function renderAsGuest(...routes) {
  return renderScreens({
    device: await startDevice(MOCK_API_URL),
    screens: {
      Caller: CallerScreen,
      SignIn: SignInScreen,
      VerifyCode: VerifyCodeScreen,
    },
    routes: [{ name: 'Caller' }, ...routes],
  });
}

test('SignIn closes when a session arrives', async () => {
  const app = await renderAsGuest({ name: 'SignIn' });
  await act(() => app.store.dispatch(startSession(buildSession('ada'))));
  expect(app.getRouteNames()).toEqual(['Caller']);
});

test('an action that is tapped twice resumes once after signing in', async () => {
  const { store } = await renderAsGuest();
  let results;
  act(() => {
    results = Promise.all([requireSignIn(), requireSignIn()]);
  });
  await act(() => store.dispatch(startSession(buildSession('ada'))));
  expect(await results).toEqual([true, false]);
});

test('the screen reader speaks the refusal of a code', async () => {
  mockServer({ 'POST /auth/verify': () => buildFailure('code_expired') });
  const params = { email: 'ada@example.com', resendAfterSec: 60 };
  await renderAsGuest({ name: 'VerifyCode', params });
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), '123456');
  await screen.findByRole('alert');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'That code has expired. Ask for a new one.',
  );
});
