import {
  StackActions,
  useFocusEffect,
  useNavigation,
} from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../sync/storeHooks';
import { selectDraft } from '../../sync/transcriptions/transcriptionSelectors';
import type { Transcription } from './transcriptionProgress';

/** Opens the sheet when it is ready, and Preview when the draft is returned to the user. */
export function useNextScreen(
  transcription: Transcription | undefined,
  isAcceptingHymn: boolean,
): void {
  const navigation = useNavigation();
  const { haptics } = useServices();
  // A returned draft gets a new job id, so it is followed by its own.
  const [draftId] = useState(transcription?.draft?.id);
  const isDraftReturned = useAppSelector(
    state =>
      draftId !== undefined &&
      selectDraft(state, draftId)?.status === 'editing',
  );
  const job = transcription?.job;
  const sheetId =
    job?.state === 'done' && !job.hymnOffer ? job.sheetId : undefined;

  useFocusEffect(
    useCallback(() => {
      if (isAcceptingHymn) {
        return;
      }
      if (sheetId) {
        haptics.trigger('notificationSuccess');
        navigation.dispatch(StackActions.replace('Sheet', { sheetId }));
      } else if (isDraftReturned) {
        navigation.dispatch(StackActions.replace('Preview', { draftId }));
      }
    }, [
      draftId,
      haptics,
      isAcceptingHymn,
      isDraftReturned,
      navigation,
      sheetId,
    ]),
  );
}
