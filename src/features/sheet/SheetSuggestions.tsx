import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Type from 'lucide-react-native/icons/type';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sheet } from '../../music/sheet';
import type { ButtonProps } from '../../ui/Button';
import { listUncertainPositions } from '../editor/uncertainPositions';
import { ActionButton, ActionRow } from './ActionRow';
import { RecordingButton } from './RecordingButton';
import type { ScoreSession } from './useScoreSession';

interface SheetSuggestionsProps {
  sheet: Sheet;
  session: ScoreSession;
  variant: ButtonProps['variant'];
}

/** What a new transcription still needs, and its recording to compare it with. */
export function SheetSuggestions({
  sheet,
  session,
  variant,
}: SheetSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const uncertainPositions = useMemo(
    () => listUncertainPositions(sheet),
    [sheet],
  );
  const hasWords = session.verseCount > 0 || Boolean(sheet.extraVerses?.length);
  return (
    <ActionRow>
      {!sheet.readOnly && !hasWords && (
        <ActionButton
          variant={variant}
          icon={Type}
          label={t('sheet.addWords')}
          onPress={() => navigation.navigate('Words', { sheetId: sheet.id })}
        />
      )}
      {!sheet.readOnly && uncertainPositions.length > 0 && (
        <ActionButton
          variant={variant}
          icon={ListChecks}
          label={t('editor.checkNext', { count: uncertainPositions.length })}
          onPress={() =>
            navigation.navigate('Edit', {
              sheetId: sheet.id,
              position: uncertainPositions[0],
            })
          }
        />
      )}
      {sheet.hasRecording && (
        <RecordingButton
          variant={variant}
          sheet={sheet}
          getPosition={session.getPosition}
        />
      )}
    </ActionRow>
  );
}
