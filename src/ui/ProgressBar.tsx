import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles, useTheme } from './theme';
import { radii, type ColorName } from './tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({
  fraction,
  label,
  color = 'primary',
  height = 6,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = clamp(fraction, 0, 1) * 100;
  const fillWidth = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: 160 }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { height }]}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: colors[color] }, fillWidth]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.borderHighlight,
  },
  fill: { height: '100%', borderRadius: radii.pill },
}));
