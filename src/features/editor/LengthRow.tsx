import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { setNoteLength } from '../../music/edits/lengthEdits';
import { ChipRow } from '../../ui/Chip';
import { SectionLabel } from '../../ui/SectionLabel';
import { spacing } from '../../ui/tokens';
import { SlimChip } from '../sheet/SlimChip';
import { formatBeats } from './formatBeats';
import type { NoteEditor } from './useNoteEditor';

const LENGTHS_IN_PULSES = [0.25, 0.5, 1, 1.5, 2, 3, 4];

export function LengthRow({ editor }: { editor: NoteEditor }): ReactElement {
  const { t } = useTranslation();
  const { pulseTicks, durationTicks } = editor.selection;
  return (
    <>
      <SectionLabel label={t('editor.lengthLabel')} />
      <View style={styles.row}>
        <ChipRow label={t('editor.lengthLabel')}>
          {LENGTHS_IN_PULSES.map(pulses => {
            const ticks = Math.round(pulses * pulseTicks);
            return (
              <SlimChip
                key={pulses}
                label={formatBeats(pulses)}
                isSelected={ticks === durationTicks}
                onPress={() =>
                  editor.editNote((sheet, position) =>
                    setNoteLength(sheet, position, ticks),
                  )
                }
                style={styles.chip}
              />
            );
          })}
        </ChipRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.xs },
  chip: { flexBasis: 0 },
});
