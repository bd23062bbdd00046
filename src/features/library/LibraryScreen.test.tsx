import { act, screen } from '@testing-library/react-native';
import { buildSheet } from '../../music/testing/buildScore';
import { clearSession } from '../../sync/session/sessionActions';
import { createSheet } from '../../sync/sheets/sheetActions';
import { syncSheets } from '../../sync/sheets/syncSheets';
import {
  buildFailure,
  buildJob,
  buildPage,
  mockServer,
  startSignedInDevice,
} from '../../sync/testing/mockServer';
import { createDraft } from '../../sync/transcriptions/draftActions';
import {
  changeDraft,
  storeJob,
} from '../../sync/transcriptions/transcriptionsSlice';
import { EmptyScreen, renderScreens } from '../testing/renderScreens';
import { LibraryScreen } from './LibraryScreen';

jest.useFakeTimers();

const screens = { Library: LibraryScreen, Account: EmptyScreen };

test('signing out on another screen removes the rows at once', async () => {
  const device = await startSignedInDevice();
  device.dispatch(
    createSheet(buildSheet('C4*4', { title: 'Vesper' }), 'import'),
  );
  const routes = [{ name: 'Library' }, { name: 'Account' }];
  const { store } = await renderScreens({ device, screens, routes });
  const row = screen.getByText('Vesper', { includeHiddenElements: true });

  await act(() => store.dispatch(clearSession()));
  expect(row).not.toBeOnTheScreen();
});

test('a recording that the queue refused says so', async () => {
  const device = await startSignedInDevice();
  const id = device.dispatch(
    createDraft({ source: 'mic', title: 'Take', durationSec: 2 }),
  );
  device.dispatch(changeDraft({ id, refusal: 'weekly_quota_exhausted' }));
  await renderScreens({ device, screens, routes: [{ name: 'Library' }] });
  expect(screen.getByText(/Couldn’t be sent/)).toBeOnTheScreen();
});

test('an empty library with a running job says that a sheet is coming', async () => {
  const device = await startSignedInDevice();
  mockServer({ 'GET /sheets': () => buildPage() });
  await device.dispatch(syncSheets());
  device.dispatch(storeJob(buildJob({ state: 'analysing' })));
  await renderScreens({ device, screens, routes: [{ name: 'Library' }] });
  expect(screen.getByText('Your first sheet is on its way')).toBeOnTheScreen();
});

test('a sheet past the storage limit stays listed, with the reason', async () => {
  const device = await startSignedInDevice();
  device.dispatch(
    createSheet(buildSheet('C4*4', { title: 'Vesper' }), 'import'),
  );
  mockServer({
    'PUT /sheets': () => buildFailure('storage_limit_reached'),
    'GET /sheets': () => buildPage(),
  });
  await device.dispatch(syncSheets());
  await renderScreens({ device, screens, routes: [{ name: 'Library' }] });
  expect(screen.getByText('Vesper')).toBeOnTheScreen();
  expect(screen.getByText(/no room to back up more sheets/)).toBeOnTheScreen();
});
