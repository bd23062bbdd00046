import type { Services } from '../../src/services/services';
import { SAMPLE_PRIVACY_URL, SAMPLE_TERMS_URL } from '../sampleUrls';
import { createBrowserAudio } from './services/audio';
import { createBrowserBilling } from './services/billing';
import { createBrowserCrashReporter } from './services/crashReporter';
import { createBrowserDeepLinks } from './services/deepLinks';
import { createBrowserFiles } from './services/files';
import { createBrowserFonts } from './services/fonts';
import { createBrowserHaptics } from './services/haptics';
import { createBrowserKeepAwake } from './services/keepAwake';
import { createBrowserMediaPlayback } from './services/mediaPlayback';
import { createBrowserMicrophone } from './services/microphone';
import { createBrowserNetwork } from './services/network';
import { createBrowserNotices } from './services/notices';
import { createBrowserPdf } from './services/pdf';
import { createBrowserPickers } from './services/pickers';
import { createBrowserSharing } from './services/sharing';
import { createBrowserSocialSignIn } from './services/socialSignIn';
import { createBrowserStorage } from './services/storage';
import { createBrowserTokenStore } from './services/tokenStore';

export function createBrowserServices(apiUrl: string): Services {
  return {
    apiUrl,
    termsUrl: SAMPLE_TERMS_URL,
    privacyUrl: SAMPLE_PRIVACY_URL,
    audio: createBrowserAudio(),
    billing: createBrowserBilling(),
    clipboard: navigator.clipboard,
    crashReporter: createBrowserCrashReporter(),
    deepLinks: createBrowserDeepLinks(),
    files: createBrowserFiles(),
    fonts: createBrowserFonts(),
    haptics: createBrowserHaptics(),
    keepAwake: createBrowserKeepAwake(),
    mediaPlayback: createBrowserMediaPlayback(),
    microphone: createBrowserMicrophone(),
    network: createBrowserNetwork(),
    notices: createBrowserNotices(),
    pdf: createBrowserPdf(),
    pickers: createBrowserPickers(),
    sharing: createBrowserSharing(),
    socialSignIn: createBrowserSocialSignIn(apiUrl),
    storage: createBrowserStorage(),
    tokenStore: createBrowserTokenStore(),
  };
}
