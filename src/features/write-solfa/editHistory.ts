import type { EditorText } from './editorText';

const MAX_UNDO_COUNT = 200;

export interface EditHistory {
  current: EditorText;
  past: EditorText[];
  /** The last change came from the phone's keyboard. */
  isTyping: boolean;
}

export function createHistory(current: EditorText): EditHistory {
  return { current, past: [], isTyping: false };
}

/** Records an undo step, unless only the selection changed. */
export function recordEdit(
  history: EditHistory,
  edited: EditorText,
): EditHistory {
  if (edited.text === history.current.text) {
    return { ...history, current: edited };
  }
  const past = [...history.past, history.current].slice(-MAX_UNDO_COUNT);
  return { current: edited, past, isTyping: false };
}

/** Single characters from the keyboard make one undo step together. */
export function recordTyping(history: EditHistory, text: string): EditHistory {
  const edited = { ...history.current, text };
  const isTyping = Math.abs(text.length - history.current.text.length) <= 1;
  return history.isTyping && isTyping
    ? { ...history, current: edited }
    : { ...recordEdit(history, edited), isTyping };
}

export function undoEdit(history: EditHistory): EditHistory {
  const past = [...history.past];
  return { current: past.pop() ?? history.current, past, isTyping: false };
}
