import { buildScore } from '../../../music/testing/buildScore';
import {
  engraveScore,
  getCommands,
  getTextCommands,
  getTexts,
} from '../../testing/engrave';

function getWords(...args: Parameters<typeof engraveScore>) {
  return getTextCommands(engraveScore(...args))
    .filter(({ role }) => role.wordTick !== undefined)
    .map(({ text }) => text);
}

test('a hyphen stands between the syllables of a word', () => {
  expect(getWords(buildScore('C4=peo- D4=ple'))).toEqual(['peo', '-', 'ple']);
});

test('a line extends the last syllable of a word through its melisma', () => {
  const commands = getCommands(
    engraveScore(buildScore('C4_=love D4_ E4 F4=me')),
  );
  const wordCommands = commands.filter(({ role }) => role.wordTick === 0);
  expect(wordCommands.map(({ kind }) => kind)).toEqual(['text', 'rect']);
});

test('a later verse replaces the first and keeps the refrain', () => {
  const score = buildScore('C4=one D4=Amen');
  score.parts[0].notes[0].laterSyllables = ['two'];
  expect(getWords(score, { verseIndex: 1 })).toEqual(['two', 'Amen']);
});

test('a part without words shows those of the soprano', () => {
  const score = buildScore({ S: 'E4*2=sing E4*2=praise', A: 'C4*4' });
  expect(getWords(score, { partNames: ['A'] })).toEqual(['sing', 'praise']);
});

test('parts that echo the soprano share a labelled line of their own', () => {
  const score = buildScore({
    S: 'E4*4=well',
    T: 'R*2 G3*2=echo',
    B: 'R*2 C3*2=echo',
  });
  expect(getTexts(engraveScore(score)).slice(-3)).toEqual([
    'well',
    'TB',
    'echo',
  ]);
});

test('a part with the soprano’s words in another rhythm gets no line of its own', () => {
  const [system] = engraveScore(
    buildScore({ S: 'E4*2=A- E4*2=men.', B: 'C3*3=a- C3=men' }),
  );
  expect(system.wordLines).toHaveLength(1);
});

test('a long text on one note wraps and loses nothing', () => {
  const score = buildScore('C4*4');
  score.parts[0].notes[0].syllable = 'more words than the tune has notes for';
  const lines = getWords(score);
  expect(lines.length).toBeGreaterThan(1);
  expect(lines.join(' ')).toBe('more words than the tune has notes for');
});
