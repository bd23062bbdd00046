import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COMMON_TIME_SIGNATURES } from '../../music/edits/barEdits';
import { Chip } from '../../ui/Chip';
import { SectionLabel } from '../../ui/SectionLabel';
import { spacing } from '../../ui/tokens';

interface TimeSignatureChipsProps {
  value: string;
  onChange: (timeSig: string) => void;
}

/** Offers the common time signatures, and `value` when it is another. */
export function TimeSignatureChips({
  value,
  onChange,
}: TimeSignatureChipsProps): ReactElement {
  const { t } = useTranslation();
  const label = t('editor.details.timeSignature');
  const options = COMMON_TIME_SIGNATURES.includes(value)
    ? COMMON_TIME_SIGNATURES
    : [value, ...COMMON_TIME_SIGNATURES];
  return (
    <>
      <SectionLabel label={label} />
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(timeSig => (
          <Chip
            key={timeSig}
            label={timeSig}
            isSelected={timeSig === value}
            onPress={() => onChange(timeSig)}
            style={styles.chip}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  chip: { flexBasis: '18%', paddingHorizontal: 0 },
});
