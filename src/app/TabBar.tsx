import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import LibraryBig from 'lucide-react-native/icons/library-big';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Dock } from '../ui/Dock';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { radii, sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useBreakpoints } from '../ui/useBreakpoints';

const TABS = [
  { name: 'Library', icon: LibraryBig },
  { name: 'Hymns', icon: BookOpen },
  { name: 'New', icon: CirclePlus },
  { name: 'Choir', icon: UsersRound },
  { name: 'Account', icon: CircleUserRound },
] as const;

/** iOS has no trait for the tab role, so VoiceOver would read a tab as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isShort } = useBreakpoints();
  return (
    <View
      style={[
        styles.frame,
        { paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      <Dock role="tablist" style={[styles.bar, isShort && styles.shortBar]}>
        {TABS.map(({ name, icon }) => {
          const isSelected = state.routes[state.index].name === name;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[
                styles.tab,
                isShort && styles.shortTab,
                isSelected && styles.selectedTab,
              ]}
            >
              <Icon icon={icon} color={color} />
              <Text
                variant="small"
                color={color}
                maxFontScale={1.1}
                numberOfLines={1}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </Dock>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingTop: 6,
    paddingHorizontal: spacing.margin,
  },
  bar: {
    height: sizes.tabBar,
    flexDirection: 'row',
    gap: 0,
    padding: 5,
    borderRadius: radii.pill,
  },
  shortBar: { height: sizes.touchTarget + spacing.sm, padding: 3 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.dock,
    overflow: 'hidden',
  },
  shortTab: { flexDirection: 'row', gap: 6 },
  selectedTab: { backgroundColor: colors.primaryTint },
}));
