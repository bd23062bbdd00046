import type { Bar } from './score';

const PLAIN_PASS_COUNT = 2;
const MAX_PASS_COUNT = 12;

/** Returns how often the repeat that has an ending or end sign at `index` is played. */
function getPassCount(bars: Bar[], index: number): number {
  let passCount = PLAIN_PASS_COUNT;
  for (let next = index; bars[next]?.endings; next += 1) {
    passCount = Math.max(passCount, ...(bars[next].endings ?? []));
  }
  return Math.min(passCount, MAX_PASS_COUNT);
}

function startsRepeat(bars: Bar[], index: number): boolean {
  const previous: Bar | undefined = bars[index - 1];
  const followsRepeat = Boolean(previous?.repeatEnd || previous?.endings);
  return (
    Boolean(bars[index].repeatStart) || (followsRepeat && !bars[index].endings)
  );
}

function getJumpTarget(bars: Bar[], index: number): number {
  let target = bars[index].jump === 'dalSegno' ? index : 0;
  while (target > 0 && !bars[target].segno) {
    target -= 1;
  }
  return target;
}

/**
 * Returns the indices of the bars in the order in which they are sung. After
 * D.C. or D.S., repeats are left out and the last ending is taken.
 */
export function getPerformanceOrder(bars: Bar[]): number[] {
  const order: number[] = [];
  let repeatStartIndex = 0;
  let pass = 1;
  let lastJumpIndex = -1;
  let index = 0;
  while (index < bars.length) {
    const bar = bars[index];
    const isAfterJump = index <= lastJumpIndex;
    if (index !== repeatStartIndex && startsRepeat(bars, index)) {
      repeatStartIndex = index;
      pass = 1;
    }
    const passCount = getPassCount(bars, index);
    if (bar.endings && !bar.endings.includes(isAfterJump ? passCount : pass)) {
      index += 1;
      continue;
    }
    order.push(index);
    if (isAfterJump && bar.fine) {
      break;
    }
    if (!isAfterJump && bar.repeatEnd && pass < passCount) {
      pass += 1;
      index = repeatStartIndex;
    } else if (!isAfterJump && bar.jump) {
      lastJumpIndex = index;
      index = getJumpTarget(bars, index);
    } else {
      index += 1;
    }
  }
  return order;
}
