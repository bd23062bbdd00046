/** Stops a release build that would have no server, or would reach it without TLS. */
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

const settingsPath = process.env.ENVFILE ?? '.env';
const settings: { API_URL?: string } = parseEnv(
  readFileSync(settingsPath, 'utf8'),
);

if (!/^https:\/\/.*[^/]$/.test(settings.API_URL ?? '')) {
  console.error(
    `API_URL in ${settingsPath} must be an https address without a trailing slash.`,
  );
  process.exit(1);
}
