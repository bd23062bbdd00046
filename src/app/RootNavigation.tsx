import {
  createStaticNavigation,
  DefaultTheme,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTheme } from '../ui/theme';
import { rootStack } from './routes';
import { useDeepLinks } from './useDeepLinks';

const Navigation = createStaticNavigation(rootStack);

export function RootNavigation(): ReactElement {
  const { colors, isDark } = useTheme();
  const navigation = useNavigationContainerRef<ParamListBase>();
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  useDeepLinks(navigation, isReady);

  return (
    <Navigation
      ref={navigation}
      theme={theme}
      onReady={() => setIsReady(true)}
    />
  );
}
