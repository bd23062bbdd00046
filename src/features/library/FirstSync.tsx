import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../sync/storeHooks';
import { ErrorState } from '../../ui/StateView';
import { SkeletonRows } from './SkeletonRows';
import { useRefresh } from './useRefresh';

/** Replaces an empty list of sheets until the first sync has succeeded. */
export function FirstSync(): ReactElement {
  const { t } = useTranslation();
  const { isRefreshing, refreshLibrary } = useRefresh();
  const errorCode = useAppSelector(({ status }) =>
    status.isOnline ? status.syncErrorCode : 'offline',
  );
  if (isRefreshing || !errorCode) {
    return <SkeletonRows label={t('library.loading')} />;
  }
  return (
    <ErrorState
      icon={CloudOff}
      title={t('library.loadFailed')}
      message={t(`errors.${errorCode}`)}
      onRetry={refreshLibrary}
    />
  );
}
