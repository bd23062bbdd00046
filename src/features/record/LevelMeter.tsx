import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { getLevelRating } from './levels';
import { LEVELS_PER_SEC } from './take';

/** The rating looks back two seconds. */
const RATING_LEVEL_COUNT = 2 * LEVELS_PER_SEC;
const RATING_COLORS = {
  quiet: 'primary',
  good: 'success',
  loud: 'danger',
} as const;

/** Shows no rating while `levels` is empty. */
export function LevelMeter({ levels }: { levels: number[] }): ReactElement {
  const { t } = useTranslation();
  const rating = getLevelRating(levels.slice(-RATING_LEVEL_COUNT));
  const color = RATING_COLORS[rating];
  return (
    <Card style={styles.meter}>
      <View style={styles.labels}>
        <Text variant="label" size={15}>
          {t('record.level')}
        </Text>
        {levels.length > 0 && (
          <Text variant="label" color={color}>
            {t(`record.ratings.${rating}`)}
          </Text>
        )}
      </View>
      <ProgressBar
        height={10}
        color={color}
        fraction={levels[levels.length - 1] ?? 0}
        label={t('record.level')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.sm, padding: spacing.margin },
  labels: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
