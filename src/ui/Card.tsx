import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** False for content that pads itself, such as list rows. */
  isPadded?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
}

export function Card({
  isPadded = true,
  isSelected = false,
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    isPadded && styles.padded,
    isSelected && styles.selected,
    style,
  ];
  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

/** A line between the rows of a card. */
export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderTopColor: colors.borderHighlight,
  },
  padded: { padding: 16, gap: spacing.gap },
  selected: {
    backgroundColor: colors.primaryTint,
    borderColor: colors.primary,
    borderTopColor: colors.primary,
  },
  divider: {
    height: 1,
    marginHorizontal: spacing.margin,
    backgroundColor: colors.border,
  },
}));
