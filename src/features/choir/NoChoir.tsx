import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card';
import { CardHeading } from '../../ui/CardHeading';
import { Header } from '../../ui/Header';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { IconTile } from '../../ui/Tile';
import { VoicesPicture } from './VoicesPicture';

export function NoChoir(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<Header title={t('common.tabs.Choir')} />}>
      <Card>
        <CardHeading
          title={t('choir.none.title')}
          message={t('choir.none.message')}
        />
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
