import { freeze, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Sheet } from '../../music/sheet';
import type { DataContext, DataState } from '../../sync/dataStore';
import { saveSheet } from '../../sync/sheets/sheetActions';
import { copyFields, getChangedFields } from '../../sync/sheets/sheetFields';
import { selectDocument } from '../../sync/sheets/sheetSelectors';
import {
  moveInHistory,
  recordEdit,
  type EditHistory,
  type RecordedEdit,
} from './editHistorySlice';

export type EditorState = DataState & { editHistory: EditHistory };
export type SheetEdit = (sheet: Sheet) => Sheet;
export type HistoryDirection = 'undo' | 'redo';

type EditorThunk<Result> = ThunkAction<
  Result,
  EditorState,
  DataContext,
  UnknownAction
>;

/** Applies `edit` to the latest version and saves it. Returns null when nothing changed. */
export function editSheet(
  sheetId: string,
  edit: SheetEdit,
  mergeKey?: string,
): EditorThunk<Sheet | null> {
  return (dispatch, getState) => {
    const before = selectDocument(getState(), sheetId);
    if (!before) {
      return null;
    }
    const after = edit(before);
    const fields = getChangedFields(before, after);
    if (fields.length === 0) {
      return null;
    }
    // Immer would otherwise visit every note that the edit moved.
    after.parts.forEach(part => freeze(part));
    dispatch(saveSheet(after));
    dispatch(recordEdit({ before, after, fields, mergeKey }));
    return after;
  };
}

/** Returns null when `current` has a later change to a field of `edit`. */
function replayEdit(
  current: Sheet,
  { before, after, fields }: RecordedEdit,
  direction: HistoryDirection,
): Sheet | null {
  const [from, to] = direction === 'undo' ? [after, before] : [before, after];
  const expected = copyFields(current, from, fields);
  return getChangedFields(current, expected).length === 0
    ? copyFields(current, to, fields)
    : null;
}

/**
 * Returns the sheet as undo or redo would leave it. Returns null when there is
 * no such step, or when it would overwrite a correction that arrived by sync.
 */
export function selectHistoryTarget(
  state: EditorState,
  sheetId: string,
  direction: HistoryDirection,
): Sheet | null {
  const { edits, appliedCount } = state.editHistory;
  const edit: RecordedEdit | undefined =
    edits[direction === 'undo' ? appliedCount - 1 : appliedCount];
  const current = selectDocument(state, sheetId);
  if (!current || edit?.before.id !== sheetId) {
    return null;
  }
  return replayEdit(current, edit, direction);
}

export function stepHistory(
  sheetId: string,
  direction: HistoryDirection,
): EditorThunk<void> {
  return (dispatch, getState) => {
    const target = selectHistoryTarget(getState(), sheetId, direction);
    if (target) {
      dispatch(saveSheet(target));
      dispatch(moveInHistory(direction === 'undo' ? -1 : 1));
    }
  };
}

/** Reverses the edit for which `editSheet` returned `edited`, and keeps the edits made since. */
export function revertEdit(edited: Sheet): EditorThunk<void> {
  return (dispatch, getState) => {
    const { edits } = getState().editHistory;
    const edit = edits.find(({ after }) => after === edited);
    if (edit) {
      dispatch(
        editSheet(
          edited.id,
          current => replayEdit(current, edit, 'undo') ?? current,
        ),
      );
    }
  };
}
