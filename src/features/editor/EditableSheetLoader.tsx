import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { StateView } from '../../ui/StateView';
import { SheetLoader, type SheetLoaderProps } from '../sheet/SheetLoader';

/** A sheet can become read-only while it is open, as when the choir's plan ends. */
export function EditableSheetLoader({
  sheetId,
  children,
}: SheetLoaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SheetLoader sheetId={sheetId}>
      {sheet =>
        sheet.readOnly ? (
          <Screen
            header={<Header title={sheet.title} onBack={navigation.goBack} />}
          >
            <StateView
              icon={Lock}
              title={t('editor.readOnlyTitle')}
              message={t('errors.sheet_read_only')}
            />
          </Screen>
        ) : (
          children(sheet)
        )
      }
    </SheetLoader>
  );
}
