import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type TextInput,
} from 'react-native';
import { InputBox } from '../../ui/InputBox';
import { sizes, spacing } from '../../ui/tokens';
import type { SolfaEditor } from './useSolfaEditor';

/** The header and the dock leave the rest of the window to the text and the preview. */
const FIXED_CONTROLS_HEIGHT = 380;
const FREE_HEIGHT_SHARE = 0.32;
const MIN_HEIGHT = 72;
const BORDERS_HEIGHT = 2;

interface SolfaFieldProps {
  editor: SolfaEditor;
  usesKeypad: boolean;
  inputRef: Ref<TextInput>;
}

/** The text scrolls inside a box, which shrinks when the phone's keyboard needs the room. */
export function SolfaField({
  editor,
  usesKeypad,
  inputRef,
}: SolfaFieldProps): ReactElement {
  const { t } = useTranslation();
  const freeHeight = useWindowDimensions().height - FIXED_CONTROLS_HEIGHT;
  const preferredHeight = Math.max(MIN_HEIGHT, freeHeight * FREE_HEIGHT_SHARE);
  const [boxHeight, setBoxHeight] = useState(preferredHeight);
  return (
    <View
      onLayout={event => setBoxHeight(event.nativeEvent.layout.height)}
      style={[styles.box, { height: preferredHeight }]}
    >
      <InputBox
        // A focused input ignores a change of showSoftInputOnFocus.
        key={String(usesKeypad)}
        ref={inputRef}
        aria-label={t('writeSolfa.field')}
        variant="solfa"
        multiline
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        showSoftInputOnFocus={!usesKeypad}
        placeholder={t('writeSolfa.placeholder')}
        value={editor.text}
        selection={editor.selectionRequest}
        onChangeText={editor.typeText}
        onSelectionChange={event =>
          editor.trackSelection(event.nativeEvent.selection)
        }
        style={[styles.input, { height: boxHeight - BORDERS_HEIGHT }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget },
  input: { minHeight: 0, paddingVertical: spacing.sm },
});
