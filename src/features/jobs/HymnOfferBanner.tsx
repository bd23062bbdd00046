import { StackActions, useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { HymnOffer } from '../../api/endpoints.generated';
import { useRequest } from '../../api/useRequest';
import { useAppDispatch } from '../../sync/storeHooks';
import { answerHymnOffer } from '../../sync/transcriptions/jobActions';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { MenuSheet } from '../../ui/MenuSheet';

interface HymnOfferBannerProps {
  jobId: string;
  offer: HymnOffer;
  /** The transcription has not been opened, so accepting discards and refunds it. */
  isRefundable: boolean;
  /** Reports that an acceptance is being sent, during which the job closes. */
  onAcceptingChange?: (isAccepting: boolean) => void;
}

export function HymnOfferBanner({
  jobId,
  offer,
  isRefundable,
  onAcceptingChange,
}: HymnOfferBannerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const acceptance = useRequest();
  const refusal = useRequest();
  const [isChoosingText, setIsChoosingText] = useState(false);
  const errorMessage = acceptance.errorMessage ?? refusal.errorMessage;

  async function acceptHymn(hymnId: string): Promise<void> {
    onAcceptingChange?.(true);
    await acceptance.run(async () => {
      await dispatch(answerHymnOffer(jobId, true));
      if (navigation.isFocused()) {
        navigation.dispatch(StackActions.replace('Hymn', { hymnId }));
      }
    });
    onAcceptingChange?.(false);
  }

  return (
    <>
      <Banner
        isAnnounced
        icon={BookOpen}
        isError={errorMessage !== undefined}
        title={t('jobs.hymnOffer.title', { title: offer.title })}
        message={
          errorMessage ??
          t(
            isRefundable
              ? 'jobs.hymnOffer.refundMessage'
              : 'jobs.hymnOffer.message',
          )
        }
      >
        <Button
          isCompact
          variant="plain"
          label={t('jobs.hymnOffer.decline')}
          isBusy={refusal.isPending}
          disabled={acceptance.isPending}
          onPress={() =>
            refusal.run(() => dispatch(answerHymnOffer(jobId, false)))
          }
        />
        <Button
          isCompact
          label={t('jobs.hymnOffer.accept')}
          isBusy={acceptance.isPending}
          disabled={refusal.isPending}
          onPress={() =>
            offer.otherTexts.length > 0
              ? setIsChoosingText(true)
              : acceptHymn(offer.hymnId)
          }
        />
      </Banner>
      <MenuSheet
        isVisible={isChoosingText}
        title={t('jobs.hymnOffer.chooseText')}
        items={[offer, ...offer.otherTexts].map(({ hymnId, title }) => ({
          icon: BookOpen,
          label: title,
          onPress: () => acceptHymn(hymnId),
        }))}
        onClose={() => setIsChoosingText(false)}
      />
    </>
  );
}
