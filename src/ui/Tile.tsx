import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getTonicName } from '../music/key';
import type { Key } from '../music/score';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, sizes } from './tokens';

export function IconTile({ icon }: { icon: IconComponent }): ReactElement {
  return (
    <View style={useStyles().tile}>
      <Icon icon={icon} color="primary" size={24} />
    </View>
  );
}

/** Shows "doh G" for a major key and "lah E" for a minor one. */
export function KeyTile({ musicKey }: { musicKey: Key }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={useStyles().tile}>
      <Text variant="small" color="primary" maxFontScale={1.15}>
        {t(`common.tonicSyllable.${musicKey.mode}`)}
      </Text>
      <Text variant="title" size={19} color="primary" maxFontScale={1.15}>
        {getTonicName(musicKey)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.primaryTint,
  },
}));
