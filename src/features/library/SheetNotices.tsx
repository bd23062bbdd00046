import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  selectEntry,
  selectOutboxEntry,
} from '../../sync/sheets/sheetSelectors';
import { changeNotices } from '../../sync/sheets/sheetsSlice';
import { dismissLostEditNotice } from '../../sync/sheets/sheetVersions';
import { useAppDispatch, useAppSelector } from '../../sync/storeHooks';
import { selectJobWithHymnOffer } from '../../sync/transcriptions/transcriptionSelectors';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { HymnOfferBanner } from '../jobs/HymnOfferBanner';
import { EarlierVersionsSheet } from './EarlierVersionsSheet';

/** The banners that concern an open sheet. Usually there are none. */
export function SheetNotices({ sheetId }: { sheetId: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const job = useAppSelector(state => selectJobWithHymnOffer(state, sheetId));
  const lostVersionId = useAppSelector(
    state => selectEntry(state, sheetId)?.lostVersionId,
  );
  const isRecoveredCopy = useAppSelector(
    state => selectEntry(state, sheetId)?.isRecoveredCopy,
  );
  const isRejected = useAppSelector(
    state => selectOutboxEntry(state, sheetId)?.isRejected,
  );
  const isAwaitingStorage = useAppSelector(
    state => selectOutboxEntry(state, sheetId)?.isAwaitingStorage,
  );
  const [isReviewing, setIsReviewing] = useState(false);
  return (
    <>
      {job?.hymnOffer && (
        <HymnOfferBanner
          jobId={job.id}
          offer={job.hymnOffer}
          isRefundable={false}
        />
      )}
      {lostVersionId !== undefined && (
        <Banner
          icon={History}
          title={t('library.notices.lostEditTitle')}
          message={t('library.notices.lostEditMessage')}
        >
          <Button
            isCompact
            variant="plain"
            label={t('library.notices.dismiss')}
            onPress={() => dispatch(dismissLostEditNotice(sheetId))}
          />
          <Button
            isCompact
            label={t('library.notices.review')}
            onPress={() => setIsReviewing(true)}
          />
        </Banner>
      )}
      {isRecoveredCopy && (
        <Banner message={t('library.notices.recoveredCopy')}>
          <Button
            isCompact
            variant="plain"
            label={t('library.notices.dismiss')}
            onPress={() =>
              dispatch(changeNotices({ id: sheetId, isRecoveredCopy: false }))
            }
          />
        </Banner>
      )}
      {isRejected && <Banner isError message={t('library.notices.rejected')} />}
      {isAwaitingStorage && (
        <Banner isError message={t('library.notices.awaitingStorage')} />
      )}
      <EarlierVersionsSheet
        sheetId={sheetId}
        isVisible={isReviewing}
        onClose={() => setIsReviewing(false)}
      />
    </>
  );
}
