import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRequestSignInCodeMutation } from '../../api/endpoints.generated';
import { getErrorCode, type AppErrorCode } from '../../api/errors';
import { useSession } from '../../sync/session/useSession';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CardHeading } from '../../ui/CardHeading';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { spacing } from '../../ui/tokens';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { LegalLinks } from '../account/LegalLinks';
import { SocialSignInButtons } from '../social-sign-in/SocialSignInButtons';

const MAX_EMAIL_LENGTH = 254;
/** Catches a slip without a request. The server decides what is an address. */
const EMAIL_PATTERN = /^\S+@\S+$/;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isShort, isWide } = useBreakpoints();
  const isTwoColumn = isShort && isWide;
  const session = useSession();
  const [isReturning] = useState(session.isExpired);
  const [emailText, setEmailText] = useState(session.account?.email ?? '');
  const [errorCode, setErrorCode] = useState<AppErrorCode>();
  const [requestSignInCode, { isLoading }] = useRequestSignInCodeMutation();
  const email = emailText.trim();
  const hasEmail = EMAIL_PATTERN.test(email);

  // The session comes from a provider, or from a code that was still being checked when the user went back.
  useFocusEffect(
    useCallback(() => {
      if (session.isSignedIn) {
        navigation.goBack();
      }
    }, [navigation, session.isSignedIn]),
  );

  async function sendCode(): Promise<void> {
    if (!hasEmail) {
      setErrorCode('email_invalid');
      return;
    }
    try {
      setErrorCode(undefined);
      const { resendAfterSec } = await requestSignInCode({ email }).unwrap();
      navigation.navigate('VerifyCode', { email, resendAfterSec });
    } catch (error) {
      setErrorCode(getErrorCode(error));
    }
  }

  /** A phone that is short of memory ends the app while the user reads the email. */
  function enterExistingCode(): void {
    navigation.navigate('VerifyCode', { email, resendAfterSec: 0 });
  }

  return (
    <Screen
      header={<Header title={t('auth.signIn')} onBack={navigation.goBack} />}
    >
      <View style={[styles.methods, isTwoColumn && styles.row]}>
        <Card style={isTwoColumn && styles.column}>
          <CardHeading
            title={t(
              isReturning ? 'auth.email.expiredTitle' : 'auth.email.title',
            )}
            message={t(
              isReturning ? 'auth.email.expiredMessage' : 'auth.email.message',
            )}
          />
          <TextField
            label={t('auth.email.label')}
            placeholder={t('auth.email.placeholder')}
            hint={t('auth.email.hint')}
            error={errorCode && t(`errors.${errorCode}`)}
            value={emailText}
            maxLength={MAX_EMAIL_LENGTH}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onChangeText={text => {
              setEmailText(text);
              setErrorCode(undefined);
            }}
            onSubmitEditing={isLoading ? undefined : sendCode}
          />
          <Button
            label={t('auth.email.submit')}
            isBusy={isLoading}
            onPress={sendCode}
          />
          {hasEmail && (
            <Button
              isCompact
              variant="plain"
              label={t('auth.email.hasCode')}
              disabled={isLoading}
              onPress={enterExistingCode}
            />
          )}
        </Card>
        <SocialSignInButtons style={isTwoColumn && styles.column} />
      </View>
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  methods: { gap: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
});
