import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import type { Account } from '../../api/endpoints.generated';
import type { Product } from '../../services/billing';
import { useSession } from '../../sync/session/useSession';
import { Banner } from '../../ui/Banner';
import { BottomSheet } from '../../ui/BottomSheet';
import { useChangeAnnouncement } from '../../ui/useAnnouncement';
import type { DialogProps } from '../../ui/useDialogs';
import { CheckoutButtons, type Availability } from './CheckoutButtons';
import { CheckoutNotice } from './CheckoutNotice';
import { OfferList } from './OfferList';
import {
  findProduct,
  listOffers,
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

function getAvailability(
  products: Product[] | undefined,
  offer: Offer,
): Availability {
  if (!products) {
    return 'loading';
  }
  return findProduct(products, offer) ? 'available' : 'unavailable';
}

function OffersSheet({
  reason,
  account,
  isVisible,
  onClose,
}: ReasonProps & DialogProps): ReactElement {
  const { t } = useTranslation();
  // With large text, an unbounded notice would push the buttons off the screen.
  const maxHeight = useWindowDimensions().height / 3;
  const offers = listOffers(reason, account);
  const [selectedOffer, setSelectedOffer] = useState(offers[0]);
  const { products, loadProducts } = useProducts();
  const checkout = useCheckout(account.id, offers);
  const availability = getAvailability(products, selectedOffer);
  const storeOutcome =
    availability === 'unavailable' ? availability : undefined;
  const { unsettledOutcome, errorMessage } = checkout;
  // Once the user has paid, the state of the payment replaces the offer.
  const textKey = unsettledOutcome
    ? (`paywall.outcomes.${unsettledOutcome}` as const)
    : (`paywall.reasons.${reason}` as const);
  const outcome = unsettledOutcome
    ? undefined
    : checkout.outcome ?? storeOutcome;
  const title = t(`${textKey}.title`);
  useChangeAnnouncement(title);
  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      message={t(`${textKey}.message`)}
      onClose={onClose}
      footer={
        <>
          {(errorMessage ?? outcome) !== undefined && (
            <ScrollView style={{ maxHeight }}>
              {errorMessage ? (
                <Banner isError message={errorMessage} />
              ) : (
                <CheckoutNotice outcome={outcome} />
              )}
            </ScrollView>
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
      {!unsettledOutcome && (
        <>
          <ChoirHint reason={reason} account={account} />
          <OfferList
            offers={offers}
            products={products ?? []}
            selectedOffer={selectedOffer}
            onSelect={setSelectedOffer}
          />
        </>
      )}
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
