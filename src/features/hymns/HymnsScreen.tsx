import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { spacing } from '../../ui/tokens';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { listHymns } from './hymnbook';
import { HymnList } from './HymnList';
import type { HymnSummary } from './hymnSummary';
import { NoHymnsFound } from './NoHymnsFound';
import { searchHymns } from './searchHymns';

const SECTIONS = ['words', 'tunes'] as const;
type Section = (typeof SECTIONS)[number];

function searchSections(query: string): Record<Section, HymnSummary[]> {
  const matches = searchHymns(listHymns(), query);
  return {
    words: matches.filter(hymn => hymn.hasWords),
    tunes: matches.filter(hymn => !hymn.hasWords),
  };
}

export function HymnsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isNarrow, isShort } = useBreakpoints();
  const [query, setQuery] = useState('');
  const [section, setSection] = useState<Section>('words');
  const matches = useMemo(() => searchSections(query), [query]);
  const otherSection = section === 'words' ? 'tunes' : 'words';
  const otherCount = matches[otherSection].length;

  const sectionOptions = SECTIONS.map(value => {
    const name = t(`hymns.${value}.name`);
    const total = matches[value].length;
    return {
      value,
      label: query.trim() ? t('hymns.sectionWithTotal', { name, total }) : name,
    };
  });

  return (
    <Screen isScrollable={false} header={<Header title={t('hymns.title')} />}>
      <View style={[styles.controls, isShort && styles.row]}>
        <View style={isShort && styles.fill}>
          <SearchField
            value={query}
            placeholder={t(isNarrow ? 'hymns.shortSearch' : 'hymns.search')}
            onChangeText={setQuery}
          />
        </View>
        <View style={isShort && styles.fill}>
          <SegmentedControl
            label={t('hymns.sectionLabel')}
            options={sectionOptions}
            value={section}
            onChange={setSection}
          />
        </View>
      </View>
      {matches[section].length > 0 ? (
        <HymnList hymns={matches[section]} />
      ) : (
        <NoHymnsFound title={t(`hymns.${section}.noMatch`)}>
          {otherCount > 0 ? (
            <Button
              label={t(`hymns.${otherSection}.show`, { count: otherCount })}
              onPress={() => setSection(otherSection)}
            />
          ) : (
            <Button
              variant="secondary"
              label={t('hymns.showAll')}
              onPress={() => setQuery('')}
            />
          )}
        </NoHymnsFound>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
