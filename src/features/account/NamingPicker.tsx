import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SOLFA_NAMINGS } from '../../music/solfa/naming';
import { SolfaLine } from '../../notation/SolfaLine';
import { useServices } from '../../services/ServicesContext';
import { Card, Divider } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { usePreference } from '../preferences/usePreference';
import { formatNamingExample } from './namingExample';

const EN_SPACE = '\u2002';

export function NamingPicker(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { isNarrow } = useBreakpoints();
  const [selectedNaming, setNaming] = usePreference('solfaNaming');
  return (
    <Card
      role="radiogroup"
      aria-label={t('account.naming.label')}
      isPadded={false}
    >
      {SOLFA_NAMINGS.map((naming, index) => {
        const isSelected = naming === selectedNaming;
        return (
          <Fragment key={naming}>
            {index > 0 && <Divider />}
            <Touchable
              role="radio"
              aria-checked={isSelected}
              style={styles.option}
              onPress={() => {
                haptics.trigger('selection');
                setNaming(naming);
              }}
            >
              <View style={styles.texts}>
                <Text variant="bodyStrong">
                  {t(`account.naming.${naming}.name`)}
                </Text>
                <SolfaLine
                  solfa={formatNamingExample(naming).replaceAll(' ', EN_SPACE)}
                  color={isSelected ? 'primary' : 'textPrimary'}
                  size={isNarrow ? 13.5 : 16}
                  numberOfLines={2}
                />
                <Text variant="caption" color="textSecondary">
                  {t(`account.naming.${naming}.message`)}
                </Text>
              </View>
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'primary' : 'textSecondary'}
              />
            </Touchable>
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.gap,
  },
  texts: { flex: 1 },
});
