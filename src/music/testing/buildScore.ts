import { sumBy } from '../arithmetic';
import { createBars, fillBars, type UnbarredNote } from '../barring';
import { getMidiPitch } from '../pitch';
import type { NoteLetter, PartName } from '../score';
import { SHEET_FORMAT_VERSION, type Sheet, type TitledScore } from '../sheet';
import { convertBeatsToTicks } from '../time';

type PartSources = string | Partial<Record<PartName, string>>;
type BuildOptions<Fields> = Partial<Fields> & { pickupBeats?: number };

const NOTE_PATTERN =
  /^(?:R|([A-G])(#*|b*)(\d))(?:\*(\d+))?(?:\/(\d+))?([~_^;]*)(?:=(.+))?$/;

function parseNote(token: string): UnbarredNote {
  const match = NOTE_PATTERN.exec(token);
  if (!match) {
    throw new SyntaxError(`Invalid note token "${token}"`);
  }
  const [
    ,
    letter,
    accidentals,
    octave,
    factor = 1,
    divisor = 1,
    marks,
    syllable,
  ] = match;
  return {
    durationTicks: convertBeatsToTicks(Number(factor) / Number(divisor)),
    midiPitch: letter
      ? getMidiPitch({
          letter: letter as NoteLetter,
          alteration: accidentals.length * (accidentals[0] === 'b' ? -1 : 1),
          octave: Number(octave),
        })
      : null,
    tie: marks.includes('~'),
    ...(marks.includes('_') && { slur: true }),
    ...(marks.includes('^') && { fermata: true }),
    ...(marks.includes(';') && { lineEnd: true }),
    ...(syllable && { syllable }),
  };
}

/**
 * Builds a score for tests, in C major and 4/4 unless `options` says otherwise.
 * A token is a pitch or R, a length in quarter notes (`*3/2`, `/2`), marks
 * (`~` tie, `_` slur, `^` fermata, `;` line end) and `=syllable`.
 *
 * @example buildScore('D4=A- G4*2=ma- B4/2_=zing G4/2', { pickupBeats: 1 })
 * @example buildScore({ S: 'E4*4', B: 'C3*2 R*2' })
 */
export function buildScore(
  partSources: PartSources,
  { pickupBeats = 0, ...fields }: BuildOptions<TitledScore> = {},
): TitledScore {
  const sources =
    typeof partSources === 'string' ? { melody: partSources } : partSources;
  const lines = Object.entries(sources).map(([name, source]) => ({
    name: name as PartName,
    notes: source.trim().split(/\s+/).map(parseNote),
  }));
  const totalTicks = Math.max(
    ...lines.map(line => sumBy(line.notes, note => note.durationTicks)),
  );
  const timeSig = fields.timeSig ?? '4/4';
  const bars =
    fields.bars ??
    createBars(timeSig, convertBeatsToTicks(pickupBeats), totalTicks);
  return {
    title: 'Test tune',
    keyTonic: 0,
    mode: 'major',
    keyCandidates: [],
    timeSig,
    tempoBpm: 120,
    lyricsLang: 'en',
    bars,
    parts: lines.map(({ name, notes }) => ({
      name,
      generated: false,
      notes: fillBars(notes, bars),
    })),
    ...fields,
  };
}

/** Builds an editable imported sheet; the arguments are those of `buildScore`. */
export function buildSheet(
  partSources: PartSources,
  options: BuildOptions<Sheet> = {},
): Sheet {
  return {
    formatVersion: SHEET_FORMAT_VERSION,
    id: '00000000-0000-4000-8000-000000000001',
    source: 'import',
    excerptStartSec: 0,
    excerptEndSec: 0,
    transposeSemitones: 0,
    readOnly: false,
    updatedAt: '2027-01-04T09:00:00Z',
    deleted: false,
    ...buildScore(partSources, options),
  };
}
