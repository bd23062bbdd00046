import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider } from '../../ui/Card';
import { spacing } from '../../ui/tokens';
import { HymnRow } from './HymnRow';
import type { HymnSummary } from './hymnSummary';

function renderHymn({ item }: ListRenderItemInfo<HymnSummary>): ReactElement {
  return <HymnRow hymn={item} />;
}

function getHymnKey(hymn: HymnSummary): string {
  return hymn.id;
}

export function HymnList({ hymns }: { hymns: HymnSummary[] }): ReactElement {
  const listRef = useRef<FlashListRef<HymnSummary>>(null);
  useScrollToTop(listRef);
  // The best match of a new search is its first row.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [hymns]);
  return (
    <Card isPadded={false} style={styles.card}>
      <FlashList
        ref={listRef}
        data={hymns}
        renderItem={renderHymn}
        keyExtractor={getHymnKey}
        ItemSeparatorComponent={Divider}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginBottom: spacing.gap, overflow: 'hidden' },
});
