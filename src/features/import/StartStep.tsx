import FileMusic from 'lucide-react-native/icons/file-music';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Piano from 'lucide-react-native/icons/piano';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CardHeading } from '../../ui/CardHeading';
import { Header } from '../../ui/Header';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SectionLabel } from '../../ui/SectionLabel';
import { IconTile } from '../../ui/Tile';
import { ShareHint } from '../new-sheet/ShareHint';

const FORMATS = [
  { format: 'musicxml', icon: FileMusic },
  { format: 'midi', icon: Piano },
  { format: 'abc', icon: FileText },
] as const;

interface StartStepProps {
  onPickFile: () => void;
  onBack: () => void;
}

export function StartStep({
  onPickFile,
  onBack,
}: StartStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={<Header title={t('importing.title')} onBack={onBack} />}
      footer={
        <Button
          label={t('importing.start.choose')}
          icon={FolderOpen}
          onPress={onPickFile}
        />
      }
    >
      <Card>
        <CardHeading
          title={t('importing.start.heading')}
          message={t('importing.start.message')}
        />
      </Card>
      <SectionLabel label={t('importing.start.formatsLabel')} />
      <Card isPadded={false}>
        {FORMATS.map(({ format, icon }) => (
          <ListRow
            key={format}
            leading={<IconTile icon={icon} />}
            title={t(`importing.start.${format}.name`)}
            subtitle={t(`importing.start.${format}.description`)}
          />
        ))}
      </Card>
      <ShareHint />
    </Screen>
  );
}
