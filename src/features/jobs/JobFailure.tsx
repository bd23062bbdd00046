import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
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
import { DiscardDraftSheet } from '../new-sheet/DiscardDraftSheet';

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
  const [isConfirming, setIsConfirming] = useState(false);
  const { error = 'analysis_failed' } = job;
  const reason = t(`jobs.failures.${error}.message`);

  async function discardJob(): Promise<void> {
    setIsConfirming(false);
    if (draft) {
      dispatch(discardDraft(draft.id));
    }
    await dispatch(dismissJob(job.id));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <StateView
        icon={TriangleAlert}
        title={t(`jobs.failures.${error}.title`)}
        message={job.refunded ? `${reason} ${t('jobs.refunded')}` : reason}
      >
        {dismissal.errorMessage !== undefined && (
          <Banner isError message={dismissal.errorMessage} />
        )}
        {draft ? (
          <>
            <Button
              label={t(
                error === 'no_notes' ? 'jobs.backToRecording' : 'common.retry',
              )}
              isBusy={dismissal.isPending}
              onPress={() => dismissal.run(() => dispatch(dismissJob(job.id)))}
            />
            <Button
              variant="secondary"
              label={t('newSheet.discard.action')}
              onPress={() => setIsConfirming(true)}
            />
          </>
        ) : (
          <Button
            label={t('common.done')}
            isBusy={dismissal.isPending}
            onPress={() => dismissal.run(discardJob)}
          />
        )}
      </StateView>
      <DiscardDraftSheet
        isVisible={isConfirming}
        source={job.source}
        onConfirm={() => dismissal.run(discardJob)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
