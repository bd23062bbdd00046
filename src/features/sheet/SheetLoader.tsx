import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sheet } from '../../music/sheet';
import { useSheet, type SheetResult } from '../../sync/sheets/useSheet';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { ErrorState, LoadingState, StateView } from '../../ui/StateView';

export interface SheetLoaderProps {
  sheetId: string;
  children: (sheet: Sheet) => ReactElement;
}

function FailedState({
  errorCode,
  retry,
}: Extract<SheetResult, { status: 'failed' }>): ReactElement {
  const { t } = useTranslation();
  switch (errorCode) {
    case 'not_found':
      return (
        <StateView
          icon={FileX}
          title={t('sheet.goneTitle')}
          message={t('errors.not_found')}
        />
      );
    case 'offline':
      return (
        <ErrorState
          icon={CloudOff}
          title={t('sheet.offlineTitle')}
          message={t('sheet.offlineMessage')}
          onRetry={retry}
        />
      );
    default:
      return (
        <ErrorState
          title={t('sheet.failedTitle')}
          message={t(`errors.${errorCode}`)}
          onRetry={retry}
        />
      );
  }
}

/** Renders `children` with the open sheet, and a whole screen while it loads or cannot open. */
export function SheetLoader({
  sheetId,
  children,
}: SheetLoaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const result = useSheet(sheetId);
  if (result.status === 'ready') {
    return children(result.sheet);
  }
  return (
    <Screen
      isWide
      header={<Header title={t('sheet.title')} onBack={navigation.goBack} />}
    >
      {result.status === 'loading' ? (
        <LoadingState message={t('sheet.loading')} />
      ) : (
        <FailedState {...result} />
      )}
    </Screen>
  );
}
