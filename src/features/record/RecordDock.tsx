import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';
import X from 'lucide-react-native/icons/x';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { Dock, DockButton, DockRow } from '../../ui/Dock';
import { RoundButton } from '../../ui/RoundButton';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { DiscardDraftSheet } from '../new-sheet/DiscardDraftSheet';
import type { TakeRecorder } from './takeRecorder';

interface RecordDockProps {
  recorder: TakeRecorder;
  hasStarted: boolean;
}

export const RecordDock = memo(
  ({ recorder, hasStarted }: RecordDockProps): ReactElement => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { haptics } = useServices();
    const { isNarrow, isShort } = useBreakpoints();
    const [discardReason, setDiscardReason] = useState<
      'restart' | 'cancel' | null
    >(null);

    function toggleRecording(): Promise<void> {
      haptics.trigger('impactMedium');
      return hasStarted
        ? recorder.finishRecording()
        : recorder.startRecording();
    }

    async function discardTake(): Promise<void> {
      setDiscardReason(null);
      await recorder.discardRecording();
      if (discardReason === 'cancel') {
        navigation.goBack();
      }
    }

    return (
      <>
        <Dock>
          <DockRow>
            <DockButton
              icon={RotateCcw}
              label={t('record.restart')}
              disabled={!hasStarted}
              onPress={() => setDiscardReason('restart')}
            />
            <RoundButton
              isAccented
              isFilled={hasStarted}
              size={isNarrow || isShort ? 60 : 76}
              icon={hasStarted ? Square : Mic}
              label={t(hasStarted ? 'record.stop' : 'record.start')}
              onPress={toggleRecording}
            />
            <DockButton
              icon={X}
              label={t('common.cancel')}
              onPress={() =>
                hasStarted ? setDiscardReason('cancel') : navigation.goBack()
              }
            />
          </DockRow>
        </Dock>
        <DiscardDraftSheet
          isVisible={discardReason !== null}
          source="mic"
          onConfirm={discardTake}
          onClose={() => setDiscardReason(null)}
        />
      </>
    );
  },
);
