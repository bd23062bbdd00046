import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Choir } from '../../api/endpoints.generated';
import { SegmentMeter } from '../../ui/SegmentMeter';
import { Text } from '../../ui/Text';

export function SingerCount({ choir }: { choir: Choir }): ReactElement {
  const { t } = useTranslation();
  const { members, memberLimit } = choir;
  return (
    <View style={styles.count}>
      <SegmentMeter filledCount={members.length} segmentCount={memberLimit} />
      <Text variant="caption" color="textSecondary">
        {t('choir.singers.count', { memberCount: members.length, memberLimit })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ count: { gap: 6 } });
