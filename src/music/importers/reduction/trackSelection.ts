import { sumBy } from '../../arithmetic';
import { VOICE_NAMES } from '../../score';
import { getNamedVoices, isInstrumentName, isSingerName } from './trackNames';
import { MAX_PART_COUNT, type TrackProfile } from './trackProfile';

export interface TrackSelection {
  tracks: TrackProfile[];
  /** The file leaves the choice open, so the user should confirm it. */
  isUncertain: boolean;
}

const MAX_VOICES_PER_STAFF = 2;

function isSung(track: TrackProfile): boolean {
  return track.hasWords || isSingerName(track.name);
}

function countVoices(tracks: TrackProfile[]): number {
  return sumBy(tracks, track =>
    Math.min(track.linePitches.length, MAX_VOICES_PER_STAFF),
  );
}

/** A closed score is often entered on a "Piano" with words under one of its staves. */
function removeAccompaniment(tracks: TrackProfile[]): TrackProfile[] {
  const sungNames = tracks.filter(isSung).map(track => track.name);
  return tracks.filter(
    ({ name }) =>
      sungNames.length === 0 ||
      sungNames.includes(name) ||
      !isInstrumentName(name),
  );
}

/** Sequencers copy a track to play it on a second instrument. */
function removeDoublings(tracks: TrackProfile[]): TrackProfile[] {
  const signatures = tracks.map(track =>
    [track.noteCount, ...track.linePitches].join(),
  );
  return tracks.filter(
    (_, index) => signatures.indexOf(signatures[index]) === index,
  );
}

/** Returns the first track that is named for each of the four voices, if all are named. */
function findNamedChoir(tracks: TrackProfile[]): TrackProfile[] | undefined {
  const choir = VOICE_NAMES.map(voice =>
    tracks.find(track => getNamedVoices(track.name).includes(voice)),
  );
  return choir.every(Boolean)
    ? tracks.filter(track => choir.includes(track))
    : undefined;
}

/** Chooses the tracks that a choir sings. */
export function selectTracks(allTracks: TrackProfile[]): TrackSelection {
  const candidates = removeAccompaniment(allTracks);
  const sungTracks = candidates.filter(isSung);
  const namedChoir = findNamedChoir(candidates);
  if (namedChoir) {
    return {
      tracks: namedChoir,
      isUncertain: sungTracks.length > namedChoir.length,
    };
  }
  if (countVoices(candidates) <= MAX_PART_COUNT) {
    return { tracks: candidates, isUncertain: false };
  }
  const distinctTracks = removeDoublings(candidates);
  const leadingTracks = distinctTracks.filter(
    (_, index) =>
      countVoices(distinctTracks.slice(0, index + 1)) <= MAX_PART_COUNT,
  );
  const isChoir =
    countVoices(leadingTracks) === MAX_PART_COUNT && leadingTracks.some(isSung);
  return {
    tracks:
      isChoir || sungTracks.length === 0
        ? leadingTracks
        : sungTracks.slice(0, MAX_PART_COUNT),
    isUncertain: true,
  };
}
