import type { Score } from '../../music/score';
import type { Notation } from '../layout/options';
import { ScoreLayout } from '../layout/ScoreLayout';
import { ScoreFlow } from '../view/ScoreFlow';
import { buildOptions, PHONE_PAGE_WIDTH } from './engrave';

/** A phone's page of the systems alone. */
export function buildFlow(
  score: Score,
  notation: Notation = 'solfa',
): ScoreFlow {
  const layout = new ScoreLayout(
    score,
    buildOptions({ notation }),
    PHONE_PAGE_WIDTH,
  );
  return new ScoreFlow(layout, [], () => []);
}
