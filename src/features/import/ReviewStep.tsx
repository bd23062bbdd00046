import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TitledScore } from '../../music/sheet';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { SectionLabel } from '../../ui/SectionLabel';
import { AlphabetChooser } from './AlphabetChooser';
import { describeImportError } from './describeImportError';
import { ScoreSummary } from './ScoreSummary';
import { TrackList } from './TrackList';
import type { ImportDraft } from './useImport';
import { useTrackSelection } from './useTrackSelection';

interface ReviewStepProps {
  draft: ImportDraft;
  onChooseEncoding: (encoding: string) => void;
  onOpen: (score: TitledScore) => void;
  onBack: () => void;
}

/** Shows what an import leaves out or has had to guess, before it is saved. */
export function ReviewStep({
  draft,
  onChooseEncoding,
  onOpen,
  onBack,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const { result, error, isPending, selectedIndexes, setSelectedIndexes } =
    useTrackSelection(draft);
  const { score, tracks, warnings } = result ?? draft.result;
  const { name, encoding } = draft.source.file;
  const tracksMessage = draft.result.isSelectionUncertain
    ? t('importing.review.uncertainTracks')
    : t('importing.review.omittedTracks');

  return (
    <Screen
      header={
        <Header title={t('importing.title')} subtitle={name} onBack={onBack} />
      }
      footer={
        result ? (
          <Button
            label={t('importing.review.open')}
            disabled={isPending}
            onPress={() => onOpen(score)}
          />
        ) : (
          <Banner
            isError
            message={
              error
                ? describeImportError(error, t)
                : t('importing.review.noTrackSelected')
            }
          />
        )
      }
    >
      <ScoreSummary score={score} />
      {(encoding !== undefined || warnings.includes('unreadableText')) && (
        <AlphabetChooser
          score={score}
          encoding={encoding}
          onChoose={onChooseEncoding}
        />
      )}
      {draft.result.omittedTracks.length > 0 && (
        <>
          <Banner message={tracksMessage} />
          <SectionLabel label={t('importing.review.tracksLabel')} />
          <TrackList
            tracks={tracks}
            selectedIndexes={selectedIndexes}
            onChange={setSelectedIndexes}
          />
        </>
      )}
      {warnings
        .filter(warning => warning !== 'unreadableText')
        .map(warning => (
          <Banner key={warning} message={t(`importing.warnings.${warning}`)} />
        ))}
    </Screen>
  );
}
