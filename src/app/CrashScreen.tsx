import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Screen } from '../ui/Screen';
import { ErrorState } from '../ui/StateView';

export function CrashScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
