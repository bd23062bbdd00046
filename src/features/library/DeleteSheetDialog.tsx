import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteSheet } from '../../sync/sheets/sheetActions';
import type { SheetEntry } from '../../sync/sheets/sheetEntry';
import { selectEntry } from '../../sync/sheets/sheetSelectors';
import { useAppDispatch, useAppSelector } from '../../sync/storeHooks';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { isOwnSheet } from './libraryItems';

interface DeleteSheetDialogProps {
  /** Null hides the dialog. */
  sheetId: string | null;
  onClose: () => void;
  onDeleted?: () => void;
}

function getMessageKey(
  entry: SheetEntry,
  accountId: string | undefined,
): 'message' | 'sharedMessage' | 'choirMessage' {
  if (entry.choirId === undefined || entry.readOnly) {
    return 'message';
  }
  return isOwnSheet(entry, accountId) ? 'sharedMessage' : 'choirMessage';
}

export function DeleteSheetDialog({
  sheetId,
  onClose,
  onDeleted,
}: DeleteSheetDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const accountId = useAppSelector(state => state.account?.id);
  const requestedEntry = useAppSelector(state =>
    sheetId ? selectEntry(state, sheetId) : undefined,
  );
  // The last entry stays on screen during the exit animation.
  const [entry, setEntry] = useState(requestedEntry);
  if (requestedEntry && requestedEntry !== entry) {
    setEntry(requestedEntry);
  }
  if (!entry) {
    return null;
  }
  return (
    <ConfirmSheet
      isVisible={requestedEntry !== undefined}
      isDestructive
      title={t('library.deletion.title')}
      message={t(`library.deletion.${getMessageKey(entry, accountId)}`, {
        title: entry.title || t('library.row.untitled'),
      })}
      confirmLabel={t('common.delete')}
      onClose={onClose}
      onConfirm={() => {
        onClose();
        onDeleted?.();
        dispatch(deleteSheet(entry.id));
      }}
    />
  );
}
