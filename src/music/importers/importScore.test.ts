import { encodeMidiFile } from '../exporters/midi/encodeMidiFile';
import { importScore } from './importScore';
import { IMPORT_LIMITS } from './limits';
import {
  buildMidiNotes,
  buildMusicXml,
  buildXmlLyric,
  buildXmlNote,
} from './testing/files';

/** Both have one-beat bars at 0 and 9, and Danish words. */
const SOURCES = [
  {
    name: 'sang.abc',
    text: `X:1\nM:4/4\nL:1/4\nK:C\nC |${' C4 |'.repeat(
      8,
    )} C | C4 |\nw: sø | | ${'* '.repeat(8)}på\n`,
    latin1Declaration: '%%abc-charset iso-8859-1\n',
  },
  {
    name: 'sang.musicxml',
    text: buildMusicXml({
      Voice: [
        buildXmlNote('C4', 1, buildXmlLyric('sø')),
        ...Array(8).fill(buildXmlNote('C4', 4)),
        buildXmlNote('C4', 1, buildXmlLyric('på')),
        buildXmlNote('C4', 4),
      ],
    }),
    latin1Declaration: '<?xml version="1.0" encoding="ISO-8859-1"?>\n',
  },
];

describe.each(SOURCES)('$name', ({ name, text, latin1Declaration }) => {
  const expected = importScore({ name, bytes: Buffer.from(text) });

  test('keeps its short bars without padding', () => {
    expect(
      expected.score.bars
        .filter(bar => bar.durationBeats === 1)
        .map(bar => bar.number),
    ).toEqual([0, 9]);
  });

  test('keeps its Danish letters', () => {
    expect(
      expected.score.parts[0].notes.flatMap(note => note.syllable ?? []),
    ).toEqual(['sø', 'på']);
  });

  test.each([
    ['a byte-order mark', Buffer.from(`\ufeff${text}`)],
    ['CRLF', Buffer.from(text.replace(/\n/g, '\r\n'))],
    ['CR', Buffer.from(text.replace(/\n/g, '\r'))],
    ['UTF-16LE', Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
    ['declared Latin-1', Buffer.from(latin1Declaration + text, 'latin1')],
  ])('is the same with %s', (_, bytes) => {
    expect(importScore({ name, bytes })).toEqual(expected);
  });

  test('reports undeclared Latin-1', () => {
    expect(
      importScore({ name, bytes: Buffer.from(text, 'latin1') }).warnings,
    ).toEqual(['unreadableText']);
  });

  test('reads undeclared Latin-1 once the caller names it', () => {
    expect(
      importScore({
        name,
        bytes: Buffer.from(text, 'latin1'),
        encoding: 'latin1',
      }),
    ).toEqual(expected);
  });
});

test('an untitled piece is named after its file, whatever the case of the extension', () => {
  const bytes = encodeMidiFile([buildMidiNotes('C4')]);
  expect(importScore({ name: 'Evening_Hymn.MIDI', bytes }).score.title).toBe(
    'Evening Hymn',
  );
});

const EXCESSIVE_NOTE_COUNT = IMPORT_LIMITS.tooManyNotes.maximum + 1;

test.each([
  ['unsupportedFormat', 'scan.pdf', '%PDF'],
  ['unsupportedFormat', 'empty.abc', ''],
  ['unsupportedFormat', 'text.mid', 'not MIDI'],
  [
    'unsupportedEncoding',
    'a.xml',
    '<?xml version="1.0" encoding="EBCDIC"?><a/>',
  ],
  ['noNotes', 'a.abc', 'X:1\nK:C\nz4'],
  [
    'fileTooLarge',
    'a.abc',
    new Uint8Array(IMPORT_LIMITS.fileTooLarge.maximum + 1),
  ],
  ['tooManyNotes', 'a.abc', `K:C\n${'C'.repeat(EXCESSIVE_NOTE_COUNT)}`],
  [
    'tooManyNotes',
    'a.xml',
    buildMusicXml({ Voice: ['<note/>'.repeat(EXCESSIVE_NOTE_COUNT)] }),
  ],
  [
    'tooManyNotes',
    'a.mid',
    encodeMidiFile([Array(EXCESSIVE_NOTE_COUNT).fill(buildMidiNotes('C4')[0])]),
  ],
  [
    'tooManySymbols',
    'a.abc',
    `K:C\n${'.'.repeat(IMPORT_LIMITS.tooManySymbols.maximum)}C`,
  ],
  ['tooManyBars', 'a.abc', 'K:C\nC99999999'],
  ['tooManyVoices', 'a.abc', `K:C\n${'C&'.repeat(100)}`],
  ['tooManyVerses', 'a.abc', `K:C\nC${'\nw: la'.repeat(21)}`],
])('raises %s for %s', (code, name, content) => {
  expect(() => importScore({ name, bytes: Buffer.from(content) })).toThrow(
    expect.objectContaining({ code }),
  );
});
