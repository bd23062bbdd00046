import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getOpeningKey } from '../../music/key';
import { getVerseCount } from '../../music/lyrics/syllables';
import type { TitledScore } from '../../music/sheet';
import { formatOpeningSolfa } from '../../music/solfa/openingSolfa';
import { SolfaLine } from '../../notation/SolfaLine';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { KeyTile } from '../../ui/Tile';
import { spacing } from '../../ui/tokens';
import { usePreference } from '../preferences/usePreference';

export function ScoreSummary({ score }: { score: TitledScore }): ReactElement {
  const { t } = useTranslation();
  const [naming] = usePreference('solfaNaming');
  const facts = [
    t('importing.review.partCount', { count: score.parts.length }),
    t('importing.review.barCount', {
      count: score.bars[score.bars.length - 1].number,
    }),
    t('importing.review.verseCount', {
      count: getVerseCount(score) + (score.extraVerses?.length ?? 0),
    }),
  ];
  return (
    <Card style={styles.card}>
      <KeyTile musicKey={getOpeningKey(score)} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={3}>
          {score.title}
        </Text>
        <SolfaLine solfa={formatOpeningSolfa(score, naming)} size={15} />
        <Text variant="caption" color="textSecondary">
          {facts.join(' · ')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  texts: { flex: 1 },
});
