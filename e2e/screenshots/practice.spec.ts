import { pressButton, test } from '../support/fixtures';
import { openPractice, toggleSingAlong } from '../support/practice';
import { buildHymnSheet } from '../support/sampleSheets';
import { chooseOption, showSheet } from '../support/score';
import { microphoneOptions, singIntoMicrophone } from '../support/singing';

test.use(microphoneOptions);

test('practising the alto', async ({ page, context, captureScreen }) => {
  singIntoMicrophone('D4*8 '.repeat(8));
  await openPractice(page, buildHymnSheet());
  await chooseOption(page, /^Alto/);
  await chooseOption(page, '2 bars');
  await chooseOption(page, '0.75×');
  await pressButton(page, 'Play');
  await captureScreen('practice');

  await toggleSingAlong(page);
  await page.getByRole('button', { name: 'Repeat bar 1' }).waitFor();
  await captureScreen('practice-sing-along');

  await toggleSingAlong(page);
  await context.clearPermissions();
  await toggleSingAlong(page);
  await page.getByRole('button', { name: 'Open settings' }).waitFor();
  await captureScreen('practice-microphone-refused');
});

test('making a PDF', async ({ page, captureScreen }) => {
  await showSheet(page, buildHymnSheet());
  await chooseOption(page, 'Staff');
  await captureScreen('sheet-staff');
  await pressButton(page, 'PDF');
  await captureScreen('pdf');
});
