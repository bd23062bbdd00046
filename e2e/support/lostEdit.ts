import type { Page } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';
import { buildSheet } from '../../src/music/testing/buildScore';
import { startSession } from '../../src/sync/session/sessionActions';
import { startDevice } from '../../src/sync/testing/testDevice';
import { openApp, openSheet } from './app';
import { EDIT_INTERVAL_MS, editSheet, syncInOrder } from './devices';
import { API_URL } from './environment';
import { createSession, storeSheet } from './server';

/** Opens a sheet that this device renamed "Harvest song" before another device renamed it too. */
export async function openAppWithLostEdit(page: Page): Promise<void> {
  const session = await createSession();
  const sheetId = await storeSheet(session, buildSheet('C4 D4 E4 F4 G4*4'));
  const tablet = await startDevice(API_URL);
  await tablet.dispatch(startSession(session));
  await openApp(page, {
    session,
    async prepareDevice(phone) {
      await editSheet(phone, sheetId, { title: 'Harvest song' });
      await sleep(EDIT_INTERVAL_MS);
      await editSheet(tablet, sheetId, { title: 'Harvest anthem' });
      await syncInOrder(tablet, phone);
    },
  });
  await openSheet(page, 'Harvest anthem');
}
