import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { ErrorState, LoadingState } from '../../ui/StateView';
import { SolfaWorkspace } from './SolfaWorkspace';
import { useStoredDraft } from './useStoredDraft';

export function WriteSolfaScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, hasFailed, retry } = useStoredDraft();
  if (draft) {
    return <SolfaWorkspace draft={draft} />;
  }
  return (
    <Screen
      header={
        <Header title={t('writeSolfa.title')} onBack={navigation.goBack} />
      }
    >
      {hasFailed ? (
        <ErrorState
          title={t('writeSolfa.loadFailed.title')}
          message={t('writeSolfa.loadFailed.message')}
          onRetry={retry}
        />
      ) : (
        <LoadingState message={t('writeSolfa.loading')} />
      )}
    </Screen>
  );
}
