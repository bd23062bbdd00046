import type { Billing, ProductId, UnpaidStatus } from '../../services/billing';
import {
  deliverReceipt,
  isPermanentRefusal,
  requestDelivery,
  saveReceipts,
  verifyReceipt,
  type PurchaseThunk,
} from './receiptDelivery';
import { queueReceipt } from './receiptsSlice';

/** `undelivered` means that the user has paid and the receipt is queued. */
export type PurchaseOutcome = 'delivered' | 'undelivered' | UnpaidStatus;
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'unavailable';

/** Rejects only when the server permanently refuses the receipt. */
export function buyProduct(
  billing: Billing,
  productId: ProductId,
  accountId: string,
): PurchaseThunk<PurchaseOutcome> {
  return async dispatch => {
    const result = await billing.purchase(productId, accountId);
    if (result.status !== 'purchased') {
      // A store that timed out may have taken the payment.
      dispatch(requestDelivery());
      return result.status;
    }
    dispatch(queueReceipt(result.receipt));
    await dispatch(saveReceipts());
    try {
      await dispatch(deliverReceipt(result.receipt));
      return 'delivered';
    } catch (error) {
      if (isPermanentRefusal(error)) {
        throw error;
      }
      dispatch(requestDelivery());
      return 'undelivered';
    }
  };
}

/**
 * Offers every receipt in the store to the current account. The server decides
 * whose each one is, because a deleted account's subscription may be claimed again.
 */
export function restorePurchases(
  billing: Billing,
): PurchaseThunk<RestoreOutcome> {
  return async dispatch => {
    const receipts = await billing.restore();
    if (!receipts) {
      return 'unavailable';
    }
    if (receipts.length === 0) {
      return 'nothingToRestore';
    }
    const results = await Promise.allSettled(
      receipts.map(receipt => dispatch(verifyReceipt(receipt))),
    );
    const errors = results.flatMap(result =>
      result.status === 'rejected' ? [result.reason] : [],
    );
    const transientError = errors.find(error => !isPermanentRefusal(error));
    if (transientError || errors.length === receipts.length) {
      throw transientError ?? errors[0];
    }
    return 'restored';
  };
}
