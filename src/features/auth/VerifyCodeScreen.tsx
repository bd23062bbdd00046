import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
} from '../../api/endpoints.generated';
import { getErrorCode, type AppErrorCode } from '../../api/errors';
import { formatDuration } from '../../i18n/formatDuration';
import { useServices } from '../../services/ServicesContext';
import {
  getDeviceTimeZone,
  startSession,
} from '../../sync/session/sessionActions';
import { useAppDispatch } from '../../sync/storeHooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CardHeading } from '../../ui/CardHeading';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { CodeField } from './CodeField';
import { CODE_LENGTH, extractCode } from './signInCode';
import { useCountdown } from './useCountdown';

/** SignIn and this screen. */
const SIGN_IN_SCREEN_COUNT = 2;
const CODE_REFUSALS: AppErrorCode[] = [
  'code_incorrect',
  'code_expired',
  'code_attempts_exceeded',
];

type VerifyCodeScreenProps = StaticScreenProps<{
  email: string;
  resendAfterSec: number;
}>;

export function VerifyCodeScreen({
  route,
}: VerifyCodeScreenProps): ReactElement {
  const { email, resendAfterSec } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { clipboard, haptics } = useServices();
  const [verifySignInCode] = useVerifySignInCodeMutation();
  const [requestSignInCode, resendRequest] = useRequestSignInCodeMutation();
  const [code, setCode] = useState('');
  const [isVerifying, setIsVerifying] = useState(false);
  const [errorCode, setErrorCode] = useState<AppErrorCode>();
  const [resendAtMs, setResendAtMs] = useState(
    () => Date.now() + resendAfterSec * 1000,
  );
  const secondsUntilResend = useCountdown(resendAtMs);
  const errorMessage = errorCode && t(`errors.${errorCode}`);
  useAnnouncement(errorMessage);

  async function verifyCode(completeCode: string): Promise<void> {
    setIsVerifying(true);
    try {
      const verification = {
        email,
        code: completeCode,
        timeZone: getDeviceTimeZone(),
      };
      await dispatch(
        startSession(await verifySignInCode(verification).unwrap()),
      );
      haptics.trigger('notificationSuccess');
      if (navigation.isFocused()) {
        navigation.dispatch(StackActions.pop(SIGN_IN_SCREEN_COUNT));
      }
    } catch (error) {
      haptics.trigger('notificationError');
      setIsVerifying(false);
      setErrorCode(getErrorCode(error));
      if (CODE_REFUSALS.includes(getErrorCode(error))) {
        setCode('');
      }
    }
  }

  function enterCode(nextCode: string): void {
    if (isVerifying) {
      return;
    }
    setCode(nextCode);
    setErrorCode(undefined);
    if (nextCode.length === CODE_LENGTH) {
      void verifyCode(nextCode);
    }
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = extractCode(await clipboard.readText());
    if (pastedCode.length === CODE_LENGTH) {
      enterCode(pastedCode);
    } else {
      showToast({ message: t('auth.code.nothingToPaste') });
    }
  }

  async function resendCode(): Promise<void> {
    try {
      const receipt = await requestSignInCode({ email }).unwrap();
      setResendAtMs(Date.now() + receipt.resendAfterSec * 1000);
      enterCode('');
      showToast({ message: t('auth.code.resent') });
    } catch (error) {
      setErrorCode(getErrorCode(error));
    }
  }

  return (
    <Screen
      header={<Header title={t('auth.signIn')} onBack={navigation.goBack} />}
    >
      <Card>
        <CardHeading title={t('auth.code.title')} />
        <View>
          <Text color="textSecondary" maxFontScale={1.5}>
            {t('auth.code.message')}
          </Text>
          <Text variant="bodyStrong" maxFontScale={1.5}>
            {email}
          </Text>
        </View>
        <CodeField
          code={code}
          isInvalid={errorCode !== undefined}
          onChange={enterCode}
        />
        {errorMessage && (
          <Text role="alert" variant="caption" color="danger">
            {errorMessage}
          </Text>
        )}
        {code.length === CODE_LENGTH ? (
          <Button
            label={t(isVerifying ? 'auth.code.checking' : 'common.retry')}
            isBusy={isVerifying}
            onPress={() => enterCode(code)}
          />
        ) : (
          <Button
            variant="secondary"
            icon={ClipboardPaste}
            label={t('auth.code.paste')}
            onPress={pasteCode}
          />
        )}
      </Card>
      {secondsUntilResend > 0 ? (
        <Text variant="caption" color="textSecondary" align="center">
          {t('auth.code.resendIn', {
            time: formatDuration(secondsUntilResend),
          })}
        </Text>
      ) : (
        <Button
          variant="plain"
          label={t('auth.code.resend')}
          isBusy={resendRequest.isLoading}
          onPress={resendCode}
        />
      )}
    </Screen>
  );
}
