import AudioLines from 'lucide-react-native/icons/audio-lines';
import Square from 'lucide-react-native/icons/square';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAudioFilePlayer } from '../../audio/useAudioFilePlayer';
import { formatDuration } from '../../i18n/formatDuration';
import type { NotePosition } from '../../music/edits/position';
import type { Sheet } from '../../music/sheet';
import { downloadRecording } from '../../sync/sheets/recordings';
import { useAppDispatch } from '../../sync/storeHooks';
import type { ButtonProps } from '../../ui/Button';
import { useShowToast } from '../../ui/Toast';
import { ActionButton } from './ActionRow';
import { getRecordingStartSec } from './recordingTime';

interface RecordingButtonProps {
  sheet: Sheet;
  getPosition: () => NotePosition;
  variant?: ButtonProps['variant'];
}

/** Plays the original recording from the selected note. */
export function RecordingButton({
  sheet,
  getPosition,
  variant,
}: RecordingButtonProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { status, positionSec, play, stop } = useAudioFilePlayer(() =>
    dispatch(downloadRecording(sheet.id)),
  );

  useEffect(() => {
    if (status === 'failed') {
      showToast({ message: t('sheet.recordingFailed') });
    }
  }, [showToast, status, t]);

  return status === 'playing' ? (
    <ActionButton
      variant="primary"
      icon={Square}
      aria-label={t('sheet.stopRecording')}
      label={formatDuration(positionSec)}
      onPress={stop}
    />
  ) : (
    <ActionButton
      variant={variant}
      icon={AudioLines}
      aria-label={t('sheet.playRecordingLabel')}
      label={t('sheet.playRecording')}
      isBusy={status === 'loading'}
      onPress={() => play(getRecordingStartSec(sheet, getPosition()))}
    />
  );
}
