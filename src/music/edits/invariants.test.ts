import fc from 'fast-check';
import isEqual from 'fast-deep-equal';
import { fillBars } from '../barring';
import { flowVerses } from '../lyrics/flow';
import { getSyllable, joinSyllables } from '../lyrics/syllables';
import { buildScore } from '../testing/buildScore';
import { convertBeatsToTicks, getBarSpans, getNoteStartTick } from '../time';
import { scaleLengths, setDownbeat, setTimeSignature } from './barEdits';
import {
  deleteNote,
  insertNote,
  setNoteLength,
  toggleDot,
} from './lengthEdits';
import { movePitch } from './pitchEdits';
import {
  joinNotes,
  splitIntoTriplet,
  splitNote,
  toggleFermata,
  toggleRest,
  toggleTie,
} from './rhythmEdits';
import { shiftWords, toggleMelisma } from './wordEdits';

const OPTIONS = { seed: 3, numRuns: 200 };

/** Edits that neither add nor remove a note. */
const TIMING_EDITS = {
  shorten: (score, position) =>
    setNoteLength(score, position, convertBeatsToTicks(0.25)),
  lengthen: (score, position) =>
    setNoteLength(score, position, convertBeatsToTicks(4)),
  threeFour: score => setTimeSignature(score, '3/4'),
  sixEight: score => setTimeSignature(score, '6/8'),
  downbeat: (score, position) => setDownbeat(score, position.tick),
  halve: score => scaleLengths(score, 0.5),
  double: score => scaleLengths(score, 2),
};

const ALL_EDITS = {
  ...TIMING_EDITS,
  deleteNote,
  insertNote,
  joinNotes,
  splitNote,
  splitIntoTriplet,
  toggleRest,
  toggleTie,
  toggleDot,
  toggleFermata,
  toggleMelisma,
  raise: (score, position) => movePitch(score, position, 'step', 1),
  wordsLeft: (score, position) => shiftWords(score, position, 0, -1),
  wordsRight: (score, position) => shiftWords(score, position, 1, 1),
};

const lineArbitrary = fc
  .array(
    fc.tuple(
      fc.constantFrom('C4', 'D4', 'E4', 'R'),
      fc.constantFrom('', '', '*2', '/2', '*3/2', '/3', '*5'),
    ),
    { minLength: 3, maxLength: 14 },
  )
  .map(tokens => ['G4', ...tokens.map(token => token.join(''))].join(' '));

const signArbitrary = fc.constantFrom(
  {},
  {},
  {},
  { repeatStart: true },
  { repeatEnd: true },
  { key: { tonic: 7, mode: 'major' } },
);

const scoreArbitrary = fc
  .tuple(
    fc.oneof(lineArbitrary, fc.record({ S: lineArbitrary, A: lineArbitrary })),
    fc.constantFrom(0, 0.5, 1),
    fc.array(signArbitrary),
  )
  .map(([sources, pickupBeats, signs]) => {
    const score = buildScore(sources, { pickupBeats });
    const bars = score.bars.map((bar, index) => ({
      ...bar,
      ...signs[index - 1],
    }));
    return flowVerses({ ...score, bars }, [
      [
        ['a-', 'b'],
        ['c', 'd'],
      ],
      [
        ['w', 'x'],
        ['y-', 'z'],
      ],
    ]);
  });

/** Calls `check` with the score before and after each of a series of random edits. */
function checkEdits(edits, check) {
  const stepsArbitrary = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(edits)), fc.nat(), fc.nat()),
  );
  const property = fc.property(
    scoreArbitrary,
    stepsArbitrary,
    (initial, steps) => {
      steps.reduce((score, [name, partSeed, noteSeed]) => {
        const part = score.parts[partSeed % score.parts.length];
        const note = part.notes[noteSeed % part.notes.length];
        const tick = getNoteStartTick(getBarSpans(score), note);
        const snapshot = JSON.stringify(score);
        const edited = edits[name](score, { partName: part.name, tick });
        check(edited, score, snapshot);
        return edited;
      }, initial);
    },
  );
  fc.assert(property, OPTIONS);
}

/** Lists the notes that start together, in order of time. */
function listChords(score) {
  const barSpans = getBarSpans(score);
  const chords = new Map();
  for (const { name, notes } of score.parts) {
    notes.forEach((note, index) => {
      if (note.midiPitch !== null && !notes[index - 1]?.tie) {
        const tick = getNoteStartTick(barSpans, note);
        chords.set(tick, [...(chords.get(tick) ?? []), name + note.midiPitch]);
      }
    });
  }
  return [...chords]
    .sort(([left], [right]) => left - right)
    .map(([, chord]) => chord);
}

function listPitches({ parts }) {
  return parts.map(({ notes }) =>
    notes
      .filter(
        (note, index) => note.midiPitch !== null && !notes[index - 1]?.tie,
      )
      .map(note => note.midiPitch),
  );
}

function listWords({ parts }) {
  return [0, 1].map(verseIndex =>
    joinSyllables(parts[0].notes.map(note => getSyllable(note, verseIndex))),
  );
}

test('every part fills every bar exactly', () => {
  checkEdits(ALL_EDITS, ({ parts, bars }) => {
    for (const { notes } of parts) {
      const unbarred = notes.map(note => ({
        ...note,
        durationTicks: convertBeatsToTicks(note.durationBeats),
      }));
      expect(notes).toEqual(fillBars(unbarred, bars));
    }
  });
});

test('bars are numbered consecutively', () => {
  checkEdits(ALL_EDITS, ({ bars }) => {
    expect(bars.map(bar => bar.number)).toEqual(
      bars.map((_, index) => bars[0].number + index),
    );
  });
});

test('a tie leads to the same pitch', () => {
  checkEdits(ALL_EDITS, ({ parts }) => {
    const brokenTies = parts.flatMap(({ notes }) =>
      notes.filter(
        (note, index) =>
          note.tie && (note.midiPitch ?? NaN) !== notes[index + 1]?.midiPitch,
      ),
    );
    expect(brokenTies).toEqual([]);
  });
});

test('edited music equals its stored copy', () => {
  checkEdits(ALL_EDITS, ({ bars, parts }) => {
    expect(
      isEqual([bars, parts], JSON.parse(JSON.stringify([bars, parts]))),
    ).toBe(true);
  });
});

test('no edit loses or reorders a word', () => {
  checkEdits(ALL_EDITS, (edited, score) => {
    expect(listWords(edited)).toEqual(listWords(score));
  });
});

test('no edit changes the score that it was given', () => {
  checkEdits(ALL_EDITS, (_edited, score, snapshot) => {
    expect(JSON.stringify(score)).toBe(snapshot);
  });
});

test('changing lengths or bars loses no note', () => {
  checkEdits(TIMING_EDITS, (edited, score) => {
    expect(listPitches(edited)).toEqual(listPitches(score));
  });
});

test('whole-sheet fixes keep every chord together', () => {
  const { shorten, lengthen, ...sheetFixes } = TIMING_EDITS;
  checkEdits(sheetFixes, (edited, score) => {
    expect(listChords(edited)).toEqual(listChords(score));
  });
});
