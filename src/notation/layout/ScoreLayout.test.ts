import fc from 'fast-check';
import type { Note, Score } from '../../music/score';
import { arbitraryScore } from '../testing/arbitraryScore';
import {
  buildOptions,
  engraveScore,
  getCommands,
  PHONE_PAGE_WIDTH,
} from '../testing/engrave';
import { findLayoutFaults } from '../testing/layoutFaults';
import { measureTextInNode } from '../testing/nodeFonts';
import { buildChorale } from '../testing/sampleScores';
import { MIN_PAGE_WIDTH } from '../view/viewport';
import { NOTATIONS } from './options';
import { ScoreLayout } from './ScoreLayout';

const PROPERTY_SETTINGS = { seed: 20270108, numRuns: 80 };
const pageWidth = fc.integer({ min: MIN_PAGE_WIDTH, max: 1100 });

function changeNote(
  score: Score,
  partIndex: number,
  noteIndex: number,
  changes: Partial<Note>,
): Score {
  const part = score.parts[partIndex];
  const notes = part.notes.map((note, index) =>
    index === noteIndex ? { ...note, ...changes } : note,
  );
  return {
    ...score,
    parts: score.parts.map(other =>
      other === part ? { ...part, notes } : other,
    ),
  };
}

describe.each(NOTATIONS)('any score in %s', notation => {
  test('has no ink that collides or is clipped', () => {
    const transposition = fc.integer({ min: -6, max: 6 });
    fc.assert(
      fc.property(
        arbitraryScore,
        pageWidth,
        transposition,
        (score, width, transposeSemitones) => {
          const systems = engraveScore(
            score,
            { notation, transposeSemitones },
            width,
          );
          expect(
            systems.flatMap(system => findLayoutFaults(system, width)),
          ).toEqual([]);
        },
      ),
      PROPERTY_SETTINGS,
    );
  });

  test('shows every note', () => {
    fc.assert(
      fc.property(arbitraryScore, pageWidth, (score, width) => {
        const regions = engraveScore(score, { notation }, width).flatMap(
          system => system.getDrawing().noteRegions,
        );
        const shownNotes = new Set(regions.map(region => region.note));
        const notes = score.parts.flatMap(part => part.notes);
        expect(
          notes.filter(
            note => note.midiPitch !== null && !shownNotes.has(note),
          ),
        ).toEqual([]);
      }),
      PROPERTY_SETTINGS,
    );
  });
});

test('the first system costs the same however long the score is', () => {
  function countMeasurements(barCount: number) {
    const measureText = jest.fn(measureTextInNode);
    new ScoreLayout(
      buildChorale(barCount),
      buildOptions({ measureText }),
      PHONE_PAGE_WIDTH,
    ).getSystem(0);
    return measureText.mock.calls.length;
  }
  expect(countMeasurements(200)).toBe(countMeasurements(20));
});

describe('after an edit', () => {
  const options = buildOptions({ notation: 'both' });

  function layOutAll(score: Score, previous?: ScoreLayout) {
    const layout = new ScoreLayout(score, options, PHONE_PAGE_WIDTH, previous);
    return { layout, systems: layout.getAllSystems() };
  }

  test('only the systems near it are engraved again', () => {
    const score = buildChorale(64);
    const before = layOutAll(score);
    const after = layOutAll(
      changeNote(score, 1, 100, { midiPitch: 61 }),
      before.layout,
    );
    const newSystems = after.systems.filter(
      system => !before.systems.includes(system),
    );
    expect(newSystems.length).toBeLessThanOrEqual(4);
  });

  test('the result equals a fresh layout', () => {
    const noteChanges = fc.record({
      midiPitch: fc.integer({ min: 55, max: 72 }),
      slur: fc.boolean(),
      lineEnd: fc.boolean(),
    });
    fc.assert(
      fc.property(
        arbitraryScore,
        fc.nat(),
        fc.nat(),
        noteChanges,
        (score, partSeed, noteSeed, changes) => {
          const partIndex = partSeed % score.parts.length;
          const noteIndex = noteSeed % score.parts[partIndex].notes.length;
          const edited = changeNote(score, partIndex, noteIndex, changes);
          const reused = layOutAll(edited, layOutAll(score).layout).systems;
          const fresh = layOutAll(edited).systems;
          expect(JSON.stringify(getCommands(reused))).toBe(
            JSON.stringify(getCommands(fresh)),
          );
        },
      ),
      PROPERTY_SETTINGS,
    );
  });
});
