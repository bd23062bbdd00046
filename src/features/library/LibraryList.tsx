import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSession } from '../../sync/session/useSession';
import type { SheetEntry } from '../../sync/sheets/sheetEntry';
import { SectionLabel } from '../../ui/SectionLabel';
import { spacing } from '../../ui/tokens';
import { TranscriptionCards } from '../jobs/TranscriptionCards';
import { DeletableSheetRow } from './DeletableSheetRow';
import { EmptyLibrary } from './EmptyLibrary';
import {
  groupEntries,
  searchEntries,
  type LibraryFilter,
  type LibraryItem,
} from './libraryItems';
import { SyncBanner } from './SyncBanner';
import { useRefreshControl } from './useRefreshControl';

interface LibraryListProps {
  entries: SheetEntry[];
  query: string;
  filter: LibraryFilter;
  onDeleteRequest: (sheetId: string) => void;
}

function getItemKey(item: LibraryItem): string {
  return typeof item === 'string' ? item : item.id;
}

function getItemType(item: LibraryItem): string {
  return typeof item;
}

export function LibraryList({
  entries,
  query,
  filter,
  onDeleteRequest,
}: LibraryListProps): ReactElement {
  const { t } = useTranslation();
  const { account } = useSession();
  const refreshControl = useRefreshControl();
  const accountId = account?.id;
  const items = useMemo(
    () =>
      groupEntries(
        searchEntries(entries, { query, filter, accountId }),
        new Date(),
      ),
    [entries, query, filter, accountId],
  );

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<LibraryItem>) =>
      typeof item === 'string' ? (
        <View style={styles.section}>
          <SectionLabel label={t(`library.sections.${item}`)} />
        </View>
      ) : (
        <DeletableSheetRow entry={item} onDeleteRequest={onDeleteRequest} />
      ),
    [onDeleteRequest, t],
  );

  // The trailing view makes the gap follow the last notice, and costs no height without one.
  const notices = (
    <View style={styles.notices}>
      <SyncBanner />
      {query === '' && <TranscriptionCards />}
      <View />
    </View>
  );
  const scrollProps = {
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    showsVerticalScrollIndicator: false,
    refreshControl,
  } as const;

  if (items.length === 0) {
    return (
      <ScrollView {...scrollProps} contentContainerStyle={styles.empty}>
        {notices}
        <EmptyLibrary query={query} filter={filter} />
      </ScrollView>
    );
  }
  return (
    <FlashList
      {...scrollProps}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={notices}
      // A sheet that moves to the top after an edit must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.gap },
  section: { marginBottom: spacing.gap },
  empty: { flexGrow: 1 },
});
