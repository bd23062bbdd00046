import { toByteArray } from 'base64-js';
import { Linking } from 'react-native';
import { AudioManager } from 'react-native-audio-api';
import AudioRecord from 'react-native-audio-record';
import { createExclusiveCapture, type OpenInput } from '../exclusiveCapture';
import { MICROPHONE_SAMPLE_RATE, type Microphone } from '../microphone';
import {
  acquireAudioSession,
  addSessionInterruptionListener,
  releaseAudioSession,
} from './audioSession';

/** Android's VOICE_RECOGNITION source has no gain control or noise suppression. */
const ANDROID_AUDIO_SOURCE = 6;

/** Uses the library as patched: `start` can reject, and no file is written. */
const openInput: OpenInput = async ({ onSamples, onInterrupted }) => {
  await acquireAudioSession('recording');
  AudioRecord.init({
    sampleRate: MICROPHONE_SAMPLE_RATE,
    channels: 1,
    bitsPerSample: 16,
    audioSource: ANDROID_AUDIO_SOURCE,
  });
  AudioRecord.on('data', base64 =>
    onSamples(new Int16Array(toByteArray(base64).buffer)),
  );
  try {
    await AudioRecord.start();
  } catch (error) {
    await releaseAudioSession('recording');
    throw error;
  }
  const removeInterruptionListener =
    addSessionInterruptionListener(onInterrupted);
  return async () => {
    removeInterruptionListener();
    await AudioRecord.stop();
    await releaseAudioSession('recording');
  };
};

/** On Android a request backgrounds the app, which stops playback, even if access is already granted. */
async function requestPermission(): Promise<boolean> {
  return (
    (await AudioManager.checkRecordingPermissions()) === 'Granted' ||
    (await AudioManager.requestRecordingPermissions()) === 'Granted'
  );
}

export function createNativeMicrophone(): Microphone {
  return {
    requestPermission,
    openSettings: () => Linking.openSettings(),
    startCapture: createExclusiveCapture(openInput),
  };
}
