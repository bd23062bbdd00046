import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '../../api/endpoints.generated';
import { Card, Divider } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useDialogs } from '../../ui/useDialogs';
import { SignOutSheet } from '../auth/SignOutSheet';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import { DeleteAccountSheet } from './DeleteAccountSheet';

/** Signing out and deleting the account, each with its confirmation. */
export function SessionActions({
  account,
}: {
  account: Account;
}): ReactElement {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const dialogs = useDialogs<'signOut' | 'delete'>();
  return (
    <>
      <Card isPadded={false}>
        <ListRow
          leading={<Icon icon={LogOut} color="primary" />}
          title={t('account.signOut')}
          onPress={() => dialogs.open('signOut')}
        />
        <Divider />
        <ListRow
          leading={<Icon icon={Trash2} color="danger" />}
          title={t('account.deletion.action')}
          titleColor="danger"
          onPress={async () =>
            (await requireSignIn()) && dialogs.open('delete')
          }
        />
      </Card>
      <SignOutSheet {...dialogs.getProps('signOut')} />
      <DeleteAccountSheet {...dialogs.getProps('delete')} account={account} />
    </>
  );
}
