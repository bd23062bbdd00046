import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { formatInviteCode } from '../src/features/choir/inviteCode';
import { buildSheet } from '../src/music/testing/buildScore';
import { startSession } from '../src/sync/session/sessionActions';
import { startDevice } from '../src/sync/testing/testDevice';
import {
  openApp,
  openDeepLink,
  openSheet,
  restartApp,
  setAirplaneMode,
  signInByEmail,
  writeClipboard,
} from './support/app';
import { editSheet, syncInOrder } from './support/devices';
import { API_URL } from './support/environment';
import { expect, openTab, pressButton, test } from './support/fixtures';
import {
  fetchAccount,
  findHeading,
  openAppOnTab,
  shareNewSheet,
  submitInviteCode,
} from './support/plans';
import { chooseOption, findInScore } from './support/score';
import {
  callDevRoute,
  callServer,
  createChoir,
  createEmail,
  createSession,
} from './support/server';

const ANTHEM = buildSheet('C4 D4 E4 F4', { title: 'Harvest anthem' });

function findDownloadedAnthem(page: Page) {
  return page.getByRole('button', {
    name: /^Harvest anthem.*available offline/i,
  });
}

async function chooseFromMenu(page: Page, label: string | RegExp) {
  await pressButton(page, 'Choir options');
  await pressButton(page, label);
  await page.getByRole('button', { name: /^(Cancel|Save)$/ }).waitFor();
}

test('buying the choir plan resumes starting the choir', async ({ page }) => {
  await openAppOnTab(page, 'Choir', await createSession());
  await pressButton(page, /^Start a choir/);
  await page.getByRole('textbox', { name: 'Choir name' }).fill('Ẹgbẹ́ Akọrin');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Get the choir plan');
  await expect(findHeading(page, 'Ẹgbẹ́ Akọrin')).toBeVisible();
  await expect(page.getByText('0 of 25 singers')).toBeVisible();
});

test('a failed first sync is not shown as an empty choir', async ({ page }) => {
  await page.route(`${API_URL}/**`, route => route.abort());
  await openAppOnTab(page, 'Choir', (await createChoir()).member);
  await page.getByRole('radio', { name: 'Shared sheets' }).waitFor();
  await expect(findHeading(page, 'Nothing shared yet')).toBeHidden();
});

test.describe('joining', () => {
  async function openJoinScreen(page: Page) {
    await openAppOnTab(page, 'Choir', await createSession());
    await pressButton(page, /^Join with code/);
  }

  test('a code typed in lower case with a space brings the choir’s sheets', async ({
    page,
  }) => {
    const { choir, director } = await createChoir();
    await shareNewSheet(director, ANTHEM);
    await openJoinScreen(page);
    await submitInviteCode(
      page,
      formatInviteCode(choir.inviteCode).toLowerCase(),
    );
    await expect(findDownloadedAnthem(page)).toBeVisible();
  });

  test('a whole invite message can be pasted', async ({ page }) => {
    const { choir } = await createChoir();
    await openJoinScreen(page);
    await writeClipboard(
      page,
      `Good evening all!\nPlease join: ${choir.inviteUrl}`,
    );
    await pressButton(page, 'Paste the invite');
    await expect(
      page.getByRole('textbox', { name: 'Invite code' }),
    ).toHaveValue(formatInviteCode(choir.inviteCode));
  });

  test('the 26th singer sees "Choir is full"', async ({ page }) => {
    const { choir, director } = await createChoir();
    await callDevRoute('fill-choir', director, { count: 24 });
    await openJoinScreen(page);
    await submitInviteCode(page, choir.inviteCode);
    await expect(page.getByRole('alert')).toContainText('Choir is full');
  });

  test('a deep link on a first run leads through sign-in to the choir', async ({
    page,
  }) => {
    const { choir } = await createChoir();
    await openDeepLink(page, `dohray://join/${choir.inviteCode}`);
    await pressButton(page, 'Sign in and join');
    await signInByEmail(page, createEmail());
    await expect(page.getByText('2 of 25 singers')).toBeVisible();
  });

  test('a deep link reaches the running app', async ({ page }) => {
    const { choir } = await createChoir();
    await openApp(page, { session: await createSession() });
    await openDeepLink(page, `dohray://join/${choir.inviteCode}`);
    await pressButton(page, 'Join the choir');
    await expect(findHeading(page, 'Evening Choir')).toBeVisible();
  });

  test('a member of another choir is told to leave it first', async ({
    page,
  }) => {
    const { choir } = await createChoir();
    await openApp(page, { session: (await createChoir()).member });
    await openDeepLink(page, `dohray://join/${choir.inviteCode}`);
    await pressButton(page, 'Join the choir');
    await expect(page.getByRole('alert')).toContainText('already in a choir');
  });
});

test.describe('a director', () => {
  let choir, director, member;

  test.beforeEach(async ({ page }) => {
    ({ choir, director, member } = await createChoir());
    await openAppOnTab(page, 'Choir', director);
  });

  test('copies the code', async ({ page }) => {
    await writeClipboard(page, '');
    await pressButton(page, 'Copy the invite code');
    await page.getByText('Invite code copied').waitFor();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
      formatInviteCode(choir.inviteCode),
    );
  });

  test('shares a message that ends in the invite link', async ({ page }) => {
    const download = page.waitForEvent('download');
    await pressButton(page, 'Send invite link');
    const message = await readFile(await (await download).path(), 'utf8');
    expect(message.split(' ').at(-1)).toBe(choir.inviteUrl);
  });

  test('sees singers arrive', async ({ page }) => {
    await page.getByText('1 of 25 singers').waitFor();
    await callDevRoute('fill-choir', director, { count: 2 });
    await expect(page.getByText('3 of 25 singers')).toBeVisible();
  });

  test('replaces the code', async ({ page }) => {
    await chooseFromMenu(page, /^Replace the code/);
    await pressButton(page, 'Replace the code');
    await page
      .getByText(formatInviteCode(choir.inviteCode))
      .waitFor({ state: 'hidden' });
    const current = await callServer('GET /choirs/current', {
      session: director,
    });
    await expect(
      page.getByText(formatInviteCode(current.choir.inviteCode)),
    ).toBeVisible();
  });

  test('renames the choir', async ({ page }) => {
    await chooseFromMenu(page, 'Rename the choir');
    await page.getByRole('textbox', { name: 'Choir name' }).fill('Dawn Chorus');
    await pressButton(page, 'Save');
    await expect(findHeading(page, 'Dawn Chorus')).toBeVisible();
  });

  test('removes a singer', async ({ page }) => {
    await chooseOption(page, 'Singers');
    await pressButton(page, `Remove ${member.account.displayName}`);
    await pressButton(page, 'Remove from the choir');
    await page.getByText('0 of 25 singers').waitFor();
    expect((await fetchAccount(member)).choir).toBeUndefined();
  });

  test('closes the choir', async ({ page }) => {
    await chooseFromMenu(page, 'Close the choir');
    await pressButton(page, 'Close the choir');
    await page.getByRole('button', { name: 'Start a choir' }).waitFor();
    expect((await fetchAccount(member)).choir).toBeUndefined();
  });

  test('renews a plan that has ended', async ({ page }) => {
    await callDevRoute('advance-clock', director, { days: 31 });
    await pressButton(page, 'Renew the plan');
    await pressButton(page, 'Get the choir plan');
    await expect(
      page.getByRole('button', { name: 'Send invite link' }),
    ).toBeVisible();
  });
});

test.describe('a member', () => {
  let choir, director, member;

  test.beforeEach(async ({ page }) => {
    ({ choir, director, member } = await createChoir());
    await openAppOnTab(page, 'Choir', member);
    await findHeading(page, 'Nothing shared yet').waitFor();
  });

  test('sees a shared sheet, and then its correction, without refreshing', async ({
    page,
  }) => {
    const sheetId = await shareNewSheet(director, ANTHEM);
    await openSheet(page, ANTHEM.title);
    await findInScore(page, 'doh, ray, me, fah').waitFor();

    const directorDevice = await startDevice(API_URL);
    await directorDevice.dispatch(startSession(director));
    await editSheet(directorDevice, sheetId, {
      parts: buildSheet('C4 D4 E4 G4').parts,
    });
    await syncInOrder(directorDevice);
    await expect(findInScore(page, 'doh, ray, me, soh')).toBeVisible();
  });

  test('opens a shared sheet after a restart without a network', async ({
    page,
  }) => {
    await shareNewSheet(director, ANTHEM);
    await findDownloadedAnthem(page).waitFor();
    await setAirplaneMode(page, true);
    await restartApp(page);
    await openTab(page, 'Choir');
    await findHeading(page, 'Evening Choir').waitFor();
    await openSheet(page, ANTHEM.title);
    await expect(findInScore(page, 'doh, ray, me, fah')).toBeVisible();
  });

  test('practises their part of a shared sheet without a network', async ({
    page,
  }) => {
    await shareNewSheet(director);
    await page.getByRole('button', { name: 'Available offline' }).waitFor();
    await setAirplaneMode(page, true);
    await restartApp(page);
    await openSheet(page, 'All people that on earth');
    await pressButton(page, 'Practice');
    await chooseOption(page, /^Alto/);
    await pressButton(page, 'Play');
    await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  });

  test('keeps the sheets when the plan ends', async ({ page }) => {
    await shareNewSheet(director, ANTHEM);
    await callDevRoute('advance-clock', director, { days: 31 });
    await page.getByText('The choir plan has ended').waitFor();
    await expect(findDownloadedAnthem(page)).toBeVisible();
  });

  test('replaces their default name in the list of singers', async ({
    page,
  }) => {
    await pressButton(page, 'Add my name');
    await page.getByRole('textbox', { name: 'Your name' }).fill('Abena Owusu');
    await pressButton(page, 'Save');
    await chooseOption(page, 'Singers');
    await expect(page.getByText('Abena Owusu')).toBeVisible();
  });

  test('leaves the choir', async ({ page }) => {
    await chooseFromMenu(page, 'Leave the choir');
    await pressButton(page, 'Leave the choir');
    await page.getByRole('button', { name: 'Join with code' }).waitFor();
    expect((await fetchAccount(member)).choir).toBeUndefined();
  });

  test('sees their removal without refreshing', async ({ page }) => {
    await callServer(
      `DELETE /choirs/${choir.id}/members/${member.account.id}`,
      { session: director },
    );
    await expect(
      page.getByRole('button', { name: 'Join with code' }),
    ).toBeVisible();
  });
});
