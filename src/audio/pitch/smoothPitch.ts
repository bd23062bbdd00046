import { sumValues } from '../../music/arithmetic';

/** About one cycle of vibrato. */
const AVERAGED_FRAME_COUNT = 3;
/** A consonant does not blank the meter. */
const HELD_FRAME_COUNT = 4;
const NEW_NOTE_SEMITONES = 1.5;

/** Returns a filter that steadies consecutive pitches for display. */
export function createPitchSmoother(): (
  midiPitch: number | null,
) => number | null {
  let recentPitches: number[] = [];
  let silentFrameCount = 0;
  return midiPitch => {
    silentFrameCount = midiPitch === null ? silentFrameCount + 1 : 0;
    if (midiPitch !== null) {
      recentPitches = [...recentPitches, midiPitch]
        .filter(pitch => Math.abs(pitch - midiPitch) < NEW_NOTE_SEMITONES)
        .slice(-AVERAGED_FRAME_COUNT);
    } else if (silentFrameCount > HELD_FRAME_COUNT) {
      recentPitches = [];
    }
    return recentPitches.length > 0
      ? sumValues(recentPitches) / recentPitches.length
      : null;
  };
}
