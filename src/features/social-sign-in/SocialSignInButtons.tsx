import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { callApi } from '../../api/callApi';
import {
  api,
  useListSocialProvidersQuery,
} from '../../api/endpoints.generated';
import { AppError } from '../../api/errors';
import { useRequest } from '../../api/useRequest';
import { useServices } from '../../services/ServicesContext';
import type { IdentityProvider } from '../../services/socialSignIn';
import {
  getDeviceTimeZone,
  startSession,
} from '../../sync/session/sessionActions';
import { selectIsOnline } from '../../sync/statusSlice';
import { useAppDispatch, useAppSelector } from '../../sync/storeHooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { ProviderButton } from './ProviderButton';

/** A button for each provider that the server offers. */
export function SocialSignInButtons({
  style,
}: Pick<ViewProps, 'style'>): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics, socialSignIn } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const { data, isError, refetch } = useListSocialProvidersQuery(undefined, {
    skip: !isOnline,
  });
  const request = useRequest();
  const [chosenProvider, setChosenProvider] = useState<IdentityProvider>();

  async function signInWith(provider: IdentityProvider): Promise<void> {
    setChosenProvider(provider);
    const grant = await socialSignIn.requestGrant(provider).catch(error => {
      throw new AppError('social_sign_in_failed', String(error));
    });
    if (!grant) {
      return;
    }
    const session = await dispatch(
      callApi(api.endpoints.completeSocialSignIn, {
        ...grant,
        timeZone: getDeviceTimeZone(),
      }),
    );
    await dispatch(startSession(session));
    haptics.trigger('notificationSuccess');
  }

  if (!data?.providers.length) {
    return isError ? (
      <Button
        variant="plain"
        label={t('auth.social.reload')}
        onPress={refetch}
      />
    ) : null;
  }
  return (
    <View style={[styles.providers, style]}>
      <Text variant="label" color="textSecondary" align="center">
        {t('auth.social.or')}
      </Text>
      {request.errorMessage !== undefined && (
        <Banner isError message={request.errorMessage} />
      )}
      {data.providers.map(provider => (
        <ProviderButton
          key={provider}
          provider={provider}
          isBusy={request.isPending && provider === chosenProvider}
          onPress={() =>
            !request.isPending && request.run(() => signInWith(provider))
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  providers: { gap: spacing.gap },
});
