import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobNotice } from '../../services/notices';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../sync/storeHooks';
import { useShowToast } from '../../ui/Toast';
import { findNewlyFinishedJob } from './finishedJobs';
import { usePushRegistration } from './usePushRegistration';

interface JobNoticesProps {
  /** The job whose screen is open. That screen shows the result itself. */
  openJobId?: string;
}

/** Announces finished jobs, by push in the background and by a toast in the foreground. */
export function JobNotices({ openJobId }: JobNoticesProps): null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notices } = useServices();
  const showToast = useShowToast();
  const jobs = useAppSelector(state => state.transcriptions.jobs);
  const previousJobs = useRef(jobs);
  usePushRegistration();

  const openNotice = useCallback(
    ({ jobId, sheetId }: JobNotice) =>
      sheetId
        ? navigation.navigate('Sheet', { sheetId })
        : navigation.navigate('Job', { jobId }),
    [navigation],
  );

  const handleNoticePress = useEffectEvent((notice: JobNotice) => {
    if (notice.jobId !== openJobId) {
      openNotice(notice);
    }
  });
  useEffect(
    () => notices.watchOpenedNotices(notice => handleNoticePress(notice)),
    [notices],
  );

  useEffect(() => {
    const job = findNewlyFinishedJob(previousJobs.current, jobs);
    previousJobs.current = jobs;
    if (job && job.id !== openJobId) {
      const isDone = job.state === 'done';
      showToast({
        message: t(isDone ? 'notices.done' : 'notices.failed', {
          title: job.title,
        }),
        action: {
          label: t('notices.open'),
          onPress: () =>
            openNotice({
              jobId: job.id,
              sheetId: isDone && !job.hymnOffer ? job.sheetId : undefined,
            }),
        },
      });
    }
  }, [jobs, openJobId, openNotice, showToast, t]);

  return null;
}
