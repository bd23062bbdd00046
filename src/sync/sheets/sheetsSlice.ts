import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type {
  SheetDocument,
  SheetField,
  SheetPage,
} from '../../api/endpoints.generated';
import type { Sheet } from '../../music/sheet';
import { EMPTY_LIBRARY, replaceLibrary } from '../library';
import { describeSheet, getSheetAccess, type SheetEntry } from './sheetEntry';

interface PendingChange {
  field: SheetField;
  sequence: number;
  editedAtMs: number;
}

/** Everything about one sheet that the server has not acknowledged. */
export interface OutboxEntry {
  /** The sequence number of the sheet's latest edit or of its deletion. */
  sequence: number;
  changes: PendingChange[];
  deletedAtMs?: number;
  /** The server refused the content, so it is sent again only after another edit. */
  isRejected?: boolean;
  /** The server had no storage for the content, so every sync sends it again. */
  isAwaitingStorage?: boolean;
}

export interface SyncState {
  deviceId: string;
  /** Counts this device's edits, so that the server can ignore repeated and late requests. */
  sequence: number;
  /** Null until the first page has been received. */
  cursor: number | null;
  outbox: Record<string, OutboxEntry>;
}

export type SheetIndex = Record<string, SheetEntry>;

export interface SheetsState {
  index: SheetIndex;
  /** The sheets that are in memory. The others are read from storage on demand. */
  documents: Record<string, Sheet>;
  sync: SyncState;
}

interface Edit {
  sheet: Sheet;
  fields: SheetField[];
}

interface SentEntry {
  sheetId: string;
  sequence: number;
}

function dropSheet(state: SheetsState, sheetId: string): void {
  delete state.index[sheetId];
  delete state.documents[sheetId];
  delete state.sync.outbox[sheetId];
}

function storeDocument(state: SheetsState, document: SheetDocument): void {
  const { sheet, revision } = document;
  // Unchanged parts and notes keep their identity, so the layout reuses its work.
  state.documents[sheet.id] = copyWithStructuralSharing(
    original(state)?.documents[sheet.id],
    sheet,
  );
  state.index[sheet.id] = {
    ...state.index[sheet.id],
    ...describeSheet(sheet),
    ...getSheetAccess(document),
    cachedRevision: revision,
  };
}

export const sheetsSlice = createSlice({
  name: 'sheets',
  initialState: EMPTY_LIBRARY.sheets,
  reducers: {
    /** Stores a new or edited sheet. Its `updatedAt` is the time of the edit. */
    queueEdit(state, { payload: { sheet, fields } }: PayloadAction<Edit>) {
      const entry = state.index[sheet.id] ?? {
        ...getSheetAccess({ sheet, revision: 0, canDelete: true }),
        cachedRevision: 0,
      };
      state.index[sheet.id] = { ...entry, ...describeSheet(sheet) };
      state.documents[sheet.id] = sheet;

      const sequence = ++state.sync.sequence;
      const editedAtMs = Date.parse(sheet.updatedAt);
      const earlier: OutboxEntry | undefined = state.sync.outbox[sheet.id];
      const earlierChanges = earlier?.changes ?? [];
      state.sync.outbox[sheet.id] = {
        sequence,
        isAwaitingStorage: earlier?.isAwaitingStorage,
        changes: [
          ...earlierChanges.filter(change => !fields.includes(change.field)),
          ...fields.map(field => ({ field, sequence, editedAtMs })),
        ],
      };
    },

    queueDeletion(
      state,
      { payload }: PayloadAction<{ sheetId: string; deletedAtMs: number }>,
    ) {
      dropSheet(state, payload.sheetId);
      state.sync.outbox[payload.sheetId] = {
        sequence: ++state.sync.sequence,
        changes: [],
        deletedAtMs: payload.deletedAtMs,
      };
    },

    /** An edit made during the request keeps the local copy and its base revision. */
    acknowledgeEntry(
      state,
      { payload }: PayloadAction<SentEntry & { merged?: SheetDocument }>,
    ) {
      const pending = state.sync.outbox[payload.sheetId];
      if (pending.sequence > payload.sequence) {
        delete pending.isAwaitingStorage;
        pending.changes = pending.changes.filter(
          change => change.sequence > payload.sequence,
        );
        return;
      }
      delete state.sync.outbox[payload.sheetId];
      if (payload.merged) {
        storeDocument(state, payload.merged);
      }
    },

    rejectEntry(state, { payload }: PayloadAction<SentEntry>) {
      const pending = state.sync.outbox[payload.sheetId];
      delete pending.isAwaitingStorage;
      pending.isRejected = pending.sequence === payload.sequence;
    },

    markAwaitingStorage(state, { payload: sheetId }: PayloadAction<string>) {
      state.sync.outbox[sheetId].isAwaitingStorage = true;
    },

    /** Gives up the pending edits, and marks the local copy as stale. */
    abandonEntry(state, { payload: sheetId }: PayloadAction<string>) {
      delete state.sync.outbox[sheetId];
      state.index[sheetId].cachedRevision = 0;
    },

    receivePage(state, { payload: page }: PayloadAction<SheetPage>) {
      for (const summary of page.sheets) {
        const entry: SheetEntry | undefined = state.index[summary.id];
        const isEdited = entry && summary.id in state.sync.outbox;
        if (!entry || summary.revision >= entry.revision) {
          state.index[summary.id] = {
            ...entry,
            ...(isEdited ? entry : describeSheet(summary)),
            ...getSheetAccess(summary),
            // After a downgrade of the app, the device's copy may be the newer one.
            formatVersion: Math.max(
              summary.formatVersion,
              entry?.formatVersion ?? 0,
            ),
            cachedRevision: entry?.cachedRevision ?? null,
          };
        }
      }
      // The response to a pending edit decides what becomes of its sheet.
      page.removedIds
        .filter(id => !(id in state.sync.outbox))
        .forEach(id => dropSheet(state, id));
      state.sync.cursor = page.cursor;
    },

    receiveDownload(
      state,
      { payload: document }: PayloadAction<SheetDocument>,
    ) {
      const entry: SheetEntry | undefined = state.index[document.sheet.id];
      const isCurrent =
        entry && document.revision >= (entry.cachedRevision ?? 0);
      if (isCurrent && !(entry.id in state.sync.outbox)) {
        storeDocument(state, document);
        state.index[entry.id].revision = Math.max(
          entry.revision,
          document.revision,
        );
      }
    },

    loadDocument(state, { payload: sheet }: PayloadAction<Sheet>) {
      if (sheet.id in state.index && !(sheet.id in state.documents)) {
        state.documents[sheet.id] = sheet;
      }
    },

    unloadDocument(state, { payload: sheetId }: PayloadAction<string>) {
      delete state.documents[sheetId];
    },

    removeSheet(state, { payload: sheetId }: PayloadAction<string>) {
      dropSheet(state, sheetId);
    },

    changeNotices(
      state,
      {
        payload,
      }: PayloadAction<
        Pick<SheetEntry, 'id' | 'lostVersionId' | 'isRecoveredCopy'>
      >,
    ) {
      Object.assign(state.index[payload.id], payload);
    },

    changeDeviceId(state, { payload: deviceId }: PayloadAction<string>) {
      state.sync.deviceId = deviceId;
    },
  },
  extraReducers: builder =>
    builder.addCase(replaceLibrary, (_, action) => action.payload.sheets),
});

export const {
  abandonEntry,
  acknowledgeEntry,
  changeDeviceId,
  changeNotices,
  loadDocument,
  markAwaitingStorage,
  queueDeletion,
  queueEdit,
  receiveDownload,
  receivePage,
  rejectEntry,
  removeSheet,
  unloadDocument,
} = sheetsSlice.actions;
