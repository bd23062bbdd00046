import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { spacing } from './tokens';

export function SectionLabel({ label }: { label: string }): ReactElement {
  return (
    <Text
      role="heading"
      variant="title"
      size={12}
      color="textSecondary"
      style={styles.label}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {
    marginTop: spacing.xs,
    marginHorizontal: spacing.sm,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
});
