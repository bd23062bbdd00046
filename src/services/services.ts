import type { AudioService } from './audio';
import type { Billing } from './billing';
import type { Clipboard } from './clipboard';
import type { CrashReporter } from './crashReporter';
import type { DeepLinks } from './deepLinks';
import type { Files } from './files';
import type { Fonts } from './fonts';
import type { Haptics } from './haptics';
import type { KeepAwake } from './keepAwake';
import type { MediaPlayback } from './mediaPlayback';
import type { Microphone } from './microphone';
import type { Network } from './network';
import type { Notices } from './notices';
import type { Pdf } from './pdf';
import type { Pickers } from './pickers';
import type { Sharing } from './sharing';
import type { SocialSignIn } from './socialSignIn';
import type { Storage } from './storage';
import type { TokenStore } from './tokenStore';

/** The addresses that a build is configured with. */
export interface Settings {
  /** The server's base address, without a trailing slash. */
  apiUrl: string;
  termsUrl: string;
  privacyUrl: string;
}

/** Everything that an entry point hands to the app. */
export interface Services extends Settings {
  audio: AudioService;
  billing: Billing;
  /** `fetch` gzips a text body that has `Content-Encoding: gzip`. A browser's does not. */
  canCompressRequests?: boolean;
  clipboard: Clipboard;
  crashReporter: CrashReporter;
  deepLinks: DeepLinks;
  files: Files;
  fonts: Fonts;
  haptics: Haptics;
  keepAwake: KeepAwake;
  mediaPlayback: MediaPlayback;
  microphone: Microphone;
  network: Network;
  notices: Notices;
  pdf: Pdf;
  pickers: Pickers;
  sharing: Sharing;
  socialSignIn: SocialSignIn;
  storage: Storage;
  tokenStore: TokenStore;
}
