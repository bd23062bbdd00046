import { getVerseTexts } from '../../lyrics/verseText';
import { formatPart } from '../../testing/formatPart';
import { importSolfa } from './importSolfa';

function importVerses(text: string) {
  return getVerseTexts(importSolfa(text));
}

test('splits words that have no hyphens', () => {
  const [{ notes }] = importSolfa('s,:d:m:m\n1. Amazing grace').parts;

  expect(notes.map(note => note.syllable)).toEqual([
    'A-',
    expect.any(String),
    expect.any(String),
    'grace',
  ]);
});

test('reads numbered verses', () => {
  expect(importVerses('d:r\n1. Praise him\nVerse 2\nThank him')).toEqual([
    'Praise him',
    'Thank him',
  ]);
});

test('joins the words under each row into one verse', () => {
  expect(importVerses('d:r\nPraise him\n\nm:f\nThank him')).toEqual([
    'Praise him\nThank him',
  ]);
});

test('reads words that stand above their rows', () => {
  expect(importVerses('Praise him\nd:r\nThank him\nm:f')).toEqual([
    'Praise him\nThank him',
  ]);
});

test('composes accents and drops control characters', () => {
  expect(importVerses('d:r\n1. Ba\u0300-ba\u0000')).toEqual(['B\u00e0ba']);
});

test('sets a refrain after the first verse', () => {
  expect(
    importVerses('d:r:m\n1. Praise him\n\n2. Thank him\n\nChorus:\nSing'),
  ).toEqual(['Praise him\nSing', 'Thank him']);
});

test('keeps "la la" in a verse as words', () => {
  expect(importVerses('d:r:m:f\n1. We sing\nla la')).toEqual([
    'We sing\nla la',
  ]);
});

test('keeps words that look like note names under a row of letters', () => {
  expect(importVerses('d:r:m\nBa mi se')).toEqual(['Ba mi se']);
});

test('ignores bar lines between words', () => {
  expect(importVerses('d:r|m:f\nPraise him | thank him')).toEqual([
    'Praise him thank him',
  ]);
});

test('continues numbered verses under a later row', () => {
  expect(importVerses('d\n1. Praise\n2. Thank\n\nr\nhim\nGod')).toEqual([
    'Praise\nhim',
    'Thank\nGod',
  ]);
});

test('gives each part the words under its own row', () => {
  const score = importSolfa('S: s:-\nCome\nB: d:d\nO come');

  expect([formatPart(score, 'S'), formatPart(score, 'B')]).toEqual([
    'G4*2=Come',
    'C3=O C3=come',
  ]);
});

test('underlines a note that only a later verse sings', () => {
  expect(formatPart(importSolfa('d:r\n1. Lord _\n2. O God'))).toBe(
    'C4_=Lord D4',
  );
});
