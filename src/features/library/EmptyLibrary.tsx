import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileMusic from 'lucide-react-native/icons/file-music';
import Mic from 'lucide-react-native/icons/mic';
import SearchX from 'lucide-react-native/icons/search-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsAwaitingFirstSync } from '../../sync/sheets/sheetSelectors';
import { useAppSelector } from '../../sync/storeHooks';
import { Button } from '../../ui/Button';
import type { IconComponent } from '../../ui/Icon';
import { StateView } from '../../ui/StateView';
import {
  isRunning,
  isWaiting,
  selectTranscriptions,
} from '../jobs/transcriptionProgress';
import { FirstSync } from './FirstSync';
import type { LibrarySearch } from './libraryItems';

interface TabSuggestionProps {
  textKey: 'noChoirSheets' | 'noHymns' | 'firstSheet';
  icon?: IconComponent;
  tab: 'Choir' | 'Hymns';
}

function TabSuggestion({
  textKey,
  icon,
  tab,
}: TabSuggestionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateView
      icon={icon}
      title={t(`library.${textKey}.title`)}
      message={t(`library.${textKey}.message`)}
    >
      <Button
        variant="secondary"
        label={t(`library.${textKey}.action`)}
        onPress={() => navigation.navigate('Tabs', { screen: tab })}
      />
    </StateView>
  );
}

/** Explains why the list has no sheets, and offers the next step. */
export function EmptyLibrary({ query, filter }: LibrarySearch): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAwaitingSync = useAppSelector(selectIsAwaitingFirstSync);
  const isTranscribing = useAppSelector(state =>
    selectTranscriptions(state).some(
      ({ stage }) => isRunning(stage) || isWaiting(stage),
    ),
  );

  if (query.trim() !== '') {
    return (
      <StateView
        icon={SearchX}
        title={t('library.noMatch.title')}
        message={t('library.noMatch.message', { query: query.trim() })}
      />
    );
  }
  if (isAwaitingSync) {
    return <FirstSync />;
  }
  if (filter === 'choir') {
    return (
      <TabSuggestion textKey="noChoirSheets" icon={UsersRound} tab="Choir" />
    );
  }
  if (filter === 'hymns') {
    return <TabSuggestion textKey="noHymns" icon={BookOpen} tab="Hymns" />;
  }
  if (isTranscribing) {
    return <TabSuggestion textKey="firstSheet" tab="Hymns" />;
  }
  return (
    <StateView
      title={t('library.empty.title')}
      message={t('library.empty.message')}
    >
      <Button
        icon={Mic}
        label={t('library.empty.record')}
        onPress={() => navigation.navigate('Record')}
      />
      <Button
        variant="secondary"
        icon={FileMusic}
        label={t('library.empty.import')}
        onPress={() => navigation.navigate('Import')}
      />
    </StateView>
  );
}
