import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { movePitch, type PitchInterval } from '../../music/edits/pitchEdits';
import { getAdjacentPosition } from '../../music/edits/position';
import { DockRow } from '../../ui/Dock';
import { IconButton } from '../../ui/IconButton';
import { Stepper } from '../../ui/Stepper';
import { FIXED_BAR_FONT_SCALE, Text } from '../../ui/Text';
import { formatSpokenSelection } from './selectionText';
import type { NoteEditor } from './useNoteEditor';

interface PitchRowProps {
  editor: NoteEditor;
  interval: PitchInterval;
}

function NeighbourButton({
  editor,
  direction,
}: {
  editor: NoteEditor;
  direction: -1 | 1;
}): ReactElement {
  const { t } = useTranslation();
  const position = getAdjacentPosition(
    editor.sheet,
    editor.position,
    direction,
  );
  return (
    <IconButton
      icon={direction < 0 ? ChevronLeft : ChevronRight}
      label={t(direction < 0 ? 'editor.previousNote' : 'editor.nextNote')}
      disabled={!position}
      onPress={() => position && editor.selectNote(position)}
    />
  );
}

export function PitchRow({ editor, interval }: PitchRowProps): ReactElement {
  const { t } = useTranslation();
  const { pitch } = editor.selection;

  function stepPitch(direction: -1 | 1): void {
    const edited = editor.editNote((sheet, position) =>
      movePitch(sheet, position, interval, direction),
    );
    if (edited) {
      editor.selectNote(editor.position, edited);
    }
  }

  return (
    <DockRow>
      <NeighbourButton editor={editor} direction={-1} />
      <View style={styles.stepper}>
        <Stepper
          decrementLabel={t(`editor.lower.${interval}`)}
          incrementLabel={t(`editor.raise.${interval}`)}
          valueText={formatSpokenSelection(editor.selection, t)}
          canDecrement={pitch !== null}
          canIncrement={pitch !== null}
          onStep={stepPitch}
        >
          <Text
            variant="display"
            size={32}
            maxFontScale={1}
            color={pitch ? 'primary' : 'textSecondary'}
          >
            {pitch?.syllable ?? t('editor.rest')}
          </Text>
          <Text
            variant="caption"
            maxFontScale={FIXED_BAR_FONT_SCALE}
            color="textSecondary"
          >
            {pitch
              ? t(`editor.pitchName.${interval}`, { name: pitch.name })
              : t('editor.silence')}
          </Text>
        </Stepper>
      </View>
      <NeighbourButton editor={editor} direction={1} />
    </DockRow>
  );
}

const styles = StyleSheet.create({ stepper: { flex: 1 } });
