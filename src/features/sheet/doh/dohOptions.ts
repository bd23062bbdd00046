import { createSchedule, type ScheduledNote } from '../../../audio/schedule';
import { changeDoh } from '../../../music/edits/sheetEdits';
import { getOpeningKey, transposeKey } from '../../../music/key';
import { getPitchClass } from '../../../music/pitch';
import { VOICE_NAMES, type Key, type KeyCandidate } from '../../../music/score';
import type { Sheet } from '../../../music/sheet';

const MIN_KEY_CONFIDENCE = 0.75;
const MAX_CANDIDATE_COUNT = 3;
const PREVIEW_NOTE_COUNT = 7;
const MAX_PHRASE_SEC = 4;
const CHORD_SEC = 1.4;
const DRONE_MIN_INTERVAL = 3;

export function needsDohChoice({
  keyCandidates,
  keyConfirmed,
  readOnly,
}: Sheet): boolean {
  return (
    !readOnly &&
    !keyConfirmed &&
    keyCandidates.length > 0 &&
    keyCandidates[0].confidence < MIN_KEY_CONFIDENCE
  );
}

export function getDohCandidates(sheet: Sheet): KeyCandidate[] {
  return sheet.keyCandidates.slice(0, MAX_CANDIDATE_COUNT);
}

/** Returns `key` as the sheet's heading would show it: spelled and transposed. */
export function getPrintedKey(sheet: Sheet, key: Key): Key {
  return transposeKey(
    getOpeningKey(changeDoh(sheet, key)),
    sheet.transposeSemitones,
  );
}

/** Returns the first notes of the top part from time 0, quickened if the tune is slow. */
function getOpeningPhrase(sheet: Sheet): ScheduledNote[] {
  const melody = { ...sheet, parts: sheet.parts.slice(0, 1) };
  const notes = createSchedule(melody, sheet.transposeSemitones).notes.slice(
    0,
    PREVIEW_NOTE_COUNT,
  );
  return notes.map(({ midiPitch, startSec, endSec }) => {
    const originSec = notes[0].startSec;
    const scale = Math.min(
      1,
      MAX_PHRASE_SEC / (notes[notes.length - 1].endSec - originSec),
    );
    return {
      partName: 'S',
      midiPitch,
      startSec: (startSec - originSec) * scale,
      endSec: (endSec - originSec) * scale,
    };
  });
}

/** The opening phrase over a held key note, then the chord of `key`: a wrong key sounds unfinished. */
export function createKeyPreview(sheet: Sheet, key: Key): ScheduledNote[] {
  const phrase = getOpeningPhrase(sheet);
  if (phrase.length === 0) {
    return [];
  }
  const phraseSec = phrase[phrase.length - 1].endSec;
  const highestDrone =
    Math.min(...phrase.map(note => note.midiPitch)) - DRONE_MIN_INTERVAL;
  const dronePitch =
    highestDrone -
    getPitchClass(highestDrone - key.tonic - sheet.transposeSemitones);
  const intervals = { S: 12, A: key.mode === 'minor' ? 15 : 16, T: 7, B: 0 };
  const chord = VOICE_NAMES.map(partName => ({
    partName,
    midiPitch: dronePitch + intervals[partName],
    startSec: phraseSec,
    endSec: phraseSec + CHORD_SEC,
  }));
  return [
    { partName: 'B', midiPitch: dronePitch, startSec: 0, endSec: phraseSec },
    ...phrase,
    ...chord,
  ];
}
