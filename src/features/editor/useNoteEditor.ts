import { useState } from 'react';
import { usePreviewPlayer } from '../../audio/usePreviewPlayer';
import { locateNote, type NotePosition } from '../../music/edits/position';
import type { Sheet } from '../../music/sheet';
import { useServices } from '../../services/ServicesContext';
import { usePreference } from '../preferences/usePreference';
import { describeNote, type NoteDescription } from './describeNote';
import { useSheetEditor } from './useSheetEditor';

export type NoteEdit = (
  sheet: Sheet,
  position: NotePosition,
  verseIndex: number,
) => Sheet;

export interface NoteEditor {
  sheet: Sheet;
  position: NotePosition;
  verseIndex: number;
  selection: NoteDescription;
  /** Selects and sounds a note. `edited` is the sheet that an edit has just returned. */
  selectNote(position: NotePosition, edited?: Sheet): void;
  /** Returns the edited sheet, or null when nothing changed. */
  editNote(edit: NoteEdit, mergeKey?: string): Sheet | null;
}

export function useNoteEditor(
  sheet: Sheet,
  initialPosition: NotePosition | undefined,
  verseIndex: number,
): NoteEditor {
  const { haptics } = useServices();
  const preview = usePreviewPlayer();
  const [naming] = usePreference('solfaNaming');
  const { applyEdit } = useSheetEditor(sheet.id);
  const [chosenPosition, setChosenPosition] = useState(
    initialPosition ?? { partName: sheet.parts[0].name, tick: 0 },
  );
  const selection = describeNote(sheet, chosenPosition, naming);
  const position = { partName: selection.partName, tick: selection.startTick };
  return {
    sheet,
    position,
    verseIndex,
    selection,
    selectNote(nextPosition, edited = sheet) {
      const { part, noteIndex } = locateNote(edited, nextPosition);
      const { midiPitch } = part.notes[noteIndex];
      haptics.trigger('selection');
      setChosenPosition(nextPosition);
      if (midiPitch !== null) {
        preview.playPitch(midiPitch + edited.transposeSemitones);
      }
    },
    editNote(edit, mergeKey) {
      // An edit can remove the later notes of a tie, but never moves its onset.
      setChosenPosition({ ...position, tick: selection.onsetTick });
      return applyEdit(
        current => edit(current, position, verseIndex),
        mergeKey,
      );
    },
  };
}
