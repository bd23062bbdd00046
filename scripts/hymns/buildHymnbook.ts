import { hasWords } from '../../src/features/hymns/hymnSummary';
import type { Hymn } from '../../src/music/sheet';
import { compileHymnbook } from './compileHymnbook';
import { readEdition } from './edition';
import { readPublishedHymns, type SourceOptions } from './publishedHymns';

export const MIN_HYMN_COUNT = 250;
export const MIN_TUNE_COUNT = 500;

export interface Hymnbook {
  hymns: Hymn[];
  /** One line for each file or collection that was left out. */
  warnings: string[];
  summary: string;
  /** Large enough for a store build. */
  isComplete: boolean;
}

export function buildHymnbook(options: SourceOptions): Hymnbook {
  let published: Hymn[] = [];
  let warnings: string[];
  try {
    const contents = readPublishedHymns(options);
    published = contents.hymns;
    warnings = contents.failures.map(failure => `Skipped ${failure}`);
  } catch (error) {
    const reason = String(error).trim().split('\n').at(-1);
    warnings = [
      `The hymn collections are unavailable, so only our own edition is built (${reason})`,
    ];
  }
  const hymns = compileHymnbook(readEdition(), published);
  const hymnCount = hymns.filter(hasWords).length;
  const tuneCount = hymns.length - hymnCount;
  return {
    hymns,
    warnings,
    summary: `${hymnCount} hymns with words, ${tuneCount} more tunes`,
    isComplete: hymnCount >= MIN_HYMN_COUNT && tuneCount >= MIN_TUNE_COUNT,
  };
}
