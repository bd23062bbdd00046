import type { Mode, Score } from '../../src/music/score';

export interface NoteEvent {
  onsetSec: number;
  offsetSec: number;
  midiPitch: number;
}

/** A pitched note with its tied continuations. `startBeat` counts from a bar line. */
export interface WrittenNote {
  startBeat: number;
  midiPitch: number;
  syllable?: string;
}

export interface WrittenMelody {
  keyTonic: number;
  mode: Mode;
  timeSig: string;
  /** The notes fit more than one doh, so the key is not scored. */
  keyAmbiguous?: boolean;
  notes: WrittenNote[];
}

/** The label file beside a clip. It has either `parts` or `notes`. */
export interface Labels {
  notes?: NoteEvent[];
  parts?: Record<string, NoteEvent[]>;
  labelledBy?: string;
  source?: string;
  singer?: string | null;
  score?: WrittenMelody;
  partScores?: Record<string, WrittenMelody>;
  /** Asks for separate parts even when `parts` has only one. */
  separateParts?: boolean;
  /** Hyphenated text to pass to the transcriber. */
  typedWords?: string;
}

/** The output of cmd/transcribe. A refused clip has no events and no sheet. */
export interface Transcription {
  noteEvents: Record<string, NoteEvent[] | undefined>;
  sheet?: Score;
}

export interface TranscribedClip {
  labels: Labels;
  transcription: Transcription;
}

/** Each value is from 0 to 1. NaN means that the metric does not apply to the clip. */
export type Metrics = Record<string, number>;
