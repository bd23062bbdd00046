import { useNavigation } from '@react-navigation/native';
import type { Refusal } from '../../api/endpoints.generated';
import { refreshAccount } from '../../sync/session/sessionActions';
import { selectIsOnline } from '../../sync/statusSlice';
import { useAppStore } from '../../sync/storeHooks';
import { getAllowance, type JobKind } from '../../sync/transcriptions/draft';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import type { PaywallReason } from '../paywall/offers';
import { usePaywall } from '../paywall/usePaywall';

const PAYWALL_REASONS: Partial<Record<Refusal, PaywallReason>> = {
  weekly_quota_exhausted: 'quota',
  fair_use_reached: 'fairUse',
  link_requires_plan: 'link',
};

/**
 * Returns a function that takes the user through sign-in and the paywall, as
 * far as a job needs them, and resolves whether to go on. The queue checks the
 * allowance again before it uploads, and reports the refusals that no purchase lifts.
 */
export function useRequireAllowance(): (kind: JobKind) => Promise<boolean> {
  const navigation = useNavigation();
  const store = useAppStore();
  const requireSignIn = useRequireSignIn();
  const openPaywall = usePaywall();

  function getPaywallReason(kind: JobKind): PaywallReason | undefined {
    const { account } = store.getState();
    const refusal = account && getAllowance(account, kind).refusal;
    return refusal ? PAYWALL_REASONS[refusal] : undefined;
  }

  return async kind => {
    if (!(await requireSignIn())) {
      return false;
    }
    if (!getPaywallReason(kind) || !selectIsOnline(store.getState())) {
      return true;
    }
    // The stored account may date from before Monday's reset.
    await Promise.allSettled([store.dispatch(refreshAccount())]);
    if (!navigation.isFocused()) {
      return false;
    }
    const reason = getPaywallReason(kind);
    return reason ? openPaywall(reason) : true;
  };
}
