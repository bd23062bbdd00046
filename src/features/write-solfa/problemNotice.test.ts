import { i18n } from '../../i18n/i18n';
import { parseSolfa } from '../../music/importers/solfa/parseSolfa';
import { createCaret } from './editorText';
import { describeProblem, isUnfinished } from './problemNotice';

const SHORT_ALTO = '2/4\nS: |d:r|m:f|\nA: |d:t,';

test.each([
  ['3/4\n|d:r:m|f|s:-:-|', 'Bar 2: 1 beat, but it needs 3.'],
  ['3/4\nS: :s|d:-:-|\nB: :q|d:-:-|', 'Bass, lead-in: “q” isn’t solfa.'],
  [SHORT_ALTO, 'Alto, bar 1: this part stops before the others.'],
])('words the problem of %j', (text, expected) => {
  expect(describeProblem(parseSolfa(text).problems[0], i18n.t)).toBe(expected);
});

test('a short part is unfinished while the caret is at its end', () => {
  const [problem] = parseSolfa(SHORT_ALTO).problems;

  expect(isUnfinished(problem, createCaret(SHORT_ALTO.length))).toBe(true);
});

test('a short part is a mistake once the caret leaves it', () => {
  const [problem] = parseSolfa(SHORT_ALTO).problems;

  expect(isUnfinished(problem, createCaret(0))).toBe(false);
});
