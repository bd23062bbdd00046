import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectEntry } from '../../sync/sheets/sheetSelectors';
import { useAppSelector } from '../../sync/storeHooks';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { StateView } from '../../ui/StateView';
import { HymnOfferBanner } from './HymnOfferBanner';
import { JobActions } from './JobActions';
import { JobFailure } from './JobFailure';
import { JobProgress } from './JobProgress';
import { selectTranscriptions } from './transcriptionProgress';
import { useNextScreen } from './useNextScreen';

function JobDetails({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const transcription = useAppSelector(selectTranscriptions).find(
    candidate => candidate.jobId === jobId,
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

export function JobScreen({
  route,
}: StaticScreenProps<{ jobId: string }>): ReactElement {
  // A notice can replace the route's job while the screen is open.
  return <JobDetails key={route.params.jobId} jobId={route.params.jobId} />;
}
