import type { Locator, Page } from '@playwright/test';
import type { Account, Session } from '../../src/api/endpoints.generated';
import type { ProductId, PurchaseResult } from '../../src/services/billing';
import { openApp } from './app';
import { openTab, pressButton } from './fixtures';
import { buildHymnSheet } from './sampleSheets';
import { callDevRoute, callServer, createSession, storeSheet } from './server';

/** The development server answers these links itself, and fetches nothing. */
export const SAMPLE_LINK = 'https://youtu.be/dohray-sample';
export const PRIVATE_LINK = 'https://youtu.be/dohray-private';
export const REMOVED_LINK = 'https://youtu.be/dohray-removed';
export const PROTECTED_LINK = 'https://open.spotify.com/track/dohray-sample';

export async function createBuyerSession(
  productId: ProductId,
): Promise<Session> {
  return callDevRoute('grant', await createSession(), { productId });
}

export function fetchAccount(session: Session): Promise<Account> {
  return callServer('GET /account', { session });
}

/** Returns the id of a new sheet that the user has shared with their choir. */
export async function shareNewSheet(
  session: Session,
  sheet = buildHymnSheet(),
): Promise<string> {
  const sheetId = await storeSheet(session, sheet);
  await callServer(`PUT /sheets/${sheetId}/share`, { session });
  return sheetId;
}

export async function openAppOnTab(
  page: Page,
  tabName: string,
  session?: Session,
): Promise<void> {
  await openApp(page, { session });
  await openTab(page, tabName);
}

export async function openLinkScreen(
  page: Page,
  session?: Session,
): Promise<void> {
  await openAppOnTab(page, 'New', session);
  await pressButton(page, /^Paste link/);
}

export async function submitLink(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Link' }).fill(text);
  await pressButton(page, 'Continue');
}

export async function submitInviteCode(
  page: Page,
  text: string,
): Promise<void> {
  await page.getByRole('textbox', { name: 'Invite code' }).fill(text);
  await pressButton(page, 'Join the choir');
}

/** Sets how the fake store answers from now on. */
export async function setPurchaseStatus(
  page: Page,
  status: PurchaseResult['status'],
): Promise<void> {
  await page.evaluate(value => fakeBilling.setPurchaseStatus(value), status);
}

export function findHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}
