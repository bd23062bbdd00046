import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Receipt } from '../../services/billing';
import type { DataState } from '../../sync/dataStore';

/** Belongs to the device, so an undelivered receipt survives signing out. */
export interface ReceiptsState {
  undelivered: Receipt[];
  /** The transactions that the server has granted or permanently refused. */
  settledIds: string[];
}

export interface PurchaseState extends DataState {
  receipts: ReceiptsState;
}

const initialState: ReceiptsState = { undelivered: [], settledIds: [] };

export const receiptsSlice = createSlice({
  name: 'receipts',
  initialState,
  reducers: {
    replaceReceipts: (_, action: PayloadAction<ReceiptsState>) =>
      action.payload,
    queueReceipt(state, { payload: receipt }: PayloadAction<Receipt>) {
      const queuedIds = state.undelivered.map(({ storeTxId }) => storeTxId);
      if (![...queuedIds, ...state.settledIds].includes(receipt.storeTxId)) {
        state.undelivered.push(receipt);
      }
    },
    settleReceipt(state, { payload: storeTxId }: PayloadAction<string>) {
      state.undelivered = state.undelivered.filter(
        receipt => receipt.storeTxId !== storeTxId,
      );
      state.settledIds = [...new Set([...state.settledIds, storeTxId])];
    },
  },
});

export const { queueReceipt, replaceReceipts, settleReceipt } =
  receiptsSlice.actions;

/** Returns the undelivered receipts of the current account. */
export const selectUndeliveredReceipts = createSelector(
  (state: PurchaseState) => state.receipts.undelivered,
  (state: PurchaseState) => state.account?.id,
  (receipts, accountId): Receipt[] =>
    receipts.filter(receipt => receipt.accountId === accountId),
);
