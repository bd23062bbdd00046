import { useTranslation } from 'react-i18next';
import { MAX_SOLFA_CHARACTERS } from '../../music/importers/solfa/parseSolfa';
import { useServices } from '../../services/ServicesContext';
import { useShowToast } from '../../ui/Toast';
import { insertText } from './editorText';
import type { ApplyEdit } from './useSolfaEditor';

/** Returns the action that inserts the clipboard's text at the caret. */
export function usePaste(applyEdit: ApplyEdit): () => Promise<void> {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useShowToast();
  return async function pasteText(): Promise<void> {
    const text = await clipboard.readText().catch(() => '');
    if (text.trim() === '') {
      showToast({ message: t('writeSolfa.emptyClipboard') });
    } else if (text.length > MAX_SOLFA_CHARACTERS) {
      showToast({ message: t('writeSolfa.problems.textTooLong') });
    } else {
      applyEdit(current => insertText(current, text.replace(/\r\n?/g, '\n')));
    }
  };
}
