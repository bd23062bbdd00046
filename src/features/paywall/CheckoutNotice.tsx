import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';
import type { IconComponent } from '../../ui/Icon';
import type { CheckoutOutcome } from './useCheckout';

const ICONS: Partial<Record<CheckoutOutcome, IconComponent>> = {
  pending: Hourglass,
  unavailable: Store,
  undelivered: CircleCheck,
};

/** Says why a purchase or a restore has not taken effect. */
export function CheckoutNotice({
  outcome,
}: {
  outcome?: CheckoutOutcome;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!outcome || outcome === 'delivered') {
    return null;
  }
  return (
    <Banner
      isAnnounced
      isError={outcome === 'refused' || outcome === 'timedOut'}
      icon={ICONS[outcome]}
      title={t(`paywall.outcomes.${outcome}.title`)}
      message={t(`paywall.outcomes.${outcome}.message`)}
    />
  );
}
