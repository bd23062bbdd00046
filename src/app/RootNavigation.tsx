import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTheme } from '../ui/theme';
import { rootStack } from './routes';

const Navigation = createStaticNavigation(rootStack);

export function RootNavigation(): ReactElement {
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  return <Navigation theme={theme} />;
}
