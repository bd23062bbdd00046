import FileMusic from 'lucide-react-native/icons/file-music';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { StateView } from '../../ui/StateView';

interface ReadingStepProps {
  fileName: string;
  progress: number;
  onCancel: () => void;
}

export function ReadingStep({
  fileName,
  progress,
  onCancel,
}: ReadingStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <Header
          title={t('importing.title')}
          subtitle={fileName}
          onBack={onCancel}
        />
      }
      footer={
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      }
    >
      <StateView icon={FileMusic} title={t('importing.reading')}>
        <ProgressBar fraction={progress} label={t('importing.reading')} />
      </StateView>
    </Screen>
  );
}
