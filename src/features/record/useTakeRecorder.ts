import { useFocusEffect } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../sync/storeHooks';
import { useKeepAwake } from '../../ui/useKeepAwake';
import { Take } from './take';
import {
  INITIAL_RECORDER_STATE,
  TakeRecorder,
  type RecorderState,
} from './takeRecorder';

/** The recording pauses, and is saved, when the app or the screen goes out of view. */
export function useTakeRecorder(): [RecorderState, TakeRecorder] {
  const { t } = useTranslation();
  const { files, microphone } = useServices();
  const dispatch = useAppDispatch();
  const [state, setState] = useState(INITIAL_RECORDER_STATE);
  const [recorder] = useState(() => {
    const getTitle = (): string =>
      t('record.defaultTitle', { time: format(Date.now(), 'd MMM, HH:mm') });
    return new TakeRecorder({
      microphone,
      createTake: () => new Take(files, dispatch, getTitle()),
      onChange: setState,
    });
  });

  useFocusEffect(
    useCallback(() => () => recorder.pauseRecording(), [recorder]),
  );

  // Android's permission dialog also backgrounds the app, so only a running recording reacts.
  const isForeground = useAppSelector(({ status }) => status.isForeground);
  const isRecordingInBackground = state.status === 'recording' && !isForeground;
  useEffect(() => {
    if (isRecordingInBackground) {
      void recorder.pauseRecording();
    }
  }, [isRecordingInBackground, recorder]);

  useKeepAwake(state.status === 'recording');
  return [state, recorder];
}
