import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Redo from 'lucide-react-native/icons/redo-2';
import Square from 'lucide-react-native/icons/square';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ScorePlayer } from '../../audio/scorePlayer';
import { usePlayerState } from '../../audio/useScorePlayer';
import type { NotePosition } from '../../music/edits/position';
import type { Sheet } from '../../music/sheet';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/tokens';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { useDialogs } from '../../ui/useDialogs';
import { ScoreCard } from '../sheet/ScoreCard';
import { usePlayback } from '../sheet/usePlayback';
import { DetailsSheet } from './DetailsSheet';
import { EditableSheetLoader } from './EditableSheetLoader';
import { EditPanel } from './EditPanel';
import { ReviewRow } from './ReviewRow';
import { formatLocation } from './selectionText';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useNoteEditor, type NoteEditor } from './useNoteEditor';
import { useSheetEditor } from './useSheetEditor';

const SIDE_PANEL_WIDTH = 364;

type EditParams = {
  sheetId: string;
  position?: NotePosition;
  verseIndex?: number;
};

function EditHeader({
  editor,
  player,
}: {
  editor: NoteEditor;
  player: ScorePlayer;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { undo, redo, canUndo, canRedo } = useSheetEditor(editor.sheet.id);
  const isPlaying = usePlayerState(player, state => state.isPlaying);
  const { isNarrow } = useBreakpoints();
  const { selection } = editor;

  function togglePlayback(): void {
    if (isPlaying) {
      player.stop();
    } else {
      player.seek(editor.position.tick);
      player.play();
    }
  }

  return (
    <Header
      title={t('editor.title')}
      subtitle={
        isNarrow
          ? t(`common.partName.${selection.partName}`)
          : formatLocation(selection, t)
      }
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton
            icon={isPlaying ? Square : Play}
            label={t(isPlaying ? 'sheet.stop' : 'editor.playFromNote')}
            onPress={togglePlayback}
          />
          <IconButton
            icon={Undo}
            label={t('common.undo')}
            disabled={!canUndo}
            onPress={undo}
          />
          <IconButton
            icon={Redo}
            label={t('sheet.redo')}
            disabled={!canRedo}
            onPress={redo}
          />
        </>
      }
    />
  );
}

function SheetEditorView({
  sheet,
  params,
}: {
  sheet: Sheet;
  params: EditParams;
}): ReactElement {
  const { isShort, isWide } = useBreakpoints();
  const editor = useNoteEditor(sheet, params.position, params.verseIndex ?? 0);
  const { transposeSemitones } = sheet;
  const { player, cursorTick } = usePlayback({
    score: sheet,
    transposeSemitones,
  });
  const isPlaying = usePlayerState(player, state => state.isPlaying);
  const dialogs = useDialogs<'details'>();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasSidePanel = isShort && isWide;
  const panel = (
    <EditPanel editor={editor} onOpenDetails={() => dialogs.open('details')} />
  );
  return (
    <>
      <Screen
        isWide
        isScrollable={false}
        header={
          !(isShort && isKeyboardVisible) && (
            <EditHeader editor={editor} player={player} />
          )
        }
        footer={
          !hasSidePanel && <View style={styles.bottomPanel}>{panel}</View>
        }
      >
        <View style={styles.columns}>
          <View style={styles.music}>
            {!isKeyboardVisible && <ReviewRow editor={editor} />}
            <ScoreCard
              score={sheet}
              verseIndex={editor.verseIndex}
              transposeSemitones={transposeSemitones}
              cursorTick={isPlaying ? cursorTick : undefined}
              selectedNote={editor.selection}
              marksUncertainNotes
              onNotePress={({ partName, tick }) =>
                editor.selectNote({ partName, tick })
              }
            />
          </View>
          {hasSidePanel && (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.sidePanel}
            >
              {panel}
            </ScrollView>
          )}
        </View>
      </Screen>
      <DetailsSheet {...dialogs.getProps('details')} sheet={sheet} />
    </>
  );
}

export function EditScreen({
  route: { params },
}: StaticScreenProps<EditParams>): ReactElement {
  return (
    <EditableSheetLoader sheetId={params.sheetId}>
      {sheet => <SheetEditorView sheet={sheet} params={params} />}
    </EditableSheetLoader>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: spacing.gap },
  music: { flex: 1, gap: spacing.sm },
  bottomPanel: { width: '100%', maxWidth: 480, alignSelf: 'center' },
  sidePanel: { flexGrow: 0, width: SIDE_PANEL_WIDTH },
});
