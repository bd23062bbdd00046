import { Mutex } from 'async-mutex';
import { AudioManager, type SessionOptions } from 'react-native-audio-api';

type SessionUse = 'playback' | 'recording';

/** The playback category sounds even when the iOS silent switch is on. */
const PLAYBACK_OPTIONS: SessionOptions = {
  iosCategory: 'playback',
  iosMode: 'default',
};

/** Without `defaultToSpeaker`, iOS plays through the earpiece while recording. */
const RECORDING_OPTIONS: SessionOptions = {
  iosCategory: 'playAndRecord',
  iosMode: 'default',
  iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
  iosAllowHaptics: true,
};

/** iOS runs activation and deactivation on a concurrent queue, which could reorder them. */
const sessionMutex = new Mutex();
const holderCounts: Record<SessionUse, number> = { playback: 0, recording: 0 };

function getHolderCount(): number {
  return holderCounts.playback + holderCounts.recording;
}

function applySessionOptions(): void {
  AudioManager.setAudioSessionOptions(
    holderCounts.recording > 0 ? RECORDING_OPTIONS : PLAYBACK_OPTIONS,
  );
}

async function addHolder(use: SessionUse): Promise<void> {
  // On Android this requests audio focus, and a second request would interrupt the first.
  if (getHolderCount() === 0) {
    AudioManager.observeAudioInterruptions(true);
  }
  holderCounts[use] += 1;
  applySessionOptions();
  try {
    await AudioManager.setAudioSessionActivity(true);
  } catch (error) {
    await removeHolder(use);
    throw error;
  }
}

async function removeHolder(use: SessionUse): Promise<void> {
  holderCounts[use] -= 1;
  if (getHolderCount() > 0) {
    applySessionOptions();
    return;
  }
  AudioManager.observeAudioInterruptions(false);
  // iOS can refuse this during a call, which has taken the session anyway.
  await Promise.allSettled([AudioManager.setAudioSessionActivity(false)]);
}

/** Activates the session. Release it once for each call that resolves. */
export function acquireAudioSession(use: SessionUse): Promise<void> {
  return sessionMutex.runExclusive(() => addHolder(use));
}

/** Deactivates the session when its last holder releases it. */
export function releaseAudioSession(use: SessionUse): Promise<void> {
  return sessionMutex.runExclusive(() => removeHolder(use));
}

/** Reports that a call or another app took the session. */
export function addSessionInterruptionListener(
  listener: () => void,
): () => void {
  const subscription = AudioManager.addSystemEventListener(
    'interruption',
    event => {
      if (event.type === 'began') {
        listener();
      }
    },
  );
  return () => subscription.remove();
}
