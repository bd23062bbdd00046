import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { SheetEntry } from '../../sync/sheets/sheetEntry';
import { selectSortedEntries } from '../../sync/sheets/sheetSelectors';
import { useAppStore } from '../../sync/storeHooks';

/** Follows the sorted library only while the screen is focused, so editing a sheet sorts nothing. */
export function useLibraryEntries(): SheetEntry[] {
  const store = useAppStore();
  const [entries, setEntries] = useState(() =>
    selectSortedEntries(store.getState()),
  );
  useFocusEffect(
    useCallback(() => {
      const updateEntries = (): void =>
        setEntries(selectSortedEntries(store.getState()));
      updateEntries();
      return store.subscribe(updateEntries);
    }, [store]),
  );
  return entries;
}
