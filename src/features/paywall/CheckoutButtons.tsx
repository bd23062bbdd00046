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
  const { isWaiting, step } = checkout;
  if (isWaiting) {
    return (
      <ButtonPair
        main={{
          label: t('paywall.checkAgain'),
          isBusy: step === 'check',
          onPress: checkout.checkPayment,
        }}
        alternative={{ label: t('paywall.comeBackLater'), onPress: onClose }}
      />
    );
  }
  return (
    <ButtonPair
      main={
        availability === 'unavailable'
          ? { label: t('common.retry'), onPress: onReload }
          : {
              label: t(`paywall.offers.${offer}.action`),
              isBusy: availability === 'loading' || step === 'buy',
              onPress: () => checkout.buyOffer(offer),
            }
      }
      alternative={{
        label: t('paywall.restore'),
        isBusy: step === 'restore',
        onPress: checkout.restorePurchases,
      }}
    />
  );
}
