import type { Clipboard } from './clipboard';
import type { Haptics } from './haptics';
import type { Storage } from './storage';

/** Everything that an entry point hands to the app. */
export interface Services {
  /** The server's base address, without a trailing slash. */
  apiUrl: string;
  clipboard: Clipboard;
  haptics: Haptics;
  storage: Storage;
}
