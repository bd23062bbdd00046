import type { VoiceName } from '../../score';

interface VoiceRange {
  lowest: number;
  centre: number;
  highest: number;
}

/** MIDI pitches. The limits are generous: they only decide who can share a note. */
export const VOICE_RANGES: Record<VoiceName, VoiceRange> = {
  S: { lowest: 57, centre: 69, highest: 84 },
  A: { lowest: 53, centre: 64, highest: 77 },
  T: { lowest: 45, centre: 58, highest: 69 },
  B: { lowest: 39, centre: 50, highest: 64 },
};
