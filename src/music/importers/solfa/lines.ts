/** Decides what each line of typed solfa is: a heading, a row of notes or words. */
import {
  blankChatMarkup,
  splitRepeatCount,
  type CountedLine,
} from '../../chatText';
import {
  isSectionLabel,
  readStanzaLabel,
  SECTION_PREFIX_PATTERN,
} from '../../lyrics/stanzas';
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
  | { kind: 'blank' | 'section' | 'words' | 'unknownHeading' }
  | { kind: 'heading'; headings: Headings }
  | { kind: 'label'; partName: PartName }
  | { kind: 'row'; partName?: PartName };

/** `text` and the range leave out surrounding spaces, a label before the line and its repeat count. */
export type Line = LineContent & TextRange & CountedLine;

interface LineContext {
  labelPrefixes: string[];
  hasLetterNotes: boolean;
  isAmongVerses: boolean;
}

const ROW_PREFIX_PATTERN =
  /^(?:\d+[.)]|(?:verse|chorus|refrain|sol-?fa) ?\d?:)\s+/i;
/** A single-letter note before a pulse mark. */
const LETTER_NOTE_PATTERN = /(?:^|[\s:|!.])[drmfslt]['’,₁¹]* ?[:|!]/;
/** A ruled line only divides the text. */
const BLANK_LINE_PATTERN = /^(?:[-=_~.]{3,})?$/;
/** Introduces the rows or the words that follow. */
const CAPTION_PATTERN =
  /^(?:(?:tonic )?sol-?fa(?: notations?)?|lyrics|words):?$/i;
/** As in "(d r m f) x2". */
const BRACKETED_ROW_PATTERN = /^\(([^()]+)\)$/;
const LYRICS_PREFIX_PATTERN = /^ *lyrics?:/gim;
/** A single letter, or a note name that is no word. A row with enough of them may have a mistake. */
const NON_WORD_PATTERN =
  /(?<!\S)(?:[a-z]|[DdSs]oh|[FfLl]ah)(?![a-zà-ỿ'’\u0300-\u036f])/g;
const MIN_NON_WORD_COUNT = 3;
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
    word => word === 'x' || readSyllables(word).length > 0,
  ).length;
  const otherCount = words.length - noteCount;
  const markCount = text.match(/[:|/¦│]/g)?.length ?? 0;
  if (markCount > 1 || (markCount === 1 && !text.endsWith(':'))) {
    return otherCount <= noteCount || otherCount < markCount;
  }
  if ((text.match(NON_WORD_PATTERN)?.length ?? 0) >= MIN_NON_WORD_COUNT) {
    return noteCount > otherCount;
  }
  const isPlainSolfa =
    !(isAmongVerses || hasLetterNotes) || /\b[drmfslt]\b/.test(text);
  return noteCount > 0 && otherCount === 0 && isPlainSolfa;
}

function readLine(
  typedText: string,
  start: number,
  context: LineContext,
): Line {
  const { text, repeatCount } = splitRepeatCount(typedText);
  const end = start + text.length;
  const line = { text: text.normalize('NFC'), start, end, repeatCount };
  if (BLANK_LINE_PATTERN.test(text)) {
    return { ...line, kind: 'blank' };
  }
  const [sectionPrefix = ''] = SECTION_PREFIX_PATTERN.exec(text) ?? [];
  if (
    sectionPrefix === text ||
    isSectionLabel(text) ||
    CAPTION_PATTERN.test(text)
  ) {
    return { ...line, kind: 'section' };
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
    label?.length ??
    ROW_PREFIX_PATTERN.exec(text)?.[0].length ??
    sectionPrefix.length;
  const unlabelledText = text.slice(prefixLength);
  const rowText = repeatCount
    ? unlabelledText.replace(BRACKETED_ROW_PATTERN, ' $1')
    : unlabelledText;
  if (!isRow(rowText, context)) {
    return {
      ...line,
      kind: 'words',
      text: line.text.slice(sectionPrefix.length),
    };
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

/** "Lyrics:" names the author, except in a text that also puts "Solfa:" before its rows. */
function blankLyricsPrefixes(text: string): string {
  return /^ *sol-?fa: *\S/im.test(text)
    ? text.replace(LYRICS_PREFIX_PATTERN, prefix => ' '.repeat(prefix.length))
    : text;
}

export function readLines(text: string): Line[] {
  const plainText = blankLyricsPrefixes(blankChatMarkup(text));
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
