import { StackActions, useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

interface OtherSourcesBannerProps {
  title: string;
  message: string;
}

/** Says why a link cannot be used, and offers Record and Upload instead. */
export function OtherSourcesBanner(
  texts: OtherSourcesBannerProps,
): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner isError {...texts}>
      <Button
        isCompact
        variant="secondary"
        icon={Mic}
        label={t('newSheet.record')}
        onPress={() => navigation.dispatch(StackActions.replace('Record'))}
      />
      <Button
        isCompact
        variant="secondary"
        icon={Upload}
        label={t('newSheet.upload.title')}
        onPress={() => navigation.dispatch(StackActions.replace('Upload'))}
      />
    </Banner>
  );
}
