import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';

/** The small capitals above a card's main value. */
export function CardLabel({ label }: { label: string }): ReactElement {
  return (
    <Text
      variant="title"
      size={12}
      maxFontScale={1.6}
      color="textSecondary"
      style={styles.label}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { letterSpacing: 1, textTransform: 'uppercase' },
});
