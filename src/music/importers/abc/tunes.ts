import { decodeText, readDeclaredEncoding } from '../decodeText';
import { ImportError } from '../importError';
import { assertWithinLimit, IMPORT_LIMITS } from '../limits';
import { decodeAbcText } from './text';

export interface AbcLine {
  lineNumber: number;
  /** The letter of a field line, "I" for a `%%` directive, and undefined for music. */
  field?: string;
  /** A field that `+:` continues has "\n" between its lines. */
  text: string;
}

export interface AbcTune {
  title: string;
  /** Fields above the first tune, which apply to every tune. */
  fileHeader: AbcLine[];
  lines: AbcLine[];
}

const CHARSET_PATTERN = /^(?:%%|I:) *(?:abc-charset|encoding) +([a-z][\w-]+)/im;
/** A line such as `A:|` is a note before a repeat sign. */
const FIELD_PATTERN = /^(?![A-Ga-g]:[|:])([A-Za-z+]):/;
const TEXT_BLOCK_PATTERN = /^%%(begin|end)(text|ps|svg|ml|js)/;
const FILE_HEADER_FIELDS = ['I', 'L', 'M', 'U', 'C'];

function stripComment(text: string): string {
  return text.includes('%') ? text.replace(/(^|[^\\])%.*/, '$1').trim() : text;
}

function classifyLine(text: string, lineNumber: number): AbcLine {
  const field = text.startsWith('%%') ? 'I' : FIELD_PATTERN.exec(text)?.[1];
  return {
    lineNumber,
    field,
    text: stripComment(field ? text.slice(2).trim() : text),
  };
}

/** Under continued music, a backslash instead joins each verse to its next group of lines. */
function continuesWords(previous: AbcLine | undefined, line: AbcLine): boolean {
  return (
    line.field === 'w' &&
    previous?.field === 'w' &&
    previous.text.endsWith('\\')
  );
}

/** Returns field and music lines, without comments and the prose between tunes. */
function readLines(source: string): AbcLine[] {
  const lines: AbcLine[] = [];
  let isInTextBlock = false;
  let isAfterBlankLine = false;
  let isMusicContinued = false;
  const rawLines = source.split(
    /\r\n?|\n/,
    IMPORT_LIMITS.tooManySymbols.maximum + 1,
  );
  assertWithinLimit('tooManySymbols', rawLines.length);
  rawLines.forEach((rawText, index) => {
    const text = rawText.trim();
    const blockEdge = TEXT_BLOCK_PATTERN.exec(text)?.[1];
    isInTextBlock = blockEdge ? blockEdge === 'begin' : isInTextBlock;
    if (isInTextBlock) {
      return;
    }
    const line = classifyLine(text, index + 1);
    if (line.field === 'K' || line.field === 'V' || line.text.includes('|')) {
      isAfterBlankLine = false;
    } else if (text === '') {
      isAfterBlankLine = true;
    }
    const previous = lines[lines.length - 1];
    if (line.field === '+' && previous?.field) {
      previous.text += `\n${line.text}`;
    } else if (!isMusicContinued && continuesWords(previous, line)) {
      previous.text = `${previous.text.slice(0, -1)} ${line.text}`;
    } else if (line.field) {
      lines.push(line);
    } else if (line.text && !isAfterBlankLine) {
      lines.push(line);
      isMusicContinued = line.text.endsWith('\\');
    }
  });
  return lines;
}

function createTune(fileHeader: AbcLine[], lines: AbcLine[]): AbcTune {
  const title = lines.find(line => line.field === 'T')?.text ?? '';
  return { title: decodeAbcText(title), fileHeader, lines };
}

/** Splits a file at its `X:` fields. A file that has `K:` but no `X:` is one tune. */
export function readAbcTunes(bytes: Uint8Array, encoding?: string): AbcTune[] {
  const lines = readLines(
    decodeText(bytes, readDeclaredEncoding(bytes, CHARSET_PATTERN) ?? encoding),
  );
  const startIndexes = lines.flatMap((line, index) =>
    line.field === 'X' ? [index] : [],
  );
  if (startIndexes.length === 0) {
    if (!lines.some(line => line.field === 'K')) {
      throw new ImportError('unsupportedFormat', 'no X: or K: field', {
        line: 1,
      });
    }
    return [createTune([], lines)];
  }
  const fileHeader = lines
    .slice(0, startIndexes[0])
    .filter(line => line.field && FILE_HEADER_FIELDS.includes(line.field));
  return startIndexes.map((startIndex, index) =>
    createTune(fileHeader, lines.slice(startIndex, startIndexes[index + 1])),
  );
}
