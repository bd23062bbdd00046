import type { Services } from '../../src/services/services';
import { createBrowserHaptics } from './services/haptics';
import { createBrowserStorage } from './services/storage';

export function createBrowserServices(apiUrl: string): Services {
  return {
    apiUrl,
    clipboard: navigator.clipboard,
    haptics: createBrowserHaptics(),
    storage: createBrowserStorage(),
  };
}
