import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COMMON_TIME_SIGNATURES } from '../../music/edits/barEdits';
import { MAX_TEXT_LENGTH } from '../../music/importers/limits';
import { DEFAULT_TIME_SIG } from '../../music/importers/signatures';
import {
  createKeyFromFifths,
  DEFAULT_KEY,
  getDohName,
  getDohPitchClass,
  getKeyFifths,
  MODES,
} from '../../music/key';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { InputBox } from '../../ui/InputBox';
import { SectionLabel } from '../../ui/SectionLabel';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { spacing } from '../../ui/tokens';
import type { DialogProps } from '../../ui/useDialogs';
import { setHeading, type EditableHeadings } from './headingEdits';
import type { SolfaEditor } from './useSolfaEditor';

/** The key signature of each doh from C up to B. */
const DOH_FIFTHS = Array.from({ length: 12 }, (_, tonic) =>
  getKeyFifths({ tonic, mode: 'major' }),
);

function ChipGrid({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <>
      <SectionLabel label={label} />
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {children}
      </View>
    </>
  );
}

/** Holds its own text, because the heading that is read back has no trailing space. */
function TitleInput({ editor }: { editor: SolfaEditor }): ReactElement {
  const { t } = useTranslation();
  const [title, setTitle] = useState(editor.result.headings.title ?? '');
  function changeTitle(text: string): void {
    setTitle(text);
    editor.applyEdit(current => setHeading(current, 'title', text.trim()));
  }
  return (
    <InputBox
      aria-label={t('writeSolfa.headings.songTitle')}
      value={title}
      placeholder={t('library.row.untitled')}
      maxLength={MAX_TEXT_LENGTH}
      enterKeyHint="done"
      onChangeText={changeTitle}
    />
  );
}

/** Each choice is written into the text as a heading line. */
export function HeadingsSheet({
  editor,
  ...dialogProps
}: DialogProps & { editor: SolfaEditor }): ReactElement {
  const { t } = useTranslation();
  const { headings, score } = editor.result;
  const { key = DEFAULT_KEY, timeSig = score?.timeSig ?? DEFAULT_TIME_SIG } =
    headings;

  function changeHeading<Name extends keyof EditableHeadings>(
    name: Name,
    value: EditableHeadings[Name],
  ): void {
    editor.applyEdit(current => setHeading(current, name, value));
  }

  return (
    <BottomSheet
      {...dialogProps}
      title={t('writeSolfa.headings.title')}
      footer={<Button label={t('common.done')} onPress={dialogProps.onClose} />}
    >
      <View style={styles.fields}>
        <SectionLabel label={t('writeSolfa.headings.songTitle')} />
        <TitleInput editor={editor} />
        <ChipGrid label={t('writeSolfa.headings.doh')}>
          {DOH_FIFTHS.map(fifths => createKeyFromFifths(fifths, key.mode)).map(
            option => (
              <Chip
                key={option.tonic}
                label={getDohName(option)}
                isSelected={getDohPitchClass(option) === getDohPitchClass(key)}
                onPress={() => changeHeading('key', option)}
                style={styles.dohChip}
              />
            ),
          )}
        </ChipGrid>
        <SegmentedControl
          label={t('writeSolfa.headings.mode')}
          options={MODES.map(value => ({
            value,
            label: t(`writeSolfa.headings.${value}`),
          }))}
          value={key.mode}
          onChange={mode =>
            changeHeading('key', createKeyFromFifths(getKeyFifths(key), mode))
          }
        />
        <ChipGrid label={t('writeSolfa.headings.time')}>
          {COMMON_TIME_SIGNATURES.map(option => (
            <Chip
              key={option}
              label={option}
              isSelected={option === timeSig}
              onPress={() => changeHeading('timeSig', option)}
              style={styles.timeChip}
            />
          ))}
        </ChipGrid>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  dohChip: { flexBasis: '14%', paddingHorizontal: 0 },
  timeChip: { flexBasis: '17%', paddingHorizontal: 0 },
});
