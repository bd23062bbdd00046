import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequest } from '../../api/useRequest';
import { useSession } from '../../sync/session/useSession';
import { selectIsOnline } from '../../sync/statusSlice';
import { useAppDispatch, useAppSelector } from '../../sync/storeHooks';
import {
  MAX_EXCERPT_SEC,
  type Draft,
  type DraftOptions,
} from '../../sync/transcriptions/draft';
import { discardDraft } from '../../sync/transcriptions/draftActions';
import { selectDraft } from '../../sync/transcriptions/transcriptionSelectors';
import {
  changeDraft,
  queueDraft,
} from '../../sync/transcriptions/transcriptionsSlice';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { StateView } from '../../ui/StateView';
import { ChargeNote } from './ChargeNote';
import { DiscardDraftSheet } from './DiscardDraftSheet';
import { DraftForm } from './DraftForm';
import { ExcerptPlayer } from './ExcerptPlayer';
import { RangeChooser } from './RangeChooser';
import { useKeptDraftToast } from './useKeptDraftToast';
import { useRequireAllowance } from './useRequireAllowance';

function needsRangeChooser({ source, durationSec }: Draft): boolean {
  return (
    source === 'link' || durationSec === null || durationSec > MAX_EXCERPT_SEC
  );
}

/** Rounds up to a tenth. */
function getMegabytes({ byteCount = 0 }: Draft): number {
  return Math.ceil((10 * byteCount) / 2 ** 20) / 10;
}

function DraftPreview({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const { isSignedIn } = useSession();
  const requireAllowance = useRequireAllowance();
  const submission = useRequest();
  const [isDiscarding, setIsDiscarding] = useState(false);

  function changeOptions(changes: Partial<DraftOptions>): void {
    dispatch(changeDraft({ id: draft.id, ...changes }));
  }

  async function transcribeDraft(): Promise<void> {
    if ((await requireAllowance(draft)) && navigation.isFocused()) {
      dispatch(queueDraft(draft.id));
      navigation.dispatch(StackActions.replace('Job', { jobId: draft.jobId }));
    }
  }

  const header = (
    <Header
      title={t('newSheet.preview.title')}
      subtitle={t(`newSheet.preview.sources.${draft.source}`, {
        megabytes: getMegabytes(draft),
      })}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon={Trash2}
          label={t('newSheet.discard.action')}
          onPress={() => setIsDiscarding(true)}
        />
      }
    />
  );
  const footer = (
    <>
      <ChargeNote draft={draft} />
      <Button
        icon={AudioLines}
        label={t('newSheet.preview.transcribe')}
        disabled={draft.title.trim() === ''}
        isBusy={submission.isPending}
        onPress={() => submission.run(transcribeDraft)}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {draft.refusal && (
        <Banner isError message={t(`errors.${draft.refusal}`)} />
      )}
      {!isOnline && (
        <Banner
          icon={CloudOff}
          message={t(
            isSignedIn
              ? 'newSheet.preview.offline'
              : 'newSheet.preview.offlineSignedOut',
          )}
        />
      )}
      <Card>
        {needsRangeChooser(draft) && (
          <RangeChooser
            durationSec={draft.durationSec}
            range={draft}
            onChange={changeOptions}
          />
        )}
        {draft.fileName !== undefined && (
          <ExcerptPlayer
            fileName={draft.fileName}
            range={draft}
            levels={draft.levels}
          />
        )}
      </Card>
      <DraftForm options={draft} onChange={changeOptions} />
      <DiscardDraftSheet
        isVisible={isDiscarding}
        source={draft.source}
        onClose={() => setIsDiscarding(false)}
        onConfirm={() => {
          dispatch(discardDraft(draft.id));
          navigation.goBack();
        }}
      />
    </Screen>
  );
}

/** The last step of Record, Upload and Link. Every choice is stored in the draft at once. */
export function PreviewScreen({
  route,
}: StaticScreenProps<{ draftId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useAppSelector(state =>
    selectDraft(state, route.params.draftId),
  );
  useKeptDraftToast(route.params.draftId);
  if (draft) {
    return <DraftPreview draft={draft} />;
  }
  return (
    <Screen
      header={<Header title={t('newSheet.title')} onBack={navigation.goBack} />}
    >
      <StateView title={t('newSheet.preview.missing')}>
        <Button
          variant="secondary"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      </StateView>
    </Screen>
  );
}
