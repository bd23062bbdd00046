import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { foldSearchText } from '../../i18n/foldSearchText';
import { Card } from '../../ui/Card';
import { Header } from '../../ui/Header';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { StateView } from '../../ui/StateView';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import type { ImportSource } from './useImport';

const MIN_SEARCHABLE_TUNE_COUNT = 8;

interface TuneStepProps {
  source: ImportSource;
  onChoose: (tuneIndex: number) => void;
  onBack: () => void;
}

export function TuneStep({
  source: { file, tuneTitles },
  onChoose,
  onBack,
}: TuneStepProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const tunes = useMemo(
    () =>
      tuneTitles.map((title, index) => ({
        index,
        title,
        searchText: foldSearchText(`${index + 1} ${title}`),
      })),
    [tuneTitles],
  );
  const searchText = foldSearchText(query);

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('importing.tunes.heading')}
          subtitle={t('importing.tunes.count', {
            count: tunes.length,
            fileName: file.name,
          })}
          onBack={onBack}
        />
      }
    >
      {tunes.length >= MIN_SEARCHABLE_TUNE_COUNT && (
        <SearchField
          value={query}
          placeholder={t('importing.tunes.search')}
          onChangeText={setQuery}
        />
      )}
      <FlashList
        data={tunes.filter(tune => tune.searchText.includes(searchText))}
        keyExtractor={tune => String(tune.index)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: { index, title } }) => (
          <Card
            isPadded={false}
            style={styles.row}
            onPress={() => onChoose(index)}
          >
            <ListRow
              hasChevron
              title={
                title || t('importing.tunes.untitled', { number: index + 1 })
              }
              leading={
                <Text
                  variant="label"
                  color="primary"
                  align="center"
                  style={styles.number}
                >
                  {index + 1}
                </Text>
              }
            />
          </Card>
        )}
        ListEmptyComponent={
          <StateView
            icon={SearchX}
            title={t('importing.tunes.noMatchTitle')}
            message={t('importing.tunes.noMatchMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm },
  number: { minWidth: spacing.xl },
});
