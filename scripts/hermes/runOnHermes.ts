import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { loadConfig, runBuild } from 'metro';

const OUTPUT_DIRECTORY = 'build/hermes';

/** The directory in which the Hermes packages keep this platform's binaries. */
export const HERMES_BINARY_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

/**
 * Bundles `entry` as Metro does for a release, runs it on the Hermes VM and
 * returns its output. The VM cannot read files, so `input` becomes a global.
 */
export async function runOnHermes(
  entry: string,
  input: object = {},
): Promise<string> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const bundlePath = path.join(
    OUTPUT_DIRECTORY,
    `${path.parse(entry).name}.js`,
  );
  const config = { ...(await loadConfig()), reporter: { update(): void {} } };
  const { code } = await runBuild(config, {
    entry,
    platform: 'android',
    dev: false,
    minify: false,
  });
  writeFileSync(bundlePath, `var input = ${JSON.stringify(input)};\n${code}`);
  return execFileSync(
    `node_modules/hermes-engine-cli/${HERMES_BINARY_DIRECTORY}/hermes`,
    ['-O', '-w', bundlePath],
    { encoding: 'utf8', maxBuffer: Infinity },
  );
}
