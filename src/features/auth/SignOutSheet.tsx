import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequest } from '../../api/useRequest';
import { selectUnsyncedCount } from '../../sync/library';
import { signOut } from '../../sync/session/sessionActions';
import { useAppDispatch, useAppSelector } from '../../sync/storeHooks';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import type { DialogProps } from '../../ui/useDialogs';

/** Confirms signing out, with a warning if work that exists only on this device would be lost. */
export function SignOutSheet({
  isVisible,
  onClose,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const request = useRequest();
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const textKey = unsyncedCount > 0 ? 'unsynced' : 'synced';
  return (
    <ConfirmSheet
      isVisible={isVisible}
      isDestructive={unsyncedCount > 0}
      title={t(`auth.signOut.${textKey}.title`)}
      message={t(`auth.signOut.${textKey}.message`, { count: unsyncedCount })}
      confirmLabel={t(`auth.signOut.${textKey}.confirm`)}
      isBusy={request.isPending}
      error={request.errorMessage}
      onConfirm={() => request.run(() => dispatch(signOut()).then(onClose))}
      onClose={onClose}
      onHidden={request.clearError}
    />
  );
}
