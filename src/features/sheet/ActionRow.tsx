import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../ui/Button';
import { useBreakpoints } from '../../ui/useBreakpoints';

/** Buttons that share a row and wrap when they exceed it. An empty row takes no space. */
export function ActionRow({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  if (Children.toArray(children).length === 0) {
    return null;
  }
  return <View style={styles.row}>{children}</View>;
}

/** Leaves out its icon on a narrow screen, so that three labels fit. */
export function ActionButton({
  icon,
  variant = 'secondary',
  ...props
}: ButtonProps): ReactElement {
  const { isNarrow } = useBreakpoints();
  return (
    <Button
      isCompact
      variant={variant}
      icon={isNarrow ? undefined : icon}
      {...props}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { flexGrow: 1, gap: 6, paddingHorizontal: 6 },
});
