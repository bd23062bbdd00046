import { buildMusicXml, buildXmlNote, importMusicXml } from '../testing/files';

test.each([
  ['a title', '', 'Harvest', { title: 'Harvest' }],
  ['a composer', 'composer', 'E. Amu', { credits: ['E. Amu'] }],
  [
    'stanzas',
    '',
    '2. O God\nour help\n3. My Lord',
    { extraVerses: ['O God\nour help', 'My Lord'] },
  ],
])('reads %s from a text frame', (_, type, text, expected) => {
  const frame = `<credit><credit-type>${type}</credit-type><credit-words>${text}</credit-words></credit>`;
  const document = buildMusicXml({ Voice: [buildXmlNote('C4', 4)] }).replace(
    '<part-list>',
    `${frame}<part-list>`,
  );
  expect(importMusicXml(document).score).toMatchObject(expected);
});
