import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
import { convertSemitonesToFifths } from '../../music/pitch';
import type { Key, Mode } from '../../music/score';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { InputBox } from '../../ui/InputBox';
import { SectionLabel } from '../../ui/SectionLabel';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { spacing } from '../../ui/tokens';
import type { DialogProps } from '../../ui/useDialogs';
import { TimeSignatureChips } from '../editor/TimeSignatureChips';
import { PitchClassGrid } from '../sheet/doh/PitchClassGrid';
import { setHeading, type EditableHeadings } from './headingEdits';
import type { SolfaEditor } from './useSolfaEditor';

function createKeyFromDoh(doh: number, mode: Mode): Key {
  return createKeyFromFifths(convertSemitonesToFifths(doh), mode);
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
        <SectionLabel label={t('writeSolfa.headings.doh')} />
        <PitchClassGrid
          label={t('writeSolfa.headings.doh')}
          value={getDohPitchClass(key)}
          getName={doh => getDohName(createKeyFromDoh(doh, key.mode))}
          onChange={doh =>
            changeHeading('key', createKeyFromDoh(doh, key.mode))
          }
        />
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
        <TimeSignatureChips
          value={timeSig}
          onChange={option => changeHeading('timeSig', option)}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
});
