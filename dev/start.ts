/** `npm run dev [-- --canned-jobs]`. The end-to-end tests start it with `--test`. */
import { execFileSync } from 'node:child_process';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import { getLocalUrl, getPorts, HOST } from './ports';
import { findMissingPrerequisite } from './prerequisites';
import { waitUntilReady } from './readiness';
import {
  createDevelopmentEnvironment,
  createTestEnvironment,
} from './serverEnvironment';

const { values: flags } = parseArgs({
  options: {
    'canned-jobs': { type: 'boolean', default: false },
    test: { type: 'boolean', default: false },
  },
});
const ports = getPorts();
const apiUrl = getLocalUrl(ports.api);
const previewUrl = getLocalUrl(ports.preview);
const serverEnvironment = flags.test
  ? createTestEnvironment()
  : createDevelopmentEnvironment();

const commands = [
  {
    name: 'server',
    command: `go -C server run ./dev -canned-jobs=${flags['canned-jobs']}`,
    env: serverEnvironment,
  },
  { name: 'mail', command: 'tsx dev/mailCatcher.ts' },
  {
    name: 'preview',
    command: `metro serve --config dev/metro.config.js --host ${HOST} --port ${ports.preview}`,
    env: { API_URL: apiUrl },
  },
];
const phoneBundler = {
  name: 'metro',
  command: `react-native start --no-interactive --port ${ports.metro}`,
};

async function startDevelopment(): Promise<void> {
  const problem = await findMissingPrerequisite(serverEnvironment);
  if (problem) {
    console.error(problem);
    process.exit(1);
  }
  const hymnFlags = flags.test ? ['--if-stale', '--offline'] : ['--if-stale'];
  execFileSync('npm', ['run', '-s', 'hymns:build', '--', ...hymnFlags], {
    stdio: 'inherit',
  });

  concurrently(flags.test ? commands : [...commands, phoneBundler], {
    killOthersOn: ['failure', 'success'],
    prefixColors: ['auto'],
  }).result.then(
    () => process.exit(0),
    () => process.exit(1),
  );

  await waitUntilReady(apiUrl, previewUrl);
  console.log(
    `\nDohray is ready.\n  Preview  ${previewUrl}\n  API      ${apiUrl}\n  Mail     ${getLocalUrl(
      ports.inbox,
    )} (sign-in codes are also printed here)\n`,
  );
}

void startDevelopment();
