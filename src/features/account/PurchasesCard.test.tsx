import { act, fireEvent, screen } from '@testing-library/react-native';
import { storeAccount } from '../../sync/session/accountSlice';
import {
  buildAccount,
  mockServer,
  startSignedInDevice,
} from '../../sync/testing/mockServer';
import { verifyReceipt } from '../paywall/receiptDelivery';
import { renderScreens } from '../testing/renderScreens';
import { PurchasesCard } from './PurchasesCard';

jest.useFakeTimers();

const SONG_ADDED = 'One song added to your account';
const account = { ...buildAccount('ada'), songCredits: 1 };

async function verifyFromPaywall(songCredits) {
  mockServer({ 'POST /purchases': () => ({ ...account, songCredits }) });
  const device = await startSignedInDevice();
  device.dispatch(storeAccount(account));
  const { store } = await renderScreens({
    device,
    screens: { Account: () => <PurchasesCard account={account} /> },
    routes: [{ name: 'Account' }],
  });
  await act(async () => {
    fireEvent.press(screen.getByText('Buy one song'));
  });
  await act(() => store.dispatch(verifyReceipt({ storeTxId: 'transaction' })));
  // Redux Toolkit notifies subscribers of a response on the next frame.
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test('a bought song is confirmed', async () => {
  await verifyFromPaywall(2);
  expect(screen.getByText(SONG_ADDED)).toBeOnTheScreen();
});

test('a restore that adds no song confirms none', async () => {
  await verifyFromPaywall(1);
  expect(screen.queryByText(SONG_ADDED)).toBeNull();
});
