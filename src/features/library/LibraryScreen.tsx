import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../sync/session/useSession';
import { Button } from '../../ui/Button';
import { Chip, ChipRow } from '../../ui/Chip';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { DeleteSheetDialog } from './DeleteSheetDialog';
import { LIBRARY_FILTERS, type LibraryFilter } from './libraryItems';
import { LibraryList } from './LibraryList';
import { useLibraryEntries } from './useLibraryEntries';

function UserLibrary(): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useBreakpoints();
  const entries = useLibraryEntries();
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const [filter, setFilter] = useState<LibraryFilter>('all');
  const [sheetIdToDelete, setSheetIdToDelete] = useState<string | null>(null);
  const isSearching = query !== null;
  const hasControls = entries.length > 0 || isSearching || filter !== 'all';

  const searchButton = isSearching ? (
    <Button
      isCompact
      variant="plain"
      label={t('library.closeSearch')}
      onPress={() => setQuery(null)}
    />
  ) : (
    <IconButton
      icon={Search}
      color="primary"
      label={t('library.search')}
      onPress={() => setQuery('')}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('library.title')}
          actions={hasControls && searchButton}
        />
      }
    >
      {isSearching && (
        <SearchField
          autoFocus
          value={query}
          placeholder={t('library.search')}
          onChangeText={setQuery}
        />
      )}
      {hasControls && (
        <ChipRow label={t('library.filterLabel')}>
          {LIBRARY_FILTERS.map(name => (
            <Chip
              key={name}
              aria-label={t(`library.filters.${name}`)}
              label={t(
                `library.filters.${
                  name === 'choir' && isNarrow ? 'choirShort' : name
                }`,
              )}
              isSelected={name === filter}
              onPress={() => setFilter(name)}
            />
          ))}
        </ChipRow>
      )}
      <LibraryList
        entries={entries}
        query={query ?? ''}
        filter={filter}
        onDeleteRequest={setSheetIdToDelete}
      />
      <DeleteSheetDialog
        sheetId={sheetIdToDelete}
        onClose={() => setSheetIdToDelete(null)}
      />
    </Screen>
  );
}

export function LibraryScreen(): ReactElement {
  // An unfocused list does not follow the store, so the key drops the previous user's sheets.
  return <UserLibrary key={useSession().account?.id} />;
}
