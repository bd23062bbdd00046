import { addWeeks } from 'date-fns/addWeeks';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Account } from '../../api/endpoints.generated';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CardHeading } from '../../ui/CardHeading';
import { CardLabel } from '../../ui/CardLabel';
import { ProgressBar } from '../../ui/ProgressBar';
import { SegmentMeter } from '../../ui/SegmentMeter';
import { Text } from '../../ui/Text';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import { hasSubscription } from '../paywall/offers';
import { usePaywall } from '../paywall/usePaywall';

function WeeklyQuota({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const { transcriptionsLeft: left, weeklyLimit: limit, weekStart } = account;
  const isSubscribed = hasSubscription(account);
  const summary = t(
    isSubscribed ? 'account.quota.subscribed' : 'account.quota.free',
    { left, limit },
  );
  // `quotaResetsAt` can fall on a Sunday in the time zone of a user who is travelling.
  const resetDate = addWeeks(parseISO(weekStart), 1);
  return (
    <>
      {isSubscribed ? (
        <ProgressBar fraction={left / limit} label={summary} height={14} />
      ) : (
        <SegmentMeter filledCount={left} segmentCount={limit} />
      )}
      <View>
        <Text variant="bodyStrong">{summary}</Text>
        <Text variant="caption" color="textSecondary">
          {t('account.quota.reset', { date: format(resetDate, 'EEEE d MMMM') })}
        </Text>
      </View>
    </>
  );
}

export function PlanCard({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const openPaywall = usePaywall();
  const { plan, planExpiresAt, choir } = account;
  return (
    <Card>
      <View>
        <CardLabel label={t('account.plan.label')} />
        <CardHeading title={t(`account.plan.names.${plan}`)} />
        {planExpiresAt !== undefined && (
          <Text variant="caption" color="textSecondary">
            {t('account.plan.paidUntil', {
              date: format(planExpiresAt, 'd MMMM yyyy'),
            })}
          </Text>
        )}
        {plan === 'choir_member' && choir && (
          <Text variant="caption" color="textSecondary">
            {t('account.plan.member', { choir: choir.name })}
          </Text>
        )}
      </View>
      <WeeklyQuota account={account} />
      {!hasSubscription(account) && (
        <Button
          icon={Sparkles}
          label={t('account.plan.upgrade')}
          onPress={async () =>
            (await requireSignIn()) && openPaywall('upgrade')
          }
        />
      )}
    </Card>
  );
}
