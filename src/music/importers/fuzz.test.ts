import fc from 'fast-check';
import { exportMidi } from '../exporters/midi/exportMidi';
import {
  createNoteOffEvent,
  createNoteOnEvent,
} from '../exporters/midi/encodeMidiFile';
import { exportMusicXml } from '../exporters/musicxml/exportMusicXml';
import { ImportError } from './importError';
import { importScore, unpackScoreFile } from './importScore';
import { expectValidScore } from './testing/expectValidScore';
import {
  buildZip,
  importAbc,
  importMidi,
  importMusicXml,
} from './testing/files';

const PARAMETERS = { seed: 1837, numRuns: 400 };

const ABC_FRAGMENTS = [
  ...'C D, e ^F _B 2 / 3/2 0 z x Z2 - > < ( ) (3 (5:4:2 [CEG] [C-E] [ & | |: :| || [1 :|2 H S O'.split(
    ' ',
  ),
  ...[
    '{g}',
    '"D.S."',
    '!fine!',
    '[K:Bb]',
    '[M:6/8]',
    '[M:none]',
    '[V:2]',
    '[V:1 octave=-1]',
  ],
  ...[
    '\n',
    '\\\n',
    '\nw: a-b _ * | c\n',
    '\n+: d\n',
    '\nw:\n',
    '\n%%score (1 2)\n',
    '\nQ:0\n',
  ],
];

const { score: SAMPLE } = importAbc(
  'V:S\nG |: (3cde f2- |1 f2 (e d) :|2 [K:G][M:3/4] Hg3 |]\nw: A-le-lu-ia\nV:B\nC, | C,4 | F,2 G,2 | G,3 |]',
);
const SAMPLE_XML = exportMusicXml(SAMPLE);
const XML_VALUES = [
  '',
  '0',
  '-1',
  '0.3',
  '7',
  '1e99',
  'NaN',
  'x',
  '<',
  '</note>',
  '<chord/>',
];
const XML_ELEMENTS = [
  '',
  '<chord/>',
  '<staff>2</staff>',
  '<voice>2</voice>',
  '<cue/>',
];
const XML_LEAF_PATTERN = /<[^/>]+>[^<\n]+<[^>]+>|<[^>]+\/>/g;

/** Replaces a few items of `original` by arbitrary ones. */
function mutateItems(original, replacement) {
  const edits = fc.array(
    fc.tuple(fc.noBias(fc.nat(original.length - 1)), replacement),
    { maxLength: 6 },
  );
  return edits.map(changes =>
    Object.assign([...original], Object.fromEntries(changes)),
  );
}

function mutateXml(pattern, replacements) {
  return mutateItems(
    SAMPLE_XML.match(pattern),
    fc.constantFrom(...replacements),
  ).map(matches => SAMPLE_XML.replace(pattern, () => matches.shift()));
}

/** Every input must give a valid score or an ImportError. */
function checkImporter(inputs, runImport) {
  const property = fc.asyncProperty(inputs, async input => {
    try {
      expectValidScore((await runImport(input)).score);
    } catch (error) {
      if (!(error instanceof ImportError)) {
        throw error;
      }
    }
  });
  return fc.assert(property, PARAMETERS);
}

test('arbitrary sequences of ABC tokens', () =>
  checkImporter(
    fc.array(fc.constantFrom(...ABC_FRAGMENTS), { size: 'medium' }),
    fragments => importAbc(fragments.join('')),
  ));

test('arbitrary text in ABC fields', () =>
  checkImporter(
    fc.tuple(fc.constantFrom(...'KLMQVUIwW'), fc.string()),
    ([field, text]) => importAbc(`C\n${field}:${text}\nD`),
  ));

test('MusicXML with corrupt values', () =>
  checkImporter(mutateXml(/\b\d+\b/g, XML_VALUES), importMusicXml));

test('MusicXML with missing or misplaced elements', () =>
  checkImporter(mutateXml(XML_LEAF_PATTERN, XML_ELEMENTS), importMusicXml));

test('corrupt compressed MusicXML', () =>
  checkImporter(
    mutateItems(buildZip({ 'a.xml': SAMPLE_XML }), fc.nat(255)),
    async bytes =>
      importScore(
        await unpackScoreFile({ name: 'a.mxl', bytes: Uint8Array.from(bytes) }),
      ),
  ));

test('corrupt MIDI', () =>
  checkImporter(mutateItems(exportMidi(SAMPLE), fc.nat(255)), bytes =>
    importScore({ name: 'a.mid', bytes: Uint8Array.from(bytes) }),
  ));

test('arbitrary MIDI performances', () =>
  checkImporter(
    fc.array(fc.tuple(fc.nat(200000), fc.nat(30000), fc.nat(127)), {
      maxLength: 40,
    }),
    notes =>
      importMidi(
        notes.flatMap(([tick, length, pitch]) => [
          createNoteOnEvent(tick, 0, pitch),
          createNoteOffEvent(tick + length, 0, pitch),
        ]),
      ),
  ));
