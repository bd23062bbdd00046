import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmPitch } from '../../music/edits/pitchEdits';
import type { Sheet } from '../../music/sheet';
import { isUncertainNote } from '../../notation/uncertainNotes';
import { useShowToast } from '../../ui/Toast';
import { ActionButton, ActionRow } from '../sheet/ActionRow';
import { RecordingButton } from '../sheet/RecordingButton';
import {
  findNextUncertainPosition,
  listUncertainPositions,
} from './uncertainPositions';
import type { NoteEditor } from './useNoteEditor';

/** Steps through the doubtful notes of a transcription, and plays its recording. */
export function ReviewRow({ editor }: { editor: NoteEditor }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { sheet, position } = editor;
  const uncertainCount = useMemo(
    () => listUncertainPositions(sheet).length,
    [sheet],
  );

  function selectNext(current: Sheet): void {
    const next = findNextUncertainPosition(current, position);
    if (next) {
      editor.selectNote(next, current);
    } else {
      showToast({ message: t('editor.allChecked') });
    }
  }

  return (
    <ActionRow>
      {sheet.hasRecording && (
        <RecordingButton sheet={sheet} getPosition={() => position} />
      )}
      {uncertainCount > 0 && (
        <>
          <ActionButton
            icon={Check}
            label={t('editor.confirmNote')}
            disabled={!isUncertainNote(editor.selection.note)}
            onPress={() => selectNext(editor.editNote(confirmPitch) ?? sheet)}
          />
          <ActionButton
            icon={ListChecks}
            label={t('editor.checkNext', { count: uncertainCount })}
            onPress={() => selectNext(sheet)}
          />
        </>
      )}
    </ActionRow>
  );
}
