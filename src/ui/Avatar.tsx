import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getInitials } from './initials';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, sizes } from './tokens';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({
  name,
  size = sizes.touchTarget,
}: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[useStyles().avatar, { width: size, height: size }]}
    >
      <Text variant="title" size={size * 0.36} maxFontScale={1} color="primary">
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
}));
