import { sumBy } from '../../arithmetic';
import {
  compareOnsets,
  getTrackNotes,
  type ParsedNote,
  type ParsedTrack,
} from '../parsedScore';

export const MAX_PART_COUNT = 4;

/** A track has n lines when at least this share of its chords have n notes. */
const MIN_LINE_SHARE = 0.3;

export interface TrackProfile {
  index: number;
  name: string;
  noteCount: number;
  hasWords: boolean;
  /** The mean MIDI pitch of each line that the track carries, highest first. */
  linePitches: number[];
}

/** Returns the pitches that sound at each onset, highest first. */
function listChords(notes: ParsedNote[]): number[][] {
  const chords: number[][] = [];
  let sounding: ParsedNote[] = [];
  notes.forEach((note, index) => {
    sounding.push(note);
    if (notes[index + 1]?.startTick !== note.startTick) {
      sounding = sounding
        .filter(other => other.endTick > note.startTick)
        .sort((first, second) => second.midiPitch - first.midiPitch)
        .slice(0, MAX_PART_COUNT);
      chords.push(sounding.map(other => other.midiPitch));
    }
  });
  return chords;
}

export function profileTrack(track: ParsedTrack, index: number): TrackProfile {
  const notes = getTrackNotes(track).sort(compareOnsets);
  const chords = listChords(notes);
  const linePitches: number[] = [];
  for (let lineIndex = 0; lineIndex < MAX_PART_COUNT; lineIndex++) {
    const fullChords = chords.filter(chord => chord.length > lineIndex);
    if (
      lineIndex === 0 ||
      fullChords.length >= MIN_LINE_SHARE * chords.length
    ) {
      const sum = sumBy(fullChords, chord => chord[lineIndex]);
      linePitches.push(sum / fullChords.length);
    }
  }
  return {
    index,
    name: track.name,
    noteCount: notes.length,
    hasWords: notes.some(note => note.syllables),
    linePitches,
  };
}
