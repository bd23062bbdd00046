import { SEMITONES_PER_OCTAVE } from '../../pitch';
import { getTrackNotes, type ParsedTrack } from '../parsedScore';
import { getNamedVoices } from './trackNames';
import { getMeanPitch } from './trackProfile';
import { VOICE_RANGES } from './voiceRanges';

/** G4. No tenor or bass line averages above it. */
const MAX_LOW_VOICE_MEAN_PITCH = 67;

/**
 * Some files store men's parts at the written pitch of a treble clef, or of ABC's
 * `middle=d`. Returns `track` itself when it needs no correction.
 */
export function restoreLowVoiceOctave(track: ParsedTrack): ParsedTrack {
  const [voice = track.hasBassClef ? 'B' : 'S'] = getNamedVoices(track.name);
  const meanPitch = getMeanPitch(getTrackNotes(track));
  if (voice === 'S' || voice === 'A' || meanPitch <= MAX_LOW_VOICE_MEAN_PITCH) {
    return track;
  }
  const octaveCount = Math.round(
    (meanPitch - VOICE_RANGES[voice].centre) / SEMITONES_PER_OCTAVE,
  );
  const voices = track.voices.map(({ notes, rests }) => ({
    notes: notes.map(note => ({
      ...note,
      midiPitch: note.midiPitch - octaveCount * SEMITONES_PER_OCTAVE,
    })),
    rests,
  }));
  const lowered = { ...track, voices };
  return getTrackNotes(lowered).every(note => note.midiPitch >= 0)
    ? lowered
    : track;
}
