/** The score model. docs/sheet-format.md describes it as a stored document. */

export type Mode = 'major' | 'minor';

export const VOICE_NAMES = ['S', 'A', 'T', 'B'] as const;
export type VoiceName = (typeof VOICE_NAMES)[number];
export type PartName = 'melody' | VoiceName;

export const NOTE_LETTERS = ['C', 'D', 'E', 'F', 'G', 'A', 'B'] as const;
export type NoteLetter = (typeof NOTE_LETTERS)[number];

export interface Key {
  /** Pitch class of the tonic, 0 (C) to 11 (B). */
  tonic: number;
  mode: Mode;
  /** The source's key signature: sharps positive, flats negative. */
  fifths?: number;
}

export interface KeyCandidate {
  tonic: number;
  mode: Mode;
  /** Probability from 0 to 1. */
  confidence: number;
}

/** A note or rest. It never crosses a bar line: a longer sound is tied. */
export interface Note {
  /** The `number` of the bar that contains the note. */
  bar: number;
  /** Zero-based offset from the start of the bar, in quarter notes. */
  beat: number;
  /** Length in quarter notes. */
  durationBeats: number;
  /** Sounding pitch before transposition, or null for a rest. */
  midiPitch: number | null;
  /** Joins this note to the next one, which has the same pitch. */
  tie: boolean;
  /** Verse 1. A trailing hyphen means that the word continues ("peo-"). */
  syllable?: string;
  /** Verses 2 and later, with an empty string where a verse has no syllable. */
  laterSyllables?: string[];
  /** The next note is sung to the same syllable. */
  slur?: boolean;
  fermata?: boolean;
  /** A line of text ends with this note. */
  lineEnd?: boolean;
  /** The letter that the source wrote. The accidental follows from `midiPitch`. */
  spelling?: NoteLetter;
  /** Transcription confidence from 0 to 1. */
  confidence?: number;
  /** Onset in the stored recording of the excerpt. */
  recordingSec?: number;
}

/** One monophonic line. Its notes and rests fill every bar without gaps. */
export interface Part {
  name: PartName;
  generated: boolean;
  notes: Note[];
}

/** A bar, shared by all parts. */
export interface Bar {
  /** Consecutive. The first bar is 0 when it is a pickup and 1 otherwise. */
  number: number;
  /** Actual length in quarter notes, which may differ from the time signature's. */
  durationBeats: number;
  /** Time signature from this bar on. Absent on the first bar. */
  timeSig?: string;
  /** Key from this bar on. Absent on the first bar. */
  key?: Key;
  repeatStart?: boolean;
  repeatEnd?: boolean;
  /** The passes through the repeat that include this bar, counted from 1. */
  endings?: number[];
  /** A segno stands at the start of the bar. */
  segno?: boolean;
  /** After a jump, the piece stops at the end of this bar. */
  fine?: boolean;
  /** Taken once, at the end of the bar. */
  jump?: 'daCapo' | 'dalSegno';
}

/** Scores are immutable: an edit returns a new score and shares what is unchanged. */
export interface Score {
  keyTonic: number;
  mode: Mode;
  /** The source's opening key signature; see `Key.fifths`. */
  keyFifths?: number;
  /** Likely keys, most confident first. Empty when the source states its key. */
  keyCandidates: KeyCandidate[];
  /** The user has chosen doh. */
  keyConfirmed?: boolean;
  /** The opening time signature, such as "3/4". */
  timeSig: string;
  /** Quarter notes per minute, in every time signature. */
  tempoBpm: number;
  bars: Bar[];
  /** Either one `melody` part, or some of S, A, T and B in that order. */
  parts: Part[];
  /** BCP 47 tag of the words. */
  lyricsLang: string;
  /** Stanzas that follow the verses set under the notes, with "\n" between lines. */
  extraVerses?: string[];
}
