import {
  createAction,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { callApi } from '../../api/callApi';
import { api } from '../../api/endpoints.generated';
import { getErrorCode, type AppErrorCode } from '../../api/errors';
import type { Billing, Receipt } from '../../services/billing';
import type { DataContext } from '../../sync/dataStore';
import { addDataListener, retryTask } from '../../sync/listeners';
import { selectIsConnectedInForeground } from '../../sync/statusSlice';
import { readObject, writeObjects } from '../../sync/storage/jsonStorage';
import {
  queueReceipt,
  replaceReceipts,
  selectUndeliveredReceipts,
  settleReceipt,
  type PurchaseState,
  type ReceiptsState,
} from './receiptsSlice';

export type PurchaseDispatch = ThunkDispatch<
  PurchaseState,
  DataContext,
  UnknownAction
>;
export type PurchaseThunk<Result = void> = ThunkAction<
  Promise<Result>,
  PurchaseState,
  DataContext,
  UnknownAction
>;

const STORAGE_KEY = 'receipts';

/** After any other failure, the receipt is kept and sent again. */
const PERMANENT_ERROR_CODES: AppErrorCode[] = [
  'purchase_invalid',
  'purchase_claimed',
  'invalid_request',
];

export const requestDelivery = createAction('receipts/requestDelivery');

export function isPermanentRefusal(error: unknown): boolean {
  return PERMANENT_ERROR_CODES.includes(getErrorCode(error));
}

/** Never rejects: a full disk must not stop the delivery of a paid receipt. */
export function saveReceipts(): PurchaseThunk {
  return async (_, getState, { storage }) => {
    await Promise.allSettled([
      writeObjects(storage, { [STORAGE_KEY]: getState().receipts }),
    ]);
  };
}

export function verifyReceipt({
  store,
  productId,
  storeTxId,
}: Receipt): PurchaseThunk<unknown> {
  return callApi(api.endpoints.verifyPurchase, { store, productId, storeTxId });
}

/** Sends a queued receipt, and settles it when the server's answer is final. */
export function deliverReceipt(receipt: Receipt): PurchaseThunk {
  return async dispatch => {
    const [result] = await Promise.allSettled([
      dispatch(verifyReceipt(receipt)),
    ]);
    if (result.status === 'fulfilled' || isPermanentRefusal(result.reason)) {
      dispatch(settleReceipt(receipt.storeTxId));
      await dispatch(saveReceipts());
    }
    if (result.status === 'rejected') {
      throw result.reason;
    }
  };
}

/** Sends the current account's receipts, including those that the store completed on its own. */
export function deliverReceipts(billing: Billing): PurchaseThunk {
  return async (dispatch, getState) => {
    for (const receipt of await billing.entitlements()) {
      dispatch(queueReceipt(receipt));
    }
    await dispatch(saveReceipts());
    await Promise.all(
      selectUndeliveredReceipts(getState()).map(receipt =>
        dispatch(deliverReceipt(receipt)),
      ),
    );
  };
}

/** Restores the stored receipts, and delivers them whenever the server may be reachable. */
export function startReceiptDelivery(billing: Billing): PurchaseThunk {
  return async (dispatch, _getState, { storage }) => {
    const stored = await readObject<ReceiptsState>(storage, STORAGE_KEY);
    if (stored) {
      dispatch(replaceReceipts(stored));
    }
    dispatch(
      addDataListener({
        predicate: (action, state, previousState) =>
          requestDelivery.match(action) ||
          selectIsConnectedInForeground(state) !==
            selectIsConnectedInForeground(previousState),
        async effect(_, listener) {
          listener.cancelActiveListeners();
          if (selectIsConnectedInForeground(listener.getState())) {
            await retryTask(listener, () => dispatch(deliverReceipts(billing)));
          }
        },
      }),
    );
    dispatch(requestDelivery());
  };
}
