import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import type { Account } from '../../api/endpoints.generated';
import type { Product } from '../../services/billing';
import { useSession } from '../../sync/session/useSession';
import { Banner } from '../../ui/Banner';
import { BottomSheet } from '../../ui/BottomSheet';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useBreakpoints } from '../../ui/useBreakpoints';
import type { DialogProps } from '../sheet/useDialogs';
import { CheckoutButtons, type Availability } from './CheckoutButtons';
import { CheckoutNotice } from './CheckoutNotice';
import { OfferCard } from './OfferCard';
import {
  listOffers,
  PRODUCT_IDS,
  type Offer,
  type PaywallReason,
} from './offers';
import { dismissPaywall, paywallSlice } from './paywallSlice';
import { useCheckout } from './useCheckout';
import { useProducts } from './useProducts';

interface ReasonProps {
  reason: PaywallReason;
  account: Account;
}

const CHOIR_ALLOWANCES = {
  quota: 'choirRecording',
  link: 'choirLink',
  harmony: 'choirHarmonise',
} as const;

/** Tells a member when their choir's plan would cover the action. */
function ChoirHint({ reason, account }: ReasonProps): ReactElement | null {
  const { t } = useTranslation();
  if (reason !== 'quota' && reason !== 'link' && reason !== 'harmony') {
    return null;
  }
  const { chargedFrom } = account.allowances[CHOIR_ALLOWANCES[reason]];
  return chargedFrom === 'choir' ? (
    <Banner
      icon={UsersRound}
      message={t(`paywall.reasons.${reason}.choirHint`)}
    />
  ) : null;
}

function OffersSheet({
  reason,
  account,
  isVisible,
  onClose,
}: ReasonProps & DialogProps): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useBreakpoints();
  const offers = listOffers(reason, account);
  const [selectedOffer, setSelectedOffer] = useState(offers[0]);
  const { products, loadProducts } = useProducts();
  const checkout = useCheckout(account.id, offers);

  function findProduct(offer: Offer): Product | undefined {
    return products?.find(product => product.id === PRODUCT_IDS[offer]);
  }

  function getAvailability(): Availability {
    if (!products) {
      return 'loading';
    }
    return findProduct(selectedOffer) ? 'available' : 'unavailable';
  }

  const availability = getAvailability();
  const storeOutcome =
    availability === 'unavailable' ? availability : undefined;
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(`paywall.reasons.${reason}.title`)}
      message={t(`paywall.reasons.${reason}.message`)}
      onClose={onClose}
      footer={
        <>
          {checkout.errorMessage ? (
            <Banner isError message={checkout.errorMessage} />
          ) : (
            <CheckoutNotice outcome={checkout.outcome ?? storeOutcome} />
          )}
          <CheckoutButtons
            checkout={checkout}
            offer={selectedOffer}
            availability={availability}
            onReload={loadProducts}
            onClose={onClose}
          />
        </>
      }
    >
      <ChoirHint reason={reason} account={account} />
      <View
        role="radiogroup"
        aria-label={t('paywall.offersLabel')}
        style={[styles.offers, isWide && styles.offerColumns]}
      >
        {offers.map(offer => (
          <OfferCard
            key={offer}
            offer={offer}
            product={findProduct(offer)}
            isSelected={offer === selectedOffer}
            onSelect={() => setSelectedOffer(offer)}
          />
        ))}
      </View>
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        maxFontScale={1.6}
      >
        {t(selectedOffer === 'song' ? 'paywall.songTerms' : 'paywall.terms')}
      </Text>
    </BottomSheet>
  );
}

/** The app's one paywall, which `usePaywall` opens. Each opening starts with fresh state. */
export function PaywallSheet(): ReactElement | null {
  const dispatch = useDispatch();
  const { account } = useSession();
  const { status, reason, openingNumber } = useSelector(
    paywallSlice.selectSlice,
  );
  if (!account || openingNumber === 0) {
    return null;
  }
  return (
    <OffersSheet
      key={openingNumber}
      reason={reason}
      account={account}
      isVisible={status === 'open'}
      onClose={() => dispatch(dismissPaywall())}
    />
  );
}

const styles = StyleSheet.create({
  offers: { gap: spacing.gap },
  offerColumns: { flexDirection: 'row' },
});
