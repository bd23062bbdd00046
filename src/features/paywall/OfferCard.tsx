import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Product } from '../../services/billing';
import { useServices } from '../../services/ServicesContext';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { BenefitList } from './BenefitList';
import type { Offer } from './offers';

interface OfferCardProps {
  offer: Offer;
  /** Absent until the store has stated a price. */
  product?: Product;
  isSelected: boolean;
  onSelect: () => void;
}

export function OfferCard({
  offer,
  product,
  isSelected,
  onSelect,
}: OfferCardProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { isNarrow, isShort, isWide } = useBreakpoints();
  // On a small screen, the list would push the other offers out of view.
  const showsBenefits = !isNarrow && !isShort && (isSelected || isWide);
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      style={[styles.card, isWide && styles.column]}
      onPress={() => {
        haptics.trigger('selection');
        onSelect();
      }}
    >
      <View style={styles.heading}>
        <Text variant="heading" size={20} maxFontScale={1.4}>
          {t(`paywall.offers.${offer}.name`)}
        </Text>
        {product && (
          <Text variant="title" size={15} maxFontScale={1.5}>
            {t(`paywall.prices.${product.period ?? 'once'}`, {
              price: product.price,
            })}
          </Text>
        )}
      </View>
      {showsBenefits ? (
        <BenefitList
          benefits={t(`paywall.offers.${offer}.benefits`, {
            returnObjects: true,
          })}
        />
      ) : (
        <Text variant="caption" color="textSecondary" maxFontScale={1.6}>
          {t(`paywall.offers.${offer}.summary`)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: spacing.margin },
  column: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
  },
});
