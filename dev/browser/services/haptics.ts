import type { Haptics } from '../../../src/services/haptics';

/** A desktop browser has no vibration motor. */
export function createBrowserHaptics(): Haptics {
  return { trigger: () => {} };
}
