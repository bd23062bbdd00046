import {
  StackActions,
  useFocusEffect,
  useNavigation,
} from '@react-navigation/native';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../sync/storeHooks';
import { changeDraft } from '../../sync/transcriptions/transcriptionsSlice';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { StateView } from '../../ui/StateView';
import { spacing } from '../../ui/tokens';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { ChoirPartsSwitch } from '../new-sheet/ChoirPartsSwitch';
import { useKeptDraftToast } from '../new-sheet/useKeptDraftToast';
import { LevelMeter } from './LevelMeter';
import { RecordDock } from './RecordDock';
import { TakeDisplay } from './TakeDisplay';
import { useTakeRecorder } from './useTakeRecorder';

function PermissionRefused({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { microphone } = useServices();
  return (
    <StateView
      isError
      icon={MicOff}
      title={t('record.permission.title')}
      message={t('record.permission.message')}
    >
      <Button
        label={t('record.permission.openSettings')}
        onPress={microphone.openSettings}
      />
      <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
    </StateView>
  );
}

export function RecordScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { isShort } = useBreakpoints();
  const [state, recorder] = useTakeRecorder();
  const [separateParts, setSeparateParts] = useState(false);
  const { status, errorCode, draftId } = state;
  useKeptDraftToast(draftId);

  useEffect(() => {
    if (draftId) {
      dispatch(changeDraft({ id: draftId, separateParts }));
    }
  }, [dispatch, draftId, separateParts]);

  useFocusEffect(
    useCallback(() => {
      if (status === 'finished') {
        navigation.dispatch(StackActions.replace('Preview', { draftId }));
      }
    }, [draftId, navigation, status]),
  );

  const header = (
    <Header
      title={t('record.title')}
      subtitle={t('record.subtitle')}
      onBack={navigation.goBack}
    />
  );
  if (errorCode === 'permission') {
    return (
      <Screen header={header}>
        <PermissionRefused onRetry={() => recorder.startRecording()} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <RecordDock recorder={recorder} hasStarted={status !== 'ready'} />
      }
    >
      {(errorCode || status === 'paused') && (
        <Banner
          isAnnounced
          isError={errorCode !== null}
          message={t(
            errorCode ? `record.errors.${errorCode}` : 'record.interrupted',
          )}
        >
          {status === 'paused' && (
            <Button
              isCompact
              label={t('record.resume')}
              onPress={() => recorder.startRecording()}
            />
          )}
        </Banner>
      )}
      <View style={[styles.content, isShort && styles.row]}>
        <TakeDisplay {...state} />
        <View style={[styles.cards, isShort && styles.half]}>
          <LevelMeter levels={status === 'recording' ? state.levels : []} />
          <Card isPadded={false}>
            <ChoirPartsSwitch
              value={separateParts}
              onChange={setSeparateParts}
            />
          </Card>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.gap },
  row: { flexDirection: 'row' },
  cards: { justifyContent: 'center', gap: spacing.gap },
  half: { width: '52%' },
});
