import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../ui/Toast';

/** Returns a function that replaces a read-only sheet on screen with the user's copy of it. */
export function useOpenCopy(): (sheetId: string) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  return sheetId => {
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('Sheet', { sheetId }));
    }
    showToast({ message: t('sheet.copied') });
  };
}
