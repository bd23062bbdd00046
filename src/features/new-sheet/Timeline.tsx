import { useState, type ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { formatDuration } from '../../i18n/formatDuration';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { centreRange, type ExcerptRange } from './excerptRange';

const TICK_COUNT = 31;
const DRAG_THRESHOLD = 6;

interface TimelineProps {
  durationSec: number;
  range: ExcerptRange;
  /** Called for every movement of the finger. */
  onDrag: (range: ExcerptRange) => void;
  onChange: (range: ExcerptRange) => void;
}

/** The whole file, with the excerpt as a window that a tap or a drag moves. */
export function Timeline({
  durationSec,
  range,
  onDrag,
  onChange,
}: TimelineProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const getRangeAt = (x: number): ExcerptRange =>
    centreRange(range, (x / width) * durationSec, durationSec);
  const getPercentage = (seconds: number): DimensionValue =>
    `${(100 * seconds) / durationSec}%`;
  const gesture = useCompetingGestures(
    usePanGesture({
      disableReanimated: true,
      activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      onUpdate: event => onDrag(getRangeAt(event.x)),
      onDeactivate: event => onChange(getRangeAt(event.x)),
    }),
    useTapGesture({
      disableReanimated: true,
      onActivate: event => onChange(getRangeAt(event.x)),
    }),
  );
  const windowPosition = {
    left: getPercentage(range.excerptStartSec),
    width: getPercentage(range.excerptEndSec - range.excerptStartSec),
  };
  return (
    <View aria-hidden style={styles.timeline}>
      <GestureDetector gesture={gesture}>
        <View
          testID="timeline"
          style={styles.track}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
        >
          {Array.from({ length: TICK_COUNT }, (_, index) => (
            <View
              key={index}
              style={[styles.tick, index % 5 === 0 && styles.longTick]}
            />
          ))}
          <View style={[styles.window, windowPosition]} />
        </View>
      </GestureDetector>
      <View style={styles.ends}>
        {[0, durationSec].map(seconds => (
          <Text
            key={seconds}
            variant="caption"
            color="textSecondary"
            maxFontScale={1.5}
          >
            {formatDuration(seconds)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  timeline: { gap: spacing.xs },
  track: {
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    borderRadius: radii.control,
    backgroundColor: colors.border,
  },
  tick: {
    width: 2,
    height: 10,
    borderRadius: 1,
    backgroundColor: colors.borderHighlight,
  },
  longTick: { height: 22 },
  window: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radii.control,
    borderWidth: 2,
    borderLeftWidth: 6,
    borderRightWidth: 6,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  ends: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: spacing.xs,
  },
}));
