import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import History from 'lucide-react-native/icons/history';
import Music from 'lucide-react-native/icons/music';
import Redo from 'lucide-react-native/icons/redo-2';
import Settings from 'lucide-react-native/icons/settings-2';
import Trash from 'lucide-react-native/icons/trash-2';
import Type from 'lucide-react-native/icons/type';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { removeGeneratedParts } from '../../music/edits/sheetEdits';
import type { Sheet } from '../../music/sheet';
import { copySheet } from '../../sync/sheets/sheetActions';
import { selectEntry } from '../../sync/sheets/sheetSelectors';
import { useAppDispatch, useAppSelector } from '../../sync/storeHooks';
import { MenuSheet, type MenuItem } from '../../ui/MenuSheet';
import { useShowToast } from '../../ui/Toast';
import type { Dialogs } from '../../ui/useDialogs';
import { useSheetEditor } from '../editor/useSheetEditor';
import { DeleteSheetDialog } from '../library/DeleteSheetDialog';
import { EarlierVersionsSheet } from '../library/EarlierVersionsSheet';
import { useOpenCopy } from './useOpenCopy';

interface SheetMenuProps {
  sheet: Sheet;
  dialogs: Dialogs<'menu' | 'doh' | 'details' | 'versions' | 'delete'>;
}

function useMenuItems({ sheet, dialogs }: SheetMenuProps): MenuItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const openCopy = useOpenCopy();
  const editor = useSheetEditor(sheet.id);
  const canDelete = useAppSelector(
    state => selectEntry(state, sheet.id)?.canDelete ?? false,
  );
  const canEdit = !sheet.readOnly;

  function removeParts(): void {
    const edited = editor.applyEdit(removeGeneratedParts);
    if (edited) {
      showToast({
        message: t('sheet.generatedPartsRemoved'),
        action: {
          label: t('common.undo'),
          onPress: () => editor.revertEdit(edited),
        },
      });
    }
  }

  return [
    editor.canUndo && {
      icon: Undo,
      label: t('common.undo'),
      onPress: editor.undo,
    },
    editor.canRedo && {
      icon: Redo,
      label: t('sheet.redo'),
      onPress: editor.redo,
    },
    canEdit && {
      icon: Type,
      label: t('sheet.words'),
      onPress: () => navigation.navigate('Words', { sheetId: sheet.id }),
    },
    canEdit && {
      icon: Music,
      label: t('sheet.doh.change'),
      onPress: () => dialogs.open('doh'),
    },
    canEdit && {
      icon: Settings,
      label: t('editor.details.title'),
      description: t('editor.details.description'),
      onPress: () => dialogs.open('details'),
    },
    canEdit &&
      sheet.parts.some(part => part.generated) && {
        icon: Eraser,
        label: t('sheet.removeGeneratedParts'),
        onPress: removeParts,
      },
    {
      icon: Copy,
      label: t(canEdit ? 'sheet.duplicate' : 'sheet.copyToLibrary'),
      onPress: () => openCopy(dispatch(copySheet(sheet))),
    },
    canEdit &&
      sheet.ownerId !== undefined && {
        icon: History,
        label: t('sheet.earlierVersions'),
        onPress: () => dialogs.open('versions'),
      },
    canDelete && {
      icon: Trash,
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => dialogs.open('delete'),
    },
  ].filter(item => item !== false);
}

export function SheetMenu({ sheet, dialogs }: SheetMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useMenuItems({ sheet, dialogs });
  const deleteDialog = dialogs.getProps('delete');
  return (
    <>
      <MenuSheet
        {...dialogs.getProps('menu')}
        title={t('sheet.menuTitle')}
        items={items}
      />
      <EarlierVersionsSheet
        {...dialogs.getProps('versions')}
        sheetId={sheet.id}
      />
      <DeleteSheetDialog
        sheetId={deleteDialog.isVisible ? sheet.id : null}
        onClose={deleteDialog.onClose}
        onDeleted={navigation.goBack}
      />
    </>
  );
}
