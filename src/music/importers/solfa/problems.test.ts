import fc from 'fast-check';
import { importSolfa } from './importSolfa';
import { MAX_SOLFA_CHARACTERS, parseSolfa } from './parseSolfa';

function findProblems(text: string) {
  return parseSolfa(text).problems.map(problem => ({
    ...problem,
    marked: text.slice(problem.range.start, problem.range.end),
  }));
}

test('points at an unknown symbol', () => {
  expect(findProblems('3/4\n|d:r:m|f:q:l|')).toMatchObject([
    { code: 'unknownSymbol', barNumber: 2, marked: 'q' },
  ]);
});

test.each([
  ['f:s', 2],
  ['f:s:l:t', 4],
])('points at the bar %s, which has the wrong length', (bar, pulseCount) => {
  expect(findProblems(`3/4\n|d:r:m|${bar}|d:-:-|`)).toMatchObject([
    { barNumber: 2, pulseCount, expectedPulseCount: 3, marked: bar },
  ]);
});

test('points at a pickup that is shorter than the other parts’', () => {
  expect(findProblems('3/4\nS: :s:s|d:-:-|\nA: :m|d:-:-|')).toMatchObject([
    { code: 'wrongBarLength', partName: 'A', barNumber: 0 },
  ]);
});

test('points at the last bar of a part that stops early', () => {
  expect(findProblems('2/4\nS: |d:r|m:f|\nB: |d:t,|')).toMatchObject([
    { code: 'partTooShort', partName: 'B', barNumber: 1 },
  ]);
});

test.each(['Doh is H', 'Lah is E, Doh is F', 'Time: 3/5', 'Tempo: 9000'])(
  'points at the heading "%s"',
  heading => {
    expect(findProblems(`${heading}\nd:r`)).toMatchObject([
      { code: 'unknownHeading', marked: heading },
    ]);
  },
);

test('still returns the music around a problem', () => {
  expect(parseSolfa('3/4\n|d:r:m|f:q|d:-:-|').score?.bars).toHaveLength(3);
});

test.each(['', 'See you at practice', '| : | : |'])(
  'finds no notes in %j',
  text => {
    expect(findProblems(text)).toMatchObject([{ code: 'noNotes' }]);
  },
);

test('refuses text past the limit', () => {
  expect(findProblems('d'.repeat(MAX_SOLFA_CHARACTERS + 1))).toMatchObject([
    { code: 'textTooLong' },
  ]);
});

test('reports words that need more verses than a sheet holds', () => {
  expect(findProblems(`d:r\n1. ${'sing '.repeat(41)}`)).toMatchObject([
    { code: 'tooManyWords' },
  ]);
});

test('import names the line and bar of the first problem', () => {
  expect(() => importSolfa('3/4\n|d:r:m|\n|f:q:l|')).toThrow(
    'line 3: bar 2: unknown symbol "q"',
  );
});

test('any text gives a score or a problem', () => {
  const fragment = fc.constantFrom(
    ..."d r, fe' - x : | || ! / . , ., ‘ [ ] ^ ||: :|| |: :| q (r) (1.) D.C. 3/4 1. S: B:".split(
      ' ',
    ),
    ...[' ', '\n', '\n\n', '(1.5 beats)', '\nDoh is E\n', '\nChorus\n'],
  );
  const solfaLike = fc
    .array(fragment, { maxLength: 40, size: 'max' })
    .map(parts => parts.join(''));
  fc.assert(
    fc.property(fc.oneof(solfaLike, fc.string({ unit: 'binary' })), text => {
      const { score, problems } = parseSolfa(text);

      expect(score ?? problems[0]).toBeDefined();
    }),
    { numRuns: 3000, seed: 1 },
  );
});
