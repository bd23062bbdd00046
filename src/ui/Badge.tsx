import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FIXED_BAR_FONT_SCALE, Text } from './Text';
import { createThemedStyles } from './theme';
import { radii } from './tokens';

export function Badge({ label }: { label: string }): ReactElement {
  return (
    <View style={useStyles().badge}>
      <Text
        variant="small"
        size={12}
        color="primary"
        maxFontScale={FIXED_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
}));
