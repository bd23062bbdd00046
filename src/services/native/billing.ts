import type { Billing } from '../billing';

/** The app links no billing library, so the store is always unavailable. See docs/plans.md. */
export function createNativeBilling(): Billing {
  return {
    products: async () => [],
    purchase: async () => ({ status: 'unavailable' }),
    restore: async () => null,
    entitlements: async () => [],
  };
}
