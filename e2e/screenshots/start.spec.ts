import { openOnboarding } from '../support/app';
import { expect, pressButton, test } from '../support/fixtures';
import { createEmail, readMailedCode } from '../support/server';

test('onboarding and sign-in', async ({ page, captureScreen }) => {
  await openOnboarding(page);
  await captureScreen('onboarding');

  await pressButton(page, 'Sign in');
  const email = createEmail();
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await captureScreen('sign-in');

  await pressButton(page, 'Send my code');
  const codeField = page.getByRole('textbox', { name: 'Six-digit code' });
  await codeField.fill('481');
  await captureScreen('sign-in-code');

  await codeField.fill(
    (await readMailedCode(email)) === '000000' ? '111111' : '000000',
  );
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('sign-in-wrong-code');
});
