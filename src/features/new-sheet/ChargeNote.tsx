import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../sync/session/useSession';
import { getAllowance, type Draft } from '../../sync/transcriptions/draft';
import { Text } from '../../ui/Text';

/** Says what transcribing the draft will cost. A subscription needs no note. */
export function ChargeNote({ draft }: { draft: Draft }): ReactElement | null {
  const { t } = useTranslation();
  const { account } = useSession();
  const source = account ? getAllowance(account, draft).chargedFrom : 'guest';
  if (source !== 'guest' && source !== 'weekly' && source !== 'credit') {
    return null;
  }
  return (
    <Text
      variant="caption"
      color="textSecondary"
      maxFontScale={1.4}
      align="center"
    >
      {t(`newSheet.preview.charges.${source}`, {
        count: account?.transcriptionsLeft ?? 0,
      })}
    </Text>
  );
}
