/**
 * The stored form of a bundled hymn: JSON with one array per note field in
 * place of one object per note, which is about a sixth of the size.
 */
import { fillBars, type UnbarredNote } from '../../music/barring';
import { getSyllables, hasSyllable } from '../../music/lyrics/syllables';
import { NOTE_LETTERS, type Bar, type Part } from '../../music/score';
import type { Hymn } from '../../music/sheet';
import { convertBeatsToTicks } from '../../music/time';

const NOTE_FLAGS = ['tie', 'slur', 'fermata', 'lineEnd'] as const;
const NO_SPELLING = ' ';

interface PackedPart extends Omit<Part, 'notes'> {
  pitches: (number | null)[];
  beats: number[];
  /** One character per note. */
  spellings: string;
  /** For each of `NOTE_FLAGS`, the indices of the notes that have it. */
  flags: number[][];
  /** By note index, the note's syllable in each verse. */
  syllables: Record<number, string[]>;
}

interface PackedHymn extends Omit<Hymn, 'parts'> {
  parts: PackedPart[];
}

function packPart({ notes, ...fields }: Part): PackedPart {
  const syllables: PackedPart['syllables'] = {};
  notes.forEach((note, index) => {
    if (hasSyllable(note)) {
      syllables[index] = getSyllables(note);
    }
  });
  return {
    ...fields,
    pitches: notes.map(note => note.midiPitch),
    beats: notes.map(note => note.durationBeats),
    spellings: notes.map(note => note.spelling ?? NO_SPELLING).join(''),
    flags: NOTE_FLAGS.map(flag =>
      notes.flatMap((note, index) => (note[flag] ? [index] : [])),
    ),
    syllables,
  };
}

function unpackNote(part: PackedPart, index: number): UnbarredNote {
  const note: UnbarredNote = {
    midiPitch: part.pitches[index],
    durationTicks: convertBeatsToTicks(part.beats[index]),
  };
  const spelling = NOTE_LETTERS.find(name => name === part.spellings[index]);
  const syllables = part.syllables[index] ?? [];
  if (spelling) {
    note.spelling = spelling;
  }
  if (syllables[0]) {
    note.syllable = syllables[0];
  }
  if (syllables.length > 1) {
    note.laterSyllables = syllables.slice(1);
  }
  return note;
}

function unpackPart(part: PackedPart, bars: Bar[]): Part {
  const notes = part.pitches.map((_, index) => unpackNote(part, index));
  NOTE_FLAGS.forEach((flag, flagIndex) => {
    for (const noteIndex of part.flags[flagIndex]) {
      notes[noteIndex][flag] = true;
    }
  });
  const { name, generated } = part;
  return { name, generated, notes: fillBars(notes, bars) };
}

/**
 * Returns ASCII-only JSON. Hermes stores a string at two bytes a character
 * when any one of its characters is outside ASCII.
 */
export function packHymn(hymn: Hymn): string {
  const packed: PackedHymn = { ...hymn, parts: hymn.parts.map(packPart) };
  return JSON.stringify(packed).replace(
    /[^ -~]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function unpackHymn(json: string): Hymn {
  const packed: PackedHymn = JSON.parse(json);
  const parts = packed.parts.map(part => unpackPart(part, packed.bars));
  return { ...packed, parts };
}
