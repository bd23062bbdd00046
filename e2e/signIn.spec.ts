import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { SheetPage } from '../src/api/endpoints.generated';
import { buildSheet } from '../src/music/testing/buildScore';
import {
  openApp,
  requestCode,
  restartApp,
  signInByEmail,
  startFirstRun,
} from './support/app';
import { expect, pressButton, test } from './support/fixtures';
import {
  callServer,
  createEmail,
  createSession,
  readMailedCode,
} from './support/server';

const getCodeField = (page: Page) =>
  page.getByRole('textbox', { name: 'Six-digit code' });

async function openCodeScreen(page: Page): Promise<string> {
  const email = createEmail();
  await startFirstRun(page, 'Sign in');
  await requestCode(page, email);
  return email;
}

test('onboarding is shown only once', async ({ page }) => {
  await startFirstRun(page, 'Continue without an account');
  await page.getByText('No sheets yet').waitFor();
  await restartApp(page);
  await expect(page.getByText('No sheets yet')).toBeVisible();
});

test('a wrong code is refused with its reason', async ({ page }) => {
  const code = await readMailedCode(await openCodeScreen(page));
  await getCodeField(page).fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
});

test('a code is pasted from a copied sentence', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const code = await readMailedCode(await openCodeScreen(page));
  await page.evaluate(
    text => navigator.clipboard.writeText(text),
    `Your code is ${code}.`,
  );
  await pressButton(page, 'Paste code');
  await expect(page.getByText('No sheets yet')).toBeVisible();
});

test('a code still works after the app was ended while the email was read', async ({
  page,
}) => {
  const email = await openCodeScreen(page);
  await startFirstRun(page, 'Sign in');
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await pressButton(page, 'I already have a code');
  await getCodeField(page).fill(await readMailedCode(email));
  await expect(page.getByText('No sheets yet')).toBeVisible();
});

test('a new code is offered after the wait', async ({ page }) => {
  await page.clock.install();
  await openCodeScreen(page);
  await page.clock.fastForward('02:00');
  await expect(
    page.getByRole('button', { name: 'Send a new code' }),
  ).toBeVisible();
});

test('work done under a refused token is sent after signing in again', async ({
  page,
}) => {
  const session = await createSession();
  await callServer('POST /auth/sign-out', { session });
  await openApp(page, {
    session,
    sheets: [buildSheet('C4*4', { id: randomUUID(), title: 'Unsent' })],
  });
  await pressButton(page, 'Sign in');
  await signInByEmail(page, session.account.email);

  const otherSession = await createSession(session.account.email);
  await expect
    .poll(() => callServer<SheetPage>('GET /sheets', { session: otherSession }))
    .toMatchObject({ sheets: [{ title: 'Unsent' }] });
});
