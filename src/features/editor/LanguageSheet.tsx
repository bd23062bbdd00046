import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../ui/BottomSheet';
import { Chip } from '../../ui/Chip';
import { spacing } from '../../ui/tokens';
import type { DialogProps } from '../../ui/useDialogs';

const OTHER_LANGUAGE = 'und';
/** The languages that have syllable rules of their own. */
const LANGUAGES = [
  'en',
  'ny',
  'ee',
  'ig',
  'rw',
  'ln',
  'sn',
  'sw',
  'tw',
  'xh',
  'yo',
  'zu',
  OTHER_LANGUAGE,
] as const;

interface LanguageSheetProps extends DialogProps {
  /** A BCP 47 tag. */
  lang: string;
  onChange: (lang: string) => void;
}

function findLanguage(lang: string): (typeof LANGUAGES)[number] {
  return LANGUAGES.find(code => code === lang.split('-')[0]) ?? OTHER_LANGUAGE;
}

export function useLanguageName(lang: string): string {
  const { t } = useTranslation();
  return t(`editor.words.languages.${findLanguage(lang)}`);
}

export function LanguageSheet({
  lang,
  isVisible,
  onChange,
  onClose,
}: LanguageSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('editor.words.language')}
      message={t('editor.words.languageMessage')}
      onClose={onClose}
    >
      <View
        role="radiogroup"
        aria-label={t('editor.words.language')}
        style={styles.options}
      >
        {LANGUAGES.map(code => (
          <Chip
            key={code}
            label={t(`editor.words.languages.${code}`)}
            isSelected={code === findLanguage(lang)}
            onPress={() => {
              onChange(code);
              onClose();
            }}
            style={styles.option}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { minWidth: '30%' },
});
