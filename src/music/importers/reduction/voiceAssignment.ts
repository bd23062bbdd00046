import { sumBy } from '../../arithmetic';
import { findMaximum, findMinimum } from '../../collections';
import { VOICE_NAMES, type VoiceName } from '../../score';
import { getNamedVoices } from './trackNames';
import { MAX_PART_COUNT, type TrackProfile } from './trackProfile';
import { VOICE_RANGES } from './voiceRanges';

export interface TrackVoices {
  trackIndex: number;
  /** Highest first. */
  voices: VoiceName[];
}

/** Staves keep their printed order unless a lower one lies this much above its neighbour. */
const ORDER_TOLERANCE_SEMITONES = 3;
/** A top line around middle C or above is the soprano, however low it lies for one. */
const MIN_SOPRANO_MEAN_PITCH = 60;

function assignByName(tracks: TrackProfile[]): TrackVoices[] | undefined {
  const assignments = tracks.map(track => ({
    trackIndex: track.index,
    voices: getNamedVoices(track.name),
  }));
  const voices = assignments.flatMap(assignment => assignment.voices);
  // A closed score may label its two staves only "Soprano" and "Bass".
  const namesEveryLine = assignments.every(
    (assignment, index) =>
      assignment.voices.length >=
      (voices.length === MAX_PART_COUNT ? 1 : tracks[index].linePitches.length),
  );
  return namesEveryLine && new Set(voices).size === voices.length
    ? assignments
    : undefined;
}

function orderByPitch(tracks: TrackProfile[]): TrackProfile[] {
  const isDescending = tracks.every(
    (track, index) =>
      index === 0 ||
      track.linePitches[0] <=
        tracks[index - 1].linePitches[0] + ORDER_TOLERANCE_SEMITONES,
  );
  return isDescending
    ? tracks
    : [...tracks].sort(
        (first, second) => second.linePitches[0] - first.linePitches[0],
      );
}

/** Takes lines away from the fullest tracks until four remain, or adds passage lines up to four. */
function chooseLines(tracks: TrackProfile[]): number[][] {
  const linePitches = tracks.map(track => [...track.linePitches]);
  while (linePitches.flat().length > MAX_PART_COUNT) {
    findMaximum(linePitches, pitches => pitches.length).pop();
  }
  tracks.forEach((track, index) => {
    const freeCount = MAX_PART_COUNT - linePitches.flat().length;
    linePitches[index].push(...track.passageLinePitches.slice(0, freeCount));
  });
  return linePitches;
}

/** Returns the voices, in order, whose ranges best fit lines with these mean pitches. */
function findNearestVoices(pitches: number[]): VoiceName[] {
  const subsets = VOICE_NAMES.reduce<VoiceName[][]>(
    (smaller, voice) => [
      ...smaller,
      ...smaller.map(subset => [...subset, voice]),
    ],
    [[]],
  );
  return findMinimum(
    subsets.filter(
      subset =>
        subset.length === pitches.length &&
        (subset[0] === 'S' || pitches[0] < MIN_SOPRANO_MEAN_PITCH),
    ),
    subset =>
      sumBy(subset, (voice, index) =>
        Math.abs(VOICE_RANGES[voice].centre - pitches[index]),
      ),
  );
}

/** Decides which of S, A, T and B each of up to four tracks carries. */
export function assignVoices(tracks: TrackProfile[]): TrackVoices[] {
  const namedAssignments = assignByName(tracks);
  if (namedAssignments) {
    return namedAssignments;
  }
  const orderedTracks = orderByPitch(tracks);
  const linePitches = chooseLines(orderedTracks);
  const voices = findNearestVoices(linePitches.flat());
  return orderedTracks.map((track, index) => ({
    trackIndex: track.index,
    voices: voices.splice(0, linePitches[index].length),
  }));
}
