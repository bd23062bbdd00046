import { combineReducers } from '@reduxjs/toolkit';
import { dataReducers, openDataStore } from '../../sync/dataStore';
import { clearSession, startSession } from '../../sync/session/sessionActions';
import { changeStatus } from '../../sync/statusSlice';
import {
  buildAccount,
  buildFailure,
  buildSession,
  mockServer,
  startSignedInDevice,
} from '../../sync/testing/mockServer';
import { dismissPaywall, paywallSlice, showPaywall } from './paywallSlice';
import { buyProduct, restorePurchases } from './purchaseActions';
import { deliverReceipts, startReceiptDelivery } from './receiptDelivery';
import { receiptsSlice } from './receiptsSlice';

const RECEIPT = {
  store: 'apple',
  productId: 'dohray.song',
  storeTxId: 'tx-1',
  accountId: 'ada',
};

let device;
let store;
let billing;

function openStore() {
  const reducer = combineReducers({
    ...dataReducers,
    paywall: paywallSlice.reducer,
    receipts: receiptsSlice.reducer,
  });
  return openDataStore(reducer, device);
}

/** Returns the list in which each request's Authorization header is recorded. */
function mockPurchases(getResponse = () => buildAccount('ada')) {
  const authorizations = [];
  mockServer({
    'POST /purchases': request => {
      authorizations.push(request.headers.get('Authorization'));
      return getResponse();
    },
  });
  return authorizations;
}

function buySong() {
  return store.dispatch(buyProduct(billing, 'dohray.song', 'ada'));
}

function buySongOffline() {
  mockPurchases(() => {
    throw new Error('connection lost');
  });
  return buySong();
}

beforeEach(async () => {
  device = await startSignedInDevice();
  store = await openStore();
  billing = {
    purchase: async () => ({ status: 'purchased', receipt: RECEIPT }),
    entitlements: async () => [],
  };
});

test('a receipt is on disk before it is sent', async () => {
  let storedJson;
  mockPurchases(() => {
    storedJson = device.storage.values.get('receipts');
    return buildAccount('ada');
  });
  await buySong();
  expect(storedJson).toContain('tx-1');
});

test('an undelivered receipt survives a restart', async () => {
  await buySongOffline();
  store = await openStore();
  store.dispatch(changeStatus({ isOnline: false }));
  await store.dispatch(startReceiptDelivery(billing));
  expect(store.getState().receipts.undelivered).toEqual([RECEIPT]);
});

test('a receipt is delivered only to the account that bought it', async () => {
  await buySongOffline();
  const authorizations = mockPurchases();
  for (const accountId of ['ben', 'ada']) {
    await store.dispatch(clearSession());
    await store.dispatch(startSession(buildSession(accountId)));
    await store.dispatch(deliverReceipts(billing));
  }
  expect(authorizations).toEqual(['Bearer token-of-ada']);
});

test.each([
  'purchase_pending',
  'store_unavailable',
  'rate_limited',
  'internal',
  'unauthenticated',
])('%s keeps the receipt', async code => {
  mockPurchases(() => buildFailure(code));
  expect(await buySong()).toBe('undelivered');
  expect(store.getState().receipts.undelivered).toEqual([RECEIPT]);
});

test.each(['purchase_invalid', 'purchase_claimed'])(
  '%s is reported and never retried',
  async code => {
    mockPurchases(() => buildFailure(code));
    await expect(buySong()).rejects.toEqual({ code });
    expect(store.getState().receipts.undelivered).toEqual([]);
  },
);

test('a full disk does not stop the delivery', async () => {
  jest
    .spyOn(device.storage, 'setMany')
    .mockRejectedValueOnce(new Error('disk full'));
  mockPurchases();
  expect(await buySong()).toBe('delivered');
});

test('a purchase that the store completed on its own is sent once', async () => {
  billing.entitlements = async () => [RECEIPT];
  const authorizations = mockPurchases();
  await store.dispatch(deliverReceipts(billing));
  await store.dispatch(deliverReceipts(billing));
  expect(authorizations).toHaveLength(1);
});

describe('a late delivery', () => {
  beforeEach(async () => {
    store.dispatch(showPaywall('quota'));
    await buySongOffline();
    mockPurchases();
  });

  test('resumes the action of an open paywall', async () => {
    await store.dispatch(deliverReceipts(billing));
    expect(store.getState().paywall.status).toBe('purchased');
  });

  test('does not resume an action that the user has left', async () => {
    store.dispatch(dismissPaywall());
    await store.dispatch(deliverReceipts(billing));
    expect(store.getState().paywall.status).toBe('dismissed');
  });
});

describe('restoring', () => {
  function restoreWithResponses(responses) {
    billing.restore = async () => responses.map(() => RECEIPT);
    mockPurchases(() => responses.shift());
    return store.dispatch(restorePurchases(billing));
  }

  test('reports an empty store', async () => {
    expect(await restoreWithResponses([])).toBe('nothingToRestore');
  });

  test('skips another account’s purchase', async () => {
    const responses = [buildFailure('purchase_claimed'), buildAccount('ada')];
    expect(await restoreWithResponses(responses)).toBe('restored');
  });

  test('fails when every purchase is another account’s', async () => {
    await expect(
      restoreWithResponses([buildFailure('purchase_claimed')]),
    ).rejects.toEqual({ code: 'purchase_claimed' });
  });

  test('fails when a purchase could not be checked', async () => {
    const responses = [buildAccount('ada'), buildFailure('store_unavailable')];
    await expect(restoreWithResponses(responses)).rejects.toEqual({
      code: 'store_unavailable',
    });
  });
});
