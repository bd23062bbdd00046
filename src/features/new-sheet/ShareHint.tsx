import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';

/** Says how to open a file from a chat app, whose files the system picker often cannot show. */
export function ShareHint(): ReactElement {
  const { t } = useTranslation();
  return <Banner icon={MessageCircle} message={t('newSheet.shareHint')} />;
}
