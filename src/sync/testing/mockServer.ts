import type {
  Account,
  Allowance,
  ErrorCode,
  Job,
  Session,
  SheetDocument,
  SheetPage,
  SheetSummary,
} from '../../api/endpoints.generated';
import type { Sheet } from '../../music/sheet';
import { startSession } from '../session/sessionActions';
import { startDevice, type TestDevice } from './testDevice';

export const MOCK_API_URL = 'http://api.invalid';

/** Returns a JSON body or a Response. Throwing simulates a lost connection. */
type Handler = (request: Request) => unknown;

/**
 * Replaces `fetch` with scripted handlers, keyed as "PUT /sheets". It merges
 * nothing: e2e/sync.spec.ts tests merging against the real server. Returns the
 * list in which the requested routes are recorded.
 */
export function mockServer(handlers: Record<string, Handler>): string[] {
  const routes: string[] = [];
  globalThis.fetch = async input => {
    const request = new Request(input);
    const route = `${request.method} ${new URL(request.url).pathname}`;
    routes.push(route);
    const result = await handlers[route](request);
    return result instanceof Response ? result : Response.json(result ?? null);
  };
  return routes;
}

export function buildFailure(code: ErrorCode): Response {
  return Response.json({ code, message: code }, { status: 400 });
}

export function buildAccount(
  id: string,
  allowance: Allowance = { chargedFrom: 'weekly' },
): Account {
  return {
    id,
    email: `${id}@example.com`,
    displayName: id,
    plan: 'free',
    timeZone: 'UTC',
    weekStart: '2027-01-04',
    quotaResetsAt: '2027-01-11T00:00:00Z',
    weeklyLimit: 3,
    transcriptionsUsed: 0,
    transcriptionsLeft: 3,
    songCredits: 0,
    harmonyTrialUsed: false,
    storageUsedBytes: 0,
    allowances: {
      recording: allowance,
      link: allowance,
      harmonise: allowance,
      choirRecording: allowance,
      choirLink: allowance,
      choirHarmonise: allowance,
    },
    createdAt: '2027-01-04T09:00:00Z',
  };
}

export function buildSession(accountId: string): Session {
  return {
    token: `token-of-${accountId}`,
    expiresAt: '2027-04-04T09:00:00Z',
    account: buildAccount(accountId),
  };
}

export function buildDocument(sheet: Sheet, revision: number): SheetDocument {
  return { sheet: { ownerId: 'ada', ...sheet }, revision, canDelete: true };
}

export function buildSummary(sheet: Sheet, revision: number): SheetSummary {
  const partNames = sheet.parts.map(part => part.name);
  return {
    ownerId: 'ada',
    ...sheet,
    revision,
    canDelete: true,
    partNames,
    opening: sheet,
  };
}

export function buildPage(fields: Partial<SheetPage> = {}): SheetPage {
  return { sheets: [], removedIds: [], cursor: 1, hasMore: false, ...fields };
}

export function buildJob(fields: Partial<Job> = {}): Job {
  return {
    id: 'job',
    sheetId: 'sheet',
    state: 'queued',
    progress: 0,
    open: true,
    source: 'mic',
    title: 'Sunday chorus',
    separateParts: false,
    forChoir: false,
    chargedFrom: 'weekly',
    refunded: false,
    revision: 1,
    createdAt: '2027-01-04T09:00:00Z',
    ...fields,
  };
}

export async function startSignedInDevice(): Promise<TestDevice> {
  const device = await startDevice(MOCK_API_URL);
  await device.dispatch(startSession(buildSession('ada')));
  return device;
}
