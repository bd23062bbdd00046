import { getOpenedFileRoute } from './openedFile';

test('the fragment of a content URL is the file name', () => {
  const route = getOpenedFileRoute('content://chat/item/7#Hymn%20%231.opus');
  expect(route.params.openedFile).toEqual({
    uri: 'content://chat/item/7',
    name: 'Hymn #1.opus',
  });
});

test('the last segment of a file URL is the file name', () => {
  const uri = 'file:///Documents/Inbox/Ol%C3%BAwa.m4a';
  expect(getOpenedFileRoute(uri).params.openedFile).toEqual({
    uri,
    name: 'Olúwa.m4a',
  });
});

test('a name that is not percent-encoded is kept', () => {
  const route = getOpenedFileRoute('file:///sdcard/100% sure.mp3');
  expect(route.params.openedFile.name).toBe('100% sure.mp3');
});

test.each([
  ['PTT-20270103-WA0004.opus', 'Upload'],
  ['IMG_0042.MOV', 'Upload'],
  ['rehearsal.3gp', 'Upload'],
  ['rehearsal-3.1.2027', 'Upload'],
  ['anthem.mid', 'Import'],
  ['anthem.musicxml', 'Import'],
  ['anthem.mscz', 'Import'],
])('%s opens on %s', (fileName, expectedRouteName) => {
  const route = getOpenedFileRoute(`content://chat/item/7#${fileName}`);
  expect(route.name).toBe(expectedRouteName);
});

test('an invite link is not a file', () => {
  expect(getOpenedFileRoute('dohray://join/K7RM4PXD')).toBeUndefined();
});
