import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { IconButton } from './IconButton';
import { radii, sizes, spacing } from './tokens';
import { useChangeAnnouncement } from './useAnnouncement';

interface StepperProps {
  decrementLabel: string;
  incrementLabel: string;
  /** What the screen reader speaks when the value changes. */
  valueText: string;
  canDecrement?: boolean;
  canIncrement?: boolean;
  onStep: (direction: -1 | 1) => void;
  /** The value, shown between the buttons. */
  children: ReactNode;
}

export function Stepper({
  decrementLabel,
  incrementLabel,
  valueText,
  canDecrement = true,
  canIncrement = true,
  onStep,
  children,
}: StepperProps): ReactElement {
  const { haptics } = useServices();
  useChangeAnnouncement(valueText);
  function handleStep(direction: -1 | 1): void {
    haptics.trigger('selection');
    onStep(direction);
  }
  return (
    <View style={styles.stepper}>
      <IconButton
        isOutlined
        icon={Minus}
        label={decrementLabel}
        disabled={!canDecrement}
        onPress={() => handleStep(-1)}
        style={styles.button}
      />
      <View style={styles.value}>{children}</View>
      <IconButton
        isOutlined
        icon={Plus}
        label={incrementLabel}
        disabled={!canIncrement}
        onPress={() => handleStep(1)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: {
    flex: 2,
    maxWidth: 88,
    height: sizes.button,
    borderRadius: radii.button,
  },
  value: { flex: 3, alignItems: 'center' },
});
