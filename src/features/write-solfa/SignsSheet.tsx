import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { VOICE_NAMES } from '../../music/score';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { SectionLabel } from '../../ui/SectionLabel';
import { spacing } from '../../ui/tokens';
import type { DialogProps } from '../../ui/useDialogs';
import type { TextEdit } from './editorText';
import { insertMark, startPartRow } from './keypadEdits';
import type { ApplyEdit } from './useSolfaEditor';

const SIGNS = [
  ['repeatStart', '||: '],
  ['repeatEnd', ':|| '],
  ['firstTime', '|(1st time) '],
  ['secondTime', '|(2nd time) '],
  ['daCapo', 'D.C. |'],
  ['fine', 'Fine |'],
  ['dalSegno', 'D.S. |'],
  ['segno', '|Segno '],
  ['fermata', '^'],
] as const;

/** The part labels and signs that have no key of their own. */
export function SignsSheet({
  applyEdit,
  ...dialogProps
}: DialogProps & { applyEdit: ApplyEdit }): ReactElement {
  const { t } = useTranslation();

  function renderButton(label: string, edit: TextEdit): ReactElement {
    return (
      <Button
        key={label}
        isCompact
        variant="secondary"
        label={label}
        onPress={() => {
          applyEdit(edit);
          dialogProps.onClose();
        }}
        style={styles.button}
      />
    );
  }

  return (
    <BottomSheet {...dialogProps} title={t('writeSolfa.signs.title')}>
      <SectionLabel label={t('writeSolfa.signs.newRow')} />
      <View style={styles.grid}>
        {VOICE_NAMES.map(name =>
          renderButton(t(`common.partName.${name}`), current =>
            startPartRow(current, name),
          ),
        )}
      </View>
      <SectionLabel label={t('writeSolfa.signs.repeats')} />
      <View style={styles.grid}>
        {SIGNS.map(([name, text]) =>
          renderButton(t(`writeSolfa.signs.${name}`), current =>
            insertMark(current, text),
          ),
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: '45%' },
});
