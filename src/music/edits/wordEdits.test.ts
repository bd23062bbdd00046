import { hasWords } from '../lyrics/syllables';
import { getTypedVerses, setTypedVerses } from '../lyrics/verseText';
import { buildScore } from '../testing/buildScore';
import { formatPart } from '../testing/formatPart';
import { createPosition } from './testing/createPosition';
import {
  getNoteSyllable,
  setNoteSyllable,
  shiftWords,
  toggleMelisma,
} from './wordEdits';

describe('shiftWords', () => {
  test('moves the words and their line end to the right', () => {
    const score = buildScore('C4=Praise D4=the E4;=Lord F4');
    expect(formatPart(shiftWords(score, createPosition(1), 0, 1))).toBe(
      'C4=Praise D4 E4=the F4;=Lord',
    );
  });

  test('moves the words left into an empty note', () => {
    const score = buildScore('C4=Praise D4 E4=the F4=Lord');
    expect(formatPart(shiftWords(score, createPosition(2), 0, -1))).toBe(
      'C4=Praise D4=the E4=Lord F4',
    );
  });

  test('words pushed past the last note come back', () => {
    const score = buildScore('C4=Sing D4=A- E4*2=men');
    const shifted = shiftWords(score, createPosition(0), 0, 1);
    expect(formatPart(shiftWords(shifted, createPosition(0), 0, -1))).toBe(
      formatPart(score),
    );
  });

  test('a note with two syllables passes on only the second', () => {
    const score = buildScore('C4=A-men D4=Sing E4*2');
    expect(formatPart(shiftWords(score, createPosition(0), 0, 1))).toBe(
      'C4=A- D4=men E4*2=Sing',
    );
  });

  test('leaves the other verses', () => {
    const score = setTypedVerses(
      buildScore('C4 D4 E4*2'),
      ['O God', 'My Lord'],
      'en',
    );
    expect(getTypedVerses(shiftWords(score, createPosition(0), 1, 1))).toEqual([
      'O God',
      '_ My Lord',
    ]);
  });
});

describe('toggleMelisma', () => {
  const score = setTypedVerses(
    buildScore('C4 D4 E4*2'),
    ['O God', 'My Lord'],
    'en',
  );

  test('moves every verse past the slurred note', () => {
    const slurred = toggleMelisma(score, createPosition(0));
    expect(formatPart(slurred)).toBe('C4_=O D4 E4*2=God');
    expect(getNoteSyllable(slurred, createPosition(2), 1)).toBe('Lord');
  });

  test('a second toggle restores the words', () => {
    const slurred = toggleMelisma(score, createPosition(0));
    expect(toggleMelisma(slurred, createPosition(0))).toEqual(score);
  });
});

describe('setNoteSyllable', () => {
  test('a part without words edits those of the top part', () => {
    const score = buildScore({ S: 'E4*4=Sing', A: 'C4*4' });
    expect(
      formatPart(setNoteSyllable(score, createPosition(0, 'A'), 0, 'Praise')),
    ).toBe('E4*4=Praise');
  });

  test('a copy of the old words does not stay in a lower part', () => {
    const score = buildScore({ S: 'E4*4=Sing', A: 'C4*4=Sing' });
    expect(
      hasWords(
        setNoteSyllable(score, createPosition(0, 'S'), 0, 'Praise').parts[1],
      ),
    ).toBe(false);
  });

  test('a part with its own words keeps them', () => {
    const score = buildScore({ S: 'E4*4=Sing', A: 'C4*4=Ah' });
    expect(
      setNoteSyllable(score, createPosition(0, 'S'), 0, 'Praise').parts[1],
    ).toBe(score.parts[1]);
  });

  test('a refrain is corrected for every verse', () => {
    const score = setTypedVerses(
      buildScore('C4 D4 E4*2'),
      ['O God\nSing', 'My Lord'],
      'en',
    );
    expect(
      getTypedVerses(setNoteSyllable(score, createPosition(2), 1, 'Praise')),
    ).toEqual(['O God\nPraise', 'My Lord']);
  });
});
