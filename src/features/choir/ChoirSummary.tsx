import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AccountChoir } from '../../api/endpoints.generated';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CardLabel } from '../../ui/CardLabel';
import { LoadingState } from '../../ui/StateView';
import { Text } from '../../ui/Text';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import { usePaywall } from '../paywall/usePaywall';
import { InviteCard } from './InviteCard';
import { SingerCount } from './SingerCount';
import type { Roster } from './useRoster';

function PlanEndedCard({ role }: Pick<AccountChoir, 'role'>): ReactElement {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const openPaywall = usePaywall();
  return (
    <Card>
      <Text role="heading" variant="heading" maxFontScale={1.4}>
        {t('choir.ended.title')}
      </Text>
      <Text color="textSecondary" maxFontScale={1.5}>
        {t(`choir.ended.${role}`)}
      </Text>
      {role === 'director' && (
        <Button
          label={t('choir.ended.renew')}
          onPress={async () => (await requireSignIn()) && openPaywall('choir')}
        />
      )}
    </Card>
  );
}

interface ChoirSummaryProps {
  membership: AccountChoir;
  roster: Roster;
}

/** The invite for the director, or the director's name for a member. */
export function ChoirSummary({
  membership: { role, active },
  roster: { choir, errorCode, reload },
}: ChoirSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  if (!active) {
    return <PlanEndedCard role={role} />;
  }
  if (choir?.inviteCode && choir.inviteUrl) {
    return (
      <InviteCard
        choir={choir}
        inviteCode={choir.inviteCode}
        inviteUrl={choir.inviteUrl}
      />
    );
  }
  if (choir) {
    return (
      <Card>
        <View>
          <CardLabel label={t('choir.directedBy')} />
          <Text variant="heading" maxFontScale={1.4} numberOfLines={2}>
            {choir.directorName}
          </Text>
        </View>
        <SingerCount choir={choir} />
      </Card>
    );
  }
  if (!errorCode) {
    return (
      <Card isPadded={false} style={styles[role]}>
        <LoadingState message={t('choir.loading')} />
      </Card>
    );
  }
  return role === 'director' && errorCode !== 'unauthenticated' ? (
    <Banner icon={Ticket} message={t('choir.invite.unavailable')}>
      <Button
        isCompact
        variant="plain"
        label={t('common.retry')}
        onPress={reload}
      />
    </Banner>
  ) : null;
}

/** The heights of the loaded cards, so that the sheets below do not move. */
const styles = StyleSheet.create({
  director: { minHeight: 208 },
  member: { minHeight: 128 },
});
