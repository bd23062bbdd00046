import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

/** A public collection of hymns, pinned to one commit. */
export interface Collection {
  /** Its directory inside HYMN_SOURCE_DIRECTORY. */
  name: string;
  url: string;
  commit: string;
  /** The directories that the build reads. */
  paths: string[];
}

export const OPEN_HYMNAL: Collection = {
  name: 'openhymnal',
  url: 'https://github.com/mzealey/openhymnal.git',
  commit: 'd35811b2d5c9b0bbc5887d60a2936454815416e8',
  paths: ['Complete'],
};

export const FREE_HYMNS: Collection = {
  name: 'freehymns',
  url: 'https://github.com/freehymns/hymns.git',
  commit: '0a46f24f7d706d822ce400d16b3738f200903043',
  paths: ['music', 'en'],
};

const GIT_TIMEOUT_MS = 180_000;

function runGit(directory: string, ...gitArguments: string[]): void {
  execFileSync('git', gitArguments, {
    cwd: directory,
    env: { ...process.env, GIT_TERMINAL_PROMPT: '0' },
    stdio: 'pipe',
    timeout: GIT_TIMEOUT_MS,
  });
}

export function getCacheDirectory(
  { name, commit }: Collection,
  cacheRoot: string,
): string {
  return path.join(cacheRoot, `${name}-${commit}`);
}

/**
 * Returns the directory of the pinned commit inside `cacheRoot`, and fetches
 * it first when it is absent. A failed fetch leaves nothing behind.
 */
export function fetchCollection(
  collection: Collection,
  cacheRoot: string,
): string {
  const { url, commit, paths } = collection;
  const directory = getCacheDirectory(collection, cacheRoot);
  if (fs.existsSync(directory)) {
    return directory;
  }
  fs.mkdirSync(cacheRoot, { recursive: true });
  const temporaryDirectory = fs.mkdtempSync(`${directory}-`);
  try {
    runGit(temporaryDirectory, 'init');
    runGit(temporaryDirectory, 'fetch', '--depth=1', url, commit);
    runGit(temporaryDirectory, 'checkout', commit, '--', ...paths);
    fs.renameSync(temporaryDirectory, directory);
  } finally {
    fs.rmSync(temporaryDirectory, { recursive: true, force: true });
  }
  return directory;
}

/** Lists the files below `directory`, in the same order on every system. */
export function listFiles(directory: string, extension: string): string[] {
  return fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith(extension))
    .map(file => file.replaceAll(path.sep, '/'))
    .sort()
    .map(file => path.join(directory, file));
}
