/** Decides what each line of typed solfa is: a heading, a row of notes or words. */
import type { PartName } from '../../score';
import { hasSignatureLabel, readHeading, type Headings } from './headings';
import type { TextRange } from './problems';
import { readSyllables } from './syllables';

type LineContent =
  | { kind: 'blank' | 'words' | 'unknownHeading' }
  | { kind: 'heading'; headings: Headings }
  | { kind: 'label'; partName: PartName }
  | { kind: 'row'; partName?: PartName };

/** `text` and the range leave out surrounding spaces and a row's label. */
export type Line = LineContent & TextRange & { text: string };

const PART_LABELS: [PartName, RegExp][] = [
  ['S', /^(?:s|sop|soprano|treble)$/i],
  ['A', /^(?:a|c|alt|alto|contralto)$/i],
  ['T', /^(?:t|ten|tenor)$/i],
  ['B', /^(?:b|bas|bass|base)$/i],
  ['melody', /^(?:melody|solo|unison|air)$/i],
];

const LABEL_PATTERN = /^([a-z]+)(?:\.?:|[.)]|\s*[=–-]\s|\s|$)\s*/i;
/** An S or T that cannot be a note, because of what follows it. */
const CERTAIN_LABEL_PATTERN = /^[ST](?::[\s:|]|[.:]?$|\.\s|\))/;
const ROW_NUMBER_PATTERN = /^\d+[.)]\s+/;
export const VERSE_NUMBER_PATTERN =
  /^(?:(?:verse|stanza|v)\.?\s*([1-9]\d?)[.:)]?|([1-9]\d?)(?:[.:)]|$))\s*/i;
/** What chat apps add to copied text: sender and time, bold marks, direction marks. */
const CHAT_MARKUP_PATTERN =
  /^\[\d[^\]\n]{4,30}\] [^:\n]{1,40}:|```|[*\u200b-\u200f\u202a-\u202e\u2060\ufeff]/gm;
/** Anything that is neither printable nor white space. */
const CONTROL_CHARACTER_PATTERN = /[^\s -\uffff]/g;
/** A ruled line, or "Verse" without a number, only divides the text. */
const BLANK_LINE_PATTERN = /^(?:[-=_~.]{3,}|verse:?)?$/i;
const DIRECTION_PATTERN = /\([^()]*\)|D\.[CS]\.|\b(?:al )?fine\b|\bsegno\b/gi;

/**
 * A row has mostly note names between its pulse marks. Without marks it must
 * have nothing else, and among verses a single-letter name, because "la la" is words.
 */
function isRow(text: string, isAmongVerses: boolean): boolean {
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
  const isPlainSolfa = !isAmongVerses || /\b[drmfslt]\b/.test(text);
  return noteCount > 0 && otherCount === 0 && isPlainSolfa;
}

/** "s:" and "t:" are notes, unless "a:" or "b:" labels a row in the same letter case. */
function findLabelLetters(text: string): string {
  const hasUpperCase = /^[ \t]*[AB][:.)]/m.test(text);
  const hasLowerCase = /^[ \t]*[ab][:.)]/m.test(text);
  return (hasUpperCase ? 'ST' : '') + (hasLowerCase ? 'st' : '');
}

function readLabel(
  text: string,
  labelLetters: string,
): { partName: PartName; length: number } | undefined {
  const [label = '', word = ''] = LABEL_PATTERN.exec(text) ?? [];
  const partName = PART_LABELS.find(([, pattern]) => pattern.test(word))?.[0];
  const isNote =
    /^[st]$/i.test(word) &&
    !CERTAIN_LABEL_PATTERN.test(text) &&
    !(labelLetters.includes(word) && /^.[:.)]/.test(text));
  return partName && !isNote ? { partName, length: label.length } : undefined;
}

interface LineContext {
  labelLetters: string;
  isAmongVerses: boolean;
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
  const label = readLabel(text, context.labelLetters);
  if (label?.length === text.length) {
    return { ...line, kind: 'label', partName: label.partName };
  }
  const prefixLength =
    label?.length ?? ROW_NUMBER_PATTERN.exec(text)?.[0].length ?? 0;
  const rowText = text.slice(prefixLength);
  if (!isRow(rowText, context.isAmongVerses)) {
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

export function readLines(text: string): Line[] {
  // Blanking keeps every other character at its offset.
  const plainText = text
    .replace(CONTROL_CHARACTER_PATTERN, ' ')
    .replace(CHAT_MARKUP_PATTERN, markup => ' '.repeat(markup.length));
  const context: LineContext = {
    labelLetters: findLabelLetters(plainText),
    isAmongVerses: false,
  };
  return [...plainText.matchAll(/([^\r\n]*)(?:\r\n?|\n|$)/g)].map(match => {
    const lineText = match[1].trim();
    context.isAmongVerses ||= VERSE_NUMBER_PATTERN.test(lineText);
    return readLine(
      lineText,
      match.index + match[1].indexOf(lineText),
      context,
    );
  });
}
