import { DEFAULT_KEY } from '../../key';
import { isStanzaLabel, repeatLine } from '../../lyrics/stanzas';
import type { PartName } from '../../score';
import type { Headings } from './headings';
import { readLines, type Line } from './lines';
import { blankListSeparators, hasListedNotes } from './noteLists';
import type { SolfaProblem } from './problems';
import { findRepeats } from './repeats';
import type { Repeat, Row } from './slots';
import { findScaleAliases } from './syllables';
import { isMark, tokenizeRow } from './tokens';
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

const FIRST_VERSE_PATTERN = /^(?:1[.)]|verse 1\b)/i;

/** `opening` supplies the key and time of the rows above the first heading. */
export function readBlocks(
  lines: Line[],
  opening: Headings,
  repeats?: Map<Line, Repeat>,
): Row[][] {
  const rowTexts = lines.flatMap(line =>
    line.kind === 'row' ? line.text : [],
  );
  const aliases = findScaleAliases(rowTexts.join('\n'));
  const isListed = hasListedNotes(rowTexts);
  const blocks: Row[][] = [[]];
  let { key = DEFAULT_KEY, timeSig } = opening;
  let sectionPart: PartName | undefined;
  for (const line of lines) {
    if (line.kind === 'row') {
      const text = isListed ? blankListSeparators(line.text) : line.text;
      blocks[blocks.length - 1].push({
        tokens: tokenizeRow(text, line.start, aliases),
        partName: line.partName ?? sectionPart,
        key,
        timeSig,
        repeat: repeats?.get(line),
      });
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

function getContentKind({ kind, text }: Line): Line['kind'] {
  return isStanzaLabel(text) ? 'section' : kind;
}

/** "Chorus" or "Verse 2" above its own music names a section, and starts no further verse. */
function markSections(lines: Line[]): Line[] {
  return lines.map((line, index) => {
    if (line.kind !== 'words' || !isStanzaLabel(line.text)) {
      return line;
    }
    const [next, afterNext] = lines.slice(index + 1, index + 3);
    const headsMusic =
      next?.kind === 'row' ||
      (afterNext?.kind === 'row' && lines[index - 1]?.kind !== 'words');
    return headsMusic ? { ...line, kind: 'section' } : line;
  });
}

/** Where the music has no repeat, a line of words with a count needs its words again. */
function writeOutRepeatedWords(lines: Line[]): Line[] {
  return lines.flatMap(line =>
    line.kind === 'words'
      ? repeatLine(line.text, line.repeatCount).map(text => ({ ...line, text }))
      : line,
  );
}

function hasRepeat({ repeat, tokens }: Row): boolean {
  return Boolean(repeat) || tokens.some(token => isMark(token, 'repeatEnd'));
}

/** Whether each line of words stands above its row, as is common in messages. */
function hasWordsAboveRows(lines: Line[]): boolean {
  const kinds = lines.map(getContentKind);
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
  const kinds = lines.map(getContentKind);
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
  return kinds[index] === 'row' && hasWordsAboveRows(lines) ? index - 1 : index;
}

export function readDocument(text: string): SolfaDocument {
  const lines = markSections(readLines(text));
  const bodyIndex = findBodyIndex(lines);
  // Free text above the music is the title, and then credits.
  const [title, ...freeCredits] = lines
    .slice(0, bodyIndex)
    .flatMap(line => (getContentKind(line) === 'words' ? line.text : []));
  const statedHeadings = lines.flatMap(line =>
    line.kind === 'heading' ? line.headings : [],
  );
  const headings = statedHeadings.reduceRight<Headings>(
    (later, earlier) => ({ ...later, ...earlier }),
    { title },
  );
  const repeats = findRepeats(lines, hasWordsAboveRows(lines));
  const blocks = readBlocks(lines, headings, repeats);
  const body = lines.slice(bodyIndex);
  return {
    ...readWords(
      blocks.flat().some(hasRepeat) ? body : writeOutRepeatedWords(body),
    ),
    headings,
    credits: [
      ...(title && title !== headings.title ? [title] : []),
      ...freeCredits,
      ...statedHeadings.flatMap(({ credit }) => credit ?? []),
    ],
    blocks,
    problems: lines
      .filter(line => line.kind === 'unknownHeading')
      .map(({ start, end, text: heading }) => ({
        code: 'unknownHeading',
        text: heading,
        range: { start, end },
      })),
  };
}
