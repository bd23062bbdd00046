import appleLogo from '@iconify-icons/logos/apple';
import googleLogo from '@iconify-icons/logos/google-icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
} from 'react-native';
import { SvgXml } from 'react-native-svg';
import { clamp } from '../../music/arithmetic';
import type { IdentityProvider } from '../../services/socialSignIn';
import { FIXED_BAR_FONT_SCALE } from '../../ui/Text';
import { fonts, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

/** Apple requires a title of 43% of the button's height. */
const TITLE_HEIGHT_RATIO = 0.43;
/** Gives a button of 44 points. */
const TITLE_SIZE = 19;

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
  const { fontScale } = useWindowDimensions();
  const fontSize = TITLE_SIZE * clamp(fontScale, 1, FIXED_BAR_FONT_SCALE);
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={onPress}
      style={[
        styles.button,
        { borderColor, height: Math.round(fontSize / TITLE_HEIGHT_RATIO) },
      ]}
    >
      <View aria-hidden>
        {isBusy ? (
          <ActivityIndicator color={color} />
        ) : (
          <SvgXml
            width={fontSize}
            height={fontSize}
            xml={`<svg viewBox="0 0 ${logo.width} ${logo.height}">${logo.body}</svg>`}
          />
        )}
      </View>
      <Text
        allowFontScaling={false}
        adjustsFontSizeToFit
        numberOfLines={1}
        style={[styles.label, { color, fontSize }]}
      >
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
  label: { flexShrink: 1, fontFamily: fonts.semiBold, letterSpacing: -0.4 },
});
