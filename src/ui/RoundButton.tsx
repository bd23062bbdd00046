import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { useTheme } from './theme';
import { radii } from './tokens';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  size?: number;
  /** Uses the accent colour, as the record button does. */
  isAccented?: boolean;
  isFilled?: boolean;
  onPress: () => void;
}

/** A dock's one large button: play, pause, record or stop. */
export function RoundButton({
  icon,
  label,
  size = 60,
  isAccented = false,
  isFilled = true,
  onPress,
}: RoundButtonProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isAccented ? colors.primary : colors.textPrimary;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { width: size, height: size, backgroundColor }]}
    >
      <Icon
        icon={icon}
        color={isAccented ? 'onPrimary' : 'background'}
        size={size * 0.38}
        isFilled={isFilled}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
