import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getTonicName, MODES } from '../../../music/key';
import { getPitchClass } from '../../../music/pitch';
import type { Key } from '../../../music/score';
import type { Sheet } from '../../../music/sheet';
import { Chip } from '../../../ui/Chip';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { spacing } from '../../../ui/tokens';
import { getPrintedKey } from './dohOptions';

const PITCH_CLASS_ROWS = [
  [0, 1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10, 11],
];

interface KeyPickerProps {
  sheet: Sheet;
  value: Key;
  onChange: (key: Key) => void;
}

/** Offers all 24 keys, named as the transposed sheet would print them. */
export function KeyPicker({
  sheet,
  value,
  onChange,
}: KeyPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedControl
        label={t('sheet.doh.modeLabel')}
        options={MODES.map(mode => ({
          value: mode,
          label: t(`sheet.doh.mode.${mode}`),
        }))}
        value={value.mode}
        onChange={mode => onChange({ tonic: value.tonic, mode })}
      />
      <View
        role="radiogroup"
        aria-label={t('sheet.doh.tonicLabel')}
        style={styles.grid}
      >
        {PITCH_CLASS_ROWS.map(row => (
          <View key={row[0]} style={[styles.grid, styles.row]}>
            {row.map(pitchClass => {
              const key = {
                tonic: getPitchClass(pitchClass - sheet.transposeSemitones),
                mode: value.mode,
              };
              return (
                <Chip
                  key={pitchClass}
                  label={getTonicName(getPrintedKey(sheet, key))}
                  isSelected={key.tonic === value.tonic}
                  onPress={() => onChange(key)}
                  style={styles.chip}
                />
              );
            })}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  row: { flexDirection: 'row' },
  chip: { flexBasis: 0, paddingHorizontal: 0 },
});
