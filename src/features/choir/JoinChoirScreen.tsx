import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorCode, type AppErrorCode } from '../../api/errors';
import { useServices } from '../../services/ServicesContext';
import { useSession } from '../../sync/session/useSession';
import { useAppDispatch } from '../../sync/storeHooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CardHeading } from '../../ui/CardHeading';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { useTextStyle } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import { usePreference } from '../preferences/usePreference';
import { joinChoir } from './choirActions';
import { extractInviteCode, formatInviteCode } from './inviteCode';
import { VoicesPicture } from './VoicesPicture';

type JoinErrorCode = AppErrorCode | 'malformed' | 'nothingToPaste';

function JoinForm({ initialText }: { initialText: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const { clipboard, haptics } = useServices();
  const { isSignedIn } = useSession();
  const [, setHasFinishedOnboarding] = usePreference('hasFinishedOnboarding');
  const [text, setText] = useState(initialText);
  const [isJoining, setIsJoining] = useState(false);
  const [errorCode, setErrorCode] = useState<JoinErrorCode>();
  const { fontSize } = useTextStyle({ size: 24, maxFontScale: 1.25 }, text);

  function enterText(nextText: string): void {
    const code = extractInviteCode(nextText);
    setText(code ? formatInviteCode(code) : nextText);
    setErrorCode(undefined);
  }

  async function pasteCode(): Promise<void> {
    const code = extractInviteCode(await clipboard.readText());
    if (code) {
      enterText(code);
    } else {
      setErrorCode('nothingToPaste');
    }
  }

  async function sendCode(code: string): Promise<void> {
    setIsJoining(true);
    try {
      await dispatch(joinChoir(code));
      haptics.trigger('notificationSuccess');
      if (navigation.isFocused()) {
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Choir' }));
      }
      setHasFinishedOnboarding(true);
    } catch (error) {
      haptics.trigger('notificationError');
      setErrorCode(getErrorCode(error));
      setIsJoining(false);
    }
  }

  async function submitText(): Promise<void> {
    const code = extractInviteCode(text);
    setErrorCode(code ? undefined : 'malformed');
    if (code && !isJoining && (await requireSignIn())) {
      await sendCode(code);
    }
  }

  function getFieldError(): string | undefined {
    if (errorCode === 'malformed' || errorCode === 'nothingToPaste') {
      return t(`choir.join.${errorCode}`);
    }
    return errorCode && errorCode !== 'choir_full'
      ? t(`errors.${errorCode}`)
      : undefined;
  }

  return (
    <>
      <TextField
        variant="display"
        label={t('choir.invite.label')}
        placeholder={t('choir.join.placeholder')}
        error={getFieldError()}
        value={text}
        autoFocus={initialText === ''}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        style={[styles.code, { fontSize }]}
        trailing={
          <IconButton
            icon={ClipboardPaste}
            color="primary"
            label={t('choir.join.paste')}
            onPress={pasteCode}
          />
        }
        onChangeText={enterText}
        onSubmitEditing={submitText}
      />
      {errorCode === 'choir_full' && (
        <Banner
          isError
          title={t('errors.choir_full')}
          message={t('choir.join.fullMessage')}
        />
      )}
      <Button
        label={t(isSignedIn ? 'choir.join.submit' : 'choir.join.signIn')}
        isBusy={isJoining}
        onPress={submitText}
      />
    </>
  );
}

/** An invite link only fills in the code: the user still chooses to join. */
export function JoinChoirScreen({
  route,
}: StaticScreenProps<{ code?: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { code } = route.params;
  const textKey = code ? 'invited' : 'typed';
  return (
    <Screen
      header={
        <Header title={t('choir.join.header')} onBack={navigation.goBack} />
      }
    >
      <Card>
        <CardHeading
          title={t(`choir.join.${textKey}.heading`)}
          message={t(`choir.join.${textKey}.message`)}
        />
        {code !== undefined && <VoicesPicture />}
        <JoinForm key={code} initialText={code ? formatInviteCode(code) : ''} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 2 } });
