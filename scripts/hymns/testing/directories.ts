import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const createdDirectories: string[] = [];

/** Writes `files`, keyed by relative path, into a new temporary directory. */
export function createDirectory(
  files: Record<string, string | Buffer>,
): string {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'dohray-hymns-'));
  createdDirectories.push(directory);
  for (const [name, content] of Object.entries(files)) {
    const file = path.join(directory, name);
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(file, content);
  }
  return directory;
}

export function removeDirectories(): void {
  for (const directory of createdDirectories.splice(0)) {
    fs.rmSync(directory, { recursive: true });
  }
}
