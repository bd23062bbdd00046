import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FIXED_BAR_FONT_SCALE, Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useBreakpoints } from '../../ui/useBreakpoints';
import type { HymnSummary } from './hymnSummary';

export const HymnRow = memo(({ hymn }: { hymn: HymnSummary }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = useBreakpoints();
  const details = [hymn.hasWords && hymn.tune, hymn.metre].filter(Boolean);
  const doh = t('common.dohIs', { doh: hymn.dohName });
  const dohText = (
    <Text variant="caption" color="textSecondary">
      {doh}
    </Text>
  );

  function openHymn(): void {
    Keyboard.dismiss();
    navigation.navigate('Hymn', { hymnId: hymn.id });
  }

  return (
    <Touchable
      aria-label={[hymn.number, hymn.title, ...details, doh].join(', ')}
      onPress={openHymn}
      style={styles.row}
    >
      <Text
        variant="heading"
        size={19}
        color="primary"
        align="center"
        maxFontScale={FIXED_BAR_FONT_SCALE}
        style={styles.number}
      >
        {hymn.number}
      </Text>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{hymn.title}</Text>
        {details.length > 0 && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {details.join(' · ')}
          </Text>
        )}
        {isNarrow && dohText}
      </View>
      {!isNarrow && dohText}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
    paddingLeft: spacing.sm,
    paddingRight: spacing.margin,
  },
  number: { minWidth: 42 },
  texts: { flex: 1 },
});
