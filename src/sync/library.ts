import { createAction } from '@reduxjs/toolkit';
import type { Account } from '../api/endpoints.generated';
import type { SheetsState } from './sheets/sheetsSlice';
import type { TranscriptionsState } from './transcriptions/transcriptionsSlice';

/** Everything that the device stores for one user. */
export interface Library {
  /** Null for the guest library. It is kept when the token expires. */
  account: Account | null;
  sheets: SheetsState;
  transcriptions: TranscriptionsState;
}

export const EMPTY_LIBRARY: Library = {
  account: null,
  sheets: {
    index: {},
    documents: {},
    sync: { deviceId: '', sequence: 0, cursor: null, outbox: {} },
  },
  transcriptions: { drafts: {}, jobs: {} },
};

export const replaceLibrary = createAction<Library>('library/replace');

/** Every document of `guest` must be loaded, so that it is stored again under the account. */
export function adoptGuestLibrary(
  { account, sheets, transcriptions }: Library,
  guest: Library,
): Library {
  return {
    account,
    sheets: {
      index: { ...sheets.index, ...guest.sheets.index },
      documents: guest.sheets.documents,
      sync: {
        ...sheets.sync,
        sequence: Math.max(sheets.sync.sequence, guest.sheets.sync.sequence),
        outbox: { ...sheets.sync.outbox, ...guest.sheets.sync.outbox },
      },
    },
    transcriptions: {
      ...transcriptions,
      drafts: { ...transcriptions.drafts, ...guest.transcriptions.drafts },
    },
  };
}

/** Counts the sheets and recordings whose latest state exists only on this device. */
export function selectUnsyncedCount({
  sheets,
  transcriptions,
}: Library): number {
  const unsentDrafts = Object.values(transcriptions.drafts).filter(
    draft => draft.status !== 'sent',
  );
  return Object.keys(sheets.sync.outbox).length + unsentDrafts.length;
}
