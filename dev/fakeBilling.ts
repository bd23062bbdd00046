import { v4 as createUuid } from 'uuid';
import type {
  Billing,
  Product,
  PurchaseResult,
  Receipt,
} from '../src/services/billing';

const SAMPLE_PRODUCTS: Product[] = [
  { id: 'dohray.pro', price: '$3.99', period: 'month' },
  { id: 'dohray.choir', price: '$12.99', period: 'month' },
  { id: 'dohray.song', price: '$0.49' },
];

export interface FakeBilling extends Billing {
  /** Sets how every later purchase ends. `unavailable` also affects `products` and `restore`. */
  setPurchaseStatus(status: PurchaseResult['status']): void;
  /** Completes the pending purchases, as a bank or a parent would. */
  approvePendingPurchases(): void;
}

/** An in-memory store that charges nothing. The development server accepts its receipts. */
export function createFakeBilling(): FakeBilling {
  let status: PurchaseResult['status'] = 'purchased';
  const paidReceipts: Receipt[] = [];
  const pendingReceipts: Receipt[] = [];
  return {
    products: async () => (status === 'unavailable' ? [] : SAMPLE_PRODUCTS),
    restore: async () => (status === 'unavailable' ? null : [...paidReceipts]),
    entitlements: async () => [...paidReceipts],
    async purchase(productId, accountId) {
      const receipt: Receipt = {
        store: 'apple',
        productId,
        storeTxId: createUuid(),
        accountId,
      };
      if (status === 'purchased') {
        paidReceipts.push(receipt);
        return { status, receipt };
      }
      if (status === 'pending') {
        pendingReceipts.push(receipt);
      }
      return { status };
    },
    setPurchaseStatus(nextStatus) {
      status = nextStatus;
    },
    approvePendingPurchases() {
      paidReceipts.push(...pendingReceipts.splice(0));
    },
  };
}
