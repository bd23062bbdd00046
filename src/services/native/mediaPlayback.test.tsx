import { act, render } from '@testing-library/react-native';
import { Audio, AudioContext } from 'react-native-audio-api';
import { ServicesContext } from '../ServicesContext';
import { createNativeMediaPlayback } from './mediaPlayback';

jest.mock('react-native-audio-api', () => ({
  Audio: jest.fn(() => null),
  AudioContext: class {},
}));

const MediaPlayback = createNativeMediaPlayback();

async function renderPlayback() {
  const audio = {
    startOutput: async () => new AudioContext(),
    stopOutput: jest.fn(),
    addInterruptionListener: () => () => {},
  };
  const { unmount } = render(
    <ServicesContext value={{ audio }}>
      <MediaPlayback path="/drafts/take.wav" startSec={12} />
    </ServicesContext>,
  );
  await act(async () => {});
  const { ref, onLoad } = Audio.mock.lastCall[0];
  ref.current = { seekToTime: jest.fn(), play: jest.fn() };
  return { audio, handle: ref.current, onLoad, unmount };
}

test('a loaded file seeks to the start of the excerpt', async () => {
  const { handle, onLoad } = await renderPlayback();
  onLoad();
  expect(handle.seekToTime).toHaveBeenCalledWith(12);
});

test('the reload at the end of the file does not play it again', async () => {
  const { handle, onLoad } = await renderPlayback();
  onLoad();
  onLoad();
  expect(handle.play).toHaveBeenCalledTimes(1);
});

test('unmounting gives the output back', async () => {
  const { audio, unmount } = await renderPlayback();
  await act(async () => unmount());
  expect(audio.stopOutput).toHaveBeenCalledTimes(1);
});
