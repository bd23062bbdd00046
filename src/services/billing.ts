export type ProductId = 'dohray.pro' | 'dohray.choir' | 'dohray.song';

export interface Product {
  id: ProductId;
  /** Formatted by the store, in the user's currency. */
  price: string;
  /** Absent for a single song. */
  period?: 'month' | 'year';
}

/** Identifies a paid transaction. It grants nothing until the server has verified it. */
export interface Receipt {
  store: 'apple' | 'google';
  productId: ProductId;
  /** Apple's transaction id, or Google's purchase token. */
  storeTxId: string;
  /** The `accountId` that was passed to `purchase`. */
  accountId: string;
}

/** After `pending` or `timedOut`, the receipt may still appear in `entitlements`. */
export type UnpaidStatus =
  | 'pending'
  | 'cancelled'
  | 'refused'
  | 'timedOut'
  | 'unavailable';

export type PurchaseResult =
  | { status: 'purchased'; receipt: Receipt }
  | { status: UnpaidStatus };

/** The platform's store. Its failures are results: no method rejects. */
export interface Billing {
  /** Empty while the store is unavailable. */
  products(): Promise<Product[]>;
  /** The store records `accountId` as Apple's `appAccountToken` or Google's `obfuscatedAccountId`. */
  purchase(productId: ProductId, accountId: string): Promise<PurchaseResult>;
  /** Refreshes `entitlements`, which may prompt for a password. Null while the store is unavailable. */
  restore(): Promise<Receipt[] | null>;
  /** The paid transactions that the store has reported to this device. Never prompts. */
  entitlements(): Promise<Receipt[]>;
}
