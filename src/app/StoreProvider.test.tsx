import { configureStore } from '@reduxjs/toolkit';
import { act, render } from '@testing-library/react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { openStore } from './store';
import { StoreProvider } from './StoreProvider';
import { ServicesContext } from '../services/ServicesContext';

jest.mock('./store', () => ({ openStore: jest.fn() }));

async function mountAndUnmount(services) {
  const { unmount } = render(
    <ServicesContext value={services}>
      <ErrorBoundary fallback={null}>
        <StoreProvider />
      </ErrorBoundary>
    </ServicesContext>,
  );
  await act(async () => {});
  unmount();
}

beforeEach(() => {
  openStore.mockReset().mockResolvedValue(configureStore({ reducer: () => 0 }));
});

test('a remounted app keeps its store', async () => {
  const services = {};
  await mountAndUnmount(services);
  await mountAndUnmount(services);
  expect(openStore).toHaveBeenCalledTimes(1);
});

test('a store that failed to open is opened again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  openStore.mockRejectedValueOnce(new Error('Storage is unavailable'));
  const services = {};
  await mountAndUnmount(services);
  await mountAndUnmount(services);
  expect(openStore).toHaveBeenCalledTimes(2);
});
