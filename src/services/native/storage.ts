import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Storage } from '../storage';

export function createNativeStorage(): Storage {
  return createAsyncStorage('dohray');
}
