import { useNavigation } from '@react-navigation/native';
import { filesize } from 'filesize';
import Cloud from 'lucide-react-native/icons/cloud';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import type { Account } from '../../api/endpoints.generated';
import { useSession } from '../../sync/session/useSession';
import { Button } from '../../ui/Button';
import { Card, Divider } from '../../ui/Card';
import { CardHeading } from '../../ui/CardHeading';
import { Header } from '../../ui/Header';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SectionLabel } from '../../ui/SectionLabel';
import { CheckoutNotice } from '../paywall/CheckoutNotice';
import { paywallSlice } from '../paywall/paywallSlice';
import { selectUndeliveredReceipts } from '../paywall/receiptsSlice';
import { AccountStatus } from './AccountStatus';
import { LegalLinks } from './LegalLinks';
import { NamingPicker } from './NamingPicker';
import { PlanCard } from './PlanCard';
import { ProfileCard } from './ProfileCard';
import { PurchasesCard } from './PurchasesCard';
import { SessionActions } from './SessionActions';
import { ThemePicker } from './ThemePicker';

function GuestCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <CardHeading
        title={t('account.guest.title')}
        message={t('account.guest.message')}
      />
      <Button
        label={t('auth.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Card>
  );
}

function AccountDetails({ account }: { account: Account }): ReactElement {
  const hasUndelivered = useSelector(selectUndeliveredReceipts).length > 0;
  const isPaywallOpen = useSelector(paywallSlice.selectSlice).status === 'open';
  return (
    <>
      <AccountStatus />
      {hasUndelivered && !isPaywallOpen && (
        <CheckoutNotice outcome="undelivered" />
      )}
      <ProfileCard account={account} />
      <PlanCard account={account} />
      <PurchasesCard account={account} />
    </>
  );
}

function AboutCard({ account }: { account: Account | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isPadded={false}>
      {account && (
        <>
          <ListRow
            accessible
            leading={<Icon icon={Cloud} color="primary" />}
            title={t('account.storage.title')}
            subtitle={t('account.storage.message', {
              size: filesize(account.storageUsedBytes, { round: 1 }),
            })}
          />
          <Divider />
        </>
      )}
      <ListRow
        hasChevron
        leading={<Icon icon={ScrollText} color="primary" />}
        title={t('account.licences.title')}
        subtitle={t('account.licences.message')}
        onPress={() => navigation.navigate('Licences')}
      />
    </Card>
  );
}

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { account } = useSession();
  return (
    // The key scrolls back to the top, and drops unsaved text, when the user changes.
    <Screen
      key={account?.id}
      header={<Header title={t('common.tabs.Account')} />}
    >
      {account ? <AccountDetails account={account} /> : <GuestCard />}
      <SectionLabel label={t('account.theme.label')} />
      <ThemePicker />
      <SectionLabel label={t('account.naming.label')} />
      <NamingPicker />
      <SectionLabel label={t('account.about')} />
      <AboutCard account={account} />
      {account && <SessionActions account={account} />}
      <LegalLinks />
    </Screen>
  );
}
