import { createKeyFromFifths } from '../../music/key';
import { createEditorText } from './editorText';
import { addDefaultHeadings, setHeading } from './headingEdits';

const D_MAJOR = createKeyFromFifths(2, 'major');

test.each([
  ['above the music', 'd :r', 'Doh is D\nd :r'],
  ['below the title', 'Harvest\n\nd :r', 'Harvest\nDoh is D\n\nd :r'],
  ['in place of the old one', 'Key G\nd :r', 'Doh is D\nd :r'],
  [
    'beside the time on its line',
    'Key G, 3/4\nd :r',
    'Doh is D\nTime: 3/4\nd :r',
  ],
  [
    'apart from a title on its line',
    'Harvest (Key G)\nd',
    'Harvest \nDoh is D\nd',
  ],
  ['and leaves a later change', 'Key G\nd\nKey F\nr', 'Doh is D\nd\nKey F\nr'],
])('writes the key %s', (_, text, expected) => {
  expect(setHeading(createEditorText(text), 'key', D_MAJOR)).toEqual(
    createEditorText(expected),
  );
});

test('replaces a title that has no label', () => {
  expect(
    setHeading(createEditorText('Harvest\nd :r'), 'title', 'Easter').text,
  ).toBe('Title: Easter\nd :r');
});

test('removes the line of an emptied title', () => {
  expect(setHeading(createEditorText('Title: A\nd :r'), 'title', '').text).toBe(
    'd :r',
  );
});

test('starts an empty text with a key and a time', () => {
  expect(addDefaultHeadings(createEditorText(''))).toEqual(
    createEditorText('Doh is C\nTime: 4/4\n'),
  );
});

test('adds no time to music that has none', () => {
  expect(addDefaultHeadings(createEditorText('d:r|m:f')).text).toBe('d:r|m:f');
});
