import { useFocusEffect } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetAccountMutation } from '../../api/endpoints.generated';
import { useSession } from '../../sync/session/useSession';
import { selectIsOnline } from '../../sync/statusSlice';
import { useAppSelector } from '../../sync/storeHooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ExpiredSessionBanner } from '../auth/ExpiredSessionBanner';

/** Refreshes the account whenever the tab is focused, and says why if it cannot. */
export function AccountStatus(): ReactElement | null {
  const { t } = useTranslation();
  const { isSignedIn, isExpired } = useSession();
  const isOnline = useAppSelector(selectIsOnline);
  const [fetchAccount, { isError }] = useGetAccountMutation();

  // No event announces the weekly reset or a change in the storage used.
  useFocusEffect(
    useCallback(() => {
      if (isSignedIn && isOnline) {
        void fetchAccount();
      }
    }, [fetchAccount, isSignedIn, isOnline]),
  );

  if (isExpired) {
    return <ExpiredSessionBanner />;
  }
  if (!isOnline) {
    return <Banner icon={CloudOff} message={t('account.status.offline')} />;
  }
  return isError ? (
    <Banner icon={CloudOff} message={t('account.status.unreachable')}>
      <Button
        isCompact
        variant="plain"
        label={t('common.retry')}
        onPress={() => fetchAccount()}
      />
    </Banner>
  ) : null;
}
