import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type PaywallReason = 'quota' | 'link' | 'harmony' | 'choir';

export interface PaywallState {
  status: 'open' | 'dismissed' | 'purchased';
  /** Kept after closing, for the exit animation. */
  reason: PaywallReason;
}

const initialState: PaywallState = { status: 'dismissed', reason: 'quota' };

export const paywallSlice = createSlice({
  name: 'paywall',
  initialState,
  reducers: {
    showPaywall(state, { payload: reason }: PayloadAction<PaywallReason>) {
      state.status = 'open';
      state.reason = reason;
    },
    closePaywall(
      state,
      { payload: status }: PayloadAction<'dismissed' | 'purchased'>,
    ) {
      state.status = status;
    },
  },
});

export const { closePaywall, showPaywall } = paywallSlice.actions;
