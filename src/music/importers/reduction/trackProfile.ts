import { sumBy, sumValues } from '../../arithmetic';
import { splitIntoRuns } from '../../collections';
import {
  compareOnsets,
  getTrackNotes,
  type ParsedNote,
  type ParsedTrack,
} from '../parsedScore';

export const MAX_PART_COUNT = 4;

/** A track has n lines when at least this share of its chords have n notes. */
const MIN_LINE_SHARE = 0.3;

/** Fewer consecutive chords are a divided cadence, not a passage in harmony. */
const MIN_PASSAGE_CHORD_COUNT = 6;

export interface TrackProfile {
  index: number;
  name: string;
  noteCount: number;
  hasWords: boolean;
  /** The mean MIDI pitch of each line that the track carries, highest first. */
  linePitches: number[];
  /** The same for further lines that only a passage has, such as a refrain after unison verses. */
  passageLinePitches: number[];
}

export function getMeanPitch(notes: ParsedNote[]): number {
  return sumBy(notes, note => note.midiPitch) / Math.max(notes.length, 1);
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

function hasPassage(chords: number[][], lineIndex: number): boolean {
  return splitIntoRuns(
    chords,
    (previous, chord) =>
      previous.length > lineIndex && chord.length > lineIndex,
  ).some(run => run.length >= MIN_PASSAGE_CHORD_COUNT);
}

export function profileTrack(track: ParsedTrack, index: number): TrackProfile {
  const notes = getTrackNotes(track).sort(compareOnsets);
  const chords = listChords(notes);
  const linePitches: number[] = [];
  const passageLinePitches: number[] = [];
  for (let lineIndex = 0; lineIndex < MAX_PART_COUNT; lineIndex++) {
    const pitches = chords.flatMap(chord => chord[lineIndex] ?? []);
    const meanPitch = sumValues(pitches) / pitches.length;
    if (lineIndex === 0 || pitches.length >= MIN_LINE_SHARE * chords.length) {
      linePitches.push(meanPitch);
    } else if (hasPassage(chords, lineIndex)) {
      passageLinePitches.push(meanPitch);
    }
  }
  return {
    index,
    name: track.name,
    noteCount: notes.length,
    hasWords: notes.some(note => note.syllables),
    linePitches,
    passageLinePitches,
  };
}
