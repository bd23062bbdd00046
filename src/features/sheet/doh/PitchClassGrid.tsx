import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../ui/Chip';
import { spacing } from '../../../ui/tokens';

const PITCH_CLASS_ROWS = [
  [0, 1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10, 11],
];

interface PitchClassGridProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  getName: (pitchClass: number) => string;
  onChange: (pitchClass: number) => void;
}

/** The twelve notes from C up to B, in two rows. */
export function PitchClassGrid({
  label,
  value,
  getName,
  onChange,
}: PitchClassGridProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {PITCH_CLASS_ROWS.map(row => (
        <View key={row[0]} style={[styles.grid, styles.row]}>
          {row.map(pitchClass => (
            <Chip
              key={pitchClass}
              label={getName(pitchClass)}
              isSelected={pitchClass === value}
              onPress={() => onChange(pitchClass)}
              style={styles.chip}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  row: { flexDirection: 'row' },
  chip: { flexBasis: 0, paddingHorizontal: 0 },
});
