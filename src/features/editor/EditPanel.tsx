import { useNavigation } from '@react-navigation/native';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hash from 'lucide-react-native/icons/hash';
import Settings from 'lucide-react-native/icons/settings-2';
import Type from 'lucide-react-native/icons/type';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PitchInterval } from '../../music/edits/pitchEdits';
import { DockButton, DockRow } from '../../ui/Dock';
import { spacing } from '../../ui/tokens';
import { KeypadDock } from './KeypadDock';
import { LengthRow } from './LengthRow';
import { NoteTool } from './NoteTool';
import { PitchRow } from './PitchRow';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import type { NoteEditor } from './useNoteEditor';
import { WordField } from './WordField';

interface EditPanelProps {
  editor: NoteEditor;
  onOpenDetails: () => void;
}

/** With the keyboard open only the word is shown, so that the music stays in view. */
export function EditPanel({
  editor,
  onOpenDetails,
}: EditPanelProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTyping = useIsKeyboardVisible();
  const [interval, setPitchInterval] = useState<PitchInterval>('step');
  const [showsMoreTools, setShowsMoreTools] = useState(false);
  const { note, isSlurred, hasFermata } = editor.selection;

  function renderIntervalTool(name: 'halfStep' | 'octave'): ReactElement {
    return (
      <DockButton
        icon={name === 'octave' ? ChevronsUpDown : Hash}
        label={t(`editor.tools.${name}`)}
        aria-selected={interval === name}
        isActive={interval === name}
        onPress={() => setPitchInterval(interval === name ? 'step' : name)}
      />
    );
  }

  return (
    <KeypadDock style={styles.dock}>
      {!isTyping && <PitchRow editor={editor} interval={interval} />}
      {!isTyping && !showsMoreTools && <LengthRow editor={editor} />}
      {showsMoreTools ? (
        <View style={styles.moreTools}>
          <DockRow style={styles.tools}>
            {renderIntervalTool('octave')}
            <NoteTool name="insert" editor={editor} />
            <NoteTool name="tie" editor={editor} isActive={note.tie} />
            <NoteTool name="triplet" editor={editor} />
            <NoteTool name="dot" editor={editor} />
            <NoteTool name="fermata" editor={editor} isActive={hasFermata} />
          </DockRow>
          <DockRow style={styles.tools}>
            <NoteTool name="wordsLeft" editor={editor} />
            <NoteTool name="wordsRight" editor={editor} />
            <NoteTool name="melisma" editor={editor} isActive={isSlurred} />
            <DockButton
              icon={Type}
              label={t('editor.tools.allWords')}
              onPress={() =>
                navigation.navigate('Words', { sheetId: editor.sheet.id })
              }
            />
            <NoteTool name="downbeat" editor={editor} />
            <DockButton
              icon={Settings}
              label={t('editor.tools.details')}
              onPress={onOpenDetails}
            />
          </DockRow>
        </View>
      ) : (
        <WordField editor={editor} />
      )}
      {!isTyping && (
        <DockRow style={styles.tools}>
          {renderIntervalTool('halfStep')}
          <NoteTool name="split" editor={editor} />
          <NoteTool name="join" editor={editor} />
          <NoteTool
            name="rest"
            editor={editor}
            isActive={note.midiPitch === null}
          />
          <NoteTool name="delete" editor={editor} />
          <DockButton
            icon={Ellipsis}
            label={t('editor.moreTools')}
            aria-expanded={showsMoreTools}
            isActive={showsMoreTools}
            onPress={() => setShowsMoreTools(!showsMoreTools)}
          />
        </DockRow>
      )}
    </KeypadDock>
  );
}

const styles = StyleSheet.create({
  dock: { marginHorizontal: 0 },
  tools: { alignItems: 'flex-start', marginHorizontal: -spacing.sm },
  // As high as the length and word rows that it replaces, so the music does not move.
  moreTools: { minHeight: 130, justifyContent: 'space-evenly' },
});
