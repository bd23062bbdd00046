import type { ReactElement } from 'react';
import { useSession } from '../../sync/session/useSession';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { ChoirHome } from './ChoirHome';
import { ChoirMenu } from './ChoirMenu';
import { NoChoir } from './NoChoir';

export function ChoirScreen(): ReactElement {
  const { account } = useSession();
  if (!account?.choir) {
    return <NoChoir />;
  }
  const header = (
    <Header
      title={account.choir.name}
      actions={<ChoirMenu membership={account.choir} accountId={account.id} />}
    />
  );
  return (
    <Screen key={account.id} isScrollable={false} header={header}>
      <ChoirHome membership={account.choir} />
    </Screen>
  );
}
