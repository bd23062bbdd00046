import { findFloorIndex, findMaximum } from '../../collections';
import { joinSyllables } from '../../lyrics/syllables';
import type { ParsedNote, ParsedVoice } from '../parsedScore';

function findNoteAt(notes: ParsedNote[], tick: number): ParsedNote | undefined {
  const note: ParsedNote | undefined =
    notes[findFloorIndex(notes, tick, ({ startTick }) => startTick)];
  return note && note.startTick <= tick && tick < note.endTick
    ? note
    : undefined;
}

function appendSyllables(note: ParsedNote | undefined, added: string[]): void {
  if (!note) {
    return;
  }
  const { syllables = [] } = note;
  note.syllables = Array.from(
    { length: Math.max(syllables.length, added.length) },
    (_, index) => joinSyllables([syllables[index] ?? '', added[index] ?? '']),
  );
}

/** Returns one note of each chord that has words. */
function listSungNotes({ notes }: ParsedVoice): ParsedNote[] {
  return notes.filter(
    (note, index) =>
      note.syllables && note.syllables !== notes[index - 1]?.syllables,
  );
}

function findMelodyVoice(
  topNotes: ParsedNote[],
  voices: ParsedVoice[],
): ParsedVoice {
  return findMaximum(
    voices,
    ({ notes }) =>
      notes.filter(
        note =>
          findNoteAt(topNotes, note.startTick)?.midiPitch === note.midiPitch,
      ).length,
  );
}

/**
 * Gives the top line every syllable of the melody's voice, also where its note went
 * to a lower line, and those of dropped notes that show a later verse's rhythm.
 */
export function restoreMelodyWords(
  notesByLine: ParsedNote[][],
  voices: ParsedVoice[],
): void {
  const [topNotes] = notesByLine;
  const melody = findMelodyVoice(topNotes, voices);
  const keptSyllables = new Set(notesByLine.flat().map(note => note.syllables));
  const laterVerseNotes = voices
    .filter(voice => voice !== melody)
    .flatMap(listSungNotes)
    .filter(
      ({ syllables }) => !syllables?.[0] && !keptSyllables.has(syllables),
    );
  for (const { startTick, syllables = [] } of listSungNotes(melody)) {
    const topNote = findNoteAt(topNotes, startTick);
    if (topNote?.startTick === startTick) {
      topNote.syllables = syllables;
    } else {
      appendSyllables(topNote, syllables);
    }
  }
  for (const { startTick, syllables = [] } of laterVerseNotes) {
    appendSyllables(findNoteAt(topNotes, startTick), syllables);
  }
}
