import { readFreeHymns } from './freeHymns';
import { createDirectory, removeDirectories } from './testing/directories';

afterEach(removeDirectories);

const TUNE = `X:1
T:ST. SAMPLE
C:A. Composer
Z:Terms:Public Domain
L:1/4
M:4/4
K:C
C (D E) F | G A B c |]
w:A1 A2_ A3
+:B1 B2 B3 B4
`;

const TEXT = `Sing to God

Verse 1:
Sing to God,
Praise him al-ways.

---
Author: An Author
Tune: StSample
`;
const PUBLIC_DOMAIN_TEXT = `${TEXT}Terms: Public Domain\n`;

function readCollection(tune: string, text: string) {
  return readFreeHymns(
    createDirectory({
      'music/s/StSample.abc': tune,
      'en/s/SingToGod.txt': text,
    }),
  );
}

test('reads a tune without its placeholder words', () => {
  expect(readCollection(TUNE, '').hymns).toMatchObject([
    { id: 'tune-st-sample', number: 501, title: 'St. Sample', words: [] },
  ]);
});

test('derives the metre from the placeholders', () => {
  expect(readCollection(TUNE, '').hymns[0].metre).toBe('3.4');
});

test('sets a public-domain text under its tune, around the melismas', () => {
  const [{ parts }] = readCollection(TUNE, PUBLIC_DOMAIN_TEXT).hymns;

  expect(parts[0].notes.map(note => note.syllable ?? '_').join(' ')).toBe(
    'Sing to _ God, Praise him al- ways.',
  );
});

test('credits both the author and the composer', () => {
  expect(readCollection(TUNE, PUBLIC_DOMAIN_TEXT).hymns[0].credits).toEqual(
    expect.arrayContaining(['Author: An Author', 'Music: A. Composer']),
  );
});

test('leaves out a text that is not marked public domain', () => {
  expect(readCollection(TUNE, TEXT).hymns).toMatchObject([{ words: [] }]);
});

test('leaves out a tune that is not marked public domain', () => {
  const tune = TUNE.replace('Public Domain', 'Copyright 1946');

  expect(readCollection(tune, PUBLIC_DOMAIN_TEXT).hymns).toEqual([]);
});

test('names a text that does not fit its tune', () => {
  const text = PUBLIC_DOMAIN_TEXT.replace('al-ways', 'now');

  expect(readCollection(TUNE, text).failures).toEqual([
    'SingToGod.txt: the first verse does not fit the tune StSample',
  ]);
});
