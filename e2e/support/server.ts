import { randomUUID } from 'node:crypto';
import type { CaughtMail } from '../../dev/mailCatcher';
import type {
  Account,
  Choir,
  Session,
  SheetEdit,
} from '../../src/api/endpoints.generated';
import { extractCode } from '../../src/features/auth/signInCode';
import type { Sheet } from '../../src/music/sheet';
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

/** A test login, by default of a new free user. */
export function createSession(email = createEmail()): Promise<Session> {
  return callServer('POST /dev/login', { body: { email } });
}

/** Calls a development route for the session's user, and returns a session with the updated account. */
export function callDevRoute(
  name: 'grant' | 'use-quota' | 'advance-clock' | 'next-job' | 'fill-choir',
  { account }: Session,
  fields: object,
): Promise<Session> {
  return callServer(`POST /dev/${name}`, {
    body: { email: account.email, ...fields },
  });
}

/** Creates a choir with a director and one member. */
export async function createChoir(): Promise<{
  choir: Choir;
  director: Session;
  member: Session;
}> {
  const director = await callDevRoute('grant', await createSession(), {
    productId: 'dohray.choir',
  });
  const choir = await callServer<Choir>('POST /choirs', {
    session: director,
    body: { name: 'Evening Choir' },
  });
  const member = await createSession();
  await callServer('POST /choirs/join', {
    session: member,
    body: { inviteCode: choir.inviteCode },
  });
  return {
    choir,
    director: await createSession(director.account.email),
    member: await createSession(member.account.email),
  };
}

/** Stores a sheet on the server, as another device of the user would, and returns its new id. */
export async function storeSheet(
  session: Session,
  sheet: Sheet,
): Promise<string> {
  const id = randomUUID();
  const body: SheetEdit = {
    deviceId: randomUUID(),
    sequence: 1,
    baseRevision: 0,
    changes: [],
    sheet: { ...sheet, id },
  };
  await callServer('PUT /sheets', { session, body });
  return id;
}

export async function getUsedTranscriptionCount(
  session: Session,
): Promise<number> {
  return (await callServer<Account>('GET /account', { session }))
    .transcriptionsUsed;
}
