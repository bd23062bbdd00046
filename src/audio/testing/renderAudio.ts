import { OfflineAudioContext } from 'node-web-audio-api';
import type { AudioGraph } from '../../services/audio';
import { AudioOutput } from '../output';
import { createSilentAudio } from './silentAudio';

export const SAMPLE_RATE = 32000;

export interface RenderSession {
  output: AudioOutput;
  context: OfflineAudioContext;
  interrupt(): void;
}

/**
 * Returns a graph whose clock is Jest's. It is rendered only after that clock
 * has run, so `disconnect`, which cannot be scheduled, is ignored. The engine
 * accepts one `stop` per oscillator, so `pendingStops` collects the last.
 */
function createOfflineGraph(
  context: OfflineAudioContext,
  pendingStops: Map<object, () => void>,
): AudioGraph {
  return {
    get currentTime() {
      return jest.now() / 1000;
    },
    destination: context.destination,
    createGain: () => Object.assign(context.createGain(), { disconnect() {} }),
    createOscillator() {
      const oscillator = context.createOscillator();
      const stop = oscillator.stop.bind(oscillator);
      oscillator.stop = time => pendingStops.set(oscillator, () => stop(time));
      return oscillator;
    },
    createBufferSource: () => context.createBufferSource(),
    // The engine rejects typed arrays from Jest's realm.
    createPeriodicWave: (real, imag) =>
      context.createPeriodicWave([...real], [...imag]),
  };
}

/**
 * Renders what `start` plays through a real Web Audio engine. `start` may use
 * `setTimeout` to act later, in the time of the rendered audio.
 */
export async function renderAudio(
  durationSec: number,
  start: (session: RenderSession) => void,
): Promise<Float32Array> {
  const context = new OfflineAudioContext(
    1,
    durationSec * SAMPLE_RATE,
    SAMPLE_RATE,
  );
  const pendingStops = new Map<object, () => void>();
  let interrupt = (): void => {};
  const output = new AudioOutput({
    ...createSilentAudio(),
    startOutput: async () => createOfflineGraph(context, pendingStops),
    addInterruptionListener(listener) {
      interrupt = listener;
      return () => {};
    },
  });
  jest.useFakeTimers({ now: 0 });
  start({ output, context, interrupt });
  await jest.advanceTimersByTimeAsync(durationSec * 1000);
  jest.useRealTimers();
  pendingStops.forEach(stop => stop());
  return (await context.startRendering()).getChannelData(0).slice();
}
