import { createNativeBilling } from '../src/services/native/billing';
import { createFakeBilling } from './fakeBilling';

const PRODUCT_IDS = ['dohray.choir', 'dohray.pro', 'dohray.song'];

function createFakeWithStatus(status) {
  const billing = createFakeBilling();
  billing.setPurchaseStatus(status);
  return billing;
}

/** Each implementation, with the status that its purchases end in. Add a store adapter here. */
const IMPLEMENTATIONS = [
  ['the phone adapter', 'unavailable', createNativeBilling],
  ...[
    'purchased',
    'pending',
    'cancelled',
    'refused',
    'timedOut',
    'unavailable',
  ].map(status => ['the fake', status, () => createFakeWithStatus(status)]),
];

describe.each(IMPLEMENTATIONS)(
  '%s, with status %s',
  (_, status, createBilling) => {
    const isAvailable = status !== 'unavailable';
    let billing;
    let result;
    let paidReceipts;

    beforeEach(async () => {
      billing = createBilling();
      result = await billing.purchase('dohray.pro', 'ada');
      paidReceipts = status === 'purchased' ? [result.receipt] : [];
    });

    test('lists every product, or none while unavailable', async () => {
      const ids = (await billing.products()).map(product => product.id);
      expect(ids.sort()).toEqual(isAvailable ? PRODUCT_IDS : []);
    });

    test('issues a receipt, for the buyer and product, only when paid', () => {
      const expectedReceipt = expect.objectContaining({
        productId: 'dohray.pro',
        accountId: 'ada',
      });
      expect(result).toEqual({
        status,
        receipt: status === 'purchased' ? expectedReceipt : undefined,
      });
    });

    test('entitles the user to exactly what was paid for', async () => {
      expect(await billing.entitlements()).toEqual(paidReceipts);
    });

    test('restores what was paid for, or null while unavailable', async () => {
      expect(await billing.restore()).toEqual(
        isAvailable ? paidReceipts : null,
      );
    });

    test('never repeats a transaction id', async () => {
      await billing.purchase('dohray.song', 'ada');
      const ids = (await billing.entitlements()).map(
        receipt => receipt.storeTxId,
      );
      expect(new Set(ids).size).toBe(2 * paidReceipts.length);
    });
  },
);
