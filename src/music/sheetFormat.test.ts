/** A sheet as format 1 stored it. Never edit the fixture: add one for each later format. */
import { createSchedule } from '../audio/schedule';
import { NOTATIONS } from '../notation/layout/options';
import {
  engraveScore,
  getTexts,
  PHONE_PAGE_WIDTH,
} from '../notation/testing/engrave';
import { findLayoutFaults } from '../notation/testing/layoutFaults';
import { exportMidi } from './exporters/midi/exportMidi';
import { exportMusicXml } from './exporters/musicxml/exportMusicXml';
import { exportSolfa } from './exporters/solfa/exportSolfa';
import { describeMusic } from './exporters/solfa/testing/describeMusic';
import { importScore } from './importers/importScore';
import { importSolfa } from './importers/solfa/importSolfa';
import { importMusicXml } from './importers/testing/files';
import sheet from './testdata/sheetFormat1.json';

/** The soprano through both endings, then from the segno to Fine. */
const PERFORMED_PITCHES = [
  62, 67, 70, 71, 69, 67, 70, 71, 67, 65, 67, 70, 71, 67,
];

describe.each(NOTATIONS)('a format 1 sheet in %s notation', notation => {
  const systems = engraveScore(sheet, { notation, partNames: ['S', 'B'] });

  test('lays out without collisions', () => {
    expect(
      systems.flatMap(system => findLayoutFaults(system, PHONE_PAGE_WIDTH)),
    ).toEqual([]);
  });

  test('shows its words and directions', () => {
    expect(getTexts(systems)).toEqual(
      expect.arrayContaining(['The', 'praise.', 'Fine']),
    );
  });
});

test('a format 1 sheet plays in order, in its transposed key', () => {
  const { notes } = createSchedule(sheet, sheet.transposeSemitones);

  expect(
    notes.filter(note => note.partName === 'S').map(note => note.midiPitch),
  ).toEqual(PERFORMED_PITCHES.map(pitch => pitch - 2));
});

test('a format 1 sheet exports as solfa text', () => {
  expect(describeMusic(importSolfa(exportSolfa(sheet)))).toEqual(
    describeMusic(sheet),
  );
});

test('a format 1 sheet exports as MusicXML', () => {
  const { score } = importMusicXml(exportMusicXml(sheet));

  expect(describeMusic(score)).toEqual(describeMusic(sheet));
});

test('a format 1 sheet exports as MIDI', () => {
  const { score } = importScore({ name: 'a.mid', bytes: exportMidi(sheet) });

  expect(score.parts[0].notes.flatMap(note => note.midiPitch ?? [])).toEqual(
    PERFORMED_PITCHES,
  );
});
