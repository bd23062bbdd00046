import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { foldSearchText } from '../../i18n/foldSearchText';
import type { SheetEntry } from '../../sync/sheets/sheetEntry';

export const LIBRARY_FILTERS = ['all', 'mine', 'choir', 'hymns'] as const;
export type LibraryFilter = (typeof LIBRARY_FILTERS)[number];

type SectionName = 'thisWeek' | 'earlier';
export type LibraryItem = SectionName | SheetEntry;

export interface LibrarySearch {
  query: string;
  filter: LibraryFilter;
  accountId?: string;
}

export function isOwnSheet(
  { ownerId }: SheetEntry,
  accountId: string | undefined,
): boolean {
  return ownerId === undefined || ownerId === accountId;
}

function matchesFilter(
  entry: SheetEntry,
  { filter, accountId }: LibrarySearch,
): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'mine':
      return isOwnSheet(entry, accountId);
    case 'choir':
      return entry.choirId !== undefined || !isOwnSheet(entry, accountId);
    case 'hymns':
      return entry.source === 'hymn';
  }
}

/** Keeps the entries that pass the filter and have every word of the query in their title. */
export function searchEntries(
  entries: SheetEntry[],
  search: LibrarySearch,
): SheetEntry[] {
  const words = foldSearchText(search.query).split(' ');
  return entries.filter(
    entry =>
      matchesFilter(entry, search) &&
      words.every(word => entry.searchText.includes(word)),
  );
}

/** Puts the entries of the last seven calendar days under one heading, and the rest under another. */
export function groupEntries(entries: SheetEntry[], now: Date): LibraryItem[] {
  const weekStart = startOfDay(subDays(now, 6)).toISOString();
  const createSection = (
    name: SectionName,
    members: SheetEntry[],
  ): LibraryItem[] => (members.length > 0 ? [name, ...members] : []);
  return [
    ...createSection(
      'thisWeek',
      entries.filter(entry => entry.updatedAt >= weekStart),
    ),
    ...createSection(
      'earlier',
      entries.filter(entry => entry.updatedAt < weekStart),
    ),
  ];
}
