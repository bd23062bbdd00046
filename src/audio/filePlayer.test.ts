import { playAudioFile } from './filePlayer';
import { renderAudio, SAMPLE_RATE } from './testing/renderAudio';

/** Returns one second of audio in which each sample's value is its time. */
async function createRamp(context) {
  const buffer = context.createBuffer(1, SAMPLE_RATE, SAMPLE_RATE);
  buffer.copyToChannel(
    Float32Array.from(
      { length: SAMPLE_RATE },
      (_, index) => index / SAMPLE_RATE,
    ),
    0,
  );
  return buffer;
}

async function listStatuses(loadAudio) {
  const statuses = new Set();
  await renderAudio(1, ({ output, context }) =>
    playAudioFile(output, loadAudio(context), 0.5, state =>
      statuses.add(state.status),
    ),
  );
  return [...statuses];
}

test('a file plays from the given offset', async () => {
  const samples = await renderAudio(1, ({ output, context }) =>
    playAudioFile(output, createRamp(context), 0.5, () => {}),
  );
  expect(samples[0.25 * SAMPLE_RATE]).toBeCloseTo(0.75);
});

test('playback ends with the file', async () => {
  expect(await listStatuses(createRamp)).toEqual([
    'loading',
    'playing',
    'idle',
  ]);
});

test('a file that cannot be decoded is reported', async () => {
  expect(
    await listStatuses(() => Promise.reject(new Error('Invalid data'))),
  ).toEqual(['loading', 'failed']);
});
