import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { changeSession, selectIsSignedIn } from '../api/credentialsSlice';
import type { AppErrorCode } from '../api/errors';
import type { DataState } from './dataStore';

export interface Status {
  isOnline: boolean;
  isForeground: boolean;
  /** The latest write to the device's storage failed. */
  hasStorageFailed: boolean;
  /** Why the latest sheet sync failed. */
  syncErrorCode: AppErrorCode | null;
  /** Why the latest attempt to send the queued recordings failed. */
  uploadErrorCode: AppErrorCode | null;
}

const initialState: Status = {
  isOnline: true,
  isForeground: true,
  hasStorageFailed: false,
  syncErrorCode: null,
  uploadErrorCode: null,
};

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    changeStatus(state, action: PayloadAction<Partial<Status>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(changeSession, state => {
      state.syncErrorCode = null;
      state.uploadErrorCode = null;
    }),
  selectors: {
    selectIsOnline: state => state.isOnline,
  },
});

export const { changeStatus } = statusSlice.actions;
export const { selectIsOnline } = statusSlice.selectors;

/** Holds when a request that needs a session is worth sending. */
export function selectIsConnected(state: DataState): boolean {
  return selectIsSignedIn(state) && selectIsOnline(state);
}

export function selectIsConnectedInForeground(state: DataState): boolean {
  return selectIsConnected(state) && state.status.isForeground;
}
