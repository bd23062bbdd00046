import type { Services } from '../../src/services/services';
import { createBrowserAudio } from './services/audio';
import { createBrowserFiles } from './services/files';
import { createBrowserHaptics } from './services/haptics';
import { createBrowserMicrophone } from './services/microphone';
import { createBrowserNetwork } from './services/network';
import { createBrowserPickers } from './services/pickers';
import { createBrowserSharing } from './services/sharing';
import { createBrowserStorage } from './services/storage';
import { createBrowserTokenStore } from './services/tokenStore';

export function createBrowserServices(apiUrl: string): Services {
  return {
    apiUrl,
    audio: createBrowserAudio(),
    clipboard: navigator.clipboard,
    files: createBrowserFiles(),
    haptics: createBrowserHaptics(),
    microphone: createBrowserMicrophone(),
    network: createBrowserNetwork(),
    pickers: createBrowserPickers(),
    sharing: createBrowserSharing(),
    storage: createBrowserStorage(),
    tokenStore: createBrowserTokenStore(),
  };
}
