import { sumBy } from '../arithmetic';
import { getDohPitchClass } from '../key';
import { MIDDLE_C, SEMITONES_PER_OCTAVE } from '../pitch';
import type { Key, Part } from '../score';
import { getDegree, getFifthsAboveDoh, type MelodicPitch } from '../spelling';

export const SOLFA_NAMINGS = ['standard', 'asSpelled', 'diRi'] as const;
export type SolfaNaming = (typeof SOLFA_NAMINGS)[number];

export interface SolfaName {
  syllable: string;
  /** Octave marks: positive above, negative below. */
  octave: number;
}

const STANDARD_SYLLABLES = 'd de r ma m f fe s se l ta t'.split(' ');
const RAISED_SYLLABLES = 'd de r re m f fe s se l le t'.split(' ');
const LOWERED_SYLLABLES = 'd ra r ma m f fe s la l ta t'.split(' ');
const DI_RI_SYLLABLES = 'd di r ri m f fi s si l ta t'.split(' ');

const SPOKEN_SYLLABLES: Record<string, string | undefined> = {
  d: 'doh',
  r: 'ray',
  m: 'me',
  f: 'fah',
  s: 'soh',
  l: 'lah',
  t: 'te',
};

/** An alto's lowest note and a tenor's highest. Men and women share the range between. */
const MIDI_G3 = 55;
const MIDI_A4 = 69;

function getStandardSyllable(pitch: MelodicPitch, key: Key): string {
  const syllable = STANDARD_SYLLABLES[getDegree(pitch.midiPitch, key)];
  if (pitch.resolution === -1 && syllable === 'de') {
    return 'ra';
  }
  if (pitch.resolution === -1 && syllable === 'se' && key.mode === 'major') {
    return 'lo';
  }
  return syllable;
}

function getSpelledSyllable(pitch: MelodicPitch, key: Key): string {
  const syllables =
    getFifthsAboveDoh(pitch, key) > 0 ? RAISED_SYLLABLES : LOWERED_SYLLABLES;
  const syllable = syllables[getDegree(pitch.midiPitch, key)];
  return syllable === 'fe' && key.mode === 'minor' ? 'ba' : syllable;
}

export function getSyllable(
  pitch: MelodicPitch,
  key: Key,
  naming: SolfaNaming,
): string {
  switch (naming) {
    case 'standard':
      return getStandardSyllable(pitch, key);
    case 'asSpelled':
      return getSpelledSyllable(pitch, key);
    case 'diRi':
      return DI_RI_SYLLABLES[getDegree(pitch.midiPitch, key)];
  }
}

/** Returns the MIDI pitch of the doh without an octave mark, which lies in C4–B4. */
export function getUnmarkedDoh(key: Key): number {
  return MIDDLE_C + getDohPitchClass(key);
}

/** `octaveShift` is the part's `getOctaveShift`. */
export function getSolfaName(
  pitch: MelodicPitch,
  key: Key,
  naming: SolfaNaming,
  octaveShift: number,
): SolfaName {
  const semitones = pitch.midiPitch - getUnmarkedDoh(key);
  return {
    syllable: getSyllable(pitch, key, naming),
    octave: Math.floor(semitones / SEMITONES_PER_OCTAVE) + octaveShift,
  };
}

/**
 * A man's melody averages below middle C and reaches below an alto's range. One
 * that a tenor can sing also counts when it is built on the low doh, where most
 * of its notes would otherwise carry an octave mark.
 */
function isInMaleRange(part: Part, key: Key): boolean {
  const pitches = part.notes
    .map(note => note.midiPitch)
    .filter(midiPitch => midiPitch !== null);
  const meanPitch = sumBy(pitches, pitch => pitch) / pitches.length;
  if (meanPitch < MIDDLE_C && pitches.some(pitch => pitch < MIDI_G3)) {
    return true;
  }
  const unmarkedDoh = getUnmarkedDoh(key);
  const lowPitches = pitches.filter(pitch => pitch < unmarkedDoh);
  return (
    lowPitches.length > pitches.length / 2 &&
    lowPitches.some(pitch => pitch <= unmarkedDoh - SEMITONES_PER_OCTAVE) &&
    pitches.every(pitch => pitch <= MIDI_A4)
  );
}

/** Returns 1 for a part whose solfa prints an octave above its sound, else 0. */
export function getOctaveShift(part: Part, openingKey: Key): number {
  const isMaleVoice =
    part.name === 'melody'
      ? isInMaleRange(part, openingKey)
      : part.name === 'T' || part.name === 'B';
  return isMaleVoice ? 1 : 0;
}

/** Returns the text form, such as "s₁" or "d¹". */
export function formatSolfaName({ syllable, octave }: SolfaName): string {
  return syllable + (octave < 0 ? '₁' : '¹').repeat(Math.abs(octave));
}

/** Returns "doh" for "d". Chromatic syllables are spoken as they are written. */
export function getSpokenSyllable(syllable: string): string {
  return SPOKEN_SYLLABLES[syllable] ?? syllable;
}
