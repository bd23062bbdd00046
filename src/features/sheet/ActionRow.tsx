import { Children, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../ui/Button';
import { useBreakpoints } from '../../ui/useBreakpoints';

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

/** Leaves out its icon on a narrow screen, so that three labels fit. */
export function ActionButton({ icon, ...props }: ButtonProps): ReactElement {
  const { isNarrow } = useBreakpoints();
  return (
    <Button
      isCompact
      variant="secondary"
      icon={isNarrow ? undefined : icon}
      {...props}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, gap: 6 },
  button: { flexGrow: 1, gap: 6, paddingHorizontal: 10 },
});
