import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { setNoteLength } from '../../music/edits/lengthEdits';
import { Chip, ChipRow } from '../../ui/Chip';
import { SectionLabel } from '../../ui/SectionLabel';
import { formatBeats } from './formatBeats';
import type { NoteEditor } from './useNoteEditor';

const LENGTHS_IN_PULSES = [0.25, 0.5, 0.75, 1, 1.5, 2, 3, 4, 6];

export function LengthRow({ editor }: { editor: NoteEditor }): ReactElement {
  const { t } = useTranslation();
  const { pulseTicks, durationTicks } = editor.selection;
  return (
    <>
      <SectionLabel label={t('editor.lengthLabel')} />
      <ChipRow label={t('editor.lengthLabel')}>
        {LENGTHS_IN_PULSES.map(pulses => {
          const ticks = Math.round(pulses * pulseTicks);
          return (
            <Chip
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
    </>
  );
}

const styles = StyleSheet.create({ chip: { paddingHorizontal: 0 } });
