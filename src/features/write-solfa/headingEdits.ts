import { formatHeadingLines } from '../../music/exporters/solfa/headingLines';
import { DEFAULT_TIME_SIG } from '../../music/importers/signatures';
import {
  findBodyIndex,
  readDocument,
} from '../../music/importers/solfa/document';
import type { Headings } from '../../music/importers/solfa/headings';
import { readLines, type Line } from '../../music/importers/solfa/lines';
import { DEFAULT_KEY } from '../../music/key';
import { createCaret, replaceRange, type EditorText } from './editorText';

export type EditableHeadings = Pick<Headings, 'title' | 'key' | 'timeSig'>;

function findHeadingLine(
  lines: Line[],
  name: keyof EditableHeadings,
): Line | undefined {
  const freeTitle = lines
    .slice(0, findBodyIndex(lines))
    .find(line => name === 'title' && line.kind === 'words');
  return (
    lines.find(line => line.kind === 'heading' && name in line.headings) ??
    freeTitle
  );
}

/** Empty `text` removes the line. A key and a title that shared a line get one each. */
function replaceLine(
  current: EditorText,
  { start, end }: Line,
  text: string,
): EditorText {
  if (text === '') {
    return replaceRange(current, { start, end: end + '\n'.length }, text);
  }
  const prefix = /\w.*$/.test(current.text.slice(0, start)) ? '\n' : '';
  const suffix = /^.*\w/.test(current.text.slice(end)) ? '\n' : '';
  return replaceRange(current, { start, end }, prefix + text + suffix);
}

/** Rewrites the first line that states the heading, or adds one above the music. */
export function setHeading<Name extends keyof EditableHeadings>(
  current: EditorText,
  name: Name,
  value: EditableHeadings[Name],
): EditorText {
  const lines = readLines(current.text);
  const line = findHeadingLine(lines, name);
  const stated = line?.kind === 'heading' ? line.headings : {};
  const text = formatHeadingLines({ ...stated, [name]: value });
  if (line) {
    return replaceLine(current, line, text);
  }
  if (text === '') {
    return current;
  }
  const lastHeading = lines
    .slice(0, findBodyIndex(lines))
    .filter(({ kind }) => kind !== 'blank' && name !== 'title')
    .pop();
  return lastHeading
    ? replaceRange(current, createCaret(lastHeading.end), `\n${text}`)
    : replaceRange(current, createCaret(0), `${text}\n`);
}

/** Before the first row, states a key and a time, by which the keypad places bar lines. */
export function addDefaultHeadings(current: EditorText): EditorText {
  // A bar line shows that there is a row, without reading the text.
  if (current.text.includes('|')) {
    return current;
  }
  const { blocks, headings } = readDocument(current.text);
  if (blocks.length > 0) {
    return current;
  }
  const { key = DEFAULT_KEY, timeSig = DEFAULT_TIME_SIG } = headings;
  return setHeading(setHeading(current, 'key', key), 'timeSig', timeSig);
}
