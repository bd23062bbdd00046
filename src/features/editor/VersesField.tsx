import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Score } from '../../music/score';
import { InputBox } from '../../ui/InputBox';
import { FIXED_BAR_FONT_SCALE, Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { VerseFit } from './VerseFit';
import { MAX_VERSE_COUNT } from './wordsDraft';

const BORDERS_HEIGHT = 2;

interface VersesFieldProps {
  text: string;
  /** The score with `text` under its notes, or null when the text is too long. */
  preview: Score | null;
  onChangeText: (text: string) => void;
}

/** Fills the space that it is given and scrolls inside, so the caret stays above the keyboard. */
export function VersesField({
  text,
  preview,
  onChangeText,
}: VersesFieldProps): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [height, setHeight] = useState(0);
  return (
    <View style={styles.field}>
      <View
        style={styles.box}
        onLayout={event =>
          setHeight(event.nativeEvent.layout.height - BORDERS_HEIGHT)
        }
      >
        <InputBox
          multiline
          aria-label={t('editor.words.label')}
          value={text}
          placeholder={t('editor.words.placeholder')}
          isInvalid={!preview}
          autoCorrect={false}
          onChangeText={onChangeText}
          style={{ height, minHeight: height }}
        />
      </View>
      {preview ? (
        <VerseFit score={preview} />
      ) : (
        <Text role="alert" variant="caption" color="danger" style={styles.note}>
          {t('editor.words.tooLong', { verseCount: MAX_VERSE_COUNT })}
        </Text>
      )}
      {!isKeyboardVisible && (
        <Text
          variant="caption"
          color="textSecondary"
          maxFontScale={FIXED_BAR_FONT_SCALE}
          style={styles.note}
        >
          {t('editor.words.hint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1.3, gap: spacing.sm },
  box: { flex: 1 },
  note: { marginHorizontal: spacing.xs },
});
