import type { TextRange } from '../../music/importers/solfa/problems';

export interface EditorText {
  text: string;
  selection: TextRange;
}

export type TextEdit = (current: EditorText) => EditorText;

export function createCaret(offset: number): TextRange {
  return { start: offset, end: offset };
}

/** Returns `text` with the caret at its end. */
export function createEditorText(text: string): EditorText {
  return { text, selection: createCaret(text.length) };
}

/** The caret stays beside the same character, or after the replacement if it was inside. */
export function replaceRange(
  { text, selection }: EditorText,
  { start, end }: TextRange,
  replacement: string,
): EditorText {
  const caret =
    selection.end < start
      ? selection.end
      : start + replacement.length + Math.max(0, selection.end - end);
  return {
    text: text.slice(0, start) + replacement + text.slice(end),
    selection: createCaret(caret),
  };
}

export function insertText(current: EditorText, text: string): EditorText {
  return replaceRange(current, current.selection, text);
}

export function getLineStart({ text, selection }: EditorText): number {
  return text.slice(0, selection.start).lastIndexOf('\n') + 1;
}

/** Returns the text from the start of the caret's line to the caret. */
export function getLinePrefix(current: EditorText): string {
  return current.text.slice(getLineStart(current), current.selection.start);
}

/** Moves the caret to a new line below its own, unless its own is empty. */
export function openLine({ text, selection }: EditorText): EditorText {
  const lineEnd = `${text}\n`.indexOf('\n', selection.end);
  const atLineEnd = { text, selection: createCaret(lineEnd) };
  return getLinePrefix(atLineEnd) === ''
    ? atLineEnd
    : insertText(atLineEnd, '\n');
}
