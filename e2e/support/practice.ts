import type { Page } from '@playwright/test';
import type { Sheet } from '../../src/music/sheet';
import { pressButton } from './fixtures';
import { showSheet } from './score';

export async function openPractice(page: Page, sheet: Sheet): Promise<void> {
  await showSheet(page, sheet);
  await pressButton(page, 'Practice');
}

export async function toggleSingAlong(page: Page): Promise<void> {
  await page.getByRole('switch', { name: 'Sing along' }).click();
}
