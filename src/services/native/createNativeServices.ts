import { Platform } from 'react-native';
import type { Services, Settings } from '../services';
import { createNativeAudio } from './audio';
import { createNativeBilling } from './billing';
import { createNativeClipboard } from './clipboard';
import { createNativeCrashReporter } from './crashReporter';
import { createNativeDeepLinks } from './deepLinks';
import { createNativeFiles } from './files';
import { createNativeFonts } from './fonts';
import { createNativeHaptics } from './haptics';
import { createNativeKeepAwake } from './keepAwake';
import { createNativeMediaPlayback } from './mediaPlayback';
import { createNativeMicrophone } from './microphone';
import { createNativeNetwork } from './network';
import { createNativeNotices } from './notices';
import { createNativePdf } from './pdf';
import { createNativePickers } from './pickers';
import { createNativeSharing } from './sharing';
import { createNativeSocialSignIn } from './socialSignIn';
import { createNativeStorage } from './storage';
import { createNativeTokenStore } from './tokenStore';

interface NativeSettings extends Settings {
  /** Crash reports are off without it. */
  sentryDsn?: string;
}

export function createNativeServices({
  sentryDsn,
  ...settings
}: NativeSettings): Services {
  return {
    ...settings,
    audio: createNativeAudio(),
    billing: createNativeBilling(),
    // The iOS module looks for the header by a capitalised name, which fetch lower-cases.
    canCompressRequests: Platform.OS === 'android',
    clipboard: createNativeClipboard(),
    crashReporter: createNativeCrashReporter(sentryDsn),
    deepLinks: createNativeDeepLinks(),
    files: createNativeFiles(),
    fonts: createNativeFonts(),
    haptics: createNativeHaptics(),
    keepAwake: createNativeKeepAwake(),
    mediaPlayback: createNativeMediaPlayback(),
    microphone: createNativeMicrophone(),
    network: createNativeNetwork(),
    notices: createNativeNotices(),
    pdf: createNativePdf(),
    pickers: createNativePickers(),
    sharing: createNativeSharing(),
    socialSignIn: createNativeSocialSignIn(settings.apiUrl),
    storage: createNativeStorage(),
    tokenStore: createNativeTokenStore(),
  };
}
