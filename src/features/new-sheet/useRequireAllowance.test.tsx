import { act } from '@testing-library/react-native';
import { storeAccount } from '../../sync/session/accountSlice';
import {
  buildAccount,
  mockServer,
  startSignedInDevice,
} from '../../sync/testing/mockServer';
import { EmptyScreen, renderScreens } from '../testing/renderScreens';
import { useRequireAllowance } from './useRequireAllowance';

jest.useFakeTimers();

test('the paywall stays closed if the user leaves while the allowance is checked', async () => {
  const account = buildAccount('ada', { refusal: 'weekly_quota_exhausted' });
  const device = await startSignedInDevice();
  device.dispatch(storeAccount(account));
  mockServer({ 'GET /account': () => account });
  let requireAllowance;
  function PreviewScreen() {
    requireAllowance = useRequireAllowance();
    return null;
  }
  const app = await renderScreens({
    device,
    screens: { Tabs: EmptyScreen, Preview: PreviewScreen },
    routes: [{ name: 'Tabs' }, { name: 'Preview' }],
  });

  const result = requireAllowance({ source: 'mic', forChoir: false });
  app.goBack();
  await act(() => result);
  expect(app.store.getState().paywall.status).toBe('dismissed');
});
