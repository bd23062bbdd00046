import { addListener, combineReducers, type Store } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { editHistorySlice } from '../features/editor/editHistorySlice';
import { paywallSlice } from '../features/paywall/paywallSlice';
import { startReceiptDelivery } from '../features/paywall/receiptDelivery';
import { receiptsSlice } from '../features/paywall/receiptsSlice';
import {
  changePreferences,
  loadPreferences,
  preferencesSlice,
  savePreferences,
} from '../features/preferences/preferencesSlice';
import type { Services } from '../services/services';
import { startBackgroundSync } from '../sync/backgroundSync';
import { dataReducers, openDataStore } from '../sync/dataStore';
import { changeStatus } from '../sync/statusSlice';

export const rootReducer = combineReducers({
  ...dataReducers,
  editHistory: editHistorySlice.reducer,
  paywall: paywallSlice.reducer,
  preferences: preferencesSlice.reducer,
  receipts: receiptsSlice.reducer,
});

type RootState = ReturnType<typeof rootReducer>;

/** Creates the store, restores what the first screen needs and starts syncing. */
export async function openStore(services: Services): Promise<Store<RootState>> {
  const [store, preferences] = await Promise.all([
    openDataStore<RootState>(rootReducer, services),
    loadPreferences(services.storage),
  ]);
  await store.dispatch(startReceiptDelivery(services.billing));
  store.dispatch(changePreferences(preferences));
  store.dispatch(
    addListener({
      actionCreator: changePreferences,
      effect: () =>
        savePreferences(services.storage, store.getState().preferences),
    }),
  );

  services.network.watchConnectivity(isOnline =>
    store.dispatch(changeStatus({ isOnline })),
  );
  AppState.addEventListener('change', appState =>
    store.dispatch(changeStatus({ isForeground: appState !== 'background' })),
  );
  store.dispatch(startBackgroundSync());
  return store;
}
