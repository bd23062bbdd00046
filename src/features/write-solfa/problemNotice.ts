import type { TFunction } from 'i18next';
import type {
  BarLocation,
  SolfaProblem,
  TextRange,
} from '../../music/importers/solfa/problems';
import { formatBeats } from '../editor/formatBeats';

/** The marks that can stand between a bar's last note and the caret: " ||". */
const CARET_MARGIN = 3;

function isCaretInBar(
  { start, end }: TextRange,
  selection: TextRange,
): boolean {
  return selection.end >= start && selection.end <= end + CARET_MARGIN;
}

/** Where the margin reaches into the next bar, the later one wins. */
export function findCaretBar(
  bars: BarLocation[],
  selection: TextRange,
): BarLocation | undefined {
  return bars.filter(({ range }) => isCaretInBar(range, selection)).pop();
}

/** A bar or part that is short is no mistake while the user is still typing it. */
export function isUnfinished(
  problem: SolfaProblem,
  selection: TextRange,
): boolean {
  const isShort =
    problem.code === 'partTooShort' ||
    (problem.code === 'wrongBarLength' &&
      problem.pulseCount < problem.expectedPulseCount);
  return (
    problem.code === 'noNotes' ||
    (isShort &&
      selection.start === selection.end &&
      isCaretInBar(problem.range, selection))
  );
}

function describeBar(
  { partName, barNumber }: BarLocation,
  t: TFunction,
): string {
  const kind = barNumber === 0 ? 'pickup' : 'bar';
  return partName === 'melody'
    ? t(`writeSolfa.location.${kind}`, { barNumber })
    : t(`writeSolfa.location.${kind}OfPart`, {
        barNumber,
        part: t(`common.partName.${partName}`),
      });
}

export function describeProblem(problem: SolfaProblem, t: TFunction): string {
  switch (problem.code) {
    case 'unknownHeading':
      return t('writeSolfa.problems.unknownHeading', { text: problem.text });
    case 'unknownSymbol':
      return t('writeSolfa.problems.unknownSymbol', {
        bar: describeBar(problem, t),
        text: problem.text,
      });
    case 'partTooShort':
      return t('writeSolfa.problems.partTooShort', {
        bar: describeBar(problem, t),
      });
    case 'wrongBarLength':
      return t('writeSolfa.problems.wrongBarLength', {
        bar: describeBar(problem, t),
        count: Math.ceil(problem.pulseCount),
        beats: formatBeats(problem.pulseCount),
        expected: formatBeats(problem.expectedPulseCount),
      });
    default:
      return t(`writeSolfa.problems.${problem.code}`);
  }
}
