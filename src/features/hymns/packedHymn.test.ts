import { importSolfa } from '../../music/importers/solfa/importSolfa';
import { packHymn, unpackHymn } from './packedHymn';
import { buildHymn } from './testing/buildHymn';

const hymn = buildHymn(
  importSolfa(`3/4
S: :s|[d.r]:fe:s|-:x:l^||
B: :d|d‘r‘m:-:-|s,:-:d||
1. Ẹ́ yìn _ Bà-bá
2. Sing to the Lord God`),
);

test('unpacking returns the hymn that was packed', () => {
  expect(unpackHymn(packHymn(hymn))).toEqual(hymn);
});

test('a packed hymn is ASCII', () => {
  expect(packHymn(hymn)).toMatch(/^[ -~]+$/);
});
