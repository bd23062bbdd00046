import notifee, { EventType } from '@notifee/react-native';
import { createNativeNotices } from './notices';

jest.mock('@notifee/react-native', () => ({
  AuthorizationStatus: { AUTHORIZED: 1 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  requestPermission: jest.fn(),
}));
jest.mock('./push/pushChannel', () => ({ openPushChannel: () => ({}) }), {
  virtual: true,
});

const NOTICE = { jobId: 'job', sheetId: 'sheet' };
const DETAIL = { notification: { data: NOTICE } };

function emitEvent(type) {
  return notifee.onForegroundEvent.mock.lastCall[0]({ type, detail: DETAIL });
}

async function watchNotices(notices) {
  const openedNotices = [];
  notices.watchOpenedNotices(notice => openedNotices.push(notice));
  await new Promise(setImmediate);
  return openedNotices;
}

beforeEach(() => {
  jest.resetAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

test('a tap is reported', async () => {
  const openedNotices = await watchNotices(createNativeNotices());
  await emitEvent(EventType.PRESS);
  expect(openedNotices).toEqual([NOTICE]);
});

test('a dismissal is not reported', async () => {
  const openedNotices = await watchNotices(createNativeNotices());
  await emitEvent(EventType.DISMISSED);
  expect(openedNotices).toEqual([]);
});

test('the notification that launched the app is reported', async () => {
  notifee.getInitialNotification.mockResolvedValue(DETAIL);
  expect(await watchNotices(createNativeNotices())).toEqual([NOTICE]);
});

test('a tap before the first screen is reported to the first listener only', async () => {
  const notices = createNativeNotices();
  await emitEvent(EventType.PRESS);
  expect([await watchNotices(notices), await watchNotices(notices)]).toEqual([
    [NOTICE],
    [],
  ]);
});

test('granted permission is not requested again', async () => {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1 });
  await createNativeNotices().requestPermission();
  expect(notifee.requestPermission).not.toHaveBeenCalled();
});
