import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SheetField } from '../../api/endpoints.generated';
import type { Sheet } from '../../music/sheet';
import { replaceLibrary } from '../../sync/library';

const MAX_EDIT_COUNT = 200;

export interface RecordedEdit {
  before: Sheet;
  after: Sheet;
  fields: SheetField[];
  /** Consecutive edits with one key, such as the keystrokes in a field, undo together. */
  mergeKey?: string;
}

/** The edits of the sheet that was changed last. */
export interface EditHistory {
  edits: RecordedEdit[];
  /** The edits from this index on have been undone. */
  appliedCount: number;
}

const initialState: EditHistory = { edits: [], appliedCount: 0 };

export const editHistorySlice = createSlice({
  name: 'editHistory',
  initialState,
  reducers: {
    recordEdit(history, { payload: edit }: PayloadAction<RecordedEdit>) {
      const isSameSheet = history.edits[0]?.before.id === edit.before.id;
      history.edits.splice(isSameSheet ? history.appliedCount : 0);
      const last = history.edits[history.edits.length - 1];
      if (edit.mergeKey && last?.mergeKey === edit.mergeKey) {
        last.after = edit.after;
        last.fields = [...new Set([...last.fields, ...edit.fields])];
      } else {
        history.edits.push(edit);
        history.edits.splice(0, history.edits.length - MAX_EDIT_COUNT);
      }
      history.appliedCount = history.edits.length;
    },
    moveInHistory(history, { payload: offset }: PayloadAction<-1 | 1>) {
      history.appliedCount += offset;
    },
  },
  extraReducers: builder => builder.addCase(replaceLibrary, () => initialState),
});

export const { moveInHistory, recordEdit } = editHistorySlice.actions;
