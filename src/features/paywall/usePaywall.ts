import { useStore } from 'react-redux';
import type { PaywallReason } from './offers';
import { showPaywall, type PaywallState } from './paywallSlice';

/** Returns a function that opens the paywall and resolves, when it closes, whether the user bought. */
export function usePaywall(): (reason: PaywallReason) => Promise<boolean> {
  const store = useStore<{ paywall: PaywallState }>();
  return reason =>
    new Promise(resolve => {
      store.dispatch(showPaywall(reason));
      const unsubscribe = store.subscribe(() => {
        const { status } = store.getState().paywall;
        if (status !== 'open') {
          unsubscribe();
          resolve(status === 'purchased');
        }
      });
    });
}
