import fc from 'fast-check';
import { sumBy } from '../../../arithmetic';
import { fillBars, type UnbarredNote } from '../../../barring';
import { createKeyFromFifths } from '../../../key';
import type { Bar, Mode, PartName } from '../../../score';
import type { TitledScore } from '../../../sheet';
import { makeRare, rareFlag } from '../../../testing/arbitraries';
import { buildScore } from '../../../testing/buildScore';
import {
  convertBeatsToTicks,
  convertTicksToBeats,
  getFullBarTicks,
} from '../../../time';

/** Lengths in quarter notes. Each figure fills whole quarter notes. */
const FIGURES = [
  [1],
  [2],
  [3],
  [1.5, 0.5],
  [0.5, 0.5],
  [0.75, 0.25],
  [0.25, 0.75],
  [0.25, 0.5, 0.25],
  [0.5, 1, 0.5],
  [0.875, 0.125],
  [2 / 3, 1 / 3],
  [1 / 3, 1 / 3, 1 / 3],
  [2 / 3, 2 / 3, 2 / 3],
  [0.5, 1 / 6, 1 / 6, 1 / 6],
  [0.2, 0.2, 0.2, 0.2, 0.2],
];
const TIME_SIGS = '2/4 3/4 4/4 5/4 6/4 2/2 3/2 6/8 9/8 12/8'.split(' ');

const arbitraryTimeSig = fc.constantFrom(...TIME_SIGS);
const arbitraryKey = fc
  .tuple(
    fc.integer({ min: -7, max: 7 }),
    fc.constantFrom<Mode>('major', 'minor'),
  )
  .map(([fifths, mode]) => createKeyFromFifths(fifths, mode));

const arbitraryBar = fc.record({
  durationBeats: makeRare(fc.constantFrom(0.25, 0.5, 1, 1.5, 2, 3.5, 5)),
  timeSig: makeRare(arbitraryTimeSig),
  key: makeRare(arbitraryKey),
  repeatStart: rareFlag,
  repeatEnd: rareFlag,
  segno: rareFlag,
  fine: rareFlag,
  jump: makeRare(fc.constantFrom('daCapo', 'dalSegno')),
});

const arbitraryNote = fc.record({
  midiPitch: fc.option(fc.integer({ min: 40, max: 84 })),
  slur: rareFlag,
  fermata: rareFlag,
  lineEnd: rareFlag,
});

const arbitraryLine = fc
  .array(
    fc.tuple(
      fc.constantFrom(...FIGURES),
      fc.array(arbitraryNote, { minLength: 5, maxLength: 5 }),
    ),
    { minLength: 8, maxLength: 24 },
  )
  .map(figures =>
    figures.flatMap(([lengths, notes]) =>
      lengths.map((length, index) => ({
        ...notes[index],
        durationTicks: convertBeatsToTicks(length),
      })),
    ),
  );

function createBars(drafts: Partial<Bar>[], openingTimeSig: string): Bar[] {
  let timeSig = openingTimeSig;
  const hasPickup =
    convertBeatsToTicks(drafts[0].durationBeats ?? Infinity) <
    getFullBarTicks(timeSig);
  return drafts.map(({ key, timeSig: newTimeSig, ...draft }, index) => {
    timeSig = (index > 0 && newTimeSig) || timeSig;
    return {
      ...draft,
      ...(index > 0 && { key, timeSig: newTimeSig }),
      number: hasPickup ? index : index + 1,
      durationBeats:
        draft.durationBeats ?? convertTicksToBeats(getFullBarTicks(timeSig)),
      repeatEnd: draft.repeatEnd ?? draft.repeatStart,
    };
  });
}

/** Keeps the notes that fit, and makes the first one sound. */
function fitLine(
  [first, ...rest]: UnbarredNote[],
  bars: Bar[],
): UnbarredNote[] {
  let freeTicks = convertBeatsToTicks(sumBy(bars, bar => bar.durationBeats));
  return [{ ...first, midiPitch: first.midiPitch ?? 60 }, ...rest].flatMap(
    note => {
      const durationTicks = Math.min(note.durationTicks, freeTicks);
      freeTicks -= durationTicks;
      return durationTicks > 0 ? { ...note, durationTicks } : [];
    },
  );
}

/** Scores with every feature that typed solfa can write, except endings and words. */
export const arbitraryScore: fc.Arbitrary<TitledScore> = fc
  .record({
    key: arbitraryKey,
    timeSig: arbitraryTimeSig,
    drafts: fc.array(arbitraryBar, { minLength: 2, maxLength: 8 }),
    names: fc.constantFrom<PartName[]>(
      ['melody'],
      ['S', 'B'],
      ['S', 'A', 'T', 'B'],
    ),
    lines: fc.array(arbitraryLine, { minLength: 4, maxLength: 4 }),
  })
  .map(({ key, timeSig, drafts, names, lines }) => {
    const bars = createBars(drafts, timeSig);
    return {
      ...buildScore('C4', { timeSig }),
      keyTonic: key.tonic,
      mode: key.mode,
      keyFifths: key.fifths,
      bars,
      parts: names.map((name, index) => ({
        name,
        generated: false,
        notes: fillBars(fitLine(lines[index], bars), bars),
      })),
    };
  });
