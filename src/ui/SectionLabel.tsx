import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CardLabel } from './CardLabel';
import { spacing } from './tokens';

export function SectionLabel({ label }: { label: string }): ReactElement {
  return <CardLabel role="heading" label={label} style={styles.label} />;
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs, marginHorizontal: spacing.sm },
});
