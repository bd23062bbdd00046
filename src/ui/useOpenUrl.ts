import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useShowToast } from './Toast';

/** Returns a function that opens a web page outside the app, and reports a failure in a toast. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return url =>
    Linking.openURL(url).catch(() =>
      showToast({ message: t('common.openUrlFailed', { url }) }),
    );
}
