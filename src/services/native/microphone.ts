import { Buffer } from 'buffer';
import { Linking } from 'react-native';
import { AudioManager } from 'react-native-audio-api';
import AudioRecord from 'react-native-audio-record';
import { createExclusiveCapture, type OpenInput } from '../exclusiveCapture';
import { MICROPHONE_SAMPLE_RATE, type Microphone } from '../microphone';
import { files } from './files';

/** Android's VOICE_RECOGNITION source has no gain control or noise suppression. */
const ANDROID_AUDIO_SOURCE = 6;

function decodeSamples(base64: string): Int16Array {
  const bytes = Buffer.from(base64, 'base64');
  return new Int16Array(bytes.buffer, bytes.byteOffset, bytes.length / 2);
}

const openInput: OpenInput = async onSamples => {
  AudioRecord.init({
    sampleRate: MICROPHONE_SAMPLE_RATE,
    channels: 1,
    bitsPerSample: 16,
    audioSource: ANDROID_AUDIO_SOURCE,
    wavFile: 'capture.wav',
  });
  AudioRecord.on('data', base64 => onSamples(decodeSamples(base64)));
  AudioRecord.start();
  // The library's own file is complete only after `stop`, so callers keep the stream instead.
  return async () => files.deletePath(await AudioRecord.stop());
};

export const microphone: Microphone = {
  requestPermission: async () =>
    (await AudioManager.requestRecordingPermissions()) === 'Granted',
  openSettings: () => Linking.openSettings(),
  startCapture: createExclusiveCapture(openInput),
};
