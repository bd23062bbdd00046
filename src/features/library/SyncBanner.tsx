import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../sync/session/useSession';
import { selectIsAwaitingStorage } from '../../sync/sheets/sheetSelectors';
import { useAppSelector } from '../../sync/storeHooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ExpiredSessionBanner } from '../auth/ExpiredSessionBanner';
import { useRefresh } from './useRefresh';

/** Says why the library is not being saved or synced. Renders nothing while all is well. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { isSignedIn, isExpired } = useSession();
  const { isRefreshing, refreshLibrary } = useRefresh();
  const { isOnline, hasStorageFailed, syncErrorCode } = useAppSelector(
    state => state.status,
  );
  const hasSynced = useAppSelector(state => state.sheets.sync.cursor !== null);
  const hasChanges = useAppSelector(
    state => Object.keys(state.sheets.sync.outbox).length > 0,
  );
  const isAwaitingStorage = useAppSelector(selectIsAwaitingStorage);

  if (hasStorageFailed) {
    return <Banner isError message={t('library.status.storageFailed')} />;
  }
  if (isExpired) {
    return <ExpiredSessionBanner />;
  }
  // Before the first sync of an empty library, the list itself shows the failure.
  if (!isSignedIn || !(hasSynced || hasChanges)) {
    return null;
  }
  if (!isOnline) {
    return (
      <Banner
        icon={CloudOff}
        message={t(
          hasChanges
            ? 'library.status.offlineWithChanges'
            : 'library.status.offline',
        )}
      />
    );
  }
  if (isAwaitingStorage && !syncErrorCode) {
    return (
      <Banner icon={CloudOff} message={t('library.status.awaitingStorage')} />
    );
  }
  return (
    syncErrorCode && (
      <Banner icon={CloudOff} message={t('library.status.syncFailed')}>
        <Button
          isCompact
          variant="plain"
          label={t('common.retry')}
          isBusy={isRefreshing}
          onPress={refreshLibrary}
        />
      </Banner>
    )
  );
}
