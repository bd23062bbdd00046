import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { StateView } from '../../ui/StateView';
import { describeImportError } from './describeImportError';

interface FailureStepProps {
  error: unknown;
  hasOtherTunes: boolean;
  onPickFile: () => void;
  /** Returns to the list of tunes when there is one. */
  onBack: () => void;
}

export function FailureStep({
  error,
  hasOtherTunes,
  onPickFile,
  onBack,
}: FailureStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('importing.title')} onBack={onBack} />}>
      <StateView
        isError
        icon={FileX}
        title={t('importing.failure.title')}
        message={describeImportError(error, t)}
      >
        {hasOtherTunes && (
          <Button label={t('importing.failure.chooseTune')} onPress={onBack} />
        )}
        <Button
          variant={hasOtherTunes ? 'secondary' : 'primary'}
          label={t('importing.failure.chooseFile')}
          onPress={onPickFile}
        />
      </StateView>
    </Screen>
  );
}
