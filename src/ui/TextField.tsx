import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { InputBox, type InputBoxProps } from './InputBox';
import { Text } from './Text';
import { spacing } from './tokens';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends InputBoxProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

export function TextField({
  label,
  hint,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  useAnnouncement(error);
  const message = error || hint;
  return (
    <View style={styles.field}>
      <Text variant="label" style={styles.text}>
        {label}
      </Text>
      <InputBox aria-label={label} isInvalid={Boolean(error)} {...inputProps} />
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'textSecondary'}
          style={styles.text}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  text: { marginHorizontal: spacing.xs },
});
