import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Account } from '../../api/endpoints.generated';
import { useSession } from '../../sync/session/useSession';
import { Badge } from '../../ui/Badge';
import { spacing } from '../../ui/tokens';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { hasSubscription } from '../paywall/offers';

function getQuotaText(
  account: Account | null,
  isNarrow: boolean,
  t: TFunction,
): string {
  if (!account) {
    return t('newSheet.quota.guest');
  }
  if (hasSubscription(account)) {
    return t(`account.plan.names.${account.plan}`);
  }
  if (account.allowances.recording.chargedFrom === 'credit') {
    return t('newSheet.quota.credits', { count: account.songCredits });
  }
  return t(isNarrow ? 'newSheet.quota.weeklyShort' : 'newSheet.quota.weekly', {
    left: account.transcriptionsLeft,
    limit: account.weeklyLimit,
  });
}

export function QuotaBadge(): ReactElement {
  const { t } = useTranslation();
  const { account } = useSession();
  const { isNarrow } = useBreakpoints();
  return (
    <View style={styles.badge}>
      <Badge label={getQuotaText(account, isNarrow, t)} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { marginRight: spacing.sm } });
