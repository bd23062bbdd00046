import { StackActions, useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../api/endpoints.generated';
import { useRequest } from '../../api/useRequest';
import { useAppDispatch } from '../../sync/storeHooks';
import type { Draft } from '../../sync/transcriptions/draft';
import { discardDraft } from '../../sync/transcriptions/draftActions';
import { dismissJob } from '../../sync/transcriptions/jobActions';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { StateView } from '../../ui/StateView';

const SOURCE_ROUTES = {
  mic: 'Record',
  upload: 'Upload',
  link: 'Link',
} as const;

interface JobFailureProps {
  job: Job;
  /** Absent when the job was made on another device. */
  draft?: Draft;
}

export function JobFailure({ job, draft }: JobFailureProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const dismissal = useRequest();
  const { error = 'analysis_failed' } = job;
  const reason =
    error === 'no_notes' && job.source === 'mic'
      ? t('jobs.failures.no_notes.microphoneMessage')
      : t(`jobs.failures.${error}.message`);
  const isRetryable = draft !== undefined && error === 'analysis_failed';

  function replaceSource(): void {
    if (draft) {
      dispatch(discardDraft(draft.id));
    }
    // Recording needs no connection. If this fails, the job stays in Library to be closed later.
    void Promise.allSettled([dispatch(dismissJob(job.id))]);
    navigation.dispatch(StackActions.replace(SOURCE_ROUTES[job.source]));
  }

  async function closeJob(): Promise<void> {
    await dispatch(dismissJob(job.id));
    // With a draft, JobScreen opens Preview instead.
    if (!draft && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <StateView
      isError
      icon={TriangleAlert}
      title={t(`jobs.failures.${error}.title`)}
      message={job.refunded ? `${reason} ${t('jobs.refunded')}` : reason}
    >
      {dismissal.errorMessage !== undefined && (
        <Banner isError message={dismissal.errorMessage} />
      )}
      {isRetryable ? (
        <Button
          label={t('common.retry')}
          isBusy={dismissal.isPending}
          onPress={() => dismissal.run(closeJob)}
        />
      ) : (
        <>
          <Button
            label={t(`jobs.replaceSource.${job.source}`)}
            onPress={replaceSource}
          />
          <Button
            variant="secondary"
            label={t(draft ? `jobs.reopenDraft.${job.source}` : 'common.done')}
            isBusy={dismissal.isPending}
            onPress={() => dismissal.run(closeJob)}
          />
        </>
      )}
    </StateView>
  );
}
