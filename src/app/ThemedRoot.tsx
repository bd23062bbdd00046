import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import type { Preferences } from '../features/preferences/preferencesSlice';
import { ThemeContext } from '../ui/theme';
import { darkTheme, lightTheme } from '../ui/tokens';

interface ThemedRootProps {
  preference: Preferences['theme'];
  children: ReactNode;
}

export function ThemedRoot({
  preference,
  children,
}: ThemedRootProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'light' ? lightTheme : darkTheme;
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <View style={[styles.root, { backgroundColor: theme.colors.background }]}>
        {children}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
