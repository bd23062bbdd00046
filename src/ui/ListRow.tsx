import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { sizes, spacing, type ColorName } from './tokens';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Marks a row that opens another screen. */
  hasChevron?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

/** A row for a bottom sheet or for a `Card` without padding. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  hasChevron = false,
  disabled,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="primary" size={20} />}
    </>
  );
  return onPress ? (
    <Touchable
      {...accessibilityProps}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View {...accessibilityProps} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.gap,
  },
  texts: { flex: 1, gap: 1 },
});
