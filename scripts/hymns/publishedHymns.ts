import path from 'node:path';
import {
  fetchCollection,
  FREE_HYMNS,
  getCacheDirectory,
  OPEN_HYMNAL,
  type Collection,
} from './collections';
import { readFreeHymns } from './freeHymns';
import { readOpenHymnal } from './openHymnal';
import type { CollectionContents } from './setting';

export interface SourceOptions {
  /** Holds a copy of each collection. When it is set, git is not used. */
  sourceDirectory?: string;
  /** Keeps what git fetches. */
  cacheRoot: string;
  /** Uses the cache as it is. */
  isOffline: boolean;
}

function locateCollection(
  collection: Collection,
  { sourceDirectory, cacheRoot, isOffline }: SourceOptions,
): string {
  if (sourceDirectory) {
    return path.resolve(sourceDirectory, collection.name);
  }
  return isOffline
    ? getCacheDirectory(collection, cacheRoot)
    : fetchCollection(collection, cacheRoot);
}

/** Throws when either collection cannot be fetched or read. */
export function readPublishedHymns(options: SourceOptions): CollectionContents {
  const contents = [
    readOpenHymnal(locateCollection(OPEN_HYMNAL, options)),
    readFreeHymns(locateCollection(FREE_HYMNS, options)),
  ];
  return {
    hymns: contents.flatMap(({ hymns }) => hymns),
    failures: contents.flatMap(({ failures }) => failures),
  };
}
