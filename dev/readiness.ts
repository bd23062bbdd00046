import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 300;
const START_TIMEOUT_MS = 15 * 60_000;

async function waitUntilServed(
  url: string,
  signal: AbortSignal,
): Promise<void> {
  for (;;) {
    const response = await fetch(url, { signal }).catch(() => undefined);
    if (response) {
      return response.body?.cancel();
    }
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
}

/** Resolves when the server has compiled and started, and the preview has been bundled once. */
export async function waitUntilReady(
  apiUrl: string,
  previewUrl: string,
): Promise<void> {
  const signal = AbortSignal.timeout(START_TIMEOUT_MS);
  await Promise.all([
    waitUntilServed(`${apiUrl}/health/ready`, signal),
    waitUntilServed(
      `${previewUrl}/dev/browser/index.bundle?platform=web&dev=true`,
      signal,
    ),
  ]);
}
