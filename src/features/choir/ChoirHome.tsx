import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import ListMusic from 'lucide-react-native/icons/list-music';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AccountChoir } from '../../api/endpoints.generated';
import type { SheetEntry } from '../../sync/sheets/sheetEntry';
import { selectIsAwaitingFirstSync } from '../../sync/sheets/sheetSelectors';
import { useAppSelector } from '../../sync/storeHooks';
import { Button } from '../../ui/Button';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { StateView } from '../../ui/StateView';
import { spacing } from '../../ui/tokens';
import { FirstSync } from '../library/FirstSync';
import { SheetRow } from '../library/SheetRow';
import { SyncBanner } from '../library/SyncBanner';
import { useLibraryEntries } from '../library/useLibraryEntries';
import { useRefreshControl } from '../library/useRefreshControl';
import { ChoirSummary } from './ChoirSummary';
import { NamePrompt } from './NamePrompt';
import { SingerList } from './SingerList';
import { useRoster } from './useRoster';

const SECTIONS = ['sheets', 'singers'] as const;

function renderSheet({ item }: ListRenderItemInfo<SheetEntry>): ReactElement {
  return (
    <View style={styles.block}>
      <SheetRow entry={item} />
    </View>
  );
}

function getSheetKey(entry: SheetEntry): string {
  return entry.id;
}

function NoSharedSheets(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAwaitingSync = useAppSelector(selectIsAwaitingFirstSync);
  if (isAwaitingSync) {
    return <FirstSync />;
  }
  return (
    <StateView
      icon={ListMusic}
      title={t('choir.sheets.emptyTitle')}
      message={t('choir.sheets.emptyMessage')}
    >
      <Button
        variant="secondary"
        label={t('choir.sheets.openLibrary')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
      />
    </StateView>
  );
}

/** The sheets and `membership` come from the device, so they need no connection. */
export function ChoirHome({
  membership,
}: {
  membership: AccountChoir;
}): ReactElement {
  const { t } = useTranslation();
  const roster = useRoster(membership.id);
  const refreshControl = useRefreshControl(roster.reload);
  const entries = useLibraryEntries();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('sheets');
  const sharedEntries = useMemo(
    () => entries.filter(entry => entry.choirId === membership.id),
    [entries, membership.id],
  );

  const header = (
    <View style={styles.block}>
      <SyncBanner />
      <ChoirSummary membership={membership} roster={roster} />
      <NamePrompt />
      <SegmentedControl
        label={t('choir.sectionLabel')}
        options={SECTIONS.map(value => ({
          value,
          label: t(`choir.${value}.label`),
        }))}
        value={section}
        onChange={setSection}
      />
      {section === 'singers' && <SingerList roster={roster} />}
      {section === 'sheets' && sharedEntries.length === 0 && <NoSharedSheets />}
    </View>
  );
  return (
    <FlashList
      data={section === 'sheets' ? sharedEntries : []}
      renderItem={renderSheet}
      keyExtractor={getSheetKey}
      ListHeaderComponent={header}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.gap, paddingBottom: spacing.gap },
});
