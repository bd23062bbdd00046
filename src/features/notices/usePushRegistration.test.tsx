import { act } from '@testing-library/react-native';
import { changeStatus } from '../../sync/statusSlice';
import {
  buildFailure,
  mockServer,
  startSignedInDevice,
} from '../../sync/testing/mockServer';
import { EmptyScreen, renderScreens } from '../testing/renderScreens';

jest.useFakeTimers();

const REGISTRATION_ROUTE = 'PUT /account/push-token';

async function renderApp(hasPermission) {
  const notices = {
    hasPermission,
    watchOpenedNotices: () => () => {},
    watchPushToken(listener) {
      listener({ platform: 'android', token: 'device-token' });
      return () => {};
    },
  };
  return renderScreens({
    device: await startSignedInDevice(),
    screens: { Library: EmptyScreen },
    routes: [{ name: 'Library' }],
    serviceOverrides: { notices },
  });
}

/** Renders after each second, because an effect schedules the next retry. */
async function advanceOneMinute() {
  for (let secondCount = 0; secondCount < 60; secondCount++) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

test('a failed registration is retried until it succeeds', async () => {
  const failures = [buildFailure('unavailable'), buildFailure('unavailable')];
  const routes = mockServer({ [REGISTRATION_ROUTE]: () => failures.pop() });
  await renderApp(async () => true);
  await advanceOneMinute();
  expect(routes).toHaveLength(3);
});

test('permission granted in the system settings registers the device on return', async () => {
  const routes = mockServer({ [REGISTRATION_ROUTE]: () => undefined });
  const hasPermission = jest.fn(async () => false);
  const { store } = await renderApp(hasPermission);
  await act(async () => store.dispatch(changeStatus({ isForeground: false })));
  hasPermission.mockResolvedValue(true);
  await act(async () => store.dispatch(changeStatus({ isForeground: true })));
  await advanceOneMinute();
  expect(routes).toEqual([REGISTRATION_ROUTE]);
});
