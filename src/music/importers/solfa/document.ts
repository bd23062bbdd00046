import { createKeyFromFifths } from '../../key';
import type { PartName } from '../../score';
import type { Headings } from './headings';
import { readLines, VERSE_NUMBER_PATTERN, type Line } from './lines';
import type { SolfaProblem } from './problems';
import type { Row } from './slots';
import { hasSpelledOutNames } from './syllables';
import { tokenizeRow } from './tokens';
import { readWords, type Words } from './words';

/** Typed solfa, sorted into headings, rows and words. */
export interface SolfaDocument extends Words {
  /** The first value that the text gives for each heading. */
  headings: Headings;
  credits: string[];
  /** Runs of consecutive rows. */
  blocks: Row[][];
  problems: SolfaProblem[];
}

export const DEFAULT_KEY = createKeyFromFifths(0, 'major');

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

/** Returns the index of the first line of music or verses, or else `lines.length`. */
export function findBodyIndex(lines: Line[]): number {
  const index = lines.findIndex(
    ({ kind, text }) =>
      kind === 'row' || kind === 'label' || VERSE_NUMBER_PATTERN.test(text),
  );
  return index < 0 ? lines.length : index;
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
