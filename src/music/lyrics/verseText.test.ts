import { buildScore } from '../testing/buildScore';
import { formatPart } from '../testing/formatPart';
import { getTypedVerses, getVerseTexts, setTypedVerses } from './verseText';

const tune = buildScore('C4 D4 E4 F4 G4 F4 E4 D4');

function setVerses(score, ...texts) {
  return setTypedVerses(score, texts, 'en');
}

test('words skip rests, tied notes and slurred notes', () => {
  const score = buildScore('C4_ D4 R E4*2 F4*3');
  expect(formatPart(setVerses(score, 'Amazing'))).toBe(
    'C4_=A- D4 R E4~=maz- | E4 F4*3=ing',
  );
});

test('a line ends after the melisma of its last syllable', () => {
  const score = buildScore('C4_ D4 R E4');
  expect(formatPart(setVerses(score, 'Lord\nGod'))).toBe(
    'C4_=Lord D4; R E4;=God',
  );
});

test('words on a single line keep the phrase ends of the tune', () => {
  expect(
    getVerseTexts(setVerses(buildScore('C4 D4; E4 F4'), 'O God our help')),
  ).toEqual(['O God\nour help']);
});

test('the plain text of each verse comes back from the notes', () => {
  const texts = [
    'Amazing grace!\nHow sweet the sound',
    'Through many toils\nI have now come',
  ];
  expect(getVerseTexts(setVerses(tune, ...texts))).toEqual(texts);
});

test('a short line in a later verse does not move the next line', () => {
  const score = setVerses(
    tune,
    'O God our help\nin years gone by',
    'O God\nbe Thou our guard',
  );
  expect(getTypedVerses(score)[1]).toBe('O God _ _\nbe Thou our guard');
});

test('a long line in a later verse is sung with an elision', () => {
  const score = setVerses(
    tune,
    'O God our help\nin years gone by',
    'In heaven above\nbe Thou our guard',
  );
  expect(getTypedVerses(score)[1]).toBe(
    'In [heaven] a-bove\nbe Thou our guard',
  );
});

test('a few syllables too many share the last note', () => {
  expect(
    formatPart(setVerses(buildScore('C4*2 D4*2'), 'Sing to the Lord')),
  ).toBe('C4*2=Sing D4*2=to the Lord');
});

test('text twice as long as the tune becomes two verses', () => {
  const verse = 'O God our help\nin years gone by';
  expect(getVerseTexts(setVerses(tune, `${verse}\n${verse}`))).toEqual([
    verse,
    verse,
  ]);
});

test('lines that only the first verse has are a refrain', () => {
  const score = setVerses(
    tune,
    'O God our help\nPraise ye the Lord',
    'In years gone by',
  );
  expect(score.parts[0].notes[4].laterSyllables).toBeUndefined();
});

test('a line that a later verse skips whole is a refrain', () => {
  const score = setVerses(
    tune,
    'Praise ye the Lord\nO God our help',
    '_ _ _ _\nIn years gone by',
  );
  expect(score.parts[0].notes[0].laterSyllables).toBeUndefined();
});

test('a verse that is left out is removed', () => {
  expect(
    getVerseTexts(setVerses(setVerses(tune, 'O God', 'My Lord'), 'O God')),
  ).toEqual(['O God']);
});

test('an unchanged stanza stays below the music', () => {
  const score = { ...setVerses(tune, 'O God'), extraVerses: ['Amen'] };
  expect(setVerses(score, ...getTypedVerses(score))).toEqual(score);
});

test('a syllable inside a phrase slur keeps its note', () => {
  const score = buildScore('C4_=O D4=God E4*2=our');
  expect(setVerses(score, ...getTypedVerses(score))).toEqual(score);
});

test('three syllables inside a line that every later verse skips are a refrain', () => {
  const score = setVerses(
    tune,
    'O God praise the Lord our help',
    'My King _ _ _ our hope',
  );
  expect(score.parts[0].notes[2].laterSyllables).toBeUndefined();
});
