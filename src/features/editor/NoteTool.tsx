import AlignStartVertical from 'lucide-react-native/icons/align-start-vertical';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Link from 'lucide-react-native/icons/link-2';
import Merge from 'lucide-react-native/icons/merge';
import Scissors from 'lucide-react-native/icons/scissors';
import Columns from 'lucide-react-native/icons/columns-3';
import Trash from 'lucide-react-native/icons/trash-2';
import Underline from 'lucide-react-native/icons/underline';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setDownbeat } from '../../music/edits/barEdits';
import {
  deleteNote,
  insertNote,
  toggleDot,
} from '../../music/edits/lengthEdits';
import { getAdjacentPosition } from '../../music/edits/position';
import {
  joinNotes,
  splitIntoTriplet,
  splitNote,
  toggleFermata,
  toggleRest,
  toggleTie,
} from '../../music/edits/rhythmEdits';
import { shiftWords, toggleMelisma } from '../../music/edits/wordEdits';
import { DockButton } from '../../ui/Dock';
import type { IconComponent } from '../../ui/Icon';
import { useShowToast } from '../../ui/Toast';
import type { NoteEdit, NoteEditor } from './useNoteEditor';

const TOOLS = {
  split: { icon: Scissors, edit: splitNote },
  triplet: { icon: Columns, edit: splitIntoTriplet },
  dot: { icon: CircleDot, edit: toggleDot },
  fermata: { icon: Hourglass, edit: toggleFermata },
  join: { icon: Merge, edit: joinNotes },
  rest: { icon: CirclePause, edit: toggleRest },
  delete: { icon: Trash, edit: deleteNote },
  insert: { icon: CirclePlus, edit: insertNote },
  tie: { icon: Link, edit: toggleTie },
  downbeat: {
    icon: AlignStartVertical,
    edit: (sheet, { tick }) => setDownbeat(sheet, tick),
  },
  melisma: { icon: Underline, edit: toggleMelisma },
  wordsLeft: {
    icon: ArrowLeftToLine,
    edit: (sheet, position, verseIndex) =>
      shiftWords(sheet, position, verseIndex, -1),
  },
  wordsRight: {
    icon: ArrowRightToLine,
    edit: (sheet, position, verseIndex) =>
      shiftWords(sheet, position, verseIndex, 1),
  },
} satisfies Record<string, { icon: IconComponent; edit: NoteEdit }>;

interface NoteToolProps {
  name: keyof typeof TOOLS;
  editor: NoteEditor;
  /** For a tool that toggles something. */
  isActive?: boolean;
}

/** Applies one edit to the selected note, or says why it cannot. */
export function NoteTool({
  name,
  editor,
  isActive,
}: NoteToolProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();

  function applyTool(): void {
    const edited = editor.editNote(TOOLS[name].edit);
    if (!edited) {
      showToast({ message: t(`editor.noEffect.${name}`) });
    } else if (name === 'insert') {
      editor.selectNote(
        getAdjacentPosition(edited, editor.position, 1) ?? editor.position,
        edited,
      );
    }
  }

  return (
    <DockButton
      icon={TOOLS[name].icon}
      label={t(`editor.tools.${name}`)}
      aria-selected={isActive}
      isActive={isActive}
      onPress={applyTool}
    />
  );
}
