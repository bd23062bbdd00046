import fc from 'fast-check';
import { sumBy } from '../../arithmetic';
import { createBars, fillBars, type UnbarredNote } from '../../barring';
import { createKeyFromFifths, getDohPitchClass } from '../../key';
import { MAJOR_SCALE } from '../../pitch';
import type { PartName } from '../../score';
import type { TitledScore } from '../../sheet';
import { buildScore } from '../../testing/buildScore';
import { convertBeatsToTicks, TICKS_PER_QUARTER } from '../../time';

const RHYTHMS = [
  [1],
  [2],
  [5],
  [0.5, 0.5],
  [1.5, 0.5],
  [0.75, 0.25],
  [0.5, 1, 0.5],
  [1 / 3, 2 / 3],
  [2 / 3, 2 / 3, 2 / 3],
];
const LOWEST_PITCHES = { melody: 60, S: 60, A: 48, T: 48, B: 36 };
const PART_SETS: PartName[][] = [['melody'], ['S', 'B'], ['S', 'A', 'T', 'B']];
const SYLLABLES = ['Ọlọ́-', 'run', 'a&b', '<sing>', 'sø'];

const arbitrarySound = fc.record({
  degree: fc.constantFrom(null, ...MAJOR_SCALE),
  syllables: fc.tuple(
    fc.constantFrom(...SYLLABLES),
    fc.constantFrom(...SYLLABLES),
  ),
  fermata: fc.boolean(),
});

/** Every line starts and ends on doh. */
function generateLine(dohPitch: number): fc.Arbitrary<UnbarredNote[]> {
  const doh = {
    midiPitch: dohPitch,
    durationTicks: TICKS_PER_QUARTER,
    syllable: 'O',
    laterSyllables: ['Ah'],
  };
  const figure = fc.tuple(
    fc.constantFrom(...RHYTHMS),
    fc.tuple(arbitrarySound, arbitrarySound, arbitrarySound),
  );
  return fc.array(figure).map(figures => [
    doh,
    ...figures.flatMap(([rhythm, sounds]) =>
      rhythm.map((beats, index): UnbarredNote => {
        const { degree, fermata, syllables } = sounds[index];
        const [syllable, ...laterSyllables] = syllables;
        const durationTicks = convertBeatsToTicks(beats);
        return degree === null
          ? { durationTicks, midiPitch: null }
          : {
              durationTicks,
              midiPitch: dohPitch + degree,
              syllable,
              laterSyllables,
              ...(fermata && { fermata }),
            };
      }),
    ),
    { ...doh, lineEnd: true },
  ]);
}

/** Diatonic scores with two verses, in any key, with pickups, ties, rests and triplets. */
export const arbitraryScore: fc.Arbitrary<TitledScore> = fc
  .record({
    keyFifths: fc.integer({ min: -7, max: 7 }),
    mode: fc.constantFrom('major' as const, 'minor' as const),
    timeSig: fc.constantFrom('2/4', '3/4', '4/4', '3/2', '6/8'),
    tempoBpm: fc.integer({ min: 30, max: 240 }),
    pickupBeats: fc.constantFrom(0, 0.5, 1),
    partNames: fc.constantFrom(...PART_SETS),
  })
  .chain(({ partNames, pickupBeats, ...fields }) => {
    const key = createKeyFromFifths(fields.keyFifths, fields.mode);
    const lines = partNames.map(name =>
      generateLine(LOWEST_PITCHES[name] + getDohPitchClass(key)),
    );
    return fc.tuple(...lines).map(notesByPart => {
      const totalTicks = Math.max(
        ...notesByPart.map(notes => sumBy(notes, note => note.durationTicks)),
      );
      const bars = createBars(
        fields.timeSig,
        convertBeatsToTicks(pickupBeats),
        totalTicks,
      );
      const parts = partNames.map((name, index) => ({
        name,
        generated: false,
        notes: fillBars(notesByPart[index], bars),
      }));
      return buildScore('R', { ...fields, keyTonic: key.tonic, bars, parts });
    });
  });
