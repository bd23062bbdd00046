import type { Page } from '@playwright/test';
import { openTab, pressButton } from './fixtures';

export const HYMN_ABC = `X:1
T:Amazing Grace
M:3/4
L:1/4
K:G
D | G2 B/G/ | B2 A | G2 E | D2 |]
w: A-maz-ing_ grace, how sweet the sound
`;

export const ACCOMPANIED_ABC = `${HYMN_ABC}V:Organ
z | [B,D]3 | [DG]2 [CF] | [B,E]2 [CE] | [B,D]2 |]
V:Pedal
z | G,,3 | D,3 | E,2 C, | G,,2 |]
`;

export function buildTuneBook(titles: string[]): string {
  return titles
    .map(title => HYMN_ABC.replace('Amazing Grace', title))
    .join('\n');
}

export async function openImport(page: Page): Promise<void> {
  await openTab(page, 'New');
  await pressButton(page, /^Import sheet/);
}

/** Answers the picker from the first step of Import or from a failure. */
export async function pickScoreFile(
  page: Page,
  name: string,
  content: string | Buffer,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (a|another) file/);
  await (
    await chooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
