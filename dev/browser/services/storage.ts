import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Storage } from '../../../src/services/storage';

/** The library's browser build stores its entries in IndexedDB. */
export function createBrowserStorage(): Storage {
  return createAsyncStorage('dohray-preview');
}
