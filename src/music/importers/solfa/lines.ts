/** Decides what each line of typed solfa is: a heading, a row of notes or words. */
import { readStanzaLabel } from '../../lyrics/stanzas';
import type { PartName } from '../../score';
import {
  findInlineKey,
  hasSignatureLabel,
  readHeading,
  type Headings,
} from './headings';
import { findLabelPrefixes, readPartLabel } from './partLabels';
import type { TextRange } from './problems';
import { readSyllables } from './syllables';

type LineContent =
  | { kind: 'blank' | 'words' | 'unknownHeading' }
  | { kind: 'heading'; headings: Headings }
  | { kind: 'label'; partName: PartName }
  | { kind: 'row'; partName?: PartName };

/** `text` and the range leave out surrounding spaces and a row's label. */
export type Line = LineContent & TextRange & { text: string };

interface LineContext {
  labelPrefixes: string[];
  hasLetterNotes: boolean;
  isAmongVerses: boolean;
}

const ROW_PREFIX_PATTERN = /^(?:\d+[.)]|(?:verse|chorus|refrain) ?\d?:)\s+/i;
/** A single-letter note before a pulse mark. */
const LETTER_NOTE_PATTERN = /(?:^|[\s:|!.])[drmfslt]['’,₁¹]* ?[:|!]/;
const ITALIC_LINE_PATTERN = /^_([a-z][^_\n]*[^\s_-])_$/gim;
/** What chat apps add to copied text: sender and time, bold marks, bullets, direction marks. */
const CHAT_MARKUP_PATTERN =
  /^\[\d[^\]\n]{4,30}\] [^:\n]{1,40}:|```|[*•\u200b-\u200f\u202a-\u202e\u2060\ufeff]/gm;
/** Anything that is neither printable nor white space. */
const CONTROL_CHARACTER_PATTERN = /[^\s -\uffff]/g;
/** A ruled line, or "Verse" without a number, only divides the text. */
const BLANK_LINE_PATTERN = /^(?:[-=_~.]{3,}|verse:?)?$/i;
const DIRECTION_PATTERN = /\([^()]*\)|D\.[CS]\.|\b(?:al )?fine\b|\bsegno\b/gi;

/**
 * A row has mostly note names between its pulse marks. Without marks it must
 * have nothing else, and a single-letter name among verses or other such
 * rows, because "la la" is words.
 */
function isRow(
  text: string,
  { isAmongVerses, hasLetterNotes }: LineContext,
): boolean {
  const words = text.replace(DIRECTION_PATTERN, '').match(/[a-zà-ỿ]+/gi) ?? [];
  if (words.length === 0) {
    return /[:|!]/.test(text) || (!isAmongVerses && /^[-., ]+$/.test(text));
  }
  const noteCount = words.filter(
    word => word === 'x' || readSyllables(word, false).length > 0,
  ).length;
  const otherCount = words.length - noteCount;
  const markCount = text.match(/[:|/¦│]/g)?.length ?? 0;
  if (markCount > 1 || (markCount === 1 && !text.endsWith(':'))) {
    return otherCount <= noteCount || otherCount < markCount;
  }
  if (words.length > 2 && words.every(word => /^[a-z]$/.test(word))) {
    return noteCount > otherCount;
  }
  const isPlainSolfa =
    !(isAmongVerses || hasLetterNotes) || /\b[drmfslt]\b/.test(text);
  return noteCount > 0 && otherCount === 0 && isPlainSolfa;
}

function readLine(text: string, start: number, context: LineContext): Line {
  const line = { text: text.normalize('NFC'), start, end: start + text.length };
  if (BLANK_LINE_PATTERN.test(text)) {
    return { ...line, kind: 'blank' };
  }
  const headings = readHeading(line.text);
  if (headings) {
    return { ...line, kind: 'heading', headings };
  }
  if (hasSignatureLabel(text)) {
    return { ...line, kind: 'unknownHeading' };
  }
  const label = readPartLabel(text, context.labelPrefixes);
  if (label?.length === text.length) {
    return { ...line, kind: 'label', partName: label.partName };
  }
  const prefixLength =
    label?.length ?? ROW_PREFIX_PATTERN.exec(text)?.[0].length ?? 0;
  const rowText = text.slice(prefixLength);
  if (!isRow(rowText, context)) {
    return { ...line, kind: 'words' };
  }
  return {
    ...line,
    kind: 'row',
    partName: label?.partName,
    text: rowText,
    start: start + prefixLength,
  };
}

/** Reads "Harvest (Key G) Slowly" as three lines. Any other line is returned as it is. */
function splitAtInlineKey(
  line: Line,
  text: string,
  context: LineContext,
): Line[] {
  const lineText = text.slice(line.start, line.end);
  const key = line.kind === 'words' && findInlineKey(lineText);
  if (!key) {
    return [line];
  }
  const offsets = [0, key.start, key.end];
  return offsets.flatMap((offset, index) => {
    const piece = lineText.slice(offset, offsets[index + 1]);
    const match = /[^\s,–-](?:.*[^\s,–-])?/.exec(piece);
    return match
      ? readLine(match[0], line.start + offset + match.index, context)
      : [];
  });
}

export function readLines(text: string): Line[] {
  // Blanking keeps every other character at its offset.
  const plainText = text
    .replace(CONTROL_CHARACTER_PATTERN, ' ')
    .replace(ITALIC_LINE_PATTERN, ' $1 ')
    .replace(CHAT_MARKUP_PATTERN, markup => ' '.repeat(markup.length));
  const context: LineContext = {
    labelPrefixes: findLabelPrefixes(plainText),
    hasLetterNotes: LETTER_NOTE_PATTERN.test(plainText),
    isAmongVerses: false,
  };
  let isAboveMusic = true;
  return [...plainText.matchAll(/([^\r\n]*)(?:\r\n?|\n|$)/g)].flatMap(match => {
    const lineText = match[1].trim();
    context.isAmongVerses ||=
      readStanzaLabel(lineText)?.verseIndex !== undefined;
    const line = readLine(
      lineText,
      match.index + match[1].indexOf(lineText),
      context,
    );
    isAboveMusic &&= line.kind !== 'row';
    return isAboveMusic ? splitAtInlineKey(line, plainText, context) : line;
  });
}
