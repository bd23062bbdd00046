import { getBottom } from '../drawing';
import { buildFlow } from '../testing/buildFlow';
import { buildChorale } from '../testing/sampleScores';

const anthem = buildChorale(200);

test('returns just the blocks that cover a range', () => {
  const blocks = buildFlow(anthem).getBlocksBetween(1000, 1500);
  expect(blocks.filter(({ top }) => top <= 1000)).toHaveLength(1);
  expect(blocks.filter(block => getBottom(block) >= 1500)).toHaveLength(1);
});

test('estimates the height of a long score from its first screen', () => {
  const flow = buildFlow(anthem);
  flow.getBlocksBetween(0, 600);
  const estimate = flow.estimateHeight();
  const height = getBottom(flow.getBlocksBetween(0, Infinity).pop());
  expect(estimate / height).toBeCloseTo(1, 1);
});

test.each([-1, Infinity])('finds no system at tick %d', tick => {
  expect(buildFlow(buildChorale(8)).findSystemAtTick(tick)).toBeUndefined();
});
