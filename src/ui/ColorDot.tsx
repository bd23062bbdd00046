import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';
import type { ColorName } from './tokens';

export function ColorDot({ color }: { color: ColorName }): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: 5 },
});
