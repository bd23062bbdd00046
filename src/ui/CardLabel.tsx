import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from './Text';

interface CardLabelProps extends Omit<TextProps, 'children'> {
  label: string;
}

/** The small capitals above a card's main value. */
export function CardLabel({
  label,
  style,
  ...textProps
}: CardLabelProps): ReactElement {
  return (
    <Text
      variant="title"
      size={12}
      maxFontScale={1.6}
      color="textSecondary"
      {...textProps}
      style={[styles.label, style]}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { letterSpacing: 1, textTransform: 'uppercase' },
});
