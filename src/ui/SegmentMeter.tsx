import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from './theme';

interface SegmentMeterProps {
  filledCount: number;
  segmentCount: number;
}

/** Shows a small count out of its limit. It is decorative: state the numbers in text beside it. */
export function SegmentMeter({
  filledCount,
  segmentCount,
}: SegmentMeterProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < filledCount && styles.filled]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  meter: { flexDirection: 'row', gap: 3 },
  segment: {
    flex: 1,
    height: 14,
    borderRadius: 5,
    backgroundColor: colors.borderHighlight,
  },
  filled: { backgroundColor: colors.primary },
}));
