import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { LinkHost } from '../../api/endpoints.generated';
import { useServices } from '../../services/ServicesContext';
import { useSession } from '../../sync/session/useSession';
import { selectIsOnline } from '../../sync/statusSlice';
import { useAppSelector } from '../../sync/storeHooks';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CardHeading } from '../../ui/CardHeading';
import { CardLabel } from '../../ui/CardLabel';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { ForChoirSwitch } from '../new-sheet/ForChoirSwitch';
import { extractLink } from './links';
import { OtherSourcesBanner } from './OtherSourcesBanner';
import { useLinkReader, type LinkErrorCode } from './useLinkReader';

function LinkErrorBanner({
  errorCode,
}: {
  errorCode?: LinkErrorCode;
}): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  switch (errorCode) {
    case undefined:
    case 'not_a_link':
      return isOnline ? null : (
        <Banner icon={CloudOff} message={t('link.offline')} />
      );
    case 'unsupported_host':
    case 'link_protected':
    case 'link_unreadable':
      return (
        <OtherSourcesBanner
          title={t('errors.link_unreadable')}
          message={t(
            errorCode === 'link_unreadable'
              ? 'link.unreadable'
              : 'link.unsupported',
          )}
        />
      );
    default:
      return <Banner isError message={t(`errors.${errorCode}`)} />;
  }
}

function SupportedSites({ hosts }: { hosts: LinkHost[] }): ReactElement {
  const { t } = useTranslation();
  if (hosts.length === 0) {
    return <Banner message={t('link.noSites')} />;
  }
  return (
    <Card>
      <CardLabel label={t('link.sites')} />
      <View style={styles.sites}>
        {hosts.map(({ name }) => (
          <Badge key={name} label={name} />
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        {t('link.rights')}
      </Text>
    </Card>
  );
}

export function LinkScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clipboard } = useServices();
  const choir = useSession().account?.choir;
  const { isTall } = useBreakpoints();
  const reader = useLinkReader();
  const [text, setText] = useState('');
  const [forChoir, setForChoir] = useState(false);

  function enterText(nextText: string): void {
    setText(nextText);
    reader.clearError();
  }

  function submitText(submittedText: string): void {
    Keyboard.dismiss();
    void reader.readLink(submittedText, forChoir && choir?.active === true);
  }

  async function pasteLink(): Promise<void> {
    const url = extractLink(await clipboard.readText())?.url ?? '';
    setText(url);
    submitText(url);
  }

  const footer =
    text === '' ? (
      <Button
        icon={ClipboardPaste}
        label={t('link.paste')}
        onPress={pasteLink}
      />
    ) : (
      <Button
        label={t(reader.isReading ? 'link.checking' : 'link.continue')}
        isBusy={reader.isReading}
        onPress={() => submitText(text)}
      />
    );
  const clearButton = text !== '' && !reader.isReading && (
    <IconButton
      icon={X}
      color="textSecondary"
      label={t('link.clear')}
      onPress={() => enterText('')}
    />
  );

  return (
    <Screen
      header={
        <Header title={t('newSheet.link.title')} onBack={navigation.goBack} />
      }
      footer={footer}
    >
      <LinkErrorBanner errorCode={reader.errorCode} />
      <Card>
        {(isTall || !reader.errorCode) && (
          <CardHeading title={t('link.heading')} message={t('link.message')} />
        )}
        <TextField
          label={t('link.label')}
          placeholder={t('link.placeholder')}
          error={
            reader.errorCode === 'not_a_link' ? t('link.notALink') : undefined
          }
          value={text}
          readOnly={reader.isReading}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          trailing={clearButton}
          onChangeText={enterText}
          onSubmitEditing={() => submitText(text)}
        />
      </Card>
      {choir?.active && (
        <Card isPadded={false}>
          <ForChoirSwitch value={forChoir} onChange={setForChoir} />
        </Card>
      )}
      {reader.hosts && <SupportedSites hosts={reader.hosts} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sites: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
