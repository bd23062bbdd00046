import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { callApi } from '../../api/callApi';
import { api, type Account } from '../../api/endpoints.generated';
import { useRequest } from '../../api/useRequest';
import { clearSession } from '../../sync/session/sessionActions';
import { useAppDispatch } from '../../sync/storeHooks';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { useShowToast } from '../../ui/Toast';
import type { DialogProps } from '../../ui/useDialogs';
import { hasSubscription } from '../paywall/offers';

function describeDeletion(account: Account, t: TFunction): string {
  const { email, choir, songCredits } = account;
  const paragraphs = [
    t('account.deletion.message', { email }),
    choir && t(`account.deletion.${choir.role}`, { choir: choir.name }),
    songCredits > 0 && t('account.deletion.credits', { count: songCredits }),
    hasSubscription(account) && t('account.deletion.subscription'),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

export function DeleteAccountSheet({
  account,
  isVisible,
  onClose,
}: DialogProps & { account: Account }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const request = useRequest();

  async function deleteAccount(): Promise<void> {
    await dispatch(callApi(api.endpoints.deleteAccount, undefined));
    await dispatch(clearSession());
    showToast({ message: t('account.deletion.done') });
  }

  return (
    <ConfirmSheet
      isDestructive
      isVisible={isVisible}
      title={t('account.deletion.title')}
      message={describeDeletion(account, t)}
      confirmLabel={t('account.deletion.confirm')}
      cancelLabel={t('account.deletion.keep')}
      isBusy={request.isPending}
      error={request.errorMessage}
      onConfirm={() => request.run(deleteAccount)}
      onClose={onClose}
      onHidden={request.clearError}
    />
  );
}
