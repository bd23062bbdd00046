import { combineReducers } from '@reduxjs/toolkit';
import { createMemoryFiles } from '../../services/testing/memoryFiles';
import { createMemoryStorage } from '../../services/testing/memoryStorage';
import type { TokenStore } from '../../services/tokenStore';
import {
  dataReducers,
  openDataStore,
  type DataServices,
  type DataStore,
} from '../dataStore';

export interface TestDevice
  extends DataServices,
    Pick<DataStore, 'dispatch' | 'getState'> {
  files: ReturnType<typeof createMemoryFiles>;
  storage: ReturnType<typeof createMemoryStorage>;
}

function createMemoryTokenStore(initialToken: string | null): TokenStore {
  let storedToken = initialToken;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async clearToken() {
      storedToken = null;
    },
  };
}

/**
 * Starts the app's data layer on in-memory services. It syncs only when a test
 * dispatches a sync thunk. With `killedDevice`, it starts from a copy of what
 * that device has stored.
 */
export async function startDevice(
  apiUrl: string,
  killedDevice?: TestDevice,
): Promise<TestDevice> {
  const services = {
    apiUrl,
    files: createMemoryFiles(killedDevice?.files.contents),
    storage: createMemoryStorage(killedDevice?.storage.values),
    tokenStore: createMemoryTokenStore(
      (await killedDevice?.tokenStore.getToken()) ?? null,
    ),
  };
  const { dispatch, getState } = await openDataStore(
    combineReducers(dataReducers),
    services,
  );
  return { ...services, dispatch, getState };
}

export function restartDevice(device: TestDevice): Promise<TestDevice> {
  return startDevice(device.apiUrl, device);
}
