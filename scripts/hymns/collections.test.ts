import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { fetchCollection } from './collections';
import { createDirectory, removeDirectories } from './testing/directories';

afterEach(removeDirectories);

/** A local repository whose newest commit is later than the pinned one. */
function createPublisher() {
  const directory = createDirectory({
    'music/a.abc': 'pinned',
    'site/index.html': '',
  });
  const runGit = (command: string) =>
    execFileSync(
      'git',
      `-c user.name=Test -c user.email=test@example.com -c commit.gpgsign=false ${command}`.split(
        ' ',
      ),
      { cwd: directory, encoding: 'utf8', stdio: 'pipe' },
    ).trim();
  runGit('init');
  runGit('add .');
  runGit('commit -m first');
  const commit = runGit('rev-parse HEAD');
  fs.writeFileSync(path.join(directory, 'music/a.abc'), 'later');
  runGit('commit -a -m second');
  const url = pathToFileURL(directory).href;
  return { name: 'sample', url, commit, paths: ['music'] };
}

test('fetches the pinned commit, not the newest', () => {
  const directory = fetchCollection(createPublisher(), createDirectory({}));

  expect(fs.readFileSync(path.join(directory, 'music/a.abc'), 'utf8')).toBe(
    'pinned',
  );
});

test('checks out only the directories that the build reads', () => {
  const directory = fetchCollection(createPublisher(), createDirectory({}));

  expect(fs.existsSync(path.join(directory, 'site'))).toBe(false);
});

test('needs no publisher once the commit is cached', () => {
  const collection = createPublisher();
  const cacheRoot = createDirectory({});
  const directory = fetchCollection(collection, cacheRoot);

  expect(
    fetchCollection({ ...collection, url: createDirectory({}) }, cacheRoot),
  ).toBe(directory);
});

test('caches nothing of a failed fetch', () => {
  const collection = { ...createPublisher(), commit: '0123456789'.repeat(4) };
  const cacheRoot = createDirectory({});

  expect(() => fetchCollection(collection, cacheRoot)).toThrow('git fetch');
  expect(fs.readdirSync(cacheRoot)).toEqual([]);
});
