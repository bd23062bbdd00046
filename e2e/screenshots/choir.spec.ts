import { openDeepLink, restartApp, setAirplaneMode } from '../support/app';
import { openTab, pressButton, test } from '../support/fixtures';
import {
  openAppOnTab,
  shareNewSheet,
  submitInviteCode,
} from '../support/plans';
import { buildTranscribedSheet } from '../support/sampleSheets';
import { chooseOption } from '../support/score';
import {
  callDevRoute,
  callServer,
  createChoir,
  createSession,
} from '../support/server';

async function createBusyChoir() {
  const { choir, director, member } = await createChoir();
  await callServer('PATCH /account', {
    session: director,
    body: { displayName: 'Ngozi Nwosu' },
  });
  await callServer('PATCH /account', {
    session: member,
    body: { displayName: 'Tolú Adéyẹmí' },
  });
  await callDevRoute('fill-choir', director, { count: 12 });
  await shareNewSheet(director, buildTranscribedSheet({ keyConfirmed: true }));
  await shareNewSheet(director);
  return { choir, director, member };
}

test('starting a choir', async ({ page, captureScreen }) => {
  await openAppOnTab(page, 'Choir', await createSession());
  await captureScreen('choir-none');

  await pressButton(page, /^Start a choir/);
  await page
    .getByRole('textbox', { name: 'Choir name' })
    .fill('Cathedral Church of St Peter Youth Choir');
  await captureScreen('choir-start');

  await pressButton(page, 'Continue');
  await page.getByText('$12.99').waitFor();
  await captureScreen('paywall-choir');

  await pressButton(page, 'Get the choir plan');
  await page.getByText('0 of 25').waitFor();
  await captureScreen('choir-new');
});

test('directing a choir', async ({ page, captureScreen }) => {
  const { director } = await createBusyChoir();
  await openAppOnTab(page, 'Choir', director);
  await page.getByText('13 of 25').waitFor();
  await captureScreen('choir');

  await pressButton(page, 'Choir options');
  await captureScreen('choir-menu');
  await pressButton(page, 'Close');

  await callDevRoute('advance-clock', director, { days: 31 });
  await page.getByText('The choir plan has ended').waitFor();
  await captureScreen('choir-ended');

  await callDevRoute('grant', director, { productId: 'dohray.choir' });
  await page.getByText('13 of 25').waitFor();
  await chooseOption(page, 'Singers');
  await page.getByText('Adaeze Okafor').scrollIntoViewIfNeeded();
  await captureScreen('choir-singers');
  await pressButton(page, 'Remove Adaeze Okafor');
  await captureScreen('choir-remove');
});

test('singing in a choir', async ({ page, captureScreen }) => {
  const { choir, director, member } = await createBusyChoir();
  await callDevRoute('fill-choir', director, { count: 12 });
  await openAppOnTab(page, 'Choir', await createSession());
  await pressButton(page, /^Join with code/);
  await captureScreen('choir-join');

  await submitInviteCode(page, choir.inviteCode);
  await page.getByText('Choir is full').scrollIntoViewIfNeeded();
  await captureScreen('choir-full');

  await callServer(`DELETE /choirs/${choir.id}/members/${member.account.id}`, {
    session: member,
  });
  await pressButton(page, 'Back');
  await openDeepLink(page, `dohray://join/${choir.inviteCode}`);
  await captureScreen('choir-invited');

  await pressButton(page, 'Join the choir');
  await page
    .getByRole('button', { name: 'Available offline' })
    .first()
    .waitFor();
  await captureScreen('choir-member');

  await setAirplaneMode(page, true);
  await restartApp(page);
  await openTab(page, 'Choir');
  await captureScreen('choir-offline');
  await chooseOption(page, 'Singers');
  await captureScreen('choir-singers-offline');
});
