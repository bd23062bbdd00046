import { AudioManager } from 'react-native-audio-api';
import { acquireAudioSession, releaseAudioSession } from './audioSession';

jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    observeAudioInterruptions: jest.fn(),
    setAudioSessionActivity: jest.fn(),
    setAudioSessionOptions: jest.fn(),
  },
}));

function listArguments(method) {
  return jest.mocked(AudioManager[method]).mock.calls.flat();
}

async function recordDuringPlayback() {
  await acquireAudioSession('playback');
  await acquireAudioSession('recording');
  await releaseAudioSession('recording');
  await releaseAudioSession('playback');
}

beforeEach(() => jest.clearAllMocks());

test('the category that ignores the silent switch returns after recording', async () => {
  await recordDuringPlayback();
  expect(
    listArguments('setAudioSessionOptions').map(options => options.iosCategory),
  ).toEqual(['playback', 'playAndRecord', 'playback']);
});

test('audio focus is requested once and kept until the last holder leaves', async () => {
  await recordDuringPlayback();
  expect(listArguments('observeAudioInterruptions')).toEqual([true, false]);
});

test('a refused activation leaves no holder', async () => {
  jest
    .mocked(AudioManager.setAudioSessionActivity)
    .mockRejectedValueOnce(new Error('Busy'));
  await expect(acquireAudioSession('playback')).rejects.toThrow('Busy');
  expect(listArguments('observeAudioInterruptions')).toEqual([true, false]);
});

test('activation waits for a deactivation in progress', async () => {
  await acquireAudioSession('recording');
  const completions = [];
  jest
    .mocked(AudioManager.setAudioSessionActivity)
    .mockImplementationOnce(async () => {
      await new Promise(setImmediate);
      completions.push('deactivated');
    });
  await Promise.all([
    releaseAudioSession('recording'),
    acquireAudioSession('playback').then(() => completions.push('activated')),
  ]);
  await releaseAudioSession('playback');
  expect(completions).toEqual(['deactivated', 'activated']);
});

test('a refused deactivation is not an error', async () => {
  await acquireAudioSession('recording');
  jest
    .mocked(AudioManager.setAudioSessionActivity)
    .mockRejectedValueOnce(new Error('Busy'));
  await expect(releaseAudioSession('recording')).resolves.toBeUndefined();
});
