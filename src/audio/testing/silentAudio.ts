import type { AudioService } from '../../services/audio';

/** An audio service whose output never opens, for tests of screens. */
export function createSilentAudio(): AudioService {
  return {
    startOutput: () => new Promise(() => {}),
    stopOutput: async () => {},
    decodeFile: async () => ({ duration: 1 }),
    addInterruptionListener: () => () => {},
  };
}
