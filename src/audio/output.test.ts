import { buildScore } from '../music/testing/buildScore';
import { AudioOutput } from './output';
import { ScorePlayer } from './scorePlayer';
import { createSilentAudio } from './testing/silentAudio';

jest.useFakeTimers();

function createClient() {
  return { onReady: jest.fn(), onFailed: jest.fn(), onRevoked: jest.fn() };
}

function createService() {
  return {
    ...createSilentAudio(),
    startOutput: jest.fn(async () => ({})),
    stopOutput: jest.fn(async () => {}),
  };
}

test('an idle output is given back to the device', async () => {
  const service = createService();
  new AudioOutput(service).acquire(createClient())();
  await jest.runAllTimersAsync();
  expect(service.stopOutput).toHaveBeenCalledTimes(1);
});

test('a sound that is stopped while the output opens never starts', async () => {
  const client = createClient();
  new AudioOutput(createService()).acquire(client)();
  await jest.runAllTimersAsync();
  expect(client.onReady).not.toHaveBeenCalled();
});

test('a refused output is reported by the player', async () => {
  const service = createService();
  service.startOutput.mockRejectedValueOnce(new Error('Session is busy'));
  const player = new ScorePlayer(new AudioOutput(service), {
    score: buildScore('C4'),
    transposeSemitones: 0,
  });
  player.play();
  await jest.runAllTimersAsync();
  expect(player.getState()).toMatchObject({
    isPlaying: false,
    hasFailed: true,
  });
});

test('a refused output is requested again by the next sound', async () => {
  const service = createService();
  service.startOutput.mockRejectedValueOnce(new Error('Session is busy'));
  const output = new AudioOutput(service);
  output.acquire(createClient());
  await jest.runAllTimersAsync();
  const client = createClient();
  output.acquire(client);
  await jest.runAllTimersAsync();
  expect(client.onReady).toHaveBeenCalled();
});
