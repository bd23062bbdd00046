import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonPair } from '../../ui/ButtonPair';
import type { Offer } from './offers';
import type { Checkout } from './useCheckout';

export type Availability = 'loading' | 'available' | 'unavailable';

interface CheckoutButtonsProps {
  checkout: Checkout;
  offer: Offer;
  availability: Availability;
  onReload: () => void;
  onClose: () => void;
}

export function CheckoutButtons({
  checkout,
  offer,
  availability,
  onReload,
  onClose,
}: CheckoutButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { unsettledOutcome, step } = checkout;
  const closeButton = { label: t('paywall.comeBackLater'), onPress: onClose };
  if (unsettledOutcome) {
    return (
      <ButtonPair
        main={{
          label: t('paywall.checkAgain'),
          isBusy: step === 'check',
          onPress: checkout.checkPayment,
        }}
        alternative={closeButton}
      />
    );
  }
  if (availability === 'unavailable') {
    return (
      <ButtonPair
        main={{ label: t('common.retry'), onPress: onReload }}
        alternative={closeButton}
      />
    );
  }
  return (
    <ButtonPair
      main={{
        label: t(`paywall.offers.${offer}.action`),
        isBusy: availability === 'loading' || step === 'buy',
        onPress: () => checkout.buyOffer(offer),
      }}
      alternative={{
        label: t('paywall.restore'),
        isBusy: step === 'restore',
        onPress: checkout.restorePurchases,
      }}
    />
  );
}
