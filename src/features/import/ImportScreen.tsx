import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { TitledScore } from '../../music/sheet';
import type { ExternalFile } from '../../services/pickers';
import { createSheet } from '../../sync/sheets/sheetActions';
import { useAppDispatch } from '../../sync/storeHooks';
import { FailureStep } from './FailureStep';
import { ReadingStep } from './ReadingStep';
import { ReviewStep } from './ReviewStep';
import { StartStep } from './StartStep';
import { TuneStep } from './TuneStep';
import { hasSeveralTunes, useImport } from './useImport';

export function ImportScreen({
  route,
}: StaticScreenProps<{ openedFile: ExternalFile } | undefined>): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { state, pickFile, chooseTune, chooseEncoding, cancelStep } = useImport(
    openSheet,
    route.params?.openedFile,
  );

  function openSheet(score: TitledScore): void {
    // A second tap can arrive before the sheet has replaced this screen.
    if (!navigation.isFocused()) {
      return;
    }
    const sheetId = dispatch(createSheet(score, 'import'));
    navigation.dispatch(StackActions.replace('Sheet', { sheetId }));
  }

  switch (state.step) {
    case 'start':
      return <StartStep onPickFile={pickFile} onBack={navigation.goBack} />;
    case 'reading':
      return (
        <ReadingStep
          fileName={state.fileName}
          progress={state.progress}
          onCancel={cancelStep}
        />
      );
    case 'choosingTune':
      return (
        <TuneStep
          source={state.source}
          onChoose={tuneIndex => chooseTune(state.source, tuneIndex)}
          onBack={navigation.goBack}
        />
      );
    case 'reviewing':
      return (
        <ReviewStep
          draft={state}
          onChooseEncoding={encoding => chooseEncoding(state, encoding)}
          onOpen={openSheet}
          onBack={cancelStep}
        />
      );
    case 'failed':
      return (
        <FailureStep
          error={state.error}
          hasOtherTunes={hasSeveralTunes(state.source)}
          onPickFile={pickFile}
          onBack={cancelStep}
        />
      );
  }
}
