import { sumBy } from '../../src/music/arithmetic';
import { getBarNotes } from '../../src/music/notes';
import type { Part } from '../../src/music/score';
import type { Hymn } from '../../src/music/sheet';
import { convertBeatsToTicks } from '../../src/music/time';
import {
  engraveScore,
  PHONE_PAGE_WIDTH,
} from '../../src/notation/testing/engrave';
import { findLayoutFaults } from '../../src/notation/testing/layoutFaults';

const NOTATIONS = ['solfa', 'staff'] as const;

function findUnfilledBars({ bars }: Hymn, { name, notes }: Part): string[] {
  return bars
    .filter(
      bar =>
        sumBy(getBarNotes(notes, bar.number), note =>
          convertBeatsToTicks(note.durationBeats),
        ) !== convertBeatsToTicks(bar.durationBeats),
    )
    .map(bar => `part ${name} does not fill bar ${bar.number}`);
}

/** Describes each bar that a part does not fill, and each collision on a phone's page. */
export function findHymnFaults(hymn: Hymn): string[] {
  const layoutFaults = NOTATIONS.flatMap(notation =>
    engraveScore(hymn, { notation })
      .flatMap(system => findLayoutFaults(system, PHONE_PAGE_WIDTH))
      .map(fault => `${notation}: ${fault}`),
  );
  return hymn.parts
    .flatMap(part => findUnfilledBars(hymn, part))
    .concat(layoutFaults)
    .map(fault => `${hymn.id}: ${fault}`);
}
