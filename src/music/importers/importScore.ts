import { parseAbcTune } from './abc/parseAbcTune';
import { readAbcTunes } from './abc/tunes';
import { ImportError } from './importError';
import { runToCompletion, type Incremental } from './incremental';
import { assertWithinLimit } from './limits';
import { parseMidi } from './midi/parseMidi';
import { parseMusicXml } from './musicxml/parseMusicXml';
import { unpackMxl } from './musicxml/unpackMxl';
import { isZipArchive } from './musicxml/zip';
import type { ParsedScore } from './parsedScore';
import { reduceScore, type ImportResult } from './reduction/reduceScore';

export type ScoreFormat = 'abc' | 'musicxml' | 'midi';

export interface ScoreFile {
  /** The file name, whose extension gives the format. */
  name: string;
  bytes: Uint8Array;
  /** Used for text that has no byte-order mark and declares no encoding. Defaults to UTF-8. */
  encoding?: string;
}

export interface ImportChoices {
  /** The tune of an ABC file that holds several. Defaults to the first. */
  tuneIndex?: number;
  /** See `reduceScore`. */
  trackIndexes?: number[];
}

const EXTENSION_PATTERNS: [RegExp, ScoreFormat][] = [
  [/\.abc$/i, 'abc'],
  [/\.(musicxml|xml|mxl)$/i, 'musicxml'],
  [/\.(midi?|kar)$/i, 'midi'],
];

/** Returns the file's format, or refuses a file of another kind or past the size limit. */
export function getScoreFormat({ name, bytes }: ScoreFile): ScoreFormat {
  const format = EXTENSION_PATTERNS.find(([pattern]) =>
    pattern.test(name),
  )?.[1];
  if (!format) {
    throw new ImportError(
      'unsupportedFormat',
      `unsupported file extension in "${name}"`,
    );
  }
  assertWithinLimit('fileTooLarge', bytes.length);
  return format;
}

/** Replaces a compressed MusicXML file by its document. Any other file is returned as it is. */
export async function unpackScoreFile(file: ScoreFile): Promise<ScoreFile> {
  const isCompressed =
    getScoreFormat(file) === 'musicxml' && isZipArchive(file.bytes);
  return isCompressed ? { ...file, bytes: await unpackMxl(file.bytes) } : file;
}

/** Returns the titles in an ABC file, and nothing for the formats that hold one piece. */
export function listTuneTitles(file: ScoreFile): string[] {
  const tunes =
    getScoreFormat(file) === 'abc'
      ? readAbcTunes(file.bytes, file.encoding)
      : [];
  return tunes.map(tune => tune.title);
}

function* parseFormat(
  file: ScoreFile,
  tuneIndex: number,
): Incremental<ParsedScore> {
  switch (getScoreFormat(file)) {
    case 'musicxml':
      return yield* parseMusicXml(file.bytes, file.encoding);
    case 'midi':
      return parseMidi(file.bytes, file.encoding);
    case 'abc': {
      const tunes = readAbcTunes(file.bytes, file.encoding);
      if (!tunes[tuneIndex]) {
        throw new RangeError(
          `tuneIndex ${tuneIndex} is outside the file's ${tunes.length} tunes`,
        );
      }
      return parseAbcTune(tunes[tuneIndex]);
    }
  }
}

/** Parses an unpacked file. A piece without a title takes the file's name. */
export function* parseScoreFile(
  file: ScoreFile,
  tuneIndex = 0,
): Incremental<ParsedScore> {
  const parsed = yield* parseFormat(file, tuneIndex);
  const baseName = file.name
    .replace(/\.\w+$/, '')
    .replace(/_/g, ' ')
    .trim();
  return { ...parsed, title: parsed.title || baseName || file.name };
}

/** Parses and reduces an unpacked file in one blocking call. */
export function importScore(
  file: ScoreFile,
  { tuneIndex, trackIndexes }: ImportChoices = {},
): ImportResult {
  return reduceScore(
    runToCompletion(parseScoreFile(file, tuneIndex)),
    trackIndexes,
  );
}
