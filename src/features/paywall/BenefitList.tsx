import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

export function BenefitList({
  benefits,
}: {
  benefits: readonly string[];
}): ReactElement {
  return (
    <View style={styles.list}>
      {benefits.map(benefit => (
        <View key={benefit} style={styles.row}>
          <Icon icon={Check} color="primary" size={18} />
          <Text maxFontScale={1.6} style={styles.text}>
            {benefit}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
