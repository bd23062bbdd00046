import type { Services } from '../services';
import { createNativeClipboard } from './clipboard';
import { createNativeHaptics } from './haptics';
import { createNativeStorage } from './storage';

export interface NativeSettings {
  apiUrl: string;
  /** Crash reports are off without it. */
  sentryDsn?: string;
}

export function createNativeServices({ apiUrl }: NativeSettings): Services {
  return {
    apiUrl,
    clipboard: createNativeClipboard(),
    haptics: createNativeHaptics(),
    storage: createNativeStorage(),
  };
}
