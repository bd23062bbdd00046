import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PartName } from '../../music/score';
import { useServices } from '../../services/ServicesContext';
import { Card } from '../../ui/Card';
import { ColorDot } from '../../ui/ColorDot';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { PART_COLORS, radii, spacing } from '../../ui/tokens';

interface PartChooserProps {
  partNames: readonly PartName[];
  chosenNames: readonly PartName[];
  onChange: (chosenNames: PartName[]) => void;
}

/** Chooses any of the parts. The last chosen one cannot be turned off. */
export function PartChooser({
  partNames,
  chosenNames,
  onChange,
}: PartChooserProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();

  function togglePart(toggledName: PartName): void {
    const nextNames = partNames.filter(name =>
      name === toggledName
        ? !chosenNames.includes(name)
        : chosenNames.includes(name),
    );
    if (nextNames.length > 0) {
      haptics.trigger('selection');
      onChange(nextNames);
    }
  }

  return (
    <View role="group" aria-label={t('pdf.parts')} style={styles.grid}>
      {partNames.map(name => {
        const isChosen = chosenNames.includes(name);
        return (
          <Card
            key={name}
            role="checkbox"
            aria-checked={isChosen}
            isPadded={false}
            isSelected={isChosen}
            onPress={() => togglePart(name)}
            style={styles.part}
          >
            <ColorDot color={PART_COLORS[name]} />
            <Text variant="label" maxFontScale={1.4} style={styles.name}>
              {t(`common.partName.${name}`)}
            </Text>
            {isChosen && <Icon icon={Check} color="primary" size={18} />}
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  part: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.control,
  },
  name: { flex: 1 },
});
