import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { parseSolfa } from '../../music/importers/solfa/parseSolfa';
import { useServices } from '../../services/ServicesContext';
import { createSheet } from '../../sync/sheets/sheetActions';
import { SOLFA_DRAFT_KEY } from '../../sync/storage/libraryStorage';
import { flushLibrary } from '../../sync/storage/persistence';
import { useAppDispatch } from '../../sync/storeHooks';
import { useShowToast } from '../../ui/Toast';
import type { SolfaEditor } from './useSolfaEditor';

/** Returns the Save action, which selects the first problem when there is one. */
export function useSaveSolfa(editor: SolfaEditor): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { storage } = useServices();
  const isSaved = useRef(false);

  return function saveSolfa(): void {
    const { score, problems } = parseSolfa(editor.text, editor.reading);
    if (!score || problems.length > 0) {
      editor.selectRange(problems[0].range);
      showToast({ message: t('writeSolfa.fixFirst') });
    } else if (!isSaved.current) {
      isSaved.current = true;
      const sheetId = dispatch(createSheet(score, 'typed'));
      navigation.dispatch(StackActions.replace('Sheet', { sheetId }));
      // The draft stays until the sheet is on disk. The library reports a failed write.
      void Promise.allSettled([
        dispatch(flushLibrary()).then(() =>
          storage.removeItem(SOLFA_DRAFT_KEY),
        ),
      ]);
    }
  };
}
