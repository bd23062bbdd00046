/**
 * `npm run hymns:edition`: writes lower parts into each file of our edition
 * that has only a melody (into every file with --all), then the fingerprints.
 */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { parseArgs } from 'node:util';
import { exportSolfa } from '../../src/music/exporters/solfa/exportSolfa';
import { importSolfa } from '../../src/music/importers/solfa/importSolfa';
import type { Part, Score } from '../../src/music/score';
import {
  EDITION_FINGERPRINTS_PATH,
  readEdition,
  readEditionFiles,
  ROOT_DIRECTORY,
} from './edition';
import { createFingerprint } from './outputs';

function harmoniseScores(scores: Score[]): Part[][] {
  const output = execFileSync(
    'go',
    ['-C', 'server', 'run', './cmd/harmonise'],
    {
      cwd: ROOT_DIRECTORY,
      input: scores.map(score => JSON.stringify(score)).join('\n'),
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
  return output
    .split('\n')
    .filter(Boolean)
    .map(line => JSON.parse(line).parts);
}

const { values: flags } = parseArgs({
  options: { all: { type: 'boolean', default: false } },
});
const files = readEditionFiles()
  .map(({ path, text }) => ({ path, score: importSolfa(text) }))
  .filter(({ score }) => flags.all || score.parts.length === 1);

harmoniseScores(files.map(({ score }) => score)).forEach((parts, index) => {
  const { path, score } = files[index];
  fs.writeFileSync(path, exportSolfa({ ...score, parts }, 'asSpelled'));
});
fs.writeFileSync(
  EDITION_FINGERPRINTS_PATH,
  JSON.stringify(readEdition().map(createFingerprint)),
);
console.log(`Harmonised ${files.length} files`);
