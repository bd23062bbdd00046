import appleLogo from '@iconify-icons/logos/apple';
import googleLogo from '@iconify-icons/logos/google-icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import type { IdentityProvider } from '../../services/socialSignIn';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const LOGO_SIZE = 20;

/** The white style of each provider's brand rules. It suits both themes, with equal prominence. */
const BRANDS = {
  google: { logo: googleLogo, borderColor: '#747775', color: '#1f1f1f' },
  apple: { logo: appleLogo, borderColor: '#000000', color: '#000000' },
};

interface ProviderButtonProps {
  provider: IdentityProvider;
  isBusy: boolean;
  onPress: () => void;
}

export function ProviderButton({
  provider,
  isBusy,
  onPress,
}: ProviderButtonProps): ReactElement {
  const { t } = useTranslation();
  const { logo, borderColor, color } = BRANDS[provider];
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.button, { borderColor }]}
    >
      <View aria-hidden>
        {isBusy ? (
          <ActivityIndicator color={color} />
        ) : (
          <SvgXml
            width={LOGO_SIZE}
            height={LOGO_SIZE}
            xml={`<svg viewBox="0 0 ${logo.width} ${logo.height}">${logo.body}</svg>`}
          />
        )}
      </View>
      <Text maxFontSizeMultiplier={1.4} style={[styles.label, { color }]}>
        {t(`auth.social.${provider}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.control,
    borderWidth: 1,
    backgroundColor: '#ffffff',
  },
  // Apple requires a title of 43% of the button's height, which is 44 points.
  label: { flexShrink: 1, fontSize: 19, fontWeight: '500' },
});
