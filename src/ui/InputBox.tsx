import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTextStyle } from './Text';
import { createThemedStyles, useTheme } from './theme';
import { radii, spacing, type TextVariant } from './tokens';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
  isInvalid?: boolean;
  leading?: ReactNode;
  /** Usually an `IconButton`. */
  trailing?: ReactNode;
}

/** The bordered input that `TextField` and `SearchField` share. */
export function InputBox({
  variant = 'body',
  isInvalid = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  // iOS draws a single-line input off centre when it has a lineHeight.
  const { lineHeight, ...textStyle } = useTextStyle(
    { variant, size: 16 },
    inputProps.value,
  );
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        allowFontScaling={false}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textSecondary}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          textStyle,
          inputProps.multiline && [styles.multiline, { lineHeight }],
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderHighlight,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  leading: { marginLeft: spacing.margin, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.gap,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
}));
