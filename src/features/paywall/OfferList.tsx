import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Product } from '../../services/billing';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { LegalLinks } from '../account/LegalLinks';
import { OfferCard } from './OfferCard';
import { findProduct, type Offer } from './offers';

interface OfferListProps {
  offers: Offer[];
  products: Product[];
  selectedOffer: Offer;
  onSelect: (offer: Offer) => void;
}

export function OfferList({
  offers,
  products,
  selectedOffer,
  onSelect,
}: OfferListProps): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useBreakpoints();
  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('paywall.offersLabel')}
        style={[styles.offers, isWide && styles.columns]}
      >
        {offers.map(offer => (
          <OfferCard
            key={offer}
            offer={offer}
            product={findProduct(products, offer)}
            isSelected={offer === selectedOffer}
            onSelect={() => onSelect(offer)}
          />
        ))}
      </View>
      <View>
        {findProduct(products, selectedOffer) && (
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontScale={1.6}
          >
            {t(`paywall.offers.${selectedOffer}.terms`)}
          </Text>
        )}
        <LegalLinks />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  offers: { gap: spacing.gap },
  columns: { flexDirection: 'row' },
});
