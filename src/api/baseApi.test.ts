import { configureStore } from '@reduxjs/toolkit';
import { callApi } from './callApi';
import { credentialsSlice } from './credentialsSlice';
import { api } from './endpoints.generated';

async function getContentEncoding(endpoint, canCompressRequests) {
  const fetchMock = jest.fn(async () => Response.json({}));
  globalThis.fetch = fetchMock;
  const extraArgument = { apiUrl: 'http://api.invalid', canCompressRequests };
  const store = configureStore({
    reducer: { api: api.reducer, credentials: credentialsSlice.reducer },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
  await store.dispatch(callApi(endpoint, {}));
  return fetchMock.mock.calls[0][0].headers.get('Content-Encoding');
}

test('a sheet is marked for compression', async () => {
  expect(await getContentEncoding(api.endpoints.saveSheet, true)).toBe('gzip');
});

test('a sheet is not marked for an HTTP client that cannot compress it', async () => {
  expect(await getContentEncoding(api.endpoints.saveSheet, false)).toBeNull();
});

test('a request without a score is not marked', async () => {
  expect(await getContentEncoding(api.endpoints.createJob, true)).toBeNull();
});
