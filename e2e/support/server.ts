import { randomUUID } from 'node:crypto';
import type { CaughtMail } from '../../dev/mailCatcher';
import type { Session } from '../../src/api/endpoints.generated';
import { extractCode } from '../../src/features/auth/signInCode';
import { API_URL, INBOX_URL } from './environment';

interface RequestOptions {
  session?: Session;
  body?: object;
}

/** @example await callServer<Account>('GET /account', { session }) */
export async function callServer<Result = void>(
  route: string,
  { session, body }: RequestOptions = {},
): Promise<Result> {
  const [method, path] = route.split(' ');
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(session && { Authorization: `Bearer ${session.token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${route} returned ${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null');
}

export function createEmail(): string {
  return `singer-${randomUUID().slice(0, 8)}@example.com`;
}

export async function readMailedCode(email: string): Promise<string> {
  const response = await fetch(`${INBOX_URL}/?to=${encodeURIComponent(email)}`);
  const [latestMail]: CaughtMail[] = await response.json();
  return extractCode(latestMail.text);
}

/** Signs in through the API, by default as a new free user. */
export async function createSession(email = createEmail()): Promise<Session> {
  await callServer('POST /auth/code', { body: { email } });
  const code = await readMailedCode(email);
  return callServer('POST /auth/verify', {
    body: { email, code, timeZone: 'UTC' },
  });
}
