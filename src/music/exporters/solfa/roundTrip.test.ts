import fc from 'fast-check';
import { importSolfa } from '../../importers/solfa/importSolfa';
import { importAbc } from '../../importers/testing/files';
import { getTypedVerses } from '../../lyrics/verseText';
import { SOLFA_NAMINGS } from '../../solfa/naming';
import { buildScore } from '../../testing/buildScore';
import { formatPart } from '../../testing/formatPart';
import { exportSolfa } from './exportSolfa';
import { arbitraryScore } from './testing/arbitraryScore';
import { describeMusic } from './testing/describeMusic';

test('export then import returns the same music', () => {
  fc.assert(
    fc.property(
      arbitraryScore,
      fc.constantFrom(...SOLFA_NAMINGS),
      (score, naming) => {
        const imported = importSolfa(exportSolfa(score, naming));

        expect(describeMusic(imported)).toEqual(describeMusic(score));
      },
    ),
    { numRuns: 300, seed: 1 },
  );
});

test('export then import keeps first- and second-time bars', () => {
  const bars = [
    { number: 1, durationBeats: 4 },
    { number: 2, durationBeats: 4, endings: [1, 2] },
    { number: 3, durationBeats: 4, endings: [1, 2], repeatEnd: true },
    { number: 4, durationBeats: 4, endings: [3] },
  ];

  const score = importSolfa(exportSolfa(buildScore('C4*8 D4*8', { bars })));

  expect(score.bars).toEqual(bars);
});

test('export then import keeps the headings', () => {
  const headings = {
    title: 'Ẹ ṣé, Ọlọ́run',
    tune: 'Ìbàdàn',
    metre: '8.6.8.6',
    credits: ['Words: A. Adé', 'For the choir of St Jude'],
    lyricsLang: 'yo',
  };

  const score = importSolfa(exportSolfa(buildScore('C4*4', headings)));

  expect(score).toMatchObject(headings);
});

test('export then import keeps each syllable under its note', () => {
  const original = importSolfa(
    '|d:[r.m]!f:s|l:t!d:-\n1. A-maz-ing _ grace, how\n2. [Heaven] and earth re-joice now',
  );

  const score = importSolfa(exportSolfa(original));

  expect(score.parts[0].notes.map(note => note.syllable)).toEqual(
    original.parts[0].notes.map(note => note.syllable),
  );
  expect(getTypedVerses(score)).toEqual(getTypedVerses(original));
});

test('export then import keeps stanzas that are not under the notes', () => {
  const extraVerses = ['Praise him,\nAll creatures'];

  const score = importSolfa(
    exportSolfa(buildScore('C4*4=Praise', { extraVerses })),
  );

  expect(score.extraVerses).toEqual(extraVerses);
});

test('export then import keeps a later syllable on a tied note', () => {
  const { score } = importAbc('C- C D2\nw: Lord * God\nw: O my King');

  const [{ notes }] = importSolfa(exportSolfa(score)).parts;

  expect(notes.flatMap(note => note.laterSyllables)).toEqual([
    'O',
    'my',
    'King',
  ]);
});

test('export then import keeps words that only a lower part sings', () => {
  const original = buildScore({ S: 'G4*4;=Come', B: 'R*2 C3=O C3;=come' });

  const score = importSolfa(exportSolfa(original));

  expect(formatPart(score, 'B')).toBe(formatPart(original, 'B'));
});
