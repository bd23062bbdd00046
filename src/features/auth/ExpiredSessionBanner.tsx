import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

export function ExpiredSessionBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner message={t('auth.expired')}>
      <Button
        isCompact
        label={t('auth.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Banner>
  );
}
