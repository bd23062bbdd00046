/** Stops a release build that lacks a required address, or would reach one without TLS. */
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { listSettingErrors } from './releaseSettings';

const settingsPath = process.env.ENVFILE ?? '.env';
const settings = parseEnv(readFileSync(settingsPath, 'utf8'));

for (const error of listSettingErrors({ ...settings })) {
  console.error(`${settingsPath}: ${error}`);
  process.exitCode = 1;
}
