import { Mutex } from 'async-mutex';
import { AppState, DeviceEventEmitter } from 'react-native';
import { AudioContext, AudioManager } from 'react-native-audio-api';
import type { AudioService } from '../audio';
import {
  acquireAudioSession,
  addSessionInterruptionListener,
  releaseAudioSession,
} from './audioSession';

function addInterruptionListener(listener: () => void): () => void {
  const removeSessionListener = addSessionInterruptionListener(listener);
  const routeSubscription = AudioManager.addSystemEventListener(
    'routeChange',
    event => {
      if (event.reason === 'OldDeviceUnavailable') {
        listener();
      }
    },
  );
  // MainActivity emits this, because Android has no `routeChange` event.
  const headphoneSubscription = DeviceEventEmitter.addListener(
    'audioBecomingNoisy',
    listener,
  );
  // The timers that schedule notes do not run in the background.
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'background') {
      listener();
    }
  });
  return () => {
    removeSessionListener();
    routeSubscription.remove();
    headphoneSubscription.remove();
    appStateSubscription.remove();
  };
}

export function createNativeAudio(): AudioService {
  const outputMutex = new Mutex();
  let holderCount = 0;
  let context: AudioContext | undefined;

  function getContext(): AudioContext {
    context ??= new AudioContext();
    return context;
  }

  async function startOutput(): Promise<AudioContext> {
    await acquireAudioSession('playback');
    try {
      await getContext().resume();
    } catch (error) {
      await releaseAudioSession('playback');
      throw error;
    }
    holderCount += 1;
    return getContext();
  }

  async function stopOutput(): Promise<void> {
    holderCount -= 1;
    try {
      if (holderCount === 0) {
        await getContext().suspend();
      }
    } finally {
      await releaseAudioSession('playback');
    }
  }

  return {
    startOutput: () => outputMutex.runExclusive(startOutput),
    stopOutput: () => outputMutex.runExclusive(stopOutput),
    // Without the scheme, an Android release build looks for a bundled asset.
    decodeFile: path =>
      getContext().decodeAudioData(`file://${encodeURI(path)}`),
    addInterruptionListener,
  };
}
