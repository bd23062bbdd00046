import type { JobList } from '../src/api/endpoints.generated';
import { setAirplaneMode, signInByEmail, writeClipboard } from './support/app';
import { expect, pressButton, test } from './support/fixtures';
import {
  createBuyerSession,
  fetchAccount,
  findHeading,
  openAppOnTab,
  openLinkScreen,
  PRIVATE_LINK,
  PROTECTED_LINK,
  REMOVED_LINK,
  SAMPLE_LINK,
  submitLink,
} from './support/plans';
import { chooseOption, findInScore } from './support/score';
import {
  callDevRoute,
  callServer,
  createChoir,
  createEmail,
  createSession,
} from './support/server';

const SAMPLE_TITLE = 'Harvest thanksgiving chorus';

test('a free user who pastes a link sees the paywall before any fetch or job', async ({
  page,
}) => {
  const session = await createSession();
  const requestedPaths: string[] = [];
  page.on('request', request =>
    requestedPaths.push(new URL(request.url()).pathname),
  );
  await openLinkScreen(page, session);
  await writeClipboard(page, `Listen to this! ${SAMPLE_LINK}`);
  await pressButton(page, 'Paste');

  await expect(findHeading(page, 'Turn a link into a sheet')).toBeVisible();
  expect(requestedPaths).not.toContain('/links/preview');
  expect(await callServer<JobList>('GET /jobs', { session })).toEqual({
    jobs: [],
  });
});

test('a guest signs in, buys a song and reaches the link’s preview', async ({
  page,
}) => {
  await openLinkScreen(page);
  await submitLink(page, SAMPLE_LINK);
  await signInByEmail(page, createEmail());
  await chooseOption(page, /^Just one song/);
  await pressButton(page, 'Buy one song');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(
    SAMPLE_TITLE,
  );
});

test('a link’s sheet costs a bought song, and none of the free ones', async ({
  page,
}) => {
  const session = await createBuyerSession('dohray.song');
  await callDevRoute('next-job', session, { canned: true });
  await openLinkScreen(page, session);
  await submitLink(page, SAMPLE_LINK);
  await pressButton(page, 'Start later');
  await pressButton(page, 'Transcribe');
  await findInScore(page, 'doh, ray, me, doh').waitFor({ timeout: 90_000 });
  expect(await fetchAccount(session)).toMatchObject({
    songCredits: 0,
    transcriptionsLeft: 3,
  });
});

test('a member needs no purchase for a link that is for the choir', async ({
  page,
}) => {
  await openLinkScreen(page, (await createChoir()).member);
  await page.getByRole('switch', { name: 'For the choir' }).click();
  await submitLink(page, SAMPLE_LINK);
  await page.getByRole('textbox', { name: 'Title' }).waitFor();
  await expect(
    page.getByRole('switch', { name: 'For the choir' }),
  ).toBeChecked();
});

test('a protected service is refused before sign-in, with other ways to bring the song', async ({
  page,
}) => {
  await openLinkScreen(page);
  await submitLink(page, PROTECTED_LINK);
  await expect(page.getByRole('alert')).toHaveText(
    /^This link can’t be read.*Record the song or upload a file instead/,
  );
});

test('a private link can’t be read', async ({ page }) => {
  await openLinkScreen(page, await createBuyerSession('dohray.pro'));
  await submitLink(page, PRIVATE_LINK);
  await expect(page.getByRole('alert')).toHaveText(
    /^This link can’t be read.*private/,
  );
});

test('a link that fails after its preview returns the bought song', async ({
  page,
}) => {
  const session = await createBuyerSession('dohray.song');
  await openLinkScreen(page, session);
  await submitLink(page, REMOVED_LINK);
  await pressButton(page, 'Transcribe');
  await findHeading(page, 'This link can’t be read').waitFor();
  expect((await fetchAccount(session)).songCredits).toBe(1);
});

test('a link entered offline is read on the next try', async ({ page }) => {
  await openAppOnTab(page, 'New', await createBuyerSession('dohray.pro'));
  await setAirplaneMode(page, true);
  await pressButton(page, /^Paste link/);
  await submitLink(page, SAMPLE_LINK);
  await page.getByRole('alert').waitFor();

  await setAirplaneMode(page, false);
  await pressButton(page, 'Continue');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(
    SAMPLE_TITLE,
  );
});
