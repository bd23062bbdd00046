import { useNavigation } from '@react-navigation/native';
import BookX from 'lucide-react-native/icons/book-x';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Hymn } from '../../music/sheet';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { StateView } from '../../ui/StateView';
import { loadHymn } from '../hymns/hymnbook';

interface HymnLoaderProps {
  hymnId: string;
  children: (hymn: Hymn) => ReactElement;
}

/** Renders `children` with a bundled hymn, and a whole screen when the bundle lacks it. */
export function HymnLoader({
  hymnId,
  children,
}: HymnLoaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hymn = useMemo(() => loadHymn(hymnId), [hymnId]);
  if (hymn) {
    return children(hymn);
  }
  return (
    <Screen
      header={
        <Header title={t('sheet.hymn.title')} onBack={navigation.goBack} />
      }
    >
      <StateView
        icon={BookX}
        title={t('sheet.hymn.missingTitle')}
        message={t('sheet.hymn.missingMessage')}
      />
    </Screen>
  );
}
