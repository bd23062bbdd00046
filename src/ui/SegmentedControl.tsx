import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { Card } from './Card';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  return (
    <Card
      role="radiogroup"
      aria-label={label}
      isPadded={false}
      style={styles.track}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              haptics.trigger('selection');
              onChange(option.value);
            }}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="label"
                maxFontScale={1.5}
                align="center"
                color={isSelected ? 'primary' : 'textSecondary'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { flexDirection: 'row', borderRadius: radii.control },
  segment: { flex: 1, padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control - 3,
  },
  selectedThumb: { backgroundColor: colors.primaryTint },
}));
