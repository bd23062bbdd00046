/** What the ABC, MusicXML and MIDI parsers produce, before reduction to parts. */

import type { Bar, KeyCandidate, NoteLetter } from '../score';
import { ImportError } from './importError';

export type ImportWarning =
  /** Some words are not valid in the encoding that was used. */
  | 'unreadableText'
  /** Chords have more notes than there are parts. */
  | 'extraNotes'
  /** Drums and other unpitched notes have been left out. */
  | 'percussionOmitted'
  /** The voices of the source disagree about the length of a bar. */
  | 'unevenVoices'
  /** The rhythm was played in, and has been rounded to note values. */
  | 'quantised'
  /** A jump with a coda has been replaced by the bars that it repeats. */
  | 'codaWrittenOut'
  /** A tenor or bass lay far above its range, and has been moved down by octaves. */
  | 'octaveLowered';

export interface TickRange {
  startTick: number;
  endTick: number;
}

export interface ParsedRest extends TickRange {
  fermata?: boolean;
  lineEnd?: boolean;
}

export interface ParsedNote extends ParsedRest {
  /** Sounding pitch. */
  midiPitch: number;
  spelling?: NoteLetter;
  tie?: boolean;
  /** A slur continues from this note to the next. */
  slur?: boolean;
  /** One per verse. The notes of a chord share one array. */
  syllables?: string[];
  /** A small note that shows what someone else performs. */
  isCue?: boolean;
}

export interface ParsedVoice {
  /** In order of onset. The notes of a chord share an onset. */
  notes: ParsedNote[];
  /** Printed rests only. Where a voice has neither note nor rest, it shares its neighbour's notes. */
  rests: ParsedRest[];
}

/** A staff, or one channel of a MIDI track. */
export interface ParsedTrack {
  /** Empty when the source gives none. */
  name: string;
  voices: ParsedVoice[];
  /** Recorded from a keyboard, so its note lengths are approximate. */
  isPlayedIn?: boolean;
  hasBassClef?: boolean;
}

export interface BarSigns
  extends Omit<Bar, 'number' | 'durationBeats' | 'endings'> {
  /** After a jump, the piece continues from the end of this bar at the coda. */
  toCoda?: boolean;
}

export interface BarMark extends BarSigns {
  tick: number;
}

export interface Ending extends TickRange {
  passes: number[];
}

export interface BarStructure {
  /** The end of each bar, ascending. */
  barlineTicks: number[];
  marks: BarMark[];
  endings: Ending[];
}

export interface ParsedScore extends BarStructure {
  title: string;
  credits: string[];
  tune?: string;
  metre?: string;
  tempoBpm?: number;
  lyricsLang?: string;
  extraVerses: string[];
  /** False when the source gives a key signature without saying major or minor. */
  isModeStated: boolean;
  keyCandidates: KeyCandidate[];
  /** Only tracks that have notes. */
  tracks: ParsedTrack[];
  warnings: ImportWarning[];
}

const MAX_MIDI_PITCH = 127;

export function assertValidPitch(midiPitch: number): void {
  if (
    !Number.isInteger(midiPitch) ||
    midiPitch < 0 ||
    midiPitch > MAX_MIDI_PITCH
  ) {
    throw new ImportError(
      'invalidPitch',
      `MIDI pitch ${midiPitch} is outside 0..${MAX_MIDI_PITCH}`,
    );
  }
}

export function compareOnsets(first: TickRange, second: TickRange): number {
  return first.startTick - second.startTick;
}

export function getTrackNotes(track: ParsedTrack): ParsedNote[] {
  return track.voices.flatMap(voice => voice.notes);
}

export function getEndTick(ranges: TickRange[]): number {
  return ranges.reduce((endTick, range) => Math.max(endTick, range.endTick), 0);
}
