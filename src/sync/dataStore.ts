import {
  configureStore,
  createListenerMiddleware,
  type Reducer,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { credentialsSlice, type Credentials } from '../api/credentialsSlice';
import { api } from '../api/endpoints.generated';
import type { Files } from '../services/files';
import type { Storage } from '../services/storage';
import type { TokenStore } from '../services/tokenStore';
import type { Library } from './library';
import { accountSlice } from './session/accountSlice';
import { restoreSession } from './session/sessionActions';
import { sheetsSlice } from './sheets/sheetsSlice';
import { statusSlice, type Status } from './statusSlice';
import { LibraryStorage } from './storage/libraryStorage';
import { startPersistence } from './storage/persistence';
import { transcriptionsSlice } from './transcriptions/transcriptionsSlice';

export interface DataServices {
  apiUrl: string;
  files: Files;
  storage: Storage;
  tokenStore: TokenStore;
}

/** The third argument of every thunk. */
export interface DataContext extends DataServices {
  libraryStorage: LibraryStorage;
  sheetSyncMutex: Mutex;
  uploadMutex: Mutex;
}

export interface DataState extends Library {
  api: ReturnType<typeof api.reducer>;
  credentials: Credentials;
  status: Status;
}

export type AppDispatch = ThunkDispatch<DataState, DataContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  DataState,
  DataContext,
  UnknownAction
>;
export type DataStore<State = DataState> = {
  dispatch: ThunkDispatch<State, DataContext, UnknownAction>;
} & Store<State>;

export const dataReducers = {
  account: accountSlice.reducer,
  api: api.reducer,
  credentials: credentialsSlice.reducer,
  sheets: sheetsSlice.reducer,
  status: statusSlice.reducer,
  transcriptions: transcriptionsSlice.reducer,
};

/** Creates a store that holds the device's library and stores every change to it. */
export async function openDataStore<State extends DataState>(
  reducer: Reducer<State>,
  services: DataServices,
): Promise<DataStore<State>> {
  const context: DataContext = {
    ...services,
    libraryStorage: new LibraryStorage(services.storage),
    sheetSyncMutex: new Mutex(),
    uploadMutex: new Mutex(),
  };
  const store: DataStore<State> = configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both development checks would visit every note on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware({ extra: context }).middleware)
        .concat(api.middleware),
  });
  await store.dispatch(restoreSession());
  store.dispatch(startPersistence());
  return store;
}
