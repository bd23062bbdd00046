import type { TitledScore } from '../../sheet';
import { ImportError, type ImportErrorCode } from '../importError';
import { MAX_SOLFA_CHARACTERS, parseSolfa } from './parseSolfa';
import type { SolfaProblem } from './problems';

function describeProblem(problem: SolfaProblem): [ImportErrorCode, string] {
  switch (problem.code) {
    case 'textTooLong':
      return [
        'fileTooLarge',
        `text exceeds ${MAX_SOLFA_CHARACTERS} characters or the limit on line length, bars or notes`,
      ];
    case 'tooManyWords':
      return [
        'tooManyVerses',
        'words exceed the limit on verses for the notes',
      ];
    case 'noNotes':
      return ['noNotes', 'text has no row of solfa'];
    case 'unknownHeading':
      return ['invalidSyntax', `invalid heading "${problem.text}"`];
    case 'unknownSymbol':
      return ['invalidSyntax', `unknown symbol "${problem.text}"`];
    case 'partTooShort':
      return [
        'invalidDuration',
        `part ${problem.partName} ends before the other parts`,
      ];
    case 'wrongBarLength':
      return [
        'invalidDuration',
        `part ${problem.partName} has ${problem.pulseCount} pulses, expected ${problem.expectedPulseCount}`,
      ];
  }
}

/** Throws an `ImportError` with the line and bar of the first problem. */
export function importSolfa(text: string): TitledScore {
  const { score, problems } = parseSolfa(text);
  if (score && problems.length === 0) {
    return score;
  }
  const [problem] = problems;
  const { start, end } = problem.range;
  throw new ImportError(...describeProblem(problem), {
    line: end > 0 ? text.slice(0, start).split('\n').length : undefined,
    bar: 'barNumber' in problem ? problem.barNumber : undefined,
  });
}
