/** `npm run hymns:build`: compiles the hymn bundle. docs/hymnbook.md lists the flags. */
import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildHymnbook, MIN_HYMN_COUNT, MIN_TUNE_COUNT } from './buildHymnbook';
import { readCurrentSummary, removeStamp, writeStamp } from './buildStamp';
import { ROOT_DIRECTORY } from './edition';
import { writeOutputs } from './outputs';

const { values: flags } = parseArgs({
  options: {
    'if-stale': { type: 'boolean', default: false },
    offline: { type: 'boolean', default: false },
    store: { type: 'boolean', default: false },
  },
});

function runBuild(): string {
  const { hymns, warnings, summary, isComplete } = buildHymnbook({
    sourceDirectory: process.env.HYMN_SOURCE_DIRECTORY,
    cacheRoot: path.join(ROOT_DIRECTORY, '.data/hymn-collections'),
    isOffline: flags.offline,
  });
  warnings.forEach(warning => console.warn(warning));
  if (flags.store && !isComplete) {
    console.error(
      `A store build needs ${MIN_HYMN_COUNT} hymns with words and ${MIN_TUNE_COUNT} more tunes.`,
    );
    process.exitCode = 1;
    return summary;
  }
  removeStamp();
  writeOutputs(hymns, ROOT_DIRECTORY);
  if (isComplete) {
    writeStamp(summary);
  }
  return summary;
}

console.log((flags['if-stale'] && readCurrentSummary()) || runBuild());
