import { buildSheet } from '../../music/testing/buildScore';
import { copyFields, getChangedFields } from './sheetFields';

const parts = { S: 'E4*4', A: 'C4*4' };
const sheet = buildSheet(parts);

test.each([
  ['a note', buildSheet({ ...parts, A: 'B3*4' }), ['A']],
  ['the mode', { ...sheet, mode: 'minor' }, ['key']],
  ['the time signature', buildSheet(parts, { timeSig: '2/4' }), ['bars']],
  ['the list of parts', buildSheet({ ...parts, B: 'C3*4' }), ['bars']],
  ['a property that the server owns', { ...sheet, choirId: 'choir' }, []],
])('names the fields that cover a change to %s', (_, edited, expected) => {
  expect(getChangedFields(sheet, edited)).toEqual(expected);
});

test('copying one part leaves the others', () => {
  const source = buildSheet({ S: 'G4*4', A: 'B3*4' });
  expect(copyFields(sheet, source, ['A'])).toEqual(
    buildSheet({ ...parts, A: 'B3*4' }),
  );
});

test('copying a part with other bars copies all the music', () => {
  const source = buildSheet({ S: 'G4*3', A: 'B3*3' }, { timeSig: '3/4' });
  expect(copyFields(sheet, source, ['A'])).toEqual(source);
});

test('copying the title leaves the music, whatever the bars', () => {
  const source = buildSheet('G4*3', { timeSig: '3/4', title: 'Renamed' });
  expect(copyFields(sheet, source, ['title'])).toEqual({
    ...sheet,
    title: 'Renamed',
  });
});
