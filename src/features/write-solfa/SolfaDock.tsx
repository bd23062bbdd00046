import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Music2 from 'lucide-react-native/icons/music-2';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ScorePlayer } from '../../audio/scorePlayer';
import { usePlayerState } from '../../audio/useScorePlayer';
import { DockButton, DockRow } from '../../ui/Dock';
import { spacing } from '../../ui/tokens';
import { KeypadDock } from '../editor/KeypadDock';
import { SolfaKeypad } from './SolfaKeypad';
import { usePaste } from './usePaste';
import type { SolfaEditor } from './useSolfaEditor';

interface SolfaDockProps {
  editor: SolfaEditor;
  player: ScorePlayer;
  /** The solfa keypad is shown in place of the phone's keyboard. */
  usesKeypad: boolean;
  onToggleKeypad: () => void;
  onOpenDialog: (name: 'headings' | 'signs') => void;
}

export function SolfaDock({
  editor,
  player,
  usesKeypad,
  onToggleKeypad,
  onOpenDialog,
}: SolfaDockProps): ReactElement {
  const { t } = useTranslation();
  const pasteText = usePaste(editor.applyEdit);
  const isPlaying = usePlayerState(player, state => state.isPlaying);
  return (
    <KeypadDock style={styles.dock}>
      <DockRow>
        <DockButton
          icon={Music2}
          label={t('writeSolfa.tools.headings')}
          onPress={() => onOpenDialog('headings')}
        />
        <DockButton
          icon={ListPlus}
          label={t('writeSolfa.tools.signs')}
          onPress={() => onOpenDialog('signs')}
        />
        <DockButton
          icon={ClipboardPaste}
          label={t('writeSolfa.tools.paste')}
          onPress={pasteText}
        />
        <DockButton
          icon={Undo2}
          label={t('common.undo')}
          disabled={!editor.canUndo}
          onPress={editor.undo}
        />
        <DockButton
          icon={isPlaying ? Square : Play}
          label={t(isPlaying ? 'writeSolfa.stop' : 'writeSolfa.play')}
          isActive={isPlaying}
          disabled={!editor.result.score}
          onPress={() => (isPlaying ? player.stop() : player.play())}
        />
        <DockButton
          icon={usesKeypad ? KeyboardIcon : Grid3x3}
          label={t(
            usesKeypad
              ? 'writeSolfa.tools.keyboard'
              : 'writeSolfa.tools.keypad',
          )}
          onPress={onToggleKeypad}
        />
      </DockRow>
      {usesKeypad && <SolfaKeypad applyEdit={editor.applyEdit} />}
    </KeypadDock>
  );
}

const styles = StyleSheet.create({
  dock: { gap: spacing.xs, padding: spacing.sm },
});
