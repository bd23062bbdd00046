import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

/** The floating panel of controls at the bottom of a screen. */
export function Dock({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useStyles().dock, style]} />;
}

export function DockRow({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useStyles().row, style]} />;
}

interface DockButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  label: string;
  isActive?: boolean;
}

/** An icon above its label. The buttons of a `DockRow` share its width. */
export function DockButton({
  icon,
  label,
  isActive = false,
  style,
  ...touchableProps
}: DockButtonProps): ReactElement {
  return (
    <Touchable {...touchableProps} style={[useStyles().button, style]}>
      <Icon icon={icon} color={isActive ? 'primary' : 'textPrimary'} />
      <Text
        variant="small"
        color={isActive ? 'primary' : 'textSecondary'}
        maxFontScale={1.15}
        align="center"
        numberOfLines={2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  dock: {
    gap: spacing.sm,
    marginHorizontal: -spacing.xs,
    padding: spacing.gap,
    borderRadius: radii.dock,
    borderWidth: 1,
    borderColor: colors.border,
    borderTopColor: colors.borderHighlight,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  // Top-aligned, so that icons stay level when some labels wrap.
  button: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 3 },
}));
