import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface KeypadKeyProps {
  /** Read by screen readers. */
  label: string;
  symbol: string | IconComponent;
  /** A word under the symbol. */
  caption?: string;
  isNote?: boolean;
  onPress: () => void;
}

/** The keys touch one another, so the gap between their faces takes presses too. */
export function KeypadKey({
  label,
  symbol,
  caption,
  isNote = false,
  onPress,
}: KeypadKeyProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.key}>
      <View style={[styles.face, isNote && styles.noteFace]}>
        {typeof symbol === 'string' ? (
          <Text
            variant="solfa"
            size={isNote ? 24 : 16}
            color={isNote ? 'primary' : 'textPrimary'}
            maxFontScale={1}
          >
            {symbol}
          </Text>
        ) : (
          <Icon icon={symbol} size={20} />
        )}
        {caption && (
          <Text
            variant="small"
            size={9.5}
            color="textSecondary"
            maxFontScale={1}
            numberOfLines={1}
          >
            {caption}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  key: { flex: 1, minWidth: 0, height: 50, padding: 2 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control - 2,
    borderWidth: 1,
    borderColor: colors.borderHighlight,
  },
  noteFace: { borderWidth: 0, backgroundColor: colors.primaryTint },
}));
