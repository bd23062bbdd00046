import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './theme';
import { radii, sizes, spacing } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'textPrimary',
  plain: 'primary',
  danger: 'danger',
} as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconComponent;
  variant?: keyof typeof LABEL_COLORS;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      {...touchableProps}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && (
        <Icon icon={icon} color={color} size={isCompact ? 17 : 20} />
      )}
      <Text
        variant="title"
        size={isCompact ? 14 : 16}
        maxFontScale={1.6}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.margin,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.borderHighlight,
  },
  plain: { minHeight: sizes.touchTarget },
  danger: { backgroundColor: colors.dangerTint },
}));
