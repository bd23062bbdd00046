import fc from 'fast-check';
import { sumBy } from '../../music/arithmetic';
import { fillBars, type UnbarredNote } from '../../music/barring';
import type { Bar, Part, PartName, Score } from '../../music/score';
import { makeRare, rareFlag } from '../../music/testing/arbitraries';
import {
  convertTicksToBeats,
  getFullBarTicks,
  TICKS_PER_QUARTER,
} from '../../music/time';

/** Rhythms in quarter notes. Each ends on the eighth-note grid. */
const RHYTHMS = [
  [1],
  [1],
  [2],
  [3],
  [4],
  [1.5, 0.5],
  [0.5, 0.5],
  [0.5, 1, 0.5],
  [0.75, 0.25],
  [0.25, 0.25, 0.25, 0.25],
  [0.125, 0.125, 0.25, 0.5],
  [1 / 3, 1 / 3, 1 / 3],
  [2 / 3, 2 / 3, 2 / 3],
];
const SYLLABLES = [
  '',
  'a',
  'I',
  'the',
  'glo-',
  'strength,',
  'Ẹ́-',
  'ọ̀',
  'ŋgɔ',
  'Hallelujah!',
  'and the rest of a verse that had no notes',
];
const PITCH_RANGES = {
  melody: [48, 84],
  S: [60, 81],
  A: [53, 74],
  T: [48, 69],
  B: [38, 62],
};

const timeSig = fc.constantFrom(
  '4/4',
  '3/4',
  '2/4',
  '2/2',
  '3/2',
  '6/8',
  '12/8',
  '6/4',
);
const key = fc.record({
  tonic: fc.integer({ min: 0, max: 11 }),
  mode: fc.constantFrom('major', 'minor'),
});

const barMarks = fc.record({
  timeSig: makeRare(timeSig),
  key: makeRare(key),
  repeatStart: rareFlag,
  repeatEnd: rareFlag,
  endings: makeRare(
    fc.constantFrom([1], [2], [1, 2]).map(passes => [...passes]),
  ),
  segno: rareFlag,
  fine: rareFlag,
  jump: makeRare(fc.constantFrom('daCapo', 'dalSegno')),
});

function generateBars(openingTimeSig: string): fc.Arbitrary<Bar[]> {
  return fc
    .tuple(fc.boolean(), fc.array(barMarks, { maxLength: 9 }))
    .map(([hasPickup, laterMarks]) => {
      let barTicks = getFullBarTicks(openingTimeSig);
      const bars = [{}, ...laterMarks].map((marks: Partial<Bar>, index) => {
        barTicks = marks.timeSig ? getFullBarTicks(marks.timeSig) : barTicks;
        return {
          ...marks,
          number: index + 1,
          durationBeats: convertTicksToBeats(barTicks),
        };
      });
      return hasPickup ? [{ number: 0, durationBeats: 1 }, ...bars] : bars;
    });
}

function generatePart(name: PartName, bars: Bar[]): fc.Arbitrary<Part> {
  const [min, max] = PITCH_RANGES[name];
  const sound = fc.record({
    midiPitch: fc.option(fc.integer({ min, max }), { freq: 8 }),
    syllable: fc.constantFrom(...SYLLABLES),
    slur: rareFlag,
    fermata: makeRare(rareFlag),
    lineEnd: rareFlag,
  });
  const sounds = fc.array(sound, { minLength: 1, maxLength: 25, size: 'max' });
  const rhythms = fc.array(fc.constantFrom(...RHYTHMS), { minLength: 1 });
  return fc.tuple(sounds, rhythms).map(([soundCycle, rhythmCycle]) => {
    const lengths = rhythmCycle.flat();
    const notes: UnbarredNote[] = [];
    let freeTicks = sumBy(bars, bar => bar.durationBeats) * TICKS_PER_QUARTER;
    for (let index = 0; freeTicks > 0; index++) {
      const ticks = Math.round(
        lengths[index % lengths.length] * TICKS_PER_QUARTER,
      );
      const durationTicks = Math.min(ticks, freeTicks);
      notes.push({ ...soundCycle[index % soundCycle.length], durationTicks });
      freeTicks -= durationTicks;
    }
    return { name, generated: false, notes: fillBars(notes, bars) };
  });
}

const partNames = fc.constantFrom<PartName[]>(
  ['melody'],
  ['S', 'A', 'T', 'B'],
  ['S', 'A'],
  ['S', 'T'],
  ['B'],
);

/** Scores that are far denser than any hymn: random leaps, crossing voices and every sign. */
export const arbitraryScore: fc.Arbitrary<Score> = fc
  .tuple(timeSig, key, partNames)
  .chain(([openingTimeSig, { tonic, mode }, names]) =>
    generateBars(openingTimeSig).chain(bars =>
      fc.tuple(...names.map(name => generatePart(name, bars))).map(parts => ({
        keyTonic: tonic,
        mode,
        keyCandidates: [],
        timeSig: openingTimeSig,
        tempoBpm: 100,
        lyricsLang: 'en',
        bars,
        parts,
      })),
    ),
  );
