import { test as base } from '@playwright/test';
import type { Session } from '../../src/api/endpoints.generated';
import type { Sheet } from '../../src/music/sheet';
import { startSession } from '../../src/sync/session/sessionActions';
import { openSheet } from '../../src/sync/sheets/openSheet';
import { saveSheet } from '../../src/sync/sheets/sheetActions';
import { syncSheets } from '../../src/sync/sheets/syncSheets';
import {
  startDevice,
  type TestDevice,
} from '../../src/sync/testing/testDevice';
import { startFaultyProxy, type FaultyProxy } from './faultyProxy';

/** The server dates an edit to within the latency of its request. */
export const EDIT_INTERVAL_MS = 1000;

interface DeviceFixtures {
  link: FaultyProxy;
  /** Starts the app's data layer, without a browser, connected through `link`. */
  connectDevice: (session: Session) => Promise<TestDevice>;
}

export const test = base.extend<DeviceFixtures>({
  // Playwright reads a fixture's dependencies from its destructured parameter.
  link: async ({}, provide) => {
    const proxy = await startFaultyProxy();
    await provide(proxy);
    proxy.close();
  },
  connectDevice: async ({ link }, provide) => {
    await provide(async session => {
      const device = await startDevice(link.url);
      await device.dispatch(startSession(session));
      return device;
    });
  },
});

export async function readSheet(
  device: TestDevice,
  sheetId: string,
): Promise<Sheet> {
  await device.dispatch(openSheet(sheetId));
  return device.getState().sheets.documents[sheetId];
}

export async function editSheet(
  device: TestDevice,
  sheetId: string,
  changes: Partial<Sheet>,
): Promise<void> {
  device.dispatch(
    saveSheet({ ...(await readSheet(device, sheetId)), ...changes }),
  );
}

export async function syncInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) {
    await device.dispatch(syncSheets());
  }
}
