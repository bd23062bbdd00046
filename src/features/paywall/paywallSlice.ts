import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { changeSession } from '../../api/credentialsSlice';
import { api } from '../../api/endpoints.generated';
import { isReasonResolved, type PaywallReason } from './offers';

export interface PaywallState {
  status: 'open' | 'dismissed' | 'purchased';
  /** Kept after closing, for the exit animation. */
  reason: PaywallReason;
  /** Increases at every opening. */
  openingNumber: number;
}

const initialState: PaywallState = {
  status: 'dismissed',
  reason: 'quota',
  openingNumber: 0,
};

export const paywallSlice = createSlice({
  name: 'paywall',
  initialState,
  reducers: {
    showPaywall(state, { payload: reason }: PayloadAction<PaywallReason>) {
      state.status = 'open';
      state.reason = reason;
      state.openingNumber++;
    },
    dismissPaywall(state) {
      state.status = 'dismissed';
    },
  },
  extraReducers: builder =>
    builder
      .addCase(changeSession, state => {
        state.status = 'dismissed';
      })
      // A purchase, a restore and a late delivery all end with this response.
      .addMatcher(
        api.endpoints.verifyPurchase.matchFulfilled,
        (state, { payload: account }) => {
          if (
            state.status === 'open' &&
            isReasonResolved(state.reason, account)
          ) {
            state.status = 'purchased';
          }
        },
      ),
});

export const { dismissPaywall, showPaywall } = paywallSlice.actions;
