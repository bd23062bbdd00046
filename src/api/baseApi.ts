import {
  createApi,
  fetchBaseQuery,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query/react';
import type { Services } from '../services/services';
import { changeSession, type Credentials } from './credentialsSlice';
import { getErrorCode, type AppErrorCode } from './errors';

const DEFAULT_TIMEOUT_MS = 30_000;
const TRANSFER_TIMEOUT_MS = 120_000;

const TIMEOUTS_MS: Partial<Record<string, number>> = {
  getSheet: TRANSFER_TIMEOUT_MS,
  getSheetRecording: TRANSFER_TIMEOUT_MS,
  saveSheet: TRANSFER_TIMEOUT_MS,
  uploadChunk: TRANSFER_TIMEOUT_MS,
  // The device signs out whether or not the server answers.
  signOut: 4000,
};

/** Their bodies hold a whole score, which gzip shrinks about ninefold. */
const COMPRESSED_ENDPOINTS = ['saveSheet', 'harmoniseScore'];

type ApiSettings = Pick<Services, 'apiUrl' | 'canCompressRequests'>;

function getFailureCode(error: FetchBaseQueryError): AppErrorCode {
  // A response that is not JSON comes from a proxy or a captive portal.
  return typeof error.status === 'number'
    ? getErrorCode(error.data)
    : 'offline';
}

const sendRequest: BaseQueryFn<
  FetchArgs,
  unknown,
  { code: AppErrorCode }
> = async (request, queryApi) => {
  // RTK Query types the thunk argument and the state as unknown.
  const { apiUrl, canCompressRequests } = queryApi.extra as ApiSettings;
  const getCredentials = (): Credentials =>
    (queryApi.getState() as { credentials: Credentials }).credentials;
  const { token, sessionNumber } = getCredentials();
  const { data, error } = await fetchBaseQuery({
    baseUrl: apiUrl,
    timeout: TIMEOUTS_MS[queryApi.endpoint] ?? DEFAULT_TIMEOUT_MS,
    prepareHeaders(headers) {
      if (token) {
        headers.set('Authorization', `Bearer ${token}`);
      }
      if (
        canCompressRequests &&
        COMPRESSED_ENDPOINTS.includes(queryApi.endpoint)
      ) {
        headers.set('Content-Encoding', 'gzip');
      }
    },
  })(request, queryApi, {});

  // A late response for one user must never reach the next user's library.
  if (token && getCredentials().sessionNumber !== sessionNumber) {
    return { error: { code: 'unauthenticated' } };
  }
  if (!error) {
    return { data };
  }
  const code = getFailureCode(error);
  if (token && code === 'unauthenticated') {
    queryApi.dispatch(changeSession(null));
  }
  return { error: { code } };
};

export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
