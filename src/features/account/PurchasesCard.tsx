import CreditCard from 'lucide-react-native/icons/credit-card';
import Music from 'lucide-react-native/icons/music';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform } from 'react-native';
import { useDispatch } from 'react-redux';
import type { Account } from '../../api/endpoints.generated';
import { getErrorCode } from '../../api/errors';
import { useServices } from '../../services/ServicesContext';
import { useAppStore } from '../../sync/storeHooks';
import { Card, Divider } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useTheme } from '../../ui/theme';
import { useShowToast } from '../../ui/Toast';
import { useOpenUrl } from '../../ui/useOpenUrl';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import { hasSubscription } from '../paywall/offers';
import { restorePurchases } from '../paywall/purchaseActions';
import type { PurchaseDispatch } from '../paywall/receiptDelivery';
import { usePaywall } from '../paywall/usePaywall';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

function RestoreRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { billing } = useServices();
  const dispatch = useDispatch<PurchaseDispatch>();
  const showToast = useShowToast();
  const requireSignIn = useRequireSignIn();
  const [isRestoring, setIsRestoring] = useState(false);

  async function startRestore(): Promise<void> {
    if (isRestoring || !(await requireSignIn())) {
      return;
    }
    setIsRestoring(true);
    const message = await dispatch(restorePurchases(billing)).then(
      outcome => t(`paywall.outcomes.${outcome}.title`),
      error => t(`errors.${getErrorCode(error)}`),
    );
    setIsRestoring(false);
    showToast({ message });
  }

  return (
    <ListRow
      aria-busy={isRestoring}
      leading={<Icon icon={RotateCcw} color="primary" />}
      title={t('paywall.restore')}
      trailing={
        isRestoring && <ActivityIndicator aria-hidden color={colors.primary} />
      }
      onPress={startRestore}
    />
  );
}

export function PurchasesCard({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const requireSignIn = useRequireSignIn();
  const openPaywall = usePaywall();
  const openUrl = useOpenUrl();
  const store = useAppStore();
  const getSongCredits = (): number =>
    store.getState().account?.songCredits ?? 0;

  async function buySong(): Promise<void> {
    if (!(await requireSignIn())) {
      return;
    }
    const previousCredits = getSongCredits();
    await openPaywall('song');
    // A restore also closes the paywall, and may add nothing.
    if (getSongCredits() > previousCredits) {
      showToast({ message: t('account.purchases.songAdded') });
    }
  }

  return (
    <Card isPadded={false}>
      <ListRow
        hasChevron
        leading={<Icon icon={Music} color="primary" />}
        title={t('paywall.offers.song.action')}
        subtitle={t('account.purchases.credits', {
          count: account.songCredits,
        })}
        onPress={buySong}
      />
      <Divider />
      <RestoreRow />
      {hasSubscription(account) && (
        <>
          <Divider />
          <ListRow
            hasChevron
            role="link"
            leading={<Icon icon={CreditCard} color="primary" />}
            title={t('account.purchases.manage')}
            subtitle={t('account.purchases.manageMessage')}
            onPress={() => openUrl(SUBSCRIPTIONS_URL)}
          />
        </>
      )}
    </Card>
  );
}
