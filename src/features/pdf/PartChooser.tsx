import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PartName } from '../../music/score';
import { Chip } from '../../ui/Chip';
import { PART_COLORS } from '../../ui/tokens';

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

  function togglePart(toggledName: PartName): void {
    const nextNames = partNames.filter(name =>
      name === toggledName
        ? !chosenNames.includes(name)
        : chosenNames.includes(name),
    );
    if (nextNames.length > 0) {
      onChange(nextNames);
    }
  }

  return (
    <View role="group" aria-label={t('pdf.parts')} style={styles.grid}>
      {partNames.map(name => (
        <Chip
          key={name}
          role="checkbox"
          label={t(`common.partName.${name}`)}
          dotColor={PART_COLORS[name]}
          isSelected={chosenNames.includes(name)}
          onPress={() => togglePart(name)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { flexBasis: '40%' },
});
