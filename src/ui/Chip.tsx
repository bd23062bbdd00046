import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { ColorDot } from './ColorDot';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, spacing, type ColorName } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected: boolean;
  dotColor?: ColorName;
  onPress: () => void;
}

/** One choice in a `ChipRow`. */
export function Chip({
  label,
  isSelected,
  dotColor,
  onPress,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      {...touchableProps}
      onPress={() => {
        haptics.trigger('selection');
        onPress();
      }}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {dotColor && <ColorDot color={isSelected ? 'onPrimary' : dotColor} />}
      <Text
        variant="label"
        maxFontScale={1.6}
        color={isSelected ? 'onPrimary' : 'textPrimary'}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipRowProps {
  /** Read by screen readers. */
  label: string;
  children: ReactNode;
}

/** Chips share the row's width, and scroll sideways when they exceed it. */
export function ChipRow({ label, children }: ChipRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { flexGrow: 1, gap: 6 },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
