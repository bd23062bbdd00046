import {
  StackActions,
  useFocusEffect,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { selectEntry } from '../../sync/sheets/sheetSelectors';
import { useAppSelector } from '../../sync/storeHooks';
import { selectDraft } from '../../sync/transcriptions/transcriptionSelectors';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { StateView } from '../../ui/StateView';
import { HymnOfferBanner } from './HymnOfferBanner';
import { JobActions } from './JobActions';
import { JobFailure } from './JobFailure';
import { JobProgress } from './JobProgress';
import {
  selectTranscriptions,
  type Transcription,
} from './transcriptionProgress';

/** Opens the sheet when it is ready, and Preview when the draft is returned to the user. */
function useNextScreen(
  transcription: Transcription | undefined,
  isAcceptingHymn: boolean,
): void {
  const navigation = useNavigation();
  const { haptics } = useServices();
  // A returned draft gets a new job id, so it is followed by its own.
  const [draftId] = useState(transcription?.draft?.id);
  const isDraftReturned = useAppSelector(
    state =>
      draftId !== undefined &&
      selectDraft(state, draftId)?.status === 'editing',
  );
  const job = transcription?.job;
  const sheetId =
    job?.state === 'done' && !job.hymnOffer ? job.sheetId : undefined;

  useFocusEffect(
    useCallback(() => {
      if (isAcceptingHymn) {
        return;
      }
      if (sheetId) {
        haptics.trigger('notificationSuccess');
        navigation.dispatch(StackActions.replace('Sheet', { sheetId }));
      } else if (isDraftReturned) {
        navigation.dispatch(StackActions.replace('Preview', { draftId }));
      }
    }, [
      draftId,
      haptics,
      isAcceptingHymn,
      isDraftReturned,
      navigation,
      sheetId,
    ]),
  );
}

export function JobScreen({
  route,
}: StaticScreenProps<{ jobId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const transcription = useAppSelector(selectTranscriptions).find(
    ({ jobId }) => jobId === route.params.jobId,
  );
  const job = transcription?.job;
  const isSheetOpened = useAppSelector(
    state =>
      job !== undefined &&
      typeof selectEntry(state, job.sheetId)?.cachedRevision === 'number',
  );
  const [isAcceptingHymn, setIsAcceptingHymn] = useState(false);
  useNextScreen(transcription, isAcceptingHymn);

  const header = (
    <Header
      title={transcription?.title ?? t('jobs.title')}
      onBack={navigation.goBack}
    />
  );
  if (!transcription) {
    return (
      <Screen header={header}>
        <StateView
          title={t('jobs.missing.title')}
          message={t('jobs.missing.message')}
        >
          <Button
            label={t('jobs.backToLibrary')}
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Library' }, { pop: true })
            }
          />
        </StateView>
      </Screen>
    );
  }
  const hasFailed = job?.state === 'failed';
  return (
    <Screen
      header={header}
      footer={!hasFailed && <JobActions transcription={transcription} />}
    >
      {job?.hymnOffer && (
        <HymnOfferBanner
          jobId={job.id}
          offer={job.hymnOffer}
          isRefundable={!isSheetOpened}
          onAcceptingChange={setIsAcceptingHymn}
        />
      )}
      {hasFailed ? (
        <JobFailure job={job} draft={transcription.draft} />
      ) : (
        <JobProgress transcription={transcription} />
      )}
    </Screen>
  );
}
