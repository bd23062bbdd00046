/** Records the inputs of the last complete build, so that the next can be skipped. */
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { listFiles } from './collections';
import { EDITION_DIRECTORY, ROOT_DIRECTORY } from './edition';
import { OUTPUT_PATHS } from './outputs';

const STAMP_PATH = path.join(
  ROOT_DIRECTORY,
  'assets/hymns/generated/stamp.txt',
);
/** scripts/hymns also holds the pinned commits. */
const CODE_DIRECTORIES = ['scripts/hymns', 'src/music', 'src/features/hymns'];

function hashInputs(): string {
  const files = CODE_DIRECTORIES.flatMap(directory =>
    listFiles(path.join(ROOT_DIRECTORY, directory), '.ts'),
  ).concat(listFiles(EDITION_DIRECTORY, '.txt'));
  const hash = createHash('sha256');
  files.forEach(file => hash.update(fs.readFileSync(file)));
  return hash.digest('hex');
}

/** Returns the last build's summary line, or undefined when a build is needed. */
export function readCurrentSummary(): string | undefined {
  const hasOutputs = [STAMP_PATH, ...Object.values(OUTPUT_PATHS)].every(file =>
    fs.existsSync(path.resolve(ROOT_DIRECTORY, file)),
  );
  if (!hasOutputs) {
    return undefined;
  }
  const [hash, summary] = fs.readFileSync(STAMP_PATH, 'utf8').split('\n');
  return hash === hashInputs() ? summary : undefined;
}

export function writeStamp(summary: string): void {
  fs.writeFileSync(STAMP_PATH, `${hashInputs()}\n${summary}\n`);
}

export function removeStamp(): void {
  fs.rmSync(STAMP_PATH, { force: true });
}
