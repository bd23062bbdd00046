import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme';
import { sizes, type ColorName } from './tokens';

/** An icon from `lucide-react-native/icons`. */
export type IconComponent = ComponentType<{
  color?: string;
  fill?: string;
  size?: number;
}>;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  color = 'textPrimary',
  size = sizes.icon,
  isFilled = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        size={size}
      />
    </View>
  );
}
