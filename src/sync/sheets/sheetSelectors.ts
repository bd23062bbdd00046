import { createSelector } from '@reduxjs/toolkit';
import { selectIsSignedIn } from '../../api/credentialsSlice';
import type { Sheet } from '../../music/sheet';
import type { DataState } from '../dataStore';
import type { Library } from '../library';
import type { SheetEntry } from './sheetEntry';
import type { OutboxEntry } from './sheetsSlice';

export function selectEntry(
  library: Library,
  sheetId: string,
): SheetEntry | undefined {
  return library.sheets.index[sheetId];
}

export function selectDocument(
  library: Library,
  sheetId: string,
): Sheet | undefined {
  return library.sheets.documents[sheetId];
}

export function selectOutboxEntry(
  library: Library,
  sheetId: string,
): OutboxEntry | undefined {
  return library.sheets.sync.outbox[sheetId];
}

/** Holds while the server's storage limit keeps any sheet in the outbox. */
export function selectIsAwaitingStorage(library: Library): boolean {
  return Object.values(library.sheets.sync.outbox).some(
    pending => pending.isAwaitingStorage,
  );
}

/** Returns the library's sheets, most recently changed first. */
export const selectSortedEntries = createSelector(
  (library: Library) => library.sheets.index,
  (library: Library) => library.sheets.sync.outbox,
  (index, outbox): SheetEntry[] =>
    Object.values(index)
      .filter(entry => outbox[entry.id]?.deletedAtMs === undefined)
      .sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1)),
);

export function selectIsAwaitingFirstSync(state: DataState): boolean {
  return selectIsSignedIn(state) && state.sheets.sync.cursor === null;
}
