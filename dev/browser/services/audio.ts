import { AudioContext } from 'react-native-audio-api';
import type { AudioService } from '../../../src/services/audio';
import { readBlob } from './files';

export function createBrowserAudio(): AudioService {
  let context: AudioContext | undefined;

  function getContext(): AudioContext {
    context ??= new AudioContext();
    return context;
  }

  return {
    async startOutput() {
      await getContext().resume();
      return getContext();
    },
    stopOutput: () => getContext().suspend(),
    async decodeFile(path) {
      const blob = await readBlob(path);
      return getContext().decodeAudioData(await blob.arrayBuffer());
    },
    addInterruptionListener(listener) {
      document.addEventListener('visibilitychange', listener);
      return () => document.removeEventListener('visibilitychange', listener);
    },
  };
}
