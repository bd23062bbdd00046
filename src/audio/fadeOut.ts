import type { AudioGraph, GainGraphNode } from '../services/audio';

const FADE_SEC = 0.06;
const DISCONNECT_MARGIN_SEC = 0.25;

/**
 * Fades a node of gain 1 without a click, and returns the time at which its
 * sources may stop. The node stays connected until `lastStartTime`, because
 * react-native-audio-api frees only sources that have started and ended.
 */
export function fadeOut(
  graph: AudioGraph,
  node: GainGraphNode,
  lastStartTime = 0,
): number {
  const { currentTime } = graph;
  const endTime = currentTime + FADE_SEC;
  node.gain.setValueAtTime(1, currentTime);
  node.gain.linearRampToValueAtTime(0, endTime);
  const disconnectTime =
    Math.max(endTime, lastStartTime) + DISCONNECT_MARGIN_SEC;
  setTimeout(() => node.disconnect(), (disconnectTime - currentTime) * 1000);
  return endTime;
}
