/** Our own edition: one file of typed solfa per hymn, named NUMBER-ID.txt. */
import path from 'node:path';
import { importSolfa } from '../../src/music/importers/solfa/importSolfa';
import type { Hymn } from '../../src/music/sheet';
import { listFiles } from './collections';
import { convertFiles, createHymn } from './setting';
import { readSourceFile, type SourceFile } from './sourceFile';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const EDITION_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'assets/hymns/edition',
);
export const EDITION_FINGERPRINTS_PATH = path.join(
  ROOT_DIRECTORY,
  'server/internal/hymn/edition_fingerprints.json',
);

const FILE_NAME_PATTERN = /^(\d+)-([a-z0-9-]+)\.txt$/;

export function readEditionFiles(): SourceFile[] {
  return listFiles(EDITION_DIRECTORY, '.txt').map(file => readSourceFile(file));
}

function convertFile(file: SourceFile): Hymn {
  const [, number, id] = FILE_NAME_PATTERN.exec(path.basename(file.path)) ?? [];
  const { tune, metre, ...score } = importSolfa(file.text);
  if (!id || !tune || !metre) {
    throw new Error(
      'expected the name NUMBER-ID.txt and Tune and Metre headings',
    );
  }
  return createHymn(id, Number(number), { ...score, tune, metre });
}

/** Throws when any file has a mistake. */
export function readEdition(): Hymn[] {
  const { hymns, failures } = convertFiles(readEditionFiles(), convertFile);
  if (failures.length > 0) {
    throw new Error(failures.join('\n'));
  }
  return hymns;
}
