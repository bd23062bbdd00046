import { DeviceEventEmitter } from 'react-native';
import { createNativeAudio } from './audio';

jest.mock('react-native-audio-api', () => ({
  AudioManager: { addSystemEventListener: () => ({ remove: () => {} }) },
}));

test('disconnecting headphones on Android interrupts playback', () => {
  const listener = jest.fn();
  createNativeAudio().addInterruptionListener(listener);
  DeviceEventEmitter.emit('audioBecomingNoisy');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a removed listener is not called when headphones disconnect', () => {
  const listener = jest.fn();
  const removeListener = createNativeAudio().addInterruptionListener(listener);
  removeListener();
  DeviceEventEmitter.emit('audioBecomingNoisy');
  expect(listener).not.toHaveBeenCalled();
});
