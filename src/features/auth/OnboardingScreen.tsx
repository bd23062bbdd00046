import BookOpen from 'lucide-react-native/icons/book-open';
import Headphones from 'lucide-react-native/icons/headphones';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../ui/BrandMark';
import { ButtonPair } from '../../ui/ButtonPair';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { IconTile } from '../../ui/Tile';
import { spacing } from '../../ui/tokens';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { usePreference } from '../preferences/usePreference';
import { useRequireSignIn } from './useRequireSignIn';

const HIGHLIGHTS = [
  { name: 'sing', icon: Mic },
  { name: 'learn', icon: Headphones },
  { name: 'hymns', icon: BookOpen },
] as const;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { isShort, isTall, isWide } = useBreakpoints();
  const isTwoColumn = isShort && isWide;
  const requireSignIn = useRequireSignIn();
  const [, setHasFinishedOnboarding] = usePreference('hasFinishedOnboarding');

  const footer = (
    <ButtonPair
      main={{
        label: t('auth.signIn'),
        onPress: async () => setHasFinishedOnboarding(await requireSignIn()),
      }}
      alternative={{
        label: t('auth.onboarding.continueAsGuest'),
        onPress: () => setHasFinishedOnboarding(true),
      }}
    />
  );

  return (
    <Screen footer={footer}>
      <View
        style={[
          styles.content,
          !isTall && styles.compactContent,
          isTwoColumn && styles.row,
        ]}
      >
        <View style={[styles.brand, isTwoColumn && styles.column]}>
          <BrandMark />
          <Text
            role="heading"
            variant="display"
            size={46}
            maxFontScale={1.2}
            align="center"
          >
            {t('auth.onboarding.appName')}
          </Text>
          <Text
            size={18}
            maxFontScale={1.5}
            color="textSecondary"
            align="center"
            style={styles.tagline}
          >
            {t('auth.onboarding.tagline')}
          </Text>
        </View>
        <Card
          isPadded={false}
          style={[styles.highlights, isTwoColumn && styles.column]}
        >
          {HIGHLIGHTS.map(({ name, icon }) => (
            <ListRow
              key={name}
              leading={
                isTall ? (
                  <IconTile icon={icon} />
                ) : (
                  <Icon icon={icon} color="primary" />
                )
              }
              title={t(`auth.onboarding.${name}.title`)}
              subtitle={t(`auth.onboarding.${name}.message`)}
            />
          ))}
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingTop: spacing.gap,
  },
  compactContent: { gap: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  brand: { gap: spacing.gap },
  tagline: { marginTop: -spacing.gap },
  highlights: { paddingVertical: spacing.xs },
});
