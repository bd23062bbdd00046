import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { FIXED_BAR_FONT_SCALE, Text } from './Text';
import { sizes, spacing } from './tokens';
import { useBreakpoints } from './useBreakpoints';

/** A longer tab title, such as a choir's name, is set smaller and may wrap. */
const MAX_LARGE_TITLE_LENGTH = 16;
const LONG_TITLE_FONT_SIZE = 17;

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the back button. Tab screens omit it and get the display face. */
  onBack?: () => void;
  /** Icon buttons or a badge at the trailing edge. */
  actions?: ReactNode;
}

export function Header({
  title,
  subtitle,
  onBack,
  actions,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const { isShort, isWide } = useBreakpoints();
  const isLongTabTitle =
    !onBack && !isWide && title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <Card isPadded={false} style={[styles.header, isShort && styles.short]}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <View
        style={[
          styles.titles,
          !onBack && styles.leadingTitles,
          isShort && isWide && styles.inlineTitles,
        ]}
      >
        <Text
          role="heading"
          variant={onBack ? 'title' : 'heading'}
          size={isLongTabTitle ? LONG_TITLE_FONT_SIZE : undefined}
          maxFontScale={FIXED_BAR_FONT_SCALE}
          numberOfLines={isLongTabTitle ? 2 : 1}
          style={styles.text}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="textSecondary"
            maxFontScale={FIXED_BAR_FONT_SCALE}
            numberOfLines={1}
            style={styles.text}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: sizes.header / 2,
  },
  short: { minHeight: sizes.touchTarget + spacing.xs },
  titles: { flex: 1, marginHorizontal: spacing.xs },
  inlineTitles: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.gap,
  },
  text: { flexShrink: 1 },
  leadingTitles: { marginLeft: spacing.margin },
});
