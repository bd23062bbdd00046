import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { getErrorCode } from '../../api/errors';
import { useRequest } from '../../api/useRequest';
import { useSession } from '../../sync/session/useSession';
import { useAppDispatch } from '../../sync/storeHooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CardHeading } from '../../ui/CardHeading';
import { CardLabel } from '../../ui/CardLabel';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { MAX_NAME_LENGTH, normaliseName } from '../account/names';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import { BenefitList } from '../paywall/BenefitList';
import { usePaywall } from '../paywall/usePaywall';
import { createChoir } from './choirActions';

export function StartChoirScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const openPaywall = usePaywall();
  const request = useRequest();
  const hasPlan = useSession().account?.plan === 'choir_director';
  const [text, setText] = useState('');
  const name = normaliseName(text);

  /** Asks the server first, so that nobody pays for a choir that they cannot start. */
  async function createOrOfferPlan(): Promise<void> {
    try {
      await dispatch(createChoir(name));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      if (getErrorCode(error) !== 'choir_plan_required') {
        throw error;
      }
      if (await openPaywall('choir')) {
        await createOrOfferPlan();
      }
    }
  }

  async function submitName(): Promise<void> {
    Keyboard.dismiss();
    if (name !== '' && !request.isPending && (await requireSignIn())) {
      await request.run(createOrOfferPlan);
    }
  }

  return (
    <Screen
      header={
        <Header title={t('choir.start.title')} onBack={navigation.goBack} />
      }
    >
      <Card>
        <CardHeading title={t('choir.start.heading')} />
        <TextField
          label={t('choir.nameLabel')}
          placeholder={t('choir.start.placeholder')}
          hint={t('choir.start.hint')}
          error={request.errorMessage}
          value={text}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          returnKeyType="go"
          onChangeText={setText}
          onSubmitEditing={submitName}
        />
        <Button
          label={t(hasPlan ? 'choir.start.submit' : 'choir.start.continue')}
          disabled={name === ''}
          isBusy={request.isPending}
          onPress={submitName}
        />
      </Card>
      <Card>
        <CardLabel label={t('choir.start.benefits')} />
        <BenefitList
          benefits={t('paywall.offers.choir.benefits', { returnObjects: true })}
        />
      </Card>
    </Screen>
  );
}
