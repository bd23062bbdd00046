import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { api, type Account } from '../../api/endpoints.generated';
import { EMPTY_LIBRARY, replaceLibrary } from '../library';

const { getAccount, updateAccount, verifyPurchase } = api.endpoints;

export const accountSlice = createSlice({
  name: 'account',
  initialState: EMPTY_LIBRARY.account,
  reducers: {
    storeAccount: (_, action: PayloadAction<Account>) => action.payload,
  },
  extraReducers: builder =>
    builder
      .addCase(replaceLibrary, (_, action) => action.payload.account)
      .addMatcher(
        isAnyOf(
          getAccount.matchFulfilled,
          updateAccount.matchFulfilled,
          verifyPurchase.matchFulfilled,
        ),
        (_, action) => action.payload,
      ),
});

export const { storeAccount } = accountSlice.actions;
