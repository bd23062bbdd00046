import { Children, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../ui/Button';

/** Buttons that share a row and scroll sideways when they exceed it. An empty row takes no space. */
export function ActionRow({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  if (Children.toArray(children).length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

export function ActionButton(props: ButtonProps): ReactElement {
  return (
    <Button isCompact variant="secondary" {...props} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, gap: 6 },
  button: { flexGrow: 1, gap: 6, paddingHorizontal: 10 },
});
