import { DEFAULT_KEY } from '../../key';
import type { PartName } from '../../score';
import type { Headings } from './headings';
import { readLines, type Line } from './lines';
import type { SolfaProblem } from './problems';
import type { Row } from './slots';
import { hasSpelledOutNames } from './syllables';
import { tokenizeRow } from './tokens';
import { isStanzaLabel, readWords, type Words } from './words';

/** Typed solfa, sorted into headings, rows and words. */
export interface SolfaDocument extends Words {
  /** The first value that the text gives for each heading. */
  headings: Headings;
  credits: string[];
  /** Runs of consecutive rows. */
  blocks: Row[][];
  problems: SolfaProblem[];
}

const FIRST_VERSE_PATTERN = /^(?:1[.)]|verse 1\b)/i;

/** `opening` supplies the key and time of the rows above the first heading. */
export function readBlocks(lines: Line[], opening: Headings): Row[][] {
  const isSpelledOut = lines.some(
    line => line.kind === 'row' && hasSpelledOutNames(line.text),
  );
  const blocks: Row[][] = [[]];
  let { key = DEFAULT_KEY, timeSig } = opening;
  let sectionPart: PartName | undefined;
  for (const line of lines) {
    if (line.kind === 'row') {
      const tokens = tokenizeRow(line.text, line.start, isSpelledOut);
      const partName = line.partName ?? sectionPart;
      blocks[blocks.length - 1].push({ tokens, partName, key, timeSig });
      continue;
    }
    blocks.push([]);
    if (line.kind === 'label') {
      sectionPart = line.partName;
    } else if (line.kind === 'heading') {
      key = line.headings.key ?? key;
      timeSig = line.headings.timeSig ?? timeSig;
    }
  }
  return blocks
    .map(block => block.filter(row => row.tokens.length > 0))
    .filter(block => block.length > 0);
}

/** Whether each line of words stands above its row, as is common in messages. */
function hasWordsAboveRows(kinds: Line['kind'][]): boolean {
  const firstRowIndex = kinds.indexOf('row');
  const lastRowIndex = kinds.lastIndexOf('row');
  return (
    kinds[firstRowIndex - 1] === 'words' &&
    kinds.slice(firstRowIndex, lastRowIndex).includes('words') &&
    !kinds.slice(lastRowIndex).includes('words')
  );
}

/** Returns the index of the first line of music or verses, or else `lines.length`. */
export function findBodyIndex(lines: Line[]): number {
  const kinds = lines.map(({ kind, text }) =>
    isStanzaLabel(text) ? 'blank' : kind,
  );
  // One numbered line is a title with its hymn number, and several are a verse.
  const index = lines.findIndex(
    ({ kind, text }, lineIndex) =>
      kind === 'row' ||
      kind === 'label' ||
      (FIRST_VERSE_PATTERN.test(text) && kinds[lineIndex + 1] === 'words'),
  );
  if (index < 0) {
    return lines.length;
  }
  return kinds[index] === 'row' && hasWordsAboveRows(kinds) ? index - 1 : index;
}

export function readDocument(text: string): SolfaDocument {
  const lines = readLines(text);
  const bodyIndex = findBodyIndex(lines);
  // Free text above the music is the title, and then credits.
  const [title, ...freeCredits] = lines
    .slice(0, bodyIndex)
    .flatMap(line => (line.kind === 'words' ? line.text : []));
  const statedHeadings = lines.flatMap(line =>
    line.kind === 'heading' ? line.headings : [],
  );
  const headings = statedHeadings.reduceRight<Headings>(
    (later, earlier) => ({ ...later, ...earlier }),
    { title },
  );
  return {
    ...readWords(lines.slice(bodyIndex)),
    headings,
    credits: [
      ...(title && title !== headings.title ? [title] : []),
      ...freeCredits,
      ...statedHeadings.flatMap(({ credit }) => credit ?? []),
    ],
    blocks: readBlocks(lines, headings),
    problems: lines
      .filter(line => line.kind === 'unknownHeading')
      .map(({ start, end, text: heading }) => ({
        code: 'unknownHeading',
        text: heading,
        range: { start, end },
      })),
  };
}
