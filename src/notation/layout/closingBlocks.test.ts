import { buildScore } from '../../music/testing/buildScore';
import { buildOptions } from '../testing/engrave';
import { findLayoutFaults } from '../testing/layoutFaults';
import { createClosingBlocks } from './closingBlocks';

const score = buildScore('C4*4=first', {
  extraVerses: ['third'],
  credits: ['Words: Anon'],
});
score.parts[0].notes[0].laterSyllables = ['second'];

function getClosingTexts(verseIndex: number) {
  return createClosingBlocks(score, buildOptions({ verseIndex }), 340).flatMap(
    block => block.texts,
  );
}

test('later verses follow as numbered stanzas, then the credits', () => {
  expect(getClosingTexts(0)).toEqual(['2. second', '3. third', 'Words: Anon']);
});

test('the first verse becomes a stanza while another is under the notes', () => {
  expect(getClosingTexts(1)).toEqual(['1. first', '3. third', 'Words: Anon']);
});

test('a line without spaces wraps inside the page', () => {
  const longVerse = buildScore('C4*4', { extraVerses: ['Ọ̀ṣẹ́'.repeat(100)] });
  const blocks = createClosingBlocks(longVerse, buildOptions(), 220);
  expect(blocks.flatMap(block => findLayoutFaults(block, 220))).toEqual([]);
});
