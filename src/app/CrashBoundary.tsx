import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import { Screen } from '../ui/Screen';
import { ErrorState } from '../ui/StateView';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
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

/** Reports an error thrown while rendering `children`, and offers to render them again. */
export function CrashBoundary({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={crashReporter.reportError}
    >
      {children}
    </ErrorBoundary>
  );
}
