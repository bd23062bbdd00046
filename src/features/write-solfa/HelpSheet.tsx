import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../ui/BottomSheet';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useBreakpoints } from '../../ui/useBreakpoints';
import type { DialogProps } from '../../ui/useDialogs';

const TOPICS = [
  ['beats', '|d :r !m :f'],
  ['hold', 'd :- :x'],
  ['halves', 'd.r :m.,f'],
  ['triplet', 'd.r.m'],
  ['octaves', "s, :d'"],
  ['pickup', ':s |d'],
  ['slur', '[m.d]'],
  ['repeat', 'x2'],
  ['parts', 'S: A: T: B:'],
  ['words', '1. A-maz-ing'],
] as const;

export function HelpSheet(dialogProps: DialogProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useBreakpoints();
  return (
    <BottomSheet {...dialogProps} title={t('writeSolfa.help.title')}>
      {TOPICS.map(([name, example]) => (
        <View key={name} style={!isNarrow && styles.topic}>
          <Text
            variant="solfa"
            color="primary"
            style={!isNarrow && styles.example}
          >
            {example}
          </Text>
          <Text variant="caption" style={!isNarrow && styles.meaning}>
            {t(`writeSolfa.help.${name}`)}
          </Text>
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  example: { minWidth: 124 },
  meaning: { flex: 1 },
});
