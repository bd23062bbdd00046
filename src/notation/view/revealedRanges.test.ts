import { getBottom } from '../drawing';
import { buildFlow } from '../testing/buildFlow';
import { buildChorale } from '../testing/sampleScores';
import { getNoteBoxes } from './highlights';
import { getCursorRange, getSelectionRange } from './revealedRanges';

const score = buildChorale(8);
const flow = buildFlow(score);
const first = flow.findSystemAtTick(0);
const second = flow.findSystemAtTick(first.block.endTick);
const bassNote = { partName: 'B', note: score.parts[3].notes[0] };

test('the cursor shows the next system too', () => {
  expect(getCursorRange(flow, first).bottom).toBe(getBottom(second));
});

test('the cursor does not look past the end of a loop', () => {
  expect(getCursorRange(flow, first, 1).bottom).toBe(getBottom(first));
});

test('a selection shows its whole system', () => {
  expect(getSelectionRange(first, bassNote, 400)).toEqual({
    top: first.top,
    bottom: getBottom(first),
  });
});

test('a view too low for the system still shows a selected bass note', () => {
  const viewHeight = 90;
  const [{ y, height }] = getNoteBoxes(first.block, bassNote);
  const { top } = getSelectionRange(first, bassNote, viewHeight);
  expect(top + viewHeight).toBeGreaterThan(first.top + y + height);
});
