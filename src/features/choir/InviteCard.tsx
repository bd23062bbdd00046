import Copy from 'lucide-react-native/icons/copy';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Choir } from '../../api/endpoints.generated';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CardLabel } from '../../ui/CardLabel';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { formatInviteCode } from './inviteCode';
import { SingerCount } from './SingerCount';

interface InviteCardProps {
  choir: Choir;
  inviteCode: string;
  inviteUrl: string;
}

export function InviteCard({
  choir,
  inviteCode,
  inviteUrl,
}: InviteCardProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard, sharing } = useServices();
  const { isNarrow } = useBreakpoints();
  const showToast = useShowToast();
  const code = formatInviteCode(inviteCode);

  function reportFailure(): void {
    showToast({ message: t('errors.unknown') });
  }

  function copyCode(): void {
    clipboard
      .writeText(code)
      .then(() => showToast({ message: t('choir.invite.copied') }))
      .catch(reportFailure);
  }

  function sendInvite(): void {
    const invite = { choir: choir.name, code, url: inviteUrl };
    sharing.shareText(t('choir.invite.message', invite)).catch(reportFailure);
  }

  return (
    <Card>
      <View style={styles.codeRow}>
        <View style={styles.texts}>
          <CardLabel label={t('choir.invite.label')} />
          <Text
            selectable
            aria-label={[...inviteCode].join(' ')}
            variant="display"
            size={isNarrow ? 27 : 34}
            maxFontScale={1.2}
            style={styles.code}
          >
            {code}
          </Text>
        </View>
        <IconButton
          isOutlined
          icon={Copy}
          label={t('choir.invite.copy')}
          onPress={copyCode}
        />
      </View>
      <SingerCount choir={choir} />
      {choir.members.length < choir.memberLimit ? (
        <Button
          icon={Send}
          label={t('choir.invite.send')}
          onPress={sendInvite}
        />
      ) : (
        <Text>{t('choir.invite.full')}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  codeRow: { flexDirection: 'row', alignItems: 'flex-end' },
  texts: { flex: 1, gap: 2 },
  code: { letterSpacing: 2 },
});
