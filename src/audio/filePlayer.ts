import type { AudioGraph, DecodedAudio } from '../services/audio';
import { fadeOut } from './fadeOut';
import type { AudioOutput } from './output';

const FADE_IN_SEC = 0.015;
const PROGRESS_INTERVAL_MS = 100;

export interface FilePlayerState {
  status: 'idle' | 'loading' | 'playing' | 'failed';
  positionSec: number;
}

function startSource(
  graph: AudioGraph,
  audio: DecodedAudio,
  fromSec: number,
): () => void {
  const envelope = graph.createGain();
  envelope.gain.setValueAtTime(0, graph.currentTime);
  envelope.gain.linearRampToValueAtTime(1, graph.currentTime + FADE_IN_SEC);
  envelope.connect(graph.destination);
  const source = graph.createBufferSource();
  source.buffer = audio;
  source.connect(envelope);
  source.start(graph.currentTime, fromSec);
  return () => source.stop(fadeOut(graph, envelope));
}

/**
 * Plays `audio` from `fromSec` once it is decoded, and returns a function that
 * stops it. The last state that `onChange` receives is idle or failed.
 */
export function playAudioFile(
  output: AudioOutput,
  audio: Promise<DecodedAudio>,
  fromSec: number,
  onChange: (state: FilePlayerState) => void,
): () => void {
  const cleanups: (() => void)[] = [];
  let isFinished = false;
  let positionSec = fromSec;

  function finishPlayback(status: 'idle' | 'failed'): void {
    if (!isFinished) {
      isFinished = true;
      cleanups.forEach(cleanUp => cleanUp());
      onChange({ status, positionSec });
    }
  }

  function startPlayback(graph: AudioGraph, decoded: DecodedAudio): void {
    const startTime = graph.currentTime;
    const timer = setInterval(() => {
      positionSec = fromSec + graph.currentTime - startTime;
      if (positionSec < decoded.duration) {
        onChange({ status: 'playing', positionSec });
      } else {
        positionSec = 0;
        finishPlayback('idle');
      }
    }, PROGRESS_INTERVAL_MS);
    cleanups.push(startSource(graph, decoded, fromSec), () =>
      clearInterval(timer),
    );
    onChange({ status: 'playing', positionSec });
  }

  function acquireOutput(decoded: DecodedAudio): void {
    if (!isFinished) {
      cleanups.push(
        output.acquire({
          onReady: graph => startPlayback(graph, decoded),
          onFailed: () => finishPlayback('failed'),
          onRevoked: () => finishPlayback('idle'),
        }),
      );
    }
  }

  onChange({ status: 'loading', positionSec });
  audio.then(acquireOutput, () => finishPlayback('failed'));
  return () => finishPlayback('idle');
}
