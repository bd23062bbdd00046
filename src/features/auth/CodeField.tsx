import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../../ui/Text';
import { createThemedStyles, useTheme } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { CODE_LENGTH, extractCode } from './signInCode';

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One invisible input lies over the boxes, so that typing, pasting and autofill work as usual. */
export function CodeField({
  code,
  isInvalid,
  onChange,
}: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <View style={styles.field}>
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.box,
            isInvalid && styles.invalidBox,
            index === code.length && styles.activeBox,
          ]}
        >
          <Text variant="display" maxFontScale={1.3}>
            {code[index]}
          </Text>
        </View>
      ))}
      <TextInput
        aria-label={t('auth.code.label')}
        value={code}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onChangeText={text => onChange(extractCode(text))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { flexDirection: 'row', gap: 6 },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderHighlight,
    backgroundColor: colors.card,
  },
  activeBox: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  invalidBox: { borderColor: colors.danger },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
