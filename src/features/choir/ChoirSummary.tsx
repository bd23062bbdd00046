import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { AccountChoir } from '../../api/endpoints.generated';
import { Avatar } from '../../ui/Avatar';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CardHeading } from '../../ui/CardHeading';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import { usePaywall } from '../paywall/usePaywall';
import { InviteCard } from './InviteCard';
import type { Roster } from './useRoster';

function PlanEndedCard({ role }: Pick<AccountChoir, 'role'>): ReactElement {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const openPaywall = usePaywall();
  return (
    <Card>
      <CardHeading
        title={t('choir.ended.title')}
        message={t(`choir.ended.${role}`)}
      />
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
  const { colors } = useTheme();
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
    const { directorName = choir.name } = choir;
    return (
      <Card isPadded={false}>
        <ListRow
          accessible
          leading={<Avatar name={directorName} />}
          title={t('choir.directedBy', { name: directorName })}
          subtitle={t('choir.singers.count', {
            memberCount: choir.members.length,
            memberLimit: choir.memberLimit,
          })}
        />
      </Card>
    );
  }
  if (!errorCode) {
    return (
      <Card aria-busy style={[styles.loading, styles[role]]}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text color="textSecondary" maxFontScale={1.5}>
          {t('choir.loading')}
        </Text>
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

const styles = StyleSheet.create({
  loading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The heights of the loaded cards, so that the sheets below do not move.
  director: { minHeight: 208 },
  member: { minHeight: 70 },
});
