import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { StorageFailureToast } from '../features/library/StorageFailureToast';
import { PaywallSheet } from '../features/paywall/PaywallSheet';
import { usePreference } from '../features/preferences/usePreference';
import { i18n } from '../i18n/i18n';
import { usePreloadScoreFonts } from '../notation/view/useSkiaRenderer';
import type { Services } from '../services/services';
import { ServicesContext } from '../services/ServicesContext';
import { ToastProvider } from '../ui/Toast';
import { CrashBoundary } from './CrashBoundary';
import { RootNavigation } from './RootNavigation';
import { StoreProvider } from './StoreProvider';
import { ThemedRoot } from './ThemedRoot';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <ThemedRoot preference="system">
              <CrashBoundary>
                <StoreProvider>
                  <Screens />
                </StoreProvider>
              </CrashBoundary>
            </ThemedRoot>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Has its own error boundary, so that a screen's failure leaves sync running. */
function Screens(): ReactElement {
  const [theme] = usePreference('theme');
  usePreloadScoreFonts();
  return (
    <ThemedRoot preference={theme}>
      <CrashBoundary>
        <ToastProvider>
          <RootNavigation />
          <PaywallSheet />
          <StorageFailureToast />
        </ToastProvider>
      </CrashBoundary>
    </ThemedRoot>
  );
}
