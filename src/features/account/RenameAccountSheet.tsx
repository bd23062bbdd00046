import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useUpdateAccountMutation } from '../../api/endpoints.generated';
import { useAppDispatch } from '../../sync/storeHooks';
import type { DialogProps } from '../../ui/useDialogs';
import { RenameSheet } from './RenameSheet';

export function RenameAccountSheet(
  props: DialogProps & { currentName: string },
): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [updateAccount] = useUpdateAccountMutation();

  async function saveName(displayName: string): Promise<void> {
    await updateAccount({ displayName }).unwrap();
    // The choir's roster includes the name.
    dispatch(api.util.invalidateTags(['choirs']));
  }

  return (
    <RenameSheet
      {...props}
      title={t('account.rename.title')}
      label={t('account.rename.label')}
      hint={t('account.rename.hint')}
      onSave={saveName}
    />
  );
}
