import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { createEditorText } from './editorText';
import { usePaste } from './usePaste';
import type { SolfaEditor } from './useSolfaEditor';

export function EmptyPreview({
  editor,
}: {
  editor: SolfaEditor;
}): ReactElement {
  const { t } = useTranslation();
  const pasteText = usePaste(editor.applyEdit);
  const state = editor.text.trim() === '' ? 'empty' : 'noNotes';
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Text
        role="heading"
        variant="heading"
        size={20}
        maxFontScale={1.4}
        align="center"
      >
        {t(`writeSolfa.${state}.title`)}
      </Text>
      <Text color="textSecondary" align="center">
        {t(`writeSolfa.${state}.message`)}
      </Text>
      {state === 'empty' && (
        <View style={styles.actions}>
          <Button
            isCompact
            icon={ClipboardPaste}
            label={t('writeSolfa.empty.paste')}
            onPress={pasteText}
          />
          <Button
            isCompact
            variant="secondary"
            label={t('writeSolfa.empty.showExample')}
            onPress={() =>
              editor.applyEdit(() =>
                createEditorText(t('writeSolfa.empty.example')),
              )
            }
          />
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.margin,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
