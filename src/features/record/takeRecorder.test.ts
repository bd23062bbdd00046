import { MICROPHONE_SAMPLE_RATE } from '../../services/microphone';
import { flushLibrary } from '../../sync/storage/persistence';
import { MOCK_API_URL } from '../../sync/testing/mockServer';
import { restartDevice, startDevice } from '../../sync/testing/testDevice';
import { Take } from './take';
import { TakeRecorder } from './takeRecorder';

let device;
let microphone;
let listener;
let recorder;
let state;

beforeEach(async () => {
  device = await startDevice(MOCK_API_URL);
  listener = null;
  microphone = {
    requestPermission: async () => true,
    async startCapture(captureListener) {
      listener = captureListener;
      return {
        async stop() {
          listener = null;
        },
      };
    },
  };
  recorder = new TakeRecorder({
    microphone,
    createTake: () => new Take(device.files, device.dispatch, 'Take'),
    onChange: nextState => {
      state = nextState;
    },
  });
});

const flushPromises = () => new Promise(setImmediate);

async function feedSamples(durationSec) {
  listener.onSamples(
    new Int16Array(durationSec * MICROPHONE_SAMPLE_RATE).fill(8000),
  );
  await flushPromises();
}

function readWavDurationSec({ files }) {
  const [wav] = files.contents.values();
  const dataByteCount = wav.readUInt32LE(40);
  expect(wav).toHaveLength(44 + dataByteCount);
  return dataByteCount / 2 / MICROPHONE_SAMPLE_RATE;
}

test('reports a refused permission', async () => {
  microphone.requestPermission = async () => false;
  await recorder.startRecording();
  expect(state).toMatchObject({ status: 'ready', errorCode: 'permission' });
});

test('reports a microphone that does not open', async () => {
  microphone.startCapture = () => Promise.reject(new Error('Input busy'));
  await recorder.startRecording();
  expect(state.errorCode).toBe('microphone');
});

describe('while recording', () => {
  beforeEach(() => recorder.startRecording());

  test('stops by itself at three minutes', async () => {
    await feedSamples(179.5);
    await feedSamples(1);
    expect(state).toMatchObject({ status: 'finished', durationSec: 180 });
  });

  test('writes nothing past three minutes', async () => {
    await feedSamples(181);
    expect(readWavDurationSec(device)).toBe(180);
  });

  test('a call pauses the take and saves all of it', async () => {
    await feedSamples(2);
    await feedSamples(0.5);
    await listener.onInterrupted();
    expect([state.status, readWavDurationSec(device)]).toEqual(['paused', 2.5]);
  });

  test('carrying on after a pause extends the same take', async () => {
    await feedSamples(2);
    await recorder.pauseRecording();
    await recorder.startRecording();
    await feedSamples(3);
    expect(readWavDurationSec(device)).toBe(5);
  });

  test('a killed app keeps the take up to its last full second', async () => {
    await feedSamples(4);
    await feedSamples(0.5);
    await device.dispatch(flushLibrary());
    const restarted = await restartDevice(device);
    const [draft] = Object.values(restarted.getState().transcriptions.drafts);
    expect([draft.durationSec, readWavDurationSec(restarted)]).toEqual([4, 4]);
  });

  test('refuses a take shorter than a second', async () => {
    await feedSamples(0.5);
    await recorder.finishRecording();
    expect(state).toMatchObject({ status: 'ready', errorCode: 'tooShort' });
  });

  test('discarding deletes the file', async () => {
    await feedSamples(2);
    await recorder.discardRecording();
    expect(device.files.contents.size).toBe(0);
  });

  test('finishing releases the microphone', async () => {
    await feedSamples(2);
    await recorder.finishRecording();
    expect(listener).toBeNull();
  });

  test('full storage pauses the take', async () => {
    device.files.writeRange = () => Promise.reject(new Error('Disk full'));
    await feedSamples(2);
    expect(state).toMatchObject({ status: 'paused', errorCode: 'storage' });
  });
});
