import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { chromiumOptions } from './environment';
import { expect, openTab, pressButton, test } from './fixtures';

const MICROPHONE_PATH = resolve(
  `build/test-results/microphone-${process.pid}.wav`,
);

/** Pass this to `test.use`, so that the microphone hears `singIntoMicrophone`. */
export const microphoneOptions = {
  permissions: ['microphone'],
  launchOptions: {
    ...chromiumOptions,
    args: [
      ...chromiumOptions.args,
      `--use-file-for-fake-audio-capture=${MICROPHONE_PATH}%noloop`,
    ],
  },
};

function synthesiseSinging(melody: string, outputPath: string): void {
  execFileSync('go', [
    '-C',
    'server',
    'run',
    './dev/sing',
    '-tempo',
    '100',
    '-output',
    outputPath,
    melody,
  ]);
}

/** The melody, such as "C4 D4 E4*2", is sung from its start whenever a recording begins. */
export function singIntoMicrophone(melody: string): void {
  mkdirSync(dirname(MICROPHONE_PATH), { recursive: true });
  synthesiseSinging(melody, MICROPHONE_PATH);
}

/** Returns the file's path. Its extension selects the format. */
export function createSungFile(fileName: string, melody: string): string {
  const path = test.info().outputPath(fileName);
  synthesiseSinging(melody, path);
  return path;
}

/** Renders an FFmpeg source, such as "sine" or "anullsrc", and returns the file's path. */
export function createMediaFile(
  fileName: string,
  source: string,
  durationSec: number,
): string {
  const path = test.info().outputPath(fileName);
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-f',
    'lavfi',
    '-i',
    source,
    '-t',
    String(durationSec),
    '-ar',
    '8000',
    path,
  ]);
  return path;
}

export async function chooseFile(
  page: Page,
  buttonName: RegExp,
  path: string,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooser).setFiles(path);
}

export async function openUpload(page: Page): Promise<void> {
  await openTab(page, 'New');
  await pressButton(page, /^Upload file/);
}

/** Goes from a tab to the preview of the file. */
export async function uploadFile(page: Page, path: string): Promise<void> {
  await openUpload(page);
  await chooseFile(page, /^Choose a file/, path);
}

/** Goes from a tab to Record, and records until the timer has reached `durationSec`. */
export async function recordFor(
  page: Page,
  durationSec: number,
): Promise<void> {
  await openTab(page, 'New');
  await pressButton(page, 'Record');
  await pressButton(page, 'Start recording');
  const getSeconds = async (): Promise<number> =>
    Number((await page.getByRole('timer').innerText()).split(':')[1]);
  await expect
    .poll(getSeconds, { timeout: 60_000 })
    .toBeGreaterThanOrEqual(durationSec);
}

/** React Native for Web derives the app state from the document's visibility. */
export async function setAppVisible(
  page: Page,
  isVisible: boolean,
): Promise<void> {
  await page.evaluate(
    value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isVisible ? 'visible' : 'hidden',
  );
}
