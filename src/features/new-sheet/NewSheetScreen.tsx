import { useNavigation } from '@react-navigation/native';
import FileMusic from 'lucide-react-native/icons/file-music';
import Link from 'lucide-react-native/icons/link';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SolfaLine } from '../../notation/SolfaLine';
import { useSession } from '../../sync/session/useSession';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CardHeading } from '../../ui/CardHeading';
import { Header } from '../../ui/Header';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SectionLabel } from '../../ui/SectionLabel';
import { IconTile } from '../../ui/Tile';
import { spacing } from '../../ui/tokens';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { getIllustrationHeights, Waveform } from '../../ui/Waveform';
import { QuotaBadge } from './QuotaBadge';

const ILLUSTRATION_SOLFA = '| d :r | m :f | s :– | s :–';

const OTHER_SOURCES = [
  { name: 'upload', icon: Upload, route: 'Upload' },
  { name: 'link', icon: Link, route: 'Link' },
  { name: 'import', icon: FileMusic, route: 'Import' },
  { name: 'write', icon: PenLine, route: 'WriteSolfa' },
] as const;

function RecordCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow, isShort, isTall } = useBreakpoints();
  return (
    <Card style={isTall && styles.recordCard}>
      <View style={styles.texts}>
        <CardHeading
          title={t('newSheet.heading')}
          message={t('newSheet.message')}
        />
      </View>
      {!isShort && (
        <>
          <Waveform
            height={isTall ? 66 : 36}
            getBarHeights={getIllustrationHeights}
          />
          <SolfaLine
            aria-hidden
            solfa={ILLUSTRATION_SOLFA}
            size={isNarrow ? 17 : 21}
            maxFontScale={1}
            align="center"
            style={styles.solfa}
          />
        </>
      )}
      <Button
        icon={Mic}
        label={t('newSheet.record')}
        onPress={() => navigation.navigate('Record')}
      />
    </Card>
  );
}

export function NewSheetScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useSession();
  const canUseLinks = account?.allowances.link.chargedFrom !== undefined;
  return (
    <Screen
      header={<Header title={t('newSheet.title')} actions={<QuotaBadge />} />}
    >
      <RecordCard />
      <SectionLabel label={t('newSheet.otherSources')} />
      {OTHER_SOURCES.map(({ name, icon, route }) => (
        <Card key={name} isPadded={false}>
          <ListRow
            hasChevron
            leading={<IconTile icon={icon} />}
            title={t(`newSheet.${name}.title`)}
            subtitle={t(`newSheet.${name}.message`)}
            trailing={
              name === 'link' &&
              !canUseLinks && <Badge label={t('newSheet.quota.pro')} />
            }
            onPress={() => navigation.navigate(route)}
          />
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  recordCard: { padding: spacing.lg },
  texts: { gap: spacing.xs },
  solfa: { letterSpacing: 1.5 },
});
