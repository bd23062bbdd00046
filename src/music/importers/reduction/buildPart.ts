import { fillBars, type UnbarredNote } from '../../barring';
import type { Bar, Part, PartName } from '../../score';
import { assertWithinLimit } from '../limits';
import type { ParsedNote, ParsedRest } from '../parsedScore';

function convertNote(note: ParsedNote): UnbarredNote {
  const converted: UnbarredNote = {
    midiPitch: note.midiPitch,
    durationTicks: note.endTick - note.startTick,
    tie: note.tie,
  };
  if (note.syllables?.[0]) {
    converted.syllable = note.syllables[0];
  }
  if (note.syllables && note.syllables.length > 1) {
    converted.laterSyllables = note.syllables.slice(1);
  }
  if (note.spelling) {
    converted.spelling = note.spelling;
  }
  if (note.slur) {
    converted.slur = true;
  }
  return copyMarks(note, converted);
}

function copyMarks(
  source: ParsedRest | undefined,
  note: UnbarredNote,
): UnbarredNote {
  if (source?.fermata) {
    note.fermata = true;
  }
  if (source?.lineEnd) {
    note.lineEnd = true;
  }
  return note;
}

/** Positions a monophonic line in `bars`. `printedRests` supply the marks of its silences. */
export function buildPart(
  name: PartName,
  notes: ParsedNote[],
  printedRests: ParsedRest[],
  bars: Bar[],
): Part {
  const restsByEndTick = new Map(
    printedRests.map(rest => [rest.endTick, rest]),
  );
  const unbarredNotes: UnbarredNote[] = [];
  let tick = 0;
  for (const note of notes) {
    if (note.startTick > tick) {
      const rest = { midiPitch: null, durationTicks: note.startTick - tick };
      unbarredNotes.push(copyMarks(restsByEndTick.get(note.startTick), rest));
    }
    unbarredNotes.push(convertNote(note));
    tick = note.endTick;
  }
  const barredNotes = fillBars(unbarredNotes, bars);
  assertWithinLimit('tooManyNotes', barredNotes.length);
  return { name, generated: false, notes: barredNotes };
}
