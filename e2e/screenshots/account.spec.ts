import { setAirplaneMode } from '../support/app';
import { API_URL } from '../support/environment';
import { pressButton, test } from '../support/fixtures';
import { openAppOnTab } from '../support/plans';
import { buildHymnSheet } from '../support/sampleSheets';
import { chooseOption } from '../support/score';
import {
  callDevRoute,
  callServer,
  createSession,
  storeSheet,
} from '../support/server';

test('a guest’s account', async ({ page, captureScreen }) => {
  await openAppOnTab(page, 'Account');
  await captureScreen('account-guest');

  await pressButton(page, 'Sign in');
  await page
    .getByRole('button', { name: 'Continue with Apple' })
    .scrollIntoViewIfNeeded();
  await captureScreen('sign-in-social');
  await pressButton(page, 'Back');

  await pressButton(page, /^Licences/);
  await captureScreen('licences');
  await chooseOption(page, 'Software');
  await captureScreen('licences-software');
  await page.getByRole('button', { name: 'MIT' }).first().click();
  await captureScreen('licences-text');
});

test('a singer’s account', async ({ page, captureScreen }) => {
  const session = await createSession();
  await callServer('PATCH /account', {
    session,
    body: { displayName: 'Tolú Adéyẹmí' },
  });
  await storeSheet(session, buildHymnSheet());
  await openAppOnTab(
    page,
    'Account',
    await callDevRoute('use-quota', session, { count: 1 }),
  );
  await captureScreen('account');

  await pressButton(page, 'Change your name');
  await captureScreen('account-name');
  await pressButton(page, 'Close');

  await pressButton(page, 'See plans');
  await captureScreen('paywall-upgrade');
  await pressButton(page, 'Continue with Pro');
  await page.getByText('59 of 60').waitFor();
  await setAirplaneMode(page, true);
  await page.getByText('as we last saw it').scrollIntoViewIfNeeded();
  await captureScreen('account-pro-offline');

  await page.getByRole('radio', { name: 'Hymnbook' }).scrollIntoViewIfNeeded();
  await captureScreen('account-settings');

  await pressButton(page, 'Delete account and data');
  await captureScreen('account-delete');
  await pressButton(page, 'Keep my account');
  await pressButton(page, 'Sign out');
  await captureScreen('account-sign-out');
});

test('an unreachable server', async ({ page, captureScreen }) => {
  await page.route(`${API_URL}/**`, route => route.abort());
  await openAppOnTab(page, 'Account', await createSession());
  await page.getByText('this may be out of date').waitFor();
  await captureScreen('account-unreachable');
});

test('an expired session', async ({ page, captureScreen }) => {
  const session = await createSession();
  await callServer('POST /auth/sign-out', { session });
  await openAppOnTab(page, 'Account', session);
  await page.getByText('You’ve been signed out').last().waitFor();
  await captureScreen('account-expired');
});
