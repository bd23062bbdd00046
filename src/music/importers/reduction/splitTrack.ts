import type { VoiceName } from '../../score';
import { TICKS_PER_QUARTER } from '../../time';
import type { ParsedNote, ParsedTrack, ParsedVoice } from '../parsedScore';
import { voiceChord, type ChordSlot, type Line } from './chordVoicing';
import { restoreMelodyWords } from './melodyWords';
import { getMeanPitch } from './trackProfile';

/** A source voice is a line of its own when it has this share of the busiest voice's onsets. */
const MIN_MAIN_VOICE_SHARE = 0.5;
/** Bounds the work per onset on a file whose notes never end. */
const MAX_SOUNDING_NOTES = 16;
/** Among three or four lines on one track, a thin chord more often means a rest than a unison. */
const MAX_KEYBOARD_UNISON_LEAP = 5;
const MAX_PLAYED_GAP_TICKS = TICKS_PER_QUARTER;

export interface SplitTrack {
  lines: Line[];
  /** Some pitches of the track are in none of the lines. */
  hasExtraNotes: boolean;
}

/** Follows what one source voice sounds as time advances. */
class VoiceCursor {
  /** Highest first. */
  sounding: ParsedNote[] = [];
  isResting = false;
  readonly onsets: Set<number>;

  private readonly voice: ParsedVoice;
  private noteIndex = 0;
  private restIndex = 0;

  constructor({ notes, rests }: ParsedVoice) {
    // A small note with a syllable is the rhythm of a later verse.
    const sungNotes = notes.filter(
      note => (!note.isCue || note.syllables) && note.endTick > note.startTick,
    );
    this.voice = { notes: sungNotes, rests };
    this.onsets = new Set(sungNotes.map(note => note.startTick));
  }

  advanceTo(tick: number): void {
    const { notes, rests } = this.voice;
    const sounding = this.sounding.filter(note => note.endTick > tick);
    while (notes[this.noteIndex]?.startTick <= tick) {
      sounding.push(notes[this.noteIndex++]);
    }
    this.sounding = sounding.slice(-MAX_SOUNDING_NOTES).sort(compareByPitch);
    while (rests[this.restIndex]?.endTick <= tick) {
      this.restIndex++;
    }
    this.isResting =
      sounding.length === 0 && rests[this.restIndex]?.startTick <= tick;
  }
}

function compareByPitch(first: ParsedNote, second: ParsedNote): number {
  return second.midiPitch - first.midiPitch;
}

/** Returns one source voice per line, or none when the lines are written as chords. */
function findMainCursors(
  cursors: VoiceCursor[],
  lineCount: number,
): VoiceCursor[] {
  const maxOnsetCount = Math.max(...cursors.map(cursor => cursor.onsets.size));
  const mainCursors = cursors.filter(
    cursor => cursor.onsets.size >= MIN_MAIN_VOICE_SHARE * maxOnsetCount,
  );
  return mainCursors.length >= lineCount ? mainCursors.slice(0, lineCount) : [];
}

function listSlotsByVoice(cursors: VoiceCursor[]): ChordSlot[] {
  return cursors.flatMap<ChordSlot>(cursor =>
    cursor.isResting ? [undefined] : cursor.sounding,
  );
}

/** Main voices keep their written order, even where they cross. Chords go by pitch. */
function listSlots(
  cursors: VoiceCursor[],
  mainCursors: VoiceCursor[],
  lineCount: number,
): ChordSlot[] {
  const mainSlots = listSlotsByVoice(mainCursors);
  if (mainSlots.length >= lineCount) {
    const mainNotes = mainSlots.filter(Boolean);
    return mainNotes.length >= lineCount ? mainNotes : mainSlots;
  }
  const notes = cursors.flatMap(cursor => cursor.sounding).sort(compareByPitch);
  const hasRest =
    notes.length < lineCount && cursors.some(cursor => cursor.isResting);
  if (!hasRest) {
    return notes;
  }
  return cursors[0].isResting ? [undefined, ...notes] : [...notes, undefined];
}

function appendNote({ notes }: Line, note: ParsedNote): void {
  const previous = notes[notes.length - 1];
  if (previous?.endTick > note.startTick) {
    previous.endTick = note.startTick;
    previous.tie = false;
  }
  notes.push({ ...note });
}

/** Gives the notes that start at `tick` to lines, and returns the notes that were used. */
function distributeSlots(
  lines: Line[],
  slots: ChordSlot[],
  tick: number,
): ChordSlot[] {
  const newSlots = slots.filter(slot => !slot || slot.startTick === tick);
  if (newSlots.length === 0) {
    return slots;
  }
  const freeLines = lines.filter(
    ({ notes }) => !(notes[notes.length - 1]?.endTick > tick),
  );
  const interruptsHeldNote = newSlots.length > freeLines.length;
  const targetLines = interruptsHeldNote ? lines : freeLines;
  const voicing = voiceChord(
    targetLines,
    interruptsHeldNote ? slots : newSlots,
  );
  voicing.forEach((note, index) => {
    if (note?.startTick === tick) {
      appendNote(targetLines[index], note);
    }
  });
  return voicing;
}

/** A singer holds a note that a keyboard player lets go of early. */
function closeShortGaps({ notes }: Line): void {
  notes.slice(1).forEach((next, index) => {
    if (next.startTick - notes[index].endTick <= MAX_PLAYED_GAP_TICKS) {
      notes[index].endTick = next.startTick;
    }
  });
}

/** Separates a track's voices and chords into one monophonic line per entry of `voices`. */
export function splitTrack(
  track: ParsedTrack,
  voices: VoiceName[],
): SplitTrack {
  const maxUnisonLeap = voices.length > 2 ? MAX_KEYBOARD_UNISON_LEAP : Infinity;
  const lines: Line[] = voices.map(voice => ({
    voice,
    notes: [],
    maxUnisonLeap,
  }));
  const cursors = track.voices.map(voice => new VoiceCursor(voice));
  const mainCursors = findMainCursors(cursors, lines.length);
  const onsets = new Set(cursors.flatMap(cursor => [...cursor.onsets]));
  let hasExtraNotes = false;
  for (const tick of [...onsets].sort((first, second) => first - second)) {
    cursors.forEach(cursor => cursor.advanceTo(tick));
    const voicing = distributeSlots(
      lines,
      listSlots(cursors, mainCursors, lines.length),
      tick,
    );
    const isDropped = (note: ParsedNote): boolean =>
      note.startTick === tick &&
      !voicing.some(slot => slot?.midiPitch === note.midiPitch);
    hasExtraNotes ||= cursors.some(cursor => cursor.sounding.some(isDropped));
  }
  if (track.isPlayedIn) {
    lines.forEach(closeShortGaps);
  }
  // Some scores write the lower voice of a staff first.
  const notesByPitch = lines
    .map(line => line.notes)
    .sort((first, second) => getMeanPitch(second) - getMeanPitch(first));
  restoreMelodyWords(notesByPitch, track.voices);
  return {
    lines: lines.map((line, index) => ({
      ...line,
      notes: notesByPitch[index],
    })),
    hasExtraNotes,
  };
}
