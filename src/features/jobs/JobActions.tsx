import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequest } from '../../api/useRequest';
import { useAppDispatch } from '../../sync/storeHooks';
import { dismissJob } from '../../sync/transcriptions/jobActions';
import { changeDraft } from '../../sync/transcriptions/transcriptionsSlice';
import { Banner } from '../../ui/Banner';
import { ButtonPair } from '../../ui/ButtonPair';
import { Button } from '../../ui/Button';
import type { Transcription } from './transcriptionProgress';

/** The buttons under a transcription that has not failed. */
export function JobActions({
  transcription,
}: {
  transcription: Transcription;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const cancellation = useRequest();
  const { stage, draft, job } = transcription;

  async function cancelTranscription(): Promise<void> {
    if (job) {
      await dispatch(dismissJob(job.id));
    } else if (draft) {
      dispatch(changeDraft({ id: draft.id, status: 'editing' }));
    }
  }

  if (job?.state === 'done') {
    const openSheet = StackActions.replace('Sheet', { sheetId: job.sheetId });
    return (
      <Button
        variant="secondary"
        label={t('jobs.openSheet')}
        onPress={() => navigation.dispatch(openSheet)}
      />
    );
  }
  return (
    <>
      {cancellation.errorMessage !== undefined && (
        <Banner isError message={cancellation.errorMessage} />
      )}
      <ButtonPair
        main={
          stage === 'signedOut'
            ? {
                label: t('auth.signIn'),
                onPress: () => navigation.navigate('SignIn'),
              }
            : {
                label: t('jobs.backToLibrary'),
                variant: 'secondary',
                onPress: () =>
                  navigation.navigate(
                    'Tabs',
                    { screen: 'Library' },
                    { pop: true },
                  ),
              }
        }
        alternative={{
          label: t('jobs.cancel'),
          isBusy: cancellation.isPending,
          onPress: () => cancellation.run(cancelTranscription),
        }}
      />
    </>
  );
}
