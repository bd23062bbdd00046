import {
  createHistory,
  recordEdit,
  recordTyping,
  undoEdit,
} from './editHistory';
import { createCaret, createEditorText } from './editorText';

const initial = createHistory(createEditorText('d'));

test('undo restores the text and the caret', () => {
  const edited = recordEdit(initial, createEditorText('d :r'));

  expect(undoEdit(edited).current).toEqual(initial.current);
});

test('moving the caret is not an undo step', () => {
  expect(
    recordEdit(initial, { text: 'd', selection: createCaret(0) }).past,
  ).toEqual([]);
});

test('a run of typed characters is one undo step', () => {
  const typed = ['d ', 'd :', 'd :r'].reduce(recordTyping, initial);

  expect(undoEdit(typed).current.text).toBe('d');
});

test('typing over a selection is an undo step of its own', () => {
  const typed = ['d ', 'd :', 'd :r', 'm'].reduce(recordTyping, initial);

  expect(undoEdit(typed).current.text).toBe('d :r');
});
