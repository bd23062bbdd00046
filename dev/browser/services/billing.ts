import type { Billing } from '../../../src/services/billing';
import { createFakeBilling, type FakeBilling } from '../../fakeBilling';

declare global {
  /** Controls the store from the browser's console and from end-to-end tests. */
  var fakeBilling: FakeBilling;
}

export function createBrowserBilling(): Billing {
  globalThis.fakeBilling = createFakeBilling();
  return globalThis.fakeBilling;
}
