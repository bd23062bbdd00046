import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
  type StaticScreenProps,
} from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import type { Sheet } from '../../music/sheet';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/tokens';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { useDialogs } from '../../ui/useDialogs';
import { ScoreCard } from '../sheet/ScoreCard';
import { EditableSheetLoader } from './EditableSheetLoader';
import { LanguageSheet, useLanguageName } from './LanguageSheet';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useSheetEditor } from './useSheetEditor';
import { useWordsDraft } from './useWordsDraft';
import { VersesField } from './VersesField';
import { applyWordsDraft, readWordsDraft } from './wordsDraft';

const PREVIEW_DELAY_MS = 150;

function WordsEditor({ sheet }: { sheet: Sheet }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide, isShort } = useBreakpoints();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { applyEdit } = useSheetEditor(sheet.id);
  const dialogs = useDialogs<'language'>();
  const [initialDraft] = useState(() => readWordsDraft(sheet));
  const [draft, setDraft] = useWordsDraft(sheet.id, initialDraft);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isSaved = useRef(false);
  const languageName = useLanguageName(draft.lang);
  const [previewedDraft] = useDebounce(draft, PREVIEW_DELAY_MS);
  const preview = useMemo(
    () => applyWordsDraft(sheet, previewedDraft),
    [sheet, previewedDraft],
  );

  usePreventRemove(draft.text !== initialDraft.text, ({ data: { action } }) =>
    isSaved.current ? navigation.dispatch(action) : setBlockedAction(action),
  );

  function saveWords(): void {
    const edited = applyWordsDraft(sheet, draft);
    if (edited) {
      applyEdit(() => (draft === initialDraft ? sheet : edited));
      isSaved.current = true;
      navigation.goBack();
    }
  }

  const header = (
    <Header
      title={t('editor.words.title')}
      subtitle={sheet.title}
      onBack={navigation.goBack}
      actions={
        <Button
          isCompact
          variant="plain"
          icon={Languages}
          label={languageName}
          onPress={() => dialogs.open('language')}
        />
      }
    />
  );
  const hasRoomForBars = !(isKeyboardVisible && isShort);
  const hidesPreview = isKeyboardVisible && !isWide;
  const footer = hidesPreview ? (
    <Button
      isCompact
      variant="secondary"
      label={t('editor.words.preview')}
      onPress={Keyboard.dismiss}
    />
  ) : (
    <Button
      isCompact={isShort}
      label={t('editor.words.save')}
      disabled={!preview}
      onPress={saveWords}
    />
  );

  return (
    <>
      <Screen
        isWide
        isScrollable={false}
        header={hasRoomForBars && header}
        footer={hasRoomForBars && footer}
      >
        <View style={[styles.panes, isWide && styles.columns]}>
          <VersesField
            text={draft.text}
            preview={preview}
            onChangeText={text => setDraft({ ...draft, text })}
          />
          {!hidesPreview && (
            <ScoreCard
              score={preview ?? sheet}
              transposeSemitones={sheet.transposeSemitones}
              partNames={[sheet.parts[0].name]}
            />
          )}
        </View>
      </Screen>
      <LanguageSheet
        {...dialogs.getProps('language')}
        lang={draft.lang}
        onChange={lang => setDraft({ ...draft, lang })}
      />
      <ConfirmSheet
        isDestructive
        isVisible={blockedAction !== undefined}
        title={t('editor.words.discardTitle')}
        message={t('editor.words.discardMessage')}
        confirmLabel={t('editor.words.discard')}
        cancelLabel={t('editor.words.keepEditing')}
        onClose={() => setBlockedAction(undefined)}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      />
    </>
  );
}

export function WordsScreen({
  route,
}: StaticScreenProps<{ sheetId: string }>): ReactElement {
  return (
    <EditableSheetLoader sheetId={route.params.sheetId}>
      {sheet => <WordsEditor sheet={sheet} />}
    </EditableSheetLoader>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, gap: spacing.gap },
  columns: { flexDirection: 'row' },
});
