import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { renderRootLayout } from '../../app/RootLayout';
import { rootReducer } from '../../app/store';
import { i18n } from '../../i18n/i18n';
import type { JobNotice } from '../../services/notices';
import type { Services } from '../../services/services';
import { ServicesContext } from '../../services/ServicesContext';
import { openDataStore, type DataStore } from '../../sync/dataStore';
import { flushLibrary } from '../../sync/storage/persistence';
import type { TestDevice } from '../../sync/testing/testDevice';
import { ToastProvider } from '../../ui/Toast';

interface ScreenOptions {
  /** The app starts with this device's session and library. */
  device: TestDevice;
  screens: Record<string, ComponentType>;
  /** The initial stack, with the focused route last. */
  routes: { name: string; params?: object }[];
  serviceOverrides?: Partial<Services>;
}

interface RenderedScreens {
  store: DataStore;
  getRouteNames(): string[];
  goBack(): void;
  pressNotice(notice: JobNotice): void;
}

const Stack = createNativeStackNavigator();

/** Stands in for a screen that a test only navigates to or from. */
export function EmptyScreen(): null {
  return null;
}

/** Renders screens with the app's navigator and store, without background sync. */
export async function renderScreens({
  device,
  screens,
  routes,
  serviceOverrides,
}: ScreenOptions): Promise<RenderedScreens> {
  await device.dispatch(flushLibrary());
  const store = await openDataStore(rootReducer, device);
  const navigation = createNavigationContainerRef<ParamListBase>();
  let onNoticePress: (notice: JobNotice) => void;
  const services: Partial<Services> = {
    haptics: { trigger: () => {} },
    notices: {
      hasPermission: async () => false,
      requestPermission: async () => false,
      watchPushToken: () => () => {},
      watchOpenedNotices(listener) {
        onNoticePress = listener;
        return () => {};
      },
    },
    ...serviceOverrides,
  };

  render(
    <ServicesContext value={services as Services}>
      <I18nextProvider i18n={i18n}>
        <Provider store={store}>
          <ToastProvider>
            <NavigationContainer ref={navigation} initialState={{ routes }}>
              <Stack.Navigator
                layout={renderRootLayout}
                screenOptions={{ headerShown: false }}
              >
                {Object.entries(screens).map(([name, component]) => (
                  <Stack.Screen key={name} name={name} component={component} />
                ))}
              </Stack.Navigator>
            </NavigationContainer>
          </ToastProvider>
        </Provider>
      </I18nextProvider>
    </ServicesContext>,
    { wrapper: GestureHandlerRootView },
  );
  await act(async () => {});

  return {
    store,
    getRouteNames: () =>
      navigation.getRootState().routes.map(route => route.name),
    goBack: () => act(() => navigation.goBack()),
    pressNotice: notice => act(() => onNoticePress(notice)),
  };
}
