import { createNativeAudio } from './audio';
import { releaseAudioSession } from './audioSession';

const mockContext = {
  resume: jest.fn(),
  suspend: jest.fn(),
  decodeAudioData: jest.fn(),
};

jest.mock('react-native', () => ({}));
jest.mock('react-native-audio-api', () => ({
  AudioContext: jest.fn(() => mockContext),
}));
jest.mock('./audioSession');

beforeEach(() => jest.clearAllMocks());

test('the graph keeps running while another holder plays', async () => {
  const audio = createNativeAudio();
  await audio.startOutput();
  await Promise.all([audio.startOutput(), audio.stopOutput()]);
  expect(mockContext.suspend).not.toHaveBeenCalled();
});

test('the last holder suspends the graph', async () => {
  const audio = createNativeAudio();
  await audio.startOutput();
  await audio.stopOutput();
  expect(mockContext.suspend).toHaveBeenCalledTimes(1);
});

test('a graph that cannot resume releases the session', async () => {
  mockContext.resume.mockRejectedValueOnce(new Error('No output'));
  await expect(createNativeAudio().startOutput()).rejects.toThrow('No output');
  expect(releaseAudioSession).toHaveBeenCalledWith('playback');
});

test('a file is decoded through a percent-encoded URI', async () => {
  await createNativeAudio().decodeFile('/cache/100% sure.mp3');
  expect(mockContext.decodeAudioData).toHaveBeenCalledWith(
    'file:///cache/100%25%20sure.mp3',
  );
});
