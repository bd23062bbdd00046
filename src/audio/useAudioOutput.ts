import type { AudioService } from '../services/audio';
import { useServices } from '../services/ServicesContext';
import { AudioOutput } from './output';

const outputs = new WeakMap<AudioService, AudioOutput>();

/** Returns the one output that all screens share. */
export function useAudioOutput(): AudioOutput {
  const { audio } = useServices();
  const output = outputs.get(audio) ?? new AudioOutput(audio);
  outputs.set(audio, output);
  return output;
}
