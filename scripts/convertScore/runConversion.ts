import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { NIL, v5 as createNameUuid } from 'uuid';
import { exportMidi } from '../../src/music/exporters/midi/exportMidi';
import { exportMusicXml } from '../../src/music/exporters/musicxml/exportMusicXml';
import { exportSolfa } from '../../src/music/exporters/solfa/exportSolfa';
import { decodeText } from '../../src/music/importers/decodeText';
import {
  importScore,
  unpackScoreFile,
} from '../../src/music/importers/importScore';
import { assertWithinLimit } from '../../src/music/importers/limits';
import type { ImportWarning } from '../../src/music/importers/parsedScore';
import { findUnreadableText } from '../../src/music/importers/reduction/headings';
import type { ImportResult } from '../../src/music/importers/reduction/reduceScore';
import { importSolfa } from '../../src/music/importers/solfa/importSolfa';
import {
  SHEET_FORMAT_VERSION,
  type Sheet,
  type TitledScore,
} from '../../src/music/sheet';
import { listFileNotes, listScoreNotes } from './listSourceNotes';
import { parseOptions, type OutputFormat } from './options';
import { renderScoreSvg } from './renderScoreSvg';

export interface Conversion {
  output: string | Uint8Array;
  notices: string[];
}

const SOLFA_EXTENSION_PATTERN = /\.(solfa|txt)$/i;

const WARNING_MESSAGES: Record<ImportWarning, string> = {
  unreadableText:
    'invalid bytes in the text became U+FFFD; pass --encoding, such as --encoding latin1',
  extraNotes: 'some chords have more notes than there are parts',
  percussionOmitted: 'unpitched notes were omitted',
  unevenVoices: 'the voices disagree about bar lengths',
  quantised: 'the rhythm was played in and has been quantised',
  codaWrittenOut: 'a jump with a coda was written out',
  octaveLowered: 'a tenor or bass above its range was lowered by octaves',
};

/** The id and timestamp are fixed, so that equal music gives equal output. */
function createSheet(score: TitledScore): Sheet {
  return {
    formatVersion: SHEET_FORMAT_VERSION,
    id: createNameUuid(JSON.stringify(score), NIL),
    source: 'import',
    excerptStartSec: 0,
    excerptEndSec: 0,
    transposeSemitones: 0,
    readOnly: false,
    updatedAt: new Date(0).toISOString(),
    deleted: false,
    ...score,
  };
}

function formatJson(value: unknown): string {
  return `${JSON.stringify(value)}\n`;
}

const EXPORTERS: Record<
  OutputFormat,
  (score: TitledScore) => Conversion['output']
> = {
  json: score => formatJson(createSheet(score)),
  notes: score => formatJson(listScoreNotes(score)),
  solfa: exportSolfa,
  svg: renderScoreSvg,
  musicxml: exportMusicXml,
  midi: exportMidi,
};

function listNotices({ warnings, omittedTracks }: ImportResult): string[] {
  return [
    ...omittedTracks.map(
      ({ index, name }) =>
        `track ${index + 1} "${name}" was omitted; see --tracks`,
    ),
    ...warnings.map(warning => WARNING_MESSAGES[warning]),
  ];
}

export async function runConversion(args: string[]): Promise<Conversion> {
  const { inputPath, outputFormat, encoding, ...choices } = parseOptions(args);
  assertWithinLimit('fileTooLarge', (await stat(inputPath)).size);
  const bytes = await readFile(inputPath);
  if (SOLFA_EXTENSION_PATTERN.test(inputPath)) {
    const score = importSolfa(decodeText(bytes, encoding));
    return {
      output: EXPORTERS[outputFormat](score),
      notices: findUnreadableText(score)
        ? [WARNING_MESSAGES.unreadableText]
        : [],
    };
  }
  const file = await unpackScoreFile({
    name: basename(inputPath),
    bytes,
    encoding,
  });
  if (outputFormat === 'notes') {
    return {
      output: formatJson(listFileNotes(file, choices.tuneIndex)),
      notices: [],
    };
  }
  const result = importScore(file, choices);
  return {
    output: EXPORTERS[outputFormat](result.score),
    notices: listNotices(result),
  };
}
