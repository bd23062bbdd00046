import {
  createStaticNavigation,
  DefaultTheme,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { parseInviteLink } from '../features/choir/inviteCode';
import { useServices } from '../services/ServicesContext';
import { useTheme } from '../ui/theme';
import { rootStack } from './routes';

const Navigation = createStaticNavigation(rootStack);

export function RootNavigation(): ReactElement {
  const { colors, isDark } = useTheme();
  const { deepLinks } = useServices();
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

  // An invite opens above the current screen, which on a first run is Onboarding.
  useEffect(() => {
    if (isReady) {
      return deepLinks.watchUrls(url => {
        const code = parseInviteLink(url);
        if (code) {
          navigation.navigate('JoinChoir', { code });
        }
      });
    }
  }, [deepLinks, isReady, navigation]);

  return (
    <Navigation
      ref={navigation}
      theme={theme}
      onReady={() => setIsReady(true)}
    />
  );
}
