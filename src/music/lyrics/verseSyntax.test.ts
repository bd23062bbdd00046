import fc from 'fast-check';
import { splitWord } from './splitWord';
import {
  formatVerse,
  hyphenateText,
  splitHyphenatedVerse,
  splitVerse,
} from './verseSyntax';

test.each([
  ['en', 'A-maz-ing grace! how sweet the sound'],
  ['en', 'All peo-ple that on earth do dwell'],
  ['en', "o'er heav'n, ev-'ry lit-tle be-ing saved"],
  ['en-GB', '“Al-le-lu-ia!” sal-va-tion, Zi-on, love-ly'],
  ['sw', 'Mu-ngu ni mwe-ma, m-tu mbi-ngu-ni n-chi m-fal-me'],
  ['yo', 'Ọ-lọ́-run O-lú-wa ń-bọ̀, à-á-nú ọ-kùn-rin'],
  ['ig', 'Chi-ne-ke n-ke m-ma'],
  ['zu', 'Nko-si Si-ya-ha-mba e-ku-kha-nye-ni'],
  ['fr', 'Dieu tou-jours'],
])('%s rules give "%s"', (lang, expected) => {
  expect(hyphenateText(expected.replace(/-/g, ''), lang)).toBe(expected);
});

test('decomposed tone marks stay on their vowels', () => {
  expect(hyphenateText('Mímọ́'.normalize('NFD'), 'yo')).toBe(
    'Mí-mọ́'.normalize('NFD'),
  );
});

test('the syllables of any text join to give that text', () => {
  const property = fc.property(
    fc.string({ unit: 'grapheme' }),
    fc.stringMatching(/^[a-zA-Z']*$/),
    fc.constantFrom('en', 'sw', 'yo', 'de'),
    (suffix, word, lang) => {
      expect(splitWord(word + suffix, lang).join('')).toBe(word + suffix);
    },
  );
  fc.assert(property, { seed: 1 });
});

test.each([
  ['typed hyphens come before the rules', 'Am-azing', ['Am-', 'azing']],
  ['an underscore skips a note', 'O _ God', ['O', '', 'God']],
  [
    'brackets keep text on one note',
    '[the e]-ter-nal [heaven]',
    ['the e-', 'ter-', 'nal', 'heaven'],
  ],
  ['loose punctuation takes no note', 'Lord — come !', ['Lord—', 'come!']],
])('%s', (_name, text, expected) => {
  expect(splitVerse(text, 'en')).toEqual([expected]);
});

test('fully hyphenated text is not split further', () => {
  expect(splitHyphenatedVerse('heaven a-bove')).toEqual([
    ['heaven', 'a-', 'bove'],
  ]);
});

test('a formatted verse splits back into the same syllables', () => {
  const verse = [
    ['heaven', '', 'Glo-', '', 'ry'],
    ['on earth', 'cheer-ful', 'the e-', 'ter-', 'nal'],
  ];
  expect(splitVerse(formatVerse(verse, 'en'), 'en')).toEqual(verse);
});
