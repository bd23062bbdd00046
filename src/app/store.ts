import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import {
  changePreferences,
  loadPreferences,
  preferencesSlice,
  savePreferences,
} from '../features/preferences/preferencesSlice';
import type { Services } from '../services/services';

const reducer = combineSlices(preferencesSlice);
type RootState = ReturnType<typeof reducer>;

/** Creates the store and restores what the first screen needs. */
export async function openStore(services: Services): Promise<Store<RootState>> {
  const listeners = createListenerMiddleware<RootState>();
  const store = configureStore({
    reducer,
    middleware: getDefault => getDefault().prepend(listeners.middleware),
  });
  store.dispatch(changePreferences(await loadPreferences(services.storage)));
  listeners.startListening({
    actionCreator: changePreferences,
    effect: (_, { getState }) =>
      savePreferences(services.storage, getState().preferences),
  });
  return store;
}
