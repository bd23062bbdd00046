import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useServices } from '../services/ServicesContext';
import { ListRow, type ListRowProps } from './ListRow';
import { createThemedStyles } from './theme';
import { radii } from './tokens';

const THUMB_SIZE = 25;
const THUMB_TRAVEL = 20;

interface SwitchRowProps
  extends Pick<ListRowProps, 'title' | 'subtitle' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A setting whose whole row is the switch. */
export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 140 }) },
    ],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => {
        haptics.trigger('selection');
        onChange(!value);
      }}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 6,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.borderHighlight,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: 'white',
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.35)',
  },
}));
