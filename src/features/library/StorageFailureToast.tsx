import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../sync/storeHooks';
import { useShowToast } from '../../ui/Toast';

/** Reports a failed save on whichever screen is open. */
export function StorageFailureToast(): null {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const hasStorageFailed = useAppSelector(
    state => state.status.hasStorageFailed,
  );
  useEffect(() => {
    if (hasStorageFailed) {
      showToast({ message: t('library.status.storageFailed') });
    }
  }, [hasStorageFailed, showToast, t]);
  return null;
}
