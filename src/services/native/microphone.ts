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
import { deletePath } from './files';

/** Android's VOICE_RECOGNITION source has no gain control or noise suppression. */
const ANDROID_AUDIO_SOURCE = 6;

const openInput: OpenInput = async ({ onSamples, onInterrupted }) => {
  await acquireAudioSession('recording');
  const removeInterruptionListener =
    addSessionInterruptionListener(onInterrupted);
  AudioRecord.init({
    sampleRate: MICROPHONE_SAMPLE_RATE,
    channels: 1,
    bitsPerSample: 16,
    audioSource: ANDROID_AUDIO_SOURCE,
    wavFile: 'capture.wav',
  });
  AudioRecord.on('data', base64 =>
    onSamples(new Int16Array(toByteArray(base64).buffer)),
  );
  AudioRecord.start();
  return async () => {
    removeInterruptionListener();
    const wavPath = await AudioRecord.stop();
    // The library's file is complete only after `stop`, so callers store the stream instead.
    // The input is closed even if iOS refuses to deactivate the session during a call.
    await Promise.allSettled([
      deletePath(wavPath),
      releaseAudioSession('recording'),
    ]);
  };
};

export function createNativeMicrophone(): Microphone {
  return {
    requestPermission: async () =>
      (await AudioManager.requestRecordingPermissions()) === 'Granted',
    openSettings: () => Linking.openSettings(),
    startCapture: createExclusiveCapture(openInput),
  };
}
