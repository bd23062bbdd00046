import { buildSheet } from '../src/music/testing/buildScore';
import {
  openApp,
  restartApp,
  setAirplaneMode,
  signInByEmail,
} from './support/app';
import { API_URL } from './support/environment';
import { expect, openTab, pressButton, test } from './support/fixtures';
import { fetchAccount, findHeading, openAppOnTab } from './support/plans';
import { buildHymnSheet } from './support/sampleSheets';
import { chooseOption } from './support/score';
import {
  callDevRoute,
  callServer,
  createEmail,
  createSession,
  storeSheet,
} from './support/server';

test('the quota shows three left again after Monday', async ({ page }) => {
  const session = await callDevRoute('use-quota', await createSession(), {
    count: 3,
  });
  await openAppOnTab(page, 'Account', session);
  await page.getByText('0 of 3 free songs left').waitFor();

  await callDevRoute('advance-clock', session, { days: 7 });
  await expect(page.getByText('3 of 3 free songs left')).toBeVisible();
});

test('a bought song is counted', async ({ page }) => {
  await openAppOnTab(page, 'Account', await createSession());
  await pressButton(page, /^Buy one song/);
  await pressButton(page, 'Buy one song');
  await expect(page.getByText('You have 1 bought song')).toBeVisible();
});

test('a name typed offline is kept until it can be saved', async ({ page }) => {
  const session = await createSession();
  await openAppOnTab(page, 'Account', session);
  await setAirplaneMode(page, true);
  await pressButton(page, 'Change your name');
  await page
    .getByRole('textbox', { name: 'Your name' })
    .fill(' Tolú  Adéyẹmí ');
  await pressButton(page, 'Save');
  await page.getByText('Check your connection').waitFor();

  await setAirplaneMode(page, false);
  await pressButton(page, 'Save');
  await page.getByText('Tolú Adéyẹmí').waitFor();
  expect((await fetchAccount(session)).displayName).toBe('Tolú Adéyẹmí');
});

test('the plan is shown after a restart without a network', async ({
  page,
}) => {
  await openApp(page, { session: await createSession() });
  await setAirplaneMode(page, true);
  await restartApp(page);
  await openTab(page, 'Account');
  await page.getByText('This is your account as we last saw it').waitFor();
  await expect(page.getByText('3 of 3 free songs left')).toBeVisible();
});

test('an expired session signs in again on the way to the plans', async ({
  page,
}) => {
  const session = await createSession();
  await callServer('POST /auth/sign-out', { session });
  await openAppOnTab(page, 'Account', session);
  await page.getByText('You’ve been signed out').last().waitFor();
  await pressButton(page, 'See plans');
  await signInByEmail(page, session.account.email);
  await expect(findHeading(page, 'Do more with Dohray')).toBeVisible();
});

test.describe('settings', () => {
  test('the chosen theme overrides the system’s', async ({ page }) => {
    await page.emulateMedia({ colorScheme: 'light' });
    await openAppOnTab(page, 'Account');
    await chooseOption(page, 'Dark');
    await expect(findHeading(page, 'Account')).toHaveCSS(
      'color',
      'rgb(246, 240, 229)',
    );
  });

  test('the chosen solfa names apply to the library', async ({ page }) => {
    await openApp(page, {
      sheets: [buildSheet('G4 F#4 G4 C4', { title: 'Turn' })],
    });
    await openTab(page, 'Account');
    await chooseOption(page, /^Di ri fi si/);
    await openTab(page, 'Library');
    await expect(
      page.getByRole('button', { name: 'Turn' }).first(),
    ).toContainText('s :fi');
  });

  test('Licences shows the text of a font’s licence', async ({ page }) => {
    await openAppOnTab(page, 'Account');
    await pressButton(page, /^Licences/);
    await chooseOption(page, 'Fonts');
    await pressButton(page, /^Bravura/);
    await expect(page.getByText('Steinberg Media Technologies')).toBeVisible();
  });
});

test.describe('signing out', () => {
  test('removes the sheets from the phone', async ({ page }) => {
    const session = await createSession();
    const sheet = buildHymnSheet();
    await storeSheet(session, sheet);
    await openApp(page, { session });
    await page.getByText(sheet.title).waitFor();
    await openTab(page, 'Account');
    await pressButton(page, 'Sign out');
    await findHeading(page, 'Sign out?').waitFor();
    await pressButton(page, 'Sign out');
    await openTab(page, 'Library');
    await expect(findHeading(page, 'No sheets yet')).toBeVisible();
  });

  test('warns of work that has not synced', async ({ page }) => {
    await page.route(`${API_URL}/sheets`, route => route.abort());
    await openApp(page, {
      session: await createSession(),
      sheets: [buildHymnSheet()],
    });
    await openTab(page, 'Account');
    await pressButton(page, 'Sign out');
    await expect(findHeading(page, 'Some work isn’t backed up')).toBeVisible();
  });
});

test.describe('deleting the account', () => {
  let session;

  test.beforeEach(async ({ page }) => {
    session = await createSession();
    await openApp(page, { session, sheets: [buildHymnSheet()] });
    await openTab(page, 'Account');
    await pressButton(page, 'Delete account and data');
  });

  test('ends the user’s other sessions', async ({ page }) => {
    const otherSession = await createSession(session.account.email);
    await pressButton(page, 'Delete everything');
    await page.getByText('Your account has been deleted').waitFor();
    await expect(fetchAccount(otherSession)).rejects.toThrow('401');
  });

  test('leaves no sheet on the phone', async ({ page }) => {
    await pressButton(page, 'Delete everything');
    await page.getByText('Your account has been deleted').waitFor();
    await restartApp(page);
    await expect(findHeading(page, 'No sheets yet')).toBeVisible();
  });

  test('changes nothing while offline', async ({ page }) => {
    await setAirplaneMode(page, true);
    await pressButton(page, 'Delete everything');
    await page.getByText('Check your connection').last().waitFor();
    await pressButton(page, 'Keep my account');
    await expect(
      page.getByText(session.account.email, { exact: true }),
    ).toBeVisible();
  });
});

test.describe('social sign-in', () => {
  test.beforeEach(async ({ page }) => {
    await openAppOnTab(page, 'Account');
    await pressButton(page, 'Sign in');
  });

  for (const provider of ['Google', 'Apple']) {
    test(`${provider} signs the user in`, async ({ page }) => {
      const email = createEmail();
      page.once('dialog', dialog => dialog.accept(email));
      await pressButton(page, `Continue with ${provider}`);
      await expect(page.getByText(email)).toBeVisible();
    });
  }

  test('cancelling shows no error', async ({ page }) => {
    page.once('dialog', dialog => dialog.dismiss());
    const button = page.getByRole('button', { name: 'Continue with Google' });
    await button.click();
    await expect(button).toHaveAttribute('aria-busy', 'false');
    await expect(page.getByRole('alert')).toBeHidden();
  });

  test('a failure suggests email', async ({ page }) => {
    await page.route(`${API_URL}/dev/social-code`, route => route.abort());
    page.once('dialog', dialog => dialog.accept(createEmail()));
    await pressButton(page, 'Continue with Google');
    await expect(page.getByRole('alert')).toContainText('or use your email');
  });
});
