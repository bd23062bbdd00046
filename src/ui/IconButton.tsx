import type { ReactElement } from 'react';
import { Icon, type IconComponent } from './Icon';
import { createThemedStyles } from './theme';
import { radii, type ColorName } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  isOutlined?: boolean;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  isOutlined = false,
  isFilled,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      style={[styles.button, isOutlined && styles.outlined, style]}
    >
      <Icon
        icon={icon}
        color={color}
        isFilled={isFilled}
        size={isOutlined ? 18 : undefined}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outlined: { borderWidth: 1, borderColor: colors.borderHighlight },
}));
