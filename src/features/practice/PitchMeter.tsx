import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { FIXED_BAR_FONT_SCALE, Text } from '../../ui/Text';
import { createThemedStyles, useTheme } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { IN_TUNE_CENTS, type PitchReading } from './pitchReading';

/** The track spans this many cents on each side of the target. */
const RANGE_CENTS = 100;
const NEEDLE_SIZE = 16;

/** The syllable being sung, and a needle that shows it flat (left) or sharp (right). */
export function PitchMeter({
  reading,
}: {
  reading: PitchReading | null;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const sungColor = reading?.verdict === 'inTune' ? 'success' : 'primary';
  const color = reading ? sungColor : 'textSecondary';
  const percent = 50 + 50 * clamp((reading?.cents ?? 0) / RANGE_CENTS, -1, 1);
  const needlePosition = useAnimatedStyle(() => ({
    left: withTiming(`${percent}%`, { duration: 90 }),
  }));
  return (
    <View accessible testID="pitch-meter" style={styles.meter}>
      <Text
        variant="display"
        color={color}
        maxFontScale={1}
        align="center"
        style={styles.syllable}
      >
        {reading?.syllable ?? '–'}
      </Text>
      <View style={styles.gauge}>
        <Text
          variant="label"
          color={color}
          maxFontScale={FIXED_BAR_FONT_SCALE}
          align="center"
          numberOfLines={1}
        >
          {reading
            ? t(`practice.singAlong.verdicts.${reading.verdict}`, {
                target: reading.target,
              })
            : t('practice.singAlong.listening')}
        </Text>
        <View style={styles.track}>
          <View style={styles.inTuneZone} />
          <Animated.View
            style={[
              styles.needle,
              { backgroundColor: colors[color] },
              needlePosition,
            ]}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  meter: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  syllable: { width: 72 },
  gauge: {
    flex: 1,
    gap: 10,
    paddingBottom: spacing.sm,
    paddingRight: spacing.margin,
  },
  track: {
    height: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.borderHighlight,
  },
  inTuneZone: {
    width: `${(100 * IN_TUNE_CENTS) / RANGE_CENTS}%`,
    height: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.success,
    opacity: 0.5,
  },
  needle: {
    position: 'absolute',
    width: NEEDLE_SIZE,
    height: NEEDLE_SIZE,
    marginLeft: -NEEDLE_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
