/** Rhythm edits work on sounds, which ignore bar lines, and then bar them again. */
import {
  getSyllable,
  getSyllables,
  hasSyllable,
  joinSyllables,
  setSyllables,
} from '../lyrics/syllables';
import { replaceFields } from '../replaceFields';
import type { Bar, Note } from '../score';
import { convertBeatsToTicks, convertTicksToBeats } from '../time';

/** A rest, or a note together with the notes tied to it. */
export interface Sound {
  /** Supplies every field except the position and length. */
  note: Note;
  durationTicks: number;
}

export function createRest(durationTicks: number): Sound {
  return {
    note: { bar: 0, beat: 0, durationBeats: 0, midiPitch: null, tie: false },
    durationTicks,
  };
}

export function isRest(sound: Sound): boolean {
  return sound.note.midiPitch === null;
}

/** Returns, verse by verse, the syllables of both notes as the text of one. */
export function combineSyllables(first: Note, second: Note): string[] {
  const length = Math.max(
    getSyllables(first).length,
    getSyllables(second).length,
  );
  return Array.from({ length }, (_, verseIndex) =>
    joinSyllables([first, second].map(note => getSyllable(note, verseIndex))),
  );
}

/** Makes one sound of two, at the pitch of the first that is not a rest. */
export function mergeSounds(first: Sound, second: Sound): Sound {
  const note = replaceFields((isRest(first) ? second : first).note, {
    tie: second.note.tie,
    slur: second.note.slur,
    fermata: first.note.fermata || second.note.fermata,
    lineEnd: first.note.lineEnd || second.note.lineEnd,
  });
  return {
    note: hasSyllable(second.note)
      ? setSyllables(note, combineSyllables(first.note, second.note))
      : note,
    durationTicks: first.durationTicks + second.durationTicks,
  };
}

function extendLastSound(sounds: Sound[], sound: Sound): void {
  const lastIndex = sounds.length - 1;
  sounds[lastIndex] = mergeSounds(sounds[lastIndex], sound);
}

export function mergeRests(sounds: Sound[]): Sound[] {
  const merged: Sound[] = [];
  let previousPitch: number | null | undefined;
  for (const sound of sounds) {
    const { midiPitch } = sound.note;
    if (midiPitch === null && previousPitch === null) {
      extendLastSound(merged, sound);
    } else {
      merged.push(sound);
    }
    previousPitch = midiPitch;
  }
  return merged;
}

/** A tied note that has a syllable in some verse stays a sound of its own. */
export function readSounds(notes: Note[]): Sound[] {
  const sounds: Sound[] = [];
  let isTied = false;
  for (const note of notes) {
    const sound = {
      note,
      durationTicks: convertBeatsToTicks(note.durationBeats),
    };
    if (isTied && !hasSyllable(note)) {
      extendLastSound(sounds, sound);
    } else {
      sounds.push(sound);
    }
    isTied = note.tie;
  }
  return sounds;
}

/** The head keeps what belongs to the onset, and the tail what belongs to the release. */
export function splitSound(
  { note, durationTicks }: Sound,
  headTicks: number,
  { isTied }: { isTied: boolean } = { isTied: false },
): [Sound, Sound] {
  const head = replaceFields(note, {
    tie: isTied && note.midiPitch !== null,
    slur: undefined,
    fermata: undefined,
    lineEnd: undefined,
  });
  const tail = replaceFields(note, {
    syllable: undefined,
    laterSyllables: undefined,
    recordingSec: undefined,
  });
  return [
    { note: head, durationTicks: headTicks },
    {
      note: tail,
      durationTicks: durationTicks - headTicks,
    },
  ];
}

/** Returns `sound.note` itself when it already stands there. */
function positionSound(sound: Sound, bar: number, offsetTicks: number): Note {
  const { note } = sound;
  const beat = convertTicksToBeats(offsetTicks);
  const durationBeats = convertTicksToBeats(sound.durationTicks);
  if (
    note.bar === bar &&
    note.beat === beat &&
    note.durationBeats === durationBeats
  ) {
    return note;
  }
  // On Hermes, assignments are faster than further fields after the spread.
  const moved = { ...note };
  moved.bar = bar;
  moved.beat = beat;
  moved.durationBeats = durationBeats;
  return moved;
}

/** Drops a tie to another pitch, and a slur to a rest. */
function removeBrokenLinks(note: Note, next: Sound | undefined): Note {
  if (!next || isRest(next)) {
    return replaceFields(note, { tie: false, slur: undefined });
  }
  return note.tie && next.note.midiPitch !== note.midiPitch
    ? { ...note, tie: false }
    : note;
}

/**
 * Positions `sounds`, which must fill `bars` exactly. Unlike `fillBars`, it
 * keeps the identity of each note that does not move.
 */
export function writeSounds(sounds: Sound[], bars: Bar[]): Note[] {
  const notes: Note[] = [];
  let soundIndex = 0;
  let next = sounds[0];
  for (const bar of bars) {
    const barTicks = convertBeatsToTicks(bar.durationBeats);
    for (let offsetTicks = 0; offsetTicks < barTicks; ) {
      let sound = next;
      if (offsetTicks + sound.durationTicks > barTicks) {
        [sound, next] = splitSound(sound, barTicks - offsetTicks, {
          isTied: true,
        });
      } else {
        soundIndex += 1;
        next = sounds[soundIndex];
      }
      const note = positionSound(sound, bar.number, offsetTicks);
      notes.push(note.tie || note.slur ? removeBrokenLinks(note, next) : note);
      offsetTicks += sound.durationTicks;
    }
  }
  return notes;
}
