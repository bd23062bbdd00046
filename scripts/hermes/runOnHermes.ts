import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { loadConfig, runBuild } from 'metro';

const OUTPUT_DIRECTORY = 'build/hermes';

/** The directory in which the Hermes packages keep this platform's binaries. */
export const HERMES_BINARY_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

/** Bundles `entry` as Metro does for a release, runs it on the Hermes VM and returns its output. */
export async function runOnHermes(entry: string): Promise<string> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const bundlePath = path.join(
    OUTPUT_DIRECTORY,
    `${path.parse(entry).name}.js`,
  );
  const config = { ...(await loadConfig()), reporter: { update(): void {} } };
  await runBuild(config, {
    entry,
    out: bundlePath,
    platform: 'android',
    dev: false,
    minify: false,
  });
  return execFileSync(
    `node_modules/hermes-engine-cli/${HERMES_BINARY_DIRECTORY}/hermes`,
    ['-O', '-w', bundlePath],
    { encoding: 'utf8', maxBuffer: Infinity },
  );
}
