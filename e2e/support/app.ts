import type { Page } from '@playwright/test';
import type { Session } from '../../src/api/endpoints.generated';
import type { Preferences } from '../../src/features/preferences/preferencesSlice';
import type { Sheet } from '../../src/music/sheet';
import { startSession } from '../../src/sync/session/sessionActions';
import { queueEdit } from '../../src/sync/sheets/sheetsSlice';
import { flushLibrary } from '../../src/sync/storage/persistence';
import {
  startDevice,
  type TestDevice,
} from '../../src/sync/testing/testDevice';
import { API_URL } from './environment';
import { pressButton } from './fixtures';
import { readMailedCode } from './server';

const STARTUP_TIMEOUT_MS = 90_000;

interface AppState {
  /** From `createSession`. Without it, the app is signed out. */
  session?: Session;
  /** Sheets on the device. With a session they sync, so each needs a random id. */
  sheets?: Sheet[];
  preferences?: Partial<Preferences>;
  /** Dispatches anything else that the device should hold. */
  prepareDevice?: (device: TestDevice) => unknown;
}

/** Writes the device's storage and token where the preview's adapters read them. */
async function copyToBrowser(page: Page, device: TestDevice): Promise<void> {
  await page.route(
    '/blank',
    route => route.fulfill({ contentType: 'text/html' }),
    { times: 1 },
  );
  await page.goto('/blank');
  await page.evaluate(
    ({ entries, token }) => {
      if (token) {
        localStorage.setItem('dohray.token', token);
      }
      const request = indexedDB.open('dohray-preview');
      request.onupgradeneeded = () => {
        const store = request.result.createObjectStore('entries');
        entries.forEach(([key, value]) => store.put(value, key));
      };
      return new Promise<void>(resolve =>
        request.addEventListener('success', () => resolve()),
      );
    },
    {
      entries: [...device.storage.values],
      token: await device.tokenStore.getToken(),
    },
  );
}

/** Loads the app on Library. Stored data is kept, as it is when a phone restarts the app. */
export async function restartApp(page: Page): Promise<void> {
  await page.goto('/');
  await page
    .getByRole('tab', { name: 'Library' })
    .waitFor({ timeout: STARTUP_TIMEOUT_MS });
}

/** Opens the app on Library, past onboarding. */
export async function openApp(
  page: Page,
  { session, sheets = [], preferences, prepareDevice }: AppState = {},
): Promise<void> {
  const device = await startDevice(API_URL);
  if (session) {
    await device.dispatch(startSession(session));
  }
  sheets.forEach(sheet => device.dispatch(queueEdit({ sheet, fields: [] })));
  await prepareDevice?.(device);
  await device.dispatch(flushLibrary());
  await device.storage.setItem(
    'preferences',
    JSON.stringify({ hasFinishedOnboarding: true, ...preferences }),
  );
  await copyToBrowser(page, device);
  await restartApp(page);
}

/** Presses a row of Library. */
export async function openSheet(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: title }).first().click();
}

/** Opens a new installation on Onboarding. */
export async function openOnboarding(page: Page): Promise<void> {
  await page.goto('/');
  await page
    .getByRole('heading', { name: 'Dohray' })
    .waitFor({ timeout: STARTUP_TIMEOUT_MS });
}

/** Opens a new installation, and answers its onboarding. */
export async function startFirstRun(
  page: Page,
  choice: 'Sign in' | 'Continue without an account',
): Promise<void> {
  await openOnboarding(page);
  await pressButton(page, choice);
}

/** Opens a deep link, which starts the app unless it is running. */
export async function openDeepLink(page: Page, url: string): Promise<void> {
  await page.goto(`/#${url}`);
  await page
    .getByRole('heading')
    .first()
    .waitFor({ timeout: STARTUP_TIMEOUT_MS });
}

/** Opens a file as another app would, by dropping it on the preview. */
export async function openFile(
  page: Page,
  name: string,
  content: string | Buffer,
): Promise<void> {
  await page.evaluate(
    file => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([new Uint8Array(file.bytes)], file.name));
      window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    { name, bytes: [...Buffer.from(content)] },
  );
}

export async function writeClipboard(page: Page, text: string): Promise<void> {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(value => navigator.clipboard.writeText(value), text);
}

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await pressButton(page, 'Send my code');
  await page.getByRole('textbox', { name: 'Six-digit code' }).waitFor();
}

/** Completes the SignIn screen, which must be open. */
export async function signInByEmail(page: Page, email: string): Promise<void> {
  await requestCode(page, email);
  await page
    .getByRole('textbox', { name: 'Six-digit code' })
    .fill(await readMailedCode(email));
}

/**
 * Turns the network off or on. The preview's own files still load, because a
 * phone has the app's code whether or not it is online.
 */
export async function setAirplaneMode(
  page: Page,
  isEnabled: boolean,
): Promise<void> {
  if (isEnabled) {
    // Chromium counts a page that Playwright serves as public, and would block its calls to loopback.
    await page.context().grantPermissions(['local-network-access']);
    await page.route('/**', async route =>
      route.fulfill({ response: await route.fetch() }),
    );
  } else {
    // `unroute` would fail the test if a file is still being served.
    await page.unrouteAll({ behavior: 'wait' });
  }
  await page.context().setOffline(isEnabled);
}

/** Swipes a row of Library to the left. */
export async function swipeRow(page: Page, title: string): Promise<void> {
  const row = page.getByRole('button', { name: title });
  await row.hover({ position: { x: 250, y: 30 } });
  const y = await row.evaluate(
    element => element.getBoundingClientRect().top + 30,
  );
  await page.mouse.down();
  await page.mouse.move(30, y, { steps: 10 });
  await page.mouse.up();
}
