import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { Card } from '../../ui/Card';
import { ColorDot } from '../../ui/ColorDot';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { PART_COLORS, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { getPracticeGain } from './practiceRules';
import type { Practice } from './usePractice';

/** Chooses the singer's part, and shows how loud each part plays. */
export function PartMixer({ practice }: { practice: Practice }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  return (
    <Card
      role="radiogroup"
      aria-label={t('practice.myPart')}
      isPadded={false}
      style={styles.card}
    >
      {practice.score.parts.map(({ name }) => {
        const isChosen = name === practice.partName;
        const gain = getPracticeGain(name, practice.partName);
        const label = t(`common.partName.${name}`);
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={isChosen}
            onPress={() => {
              haptics.trigger('selection');
              practice.choosePart(name);
            }}
            style={[styles.row, isChosen && styles.chosenRow]}
          >
            <ColorDot color={PART_COLORS[name]} />
            <Text
              variant="bodyStrong"
              size={15}
              maxFontScale={1.4}
              style={styles.name}
            >
              {label}
            </Text>
            <View aria-hidden style={styles.level}>
              <ProgressBar
                fraction={gain}
                label={label}
                color={PART_COLORS[name]}
              />
            </View>
            <Text
              variant="caption"
              color="textSecondary"
              align="right"
              maxFontScale={1.3}
              style={styles.percent}
            >
              {t('practice.volume', { percent: gain * 100 })}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { padding: 5 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gap,
    borderRadius: radii.button - 1,
  },
  chosenRow: { backgroundColor: colors.primaryTint },
  name: { width: 94, marginLeft: spacing.gap },
  level: { flex: 1 },
  percent: { width: 52 },
}));
