import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { spacing } from './tokens';
import { useBreakpoints } from './useBreakpoints';

interface ButtonPairProps {
  main: ButtonProps;
  alternative: ButtonProps;
}

/** A screen's main button with a plain one below it, or beside it in landscape. */
export function ButtonPair({
  main,
  alternative,
}: ButtonPairProps): ReactElement {
  const { isShort } = useBreakpoints();
  return (
    <View style={[styles.pair, isShort && styles.row]}>
      <Button {...main} style={isShort && styles.rowButton} />
      <Button
        variant="plain"
        {...alternative}
        style={isShort && styles.rowButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.xs },
  row: { flexDirection: 'row-reverse' },
  rowButton: { flex: 1 },
});
