import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import type { Sheet } from '../../music/sheet';
import type { DataContext } from '../../sync/dataStore';
import {
  editSheet,
  revertEdit,
  selectHistoryTarget,
  stepHistory,
  type EditorState,
  type HistoryDirection,
  type SheetEdit,
} from './editActions';

export interface SheetEditor {
  /** Saves the edit at once. Returns the edited sheet, or null when nothing changed. */
  applyEdit(edit: SheetEdit, mergeKey?: string): Sheet | null;
  /** Reverses the edit for which `applyEdit` returned `edited`, even if it is not the latest. */
  revertEdit(edited: Sheet): void;
  undo(): void;
  redo(): void;
  canUndo: boolean;
  canRedo: boolean;
}

function useCanStep(sheetId: string, direction: HistoryDirection): boolean {
  return useSelector(
    (state: EditorState) =>
      selectHistoryTarget(state, sheetId, direction) !== null,
  );
}

/** Every screen that changes a sheet goes through this, so they share one history. */
export function useSheetEditor(sheetId: string): SheetEditor {
  const dispatch =
    useDispatch<ThunkDispatch<EditorState, DataContext, UnknownAction>>();
  return {
    applyEdit: (edit, mergeKey) => dispatch(editSheet(sheetId, edit, mergeKey)),
    revertEdit: edited => dispatch(revertEdit(edited)),
    undo: () => dispatch(stepHistory(sheetId, 'undo')),
    redo: () => dispatch(stepHistory(sheetId, 'redo')),
    canUndo: useCanStep(sheetId, 'undo'),
    canRedo: useCanStep(sheetId, 'redo'),
  };
}
