import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { startBackgroundSync } from '../backgroundSync';
import { changeStatus } from '../statusSlice';
import {
  buildAccount,
  buildPage,
  buildSession,
  mockServer,
  startSignedInDevice,
} from '../testing/mockServer';

jest.useFakeTimers();
jest.mock('../../api/eventStream', () => ({
  readEventStream: ({ onEvent }) =>
    new Promise(() => onEvent({ type: 'ready' })),
}));

async function startSyncingDevice({ isOnline }) {
  let renewalCount = 0;
  mockServer({
    'POST /auth/renew': () => ({
      ...buildSession('ada'),
      token: `renewal-${++renewalCount}`,
    }),
    'GET /account': () => buildAccount('ada'),
    'GET /jobs': () => ({ jobs: [] }),
    'GET /sheets': () => buildPage(),
  });
  const device = await startSignedInDevice();
  device.dispatch(changeStatus({ isOnline }));
  device.dispatch(startBackgroundSync());
  await jest.advanceTimersByTimeAsync(1000);
  return device;
}

async function returnToForeground(device, backgroundDurationMs) {
  device.dispatch(changeStatus({ isForeground: false }));
  jest.setSystemTime(Date.now() + backgroundDurationMs);
  device.dispatch(changeStatus({ isForeground: true }));
  await jest.advanceTimersByTimeAsync(1000);
}

test('the token is renewed after a day in the background', async () => {
  const device = await startSyncingDevice({ isOnline: true });
  await returnToForeground(device, millisecondsInDay);
  expect(await device.tokenStore.getToken()).toBe('renewal-2');
});

test('the token is not renewed twice in a day', async () => {
  const device = await startSyncingDevice({ isOnline: true });
  await returnToForeground(device, millisecondsInHour);
  expect(await device.tokenStore.getToken()).toBe('renewal-1');
});

test('an app that started offline renews the token when it connects', async () => {
  const device = await startSyncingDevice({ isOnline: false });
  device.dispatch(changeStatus({ isOnline: true }));
  await jest.advanceTimersByTimeAsync(1000);
  expect(await device.tokenStore.getToken()).toBe('renewal-1');
});
