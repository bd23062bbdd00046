import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { changeStatus } from '../../sync/statusSlice';
import {
  buildJob,
  mockServer,
  startSignedInDevice,
} from '../../sync/testing/mockServer';
import { storeJob } from '../../sync/transcriptions/transcriptionsSlice';
import { EmptyScreen, renderScreens } from '../testing/renderScreens';
import { JobScreen } from './JobScreen';

jest.useFakeTimers();

async function openJob(fields) {
  const device = await startSignedInDevice();
  device.dispatch(storeJob(buildJob(fields)));
  return renderScreens({
    device,
    screens: { Job: JobScreen, Record: EmptyScreen, Sheet: EmptyScreen },
    routes: [{ name: 'Job', params: { jobId: 'job' } }],
  });
}

function finishJob(store, id) {
  act(() => {
    store.dispatch(storeJob(buildJob({ id, state: 'done', revision: 2 })));
  });
}

test('a failed song can be recorded again offline', async () => {
  mockServer({});
  const app = await openJob({ state: 'failed', error: 'no_notes' });
  await act(async () => fireEvent.press(screen.getByText('Record again')));
  expect(app.getRouteNames()).toEqual(['Record']);
});

test('a running job says when the phone is offline', async () => {
  const { store } = await openJob({ state: 'analysing' });
  act(() => {
    store.dispatch(changeStatus({ isOnline: false }));
  });
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});

test('the screen reader speaks the stage', async () => {
  await openJob({ state: 'queued' });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Waiting its turn…',
  );
});

test('tapping the notification of the open job opens its sheet once', async () => {
  const app = await openJob({ state: 'analysing' });
  app.pressNotice({ jobId: 'job', sheetId: 'sheet' });
  finishJob(app.store, 'job');
  expect(app.getRouteNames()).toEqual(['Sheet']);
});

test('another job that finishes meanwhile is announced', async () => {
  const { store } = await openJob({ state: 'analysing' });
  act(() => {
    store.dispatch(storeJob(buildJob({ id: 'other' })));
  });
  finishJob(store, 'other');
  expect(screen.getByText('“Sunday chorus” is ready')).toBeOnTheScreen();
});

test('the screen reader speaks a failure', async () => {
  await openJob({ state: 'failed', error: 'no_audio_track' });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('This video has no sound'),
  );
});

test.each([
  ['mic', /Hold the phone closer/],
  ['upload', /needs to be heard clearly/],
])(
  'a silent %s job gives the hint for its source',
  async (source, expectedHint) => {
    await openJob({ state: 'failed', error: 'no_notes', source });
    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  },
);
