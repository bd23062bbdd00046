import FileMusic from 'lucide-react-native/icons/file-music';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Piano from 'lucide-react-native/icons/piano';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDohName, getOpeningKey, transposeKey } from '../../music/key';
import type { TitledScore } from '../../music/sheet';
import { useServices } from '../../services/ServicesContext';
import { MenuSheet } from '../../ui/MenuSheet';
import { useShowToast } from '../../ui/Toast';
import { usePreference } from '../preferences/usePreference';
import { shareScore, type ExportFormat } from './shareScore';

const FORMATS = [
  { format: 'solfa', icon: MessageSquareText },
  { format: 'musicxml', icon: FileMusic },
  { format: 'midi', icon: Piano },
] as const;

interface ExportSheetProps {
  isVisible: boolean;
  score: TitledScore;
  transposeSemitones: number;
  onClose: () => void;
}

export function ExportSheet({
  score,
  transposeSemitones,
  ...sheetProps
}: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showToast = useShowToast();
  const [naming] = usePreference('solfaNaming');

  function exportScore(format: ExportFormat): void {
    shareScore(sharing, score, { format, transposeSemitones, naming }).catch(
      () =>
        showToast({
          message: t('exporting.failed'),
          action: {
            label: t('common.retry'),
            onPress: () => exportScore(format),
          },
        }),
    );
  }

  const doh = getDohName(
    transposeKey(getOpeningKey(score), transposeSemitones),
  );
  return (
    <MenuSheet
      {...sheetProps}
      title={
        transposeSemitones === 0
          ? t('exporting.title')
          : t('exporting.transposedTitle', { doh })
      }
      items={FORMATS.map(({ format, icon }) => ({
        icon,
        label: t(`exporting.formats.${format}.label`),
        description: t(`exporting.formats.${format}.description`),
        onPress: () => exportScore(format),
      }))}
    />
  );
}
