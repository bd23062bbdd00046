import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { getAdjacentPosition } from '../../music/edits/position';
import { getNoteSyllable, setNoteSyllable } from '../../music/edits/wordEdits';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { InputBox } from '../../ui/InputBox';
import { FIXED_BAR_FONT_SCALE, Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import type { NoteEditor } from './useNoteEditor';
import { MAX_WORD_LENGTH } from './wordsDraft';

/** Saves each keystroke. The return key goes to the next note, so a line can be typed through. */
export function WordField({ editor }: { editor: NoteEditor }): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { sheet, position, verseIndex } = editor;
  const syllable = getNoteSyllable(sheet, position, verseIndex);
  // The stored syllable is trimmed, which would otherwise swallow a typed space.
  const [typedText, setTypedText] = useState('');

  function saveText(text: string): void {
    setTypedText(text);
    editor.editNote(
      current => setNoteSyllable(current, position, verseIndex, text.trim()),
      `syllable ${position.partName} ${position.tick}`,
    );
  }

  function selectNextSungNote(): void {
    let next = getAdjacentPosition(sheet, position, 1);
    while (next && getNoteSyllable(sheet, next, verseIndex) === null) {
      next = getAdjacentPosition(sheet, next, 1);
    }
    if (next) {
      editor.selectNote(next);
    } else {
      Keyboard.dismiss();
    }
  }

  return (
    <InputBox
      aria-label={t('editor.word')}
      variant="bodyStrong"
      value={typedText.trim() === syllable ? typedText : syllable ?? ''}
      placeholder={t('editor.noWord')}
      readOnly={syllable === null}
      maxLength={MAX_WORD_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      onChangeText={saveText}
      onSubmitEditing={selectNextSungNote}
      leading={
        <Text
          variant="caption"
          color="textSecondary"
          maxFontScale={FIXED_BAR_FONT_SCALE}
        >
          {verseIndex === 0
            ? t('editor.word')
            : t('sheet.verse', { number: verseIndex + 1 })}
        </Text>
      }
      trailing={
        isKeyboardVisible ? (
          <Button
            isCompact
            variant="plain"
            label={t('common.done')}
            onPress={Keyboard.dismiss}
          />
        ) : (
          <View style={styles.icon}>
            <Icon icon={Pencil} color="textSecondary" size={17} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ icon: { marginRight: spacing.margin } });
