import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card';
import { Header } from '../../ui/Header';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { IconTile } from '../../ui/Tile';
import { VoicesPicture } from './VoicesPicture';

export function NoChoir(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<Header title={t('common.tabs.Choir')} />}>
      <Card>
        <Text role="heading" variant="display" maxFontScale={1.4}>
          {t('choir.none.title')}
        </Text>
        <Text color="textSecondary" maxFontScale={1.5}>
          {t('choir.none.message')}
        </Text>
        <VoicesPicture />
      </Card>
      <Card isPadded={false}>
        <ListRow
          hasChevron
          leading={<IconTile icon={Ticket} />}
          title={t('choir.join.title')}
          subtitle={t('choir.join.summary')}
          onPress={() => navigation.navigate('JoinChoir', {})}
        />
      </Card>
      <Card isPadded={false}>
        <ListRow
          hasChevron
          leading={<IconTile icon={Plus} />}
          title={t('choir.start.title')}
          subtitle={t('choir.start.summary')}
          onPress={() => navigation.navigate('StartChoir')}
        />
      </Card>
    </Screen>
  );
}
