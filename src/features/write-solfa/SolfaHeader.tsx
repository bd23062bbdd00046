import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Eraser from 'lucide-react-native/icons/eraser';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { MenuSheet } from '../../ui/MenuSheet';
import { radii } from '../../ui/tokens';
import { useDialogs } from '../../ui/useDialogs';
import { createEditorText } from './editorText';
import { HelpSheet } from './HelpSheet';
import { useSaveSolfa } from './useSaveSolfa';
import type { SolfaEditor } from './useSolfaEditor';

export function SolfaHeader({ editor }: { editor: SolfaEditor }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveSolfa = useSaveSolfa(editor);
  const dialogs = useDialogs<'menu' | 'help' | 'clear'>();
  const clearDialog = dialogs.getProps('clear');
  const hasText = editor.text !== '';
  const helpItem = {
    icon: CircleQuestionMark,
    label: t('writeSolfa.help.title'),
    onPress: () => dialogs.open('help'),
  };
  const clearItem = {
    icon: Eraser,
    label: t('writeSolfa.clear.action'),
    isDestructive: true,
    onPress: () => dialogs.open('clear'),
  };

  function clearText(): void {
    editor.applyEdit(() => createEditorText(''));
    editor.changeReading({ timeSig: undefined, rowLayout: undefined });
    clearDialog.onClose();
  }

  return (
    <>
      <Header
        title={editor.result.headings.title ?? t('writeSolfa.title')}
        subtitle={
          hasText && !editor.hasStorageFailed ? t('writeSolfa.draftKept') : ''
        }
        onBack={navigation.goBack}
        actions={
          <>
            <IconButton
              icon={Ellipsis}
              label={t('writeSolfa.more')}
              onPress={() => dialogs.open('menu')}
            />
            <Button
              isCompact
              label={t('common.save')}
              disabled={!editor.result.score}
              onPress={saveSolfa}
              style={styles.saveButton}
            />
          </>
        }
      />
      <MenuSheet
        {...dialogs.getProps('menu')}
        title={t('writeSolfa.title')}
        items={hasText ? [helpItem, clearItem] : [helpItem]}
      />
      <HelpSheet {...dialogs.getProps('help')} />
      <ConfirmSheet
        {...clearDialog}
        isDestructive
        title={t('writeSolfa.clear.title')}
        message={t('writeSolfa.clear.message')}
        confirmLabel={t('writeSolfa.clear.confirm')}
        onConfirm={clearText}
      />
    </>
  );
}

const styles = StyleSheet.create({
  saveButton: { borderRadius: radii.pill },
});
