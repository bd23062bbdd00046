import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useOpenUrl } from '../../ui/useOpenUrl';

const SETTING_NAMES = ['termsUrl', 'privacyUrl'] as const;

/** The links to the terms and the privacy policy, which the app stores require. */
export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const openUrl = useOpenUrl();
  return (
    <View style={styles.links}>
      {SETTING_NAMES.map(name => (
        <Touchable
          key={name}
          role="link"
          style={styles.link}
          onPress={() => openUrl(services[name])}
        >
          <Text
            variant="caption"
            color="textSecondary"
            maxFontScale={1.6}
            style={styles.label}
          >
            {t(`account.legal.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  link: { justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
