import type { AudioGraph, GainGraphNode } from '../services/audio';

const FADE_TIME_CONSTANT_SEC = 0.012;
const FADE_DURATION_SEC = 0.12;
const DISCONNECT_DELAY_MS = 300;

/** Silences `node` without a click, and returns the time at which its sources may stop. */
export function fadeOut(graph: AudioGraph, node: GainGraphNode): number {
  node.gain.setTargetAtTime(0, graph.currentTime, FADE_TIME_CONSTANT_SEC);
  setTimeout(() => node.disconnect(), DISCONNECT_DELAY_MS);
  return graph.currentTime + FADE_DURATION_SEC;
}
