/** Builds the release bundle of each platform, compiles it with hermesc, and checks its sources. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { HERMES_BINARY_DIRECTORY } from './hermes/runOnHermes';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_BINARY_DIRECTORY}/hermesc`;
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|e2e|eval|scripts)\/|^src\/.*\/testing\/|^node_modules\/react-(dom|native-web)\//;

function runProgram(program: string, args: string[]): void {
  execFileSync(program, args, { stdio: ['ignore', 'ignore', 'inherit'] });
}

function listForbiddenSources(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources
    .map(source => path.relative('.', source))
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
}

function checkBundle(platform: string): void {
  const basePath = path.join(OUTPUT_DIRECTORY, platform);
  runProgram('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${basePath}.js`,
    `--assets-dest=${basePath}-assets`,
    `--sourcemap-output=${basePath}.map`,
  ]);
  const forbiddenSources = listForbiddenSources(`${basePath}.map`);
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${forbiddenSources.join(', ')}`,
    );
  }
  runProgram(HERMES_COMPILER, [
    '-O',
    '-w',
    '-emit-binary',
    // As in both release builds, which keeps debug information out of the bytecode.
    '-output-source-map',
    `-out=${basePath}.hbc`,
    `${basePath}.js`,
  ]);
  const megabytes = statSync(`${basePath}.hbc`).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB of bytecode`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
['android', 'ios'].forEach(checkBundle);
