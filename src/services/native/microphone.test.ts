import { AudioManager } from 'react-native-audio-api';
import AudioRecord from 'react-native-audio-record';
import {
  addSessionInterruptionListener,
  releaseAudioSession,
} from './audioSession';
import { createNativeMicrophone } from './microphone';

jest.mock('react-native', () => ({}));
jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    checkRecordingPermissions: jest.fn(),
    requestRecordingPermissions: jest.fn(),
  },
}));
jest.mock('react-native-audio-record', () => ({
  init: jest.fn(),
  on: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('./audioSession');

function startCapture(listener = {}) {
  return createNativeMicrophone().startCapture(listener);
}

beforeEach(() => {
  jest.resetAllMocks();
  addSessionInterruptionListener.mockReturnValue(() => {});
});

test('granted access is not requested again', async () => {
  AudioManager.checkRecordingPermissions.mockResolvedValue('Granted');
  await createNativeMicrophone().requestPermission();
  expect(AudioManager.requestRecordingPermissions).not.toHaveBeenCalled();
});

test.each([
  ['Granted', true],
  ['Denied', false],
  ['Undetermined', false],
])('the answer %s to the prompt resolves %s', async (answer, expected) => {
  AudioManager.checkRecordingPermissions.mockResolvedValue('Undetermined');
  AudioManager.requestRecordingPermissions.mockResolvedValue(answer);
  expect(await createNativeMicrophone().requestPermission()).toBe(expected);
});

test('blocks arrive as signed 16-bit samples', async () => {
  const onSamples = jest.fn();
  await startCapture({ onSamples });
  const [, emitData] = AudioRecord.on.mock.lastCall;
  emitData(Buffer.from([0x01, 0x00, 0x00, 0x80]).toString('base64'));
  expect(onSamples).toHaveBeenCalledWith(Int16Array.of(1, -32768));
});

test('a busy microphone releases the session', async () => {
  AudioRecord.start.mockRejectedValue(new Error('Busy'));
  await expect(startCapture()).rejects.toThrow('Busy');
  expect(releaseAudioSession).toHaveBeenCalledWith('recording');
});

test('a phone call closes the input before it is reported', async () => {
  await new Promise(onInterrupted => {
    void startCapture({ onInterrupted }).then(() =>
      addSessionInterruptionListener.mock.lastCall[0](),
    );
  });
  expect(AudioRecord.stop).toHaveBeenCalledTimes(1);
});
