import { sumBy } from '../../arithmetic';
import { findMaximum } from '../../collections';
import { convertSemitonesToFifths, getMidiPitch } from '../../pitch';
import { NOTE_LETTERS, type Key, type NoteLetter } from '../../score';
import { ImportError } from '../importError';
import { parseNoteLetter } from '../noteLetter';
import { assertValidPitch } from '../parsedScore';
import {
  classifyMode,
  createKey,
  createTimeSig,
  sumBeatGroups,
} from '../signatures';
import { findChildren, getChildText, getText, type XmlElement } from './xml';

/** The interval from written to sounding pitch. */
export interface Transposition {
  semitones: number;
  /** The same interval on the line of fifths, which ignores octaves. */
  fifths: number;
}

const STEPS_PER_FIFTH = 4;

export function readTransposition(transpose: XmlElement): Transposition {
  const chromatic = Number(getChildText(transpose, 'chromatic'));
  const semitones =
    chromatic + 12 * Number(getChildText(transpose, 'octave-change'));
  if (!Number.isInteger(semitones)) {
    throw new ImportError(
      'invalidPitch',
      `invalid transposition of ${semitones} semitones`,
    );
  }
  return { semitones, fifths: convertSemitonesToFifths(semitones) };
}

/** An octave clef needs no correction: `<pitch>` already includes it. */
export function readPitch(
  pitch: XmlElement,
  transposition: Transposition,
): { midiPitch: number; spelling: NoteLetter } {
  const letter = parseNoteLetter(getChildText(pitch, 'step'));
  const midiPitch =
    getMidiPitch({
      letter,
      alteration: Math.round(Number(getChildText(pitch, 'alter'))),
      octave: parseInt(getChildText(pitch, 'octave'), 10),
    }) + transposition.semitones;
  assertValidPitch(midiPitch);
  const { length: letterCount } = NOTE_LETTERS;
  const stepCount = STEPS_PER_FIFTH * (transposition.fifths + letterCount);
  return {
    midiPitch,
    spelling:
      NOTE_LETTERS[(NOTE_LETTERS.indexOf(letter) + stepCount) % letterCount],
  };
}

/** Returns undefined for a non-traditional signature, which has no `<fifths>`. */
export function readKey(
  key: XmlElement,
  transposition: Transposition,
): Key | undefined {
  const fifths = getChildText(key, 'fifths');
  return fifths
    ? createKey(
        Number(fifths) + transposition.fifths,
        classifyMode(getChildText(key, 'mode')),
      )
    : undefined;
}

/** Adds up a composite signature such as 3/8 + 2/4. Free metre is undefined. */
export function readTimeSig(time: XmlElement): string | undefined {
  const numerators = findChildren(time, 'beats').map(beats =>
    sumBeatGroups(getText(beats)),
  );
  const denominators = findChildren(time, 'beat-type').map(type =>
    Number(getText(type)),
  );
  if (numerators.length === 0) {
    return undefined;
  }
  const denominator = findMaximum(denominators, value => value);
  const numerator = sumBy(
    numerators,
    (value, index) => (value * denominator) / denominators[index],
  );
  return createTimeSig(numerator, denominator);
}
