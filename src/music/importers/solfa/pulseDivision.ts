import type { Separator } from './tokens';

/** Returns where each of `count` equal pieces starts, as a share of the whole. */
function getEqualOffsets(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index / count);
}

function divideSpan(separators: Separator[], order: Separator[]): number[] {
  if (separators.length === 0) {
    return [0];
  }
  const [outer, ...inner] = order;
  const groups: Separator[][] = [[]];
  for (const separator of separators) {
    if (separator === outer) {
      groups.push([]);
    } else {
      groups[groups.length - 1].push(separator);
    }
  }
  return getEqualOffsets(groups.length).flatMap((groupOffset, index) =>
    divideSpan(groups[index], inner).map(
      offset => groupOffset + offset / groups.length,
    ),
  );
}

/**
 * Returns the offset in the pulse, from 0 to 1, of the position before the
 * first separator and of the position after each one.
 *
 * @example getPulseOffsets(['.', ',']) // [0, 0.5, 0.75], for "d.r,m"
 */
export function getPulseOffsets(separators: Separator[]): number[] {
  if (separators.length === 1 && separators[0] === ',') {
    return [0, 1 / 4];
  }
  if (separators.length === 1 && separators[0] === '‘') {
    return [0, 2 / 3];
  }
  // "d.,r" abbreviates "d.-,r", so the position of that dash is left out.
  const expanded = separators.flatMap<Separator>(separator =>
    separator === '.,' ? ['.', ','] : separator,
  );
  const isWritten = separators.flatMap(separator =>
    separator === '.,' ? [false, true] : true,
  );
  return divideSpan(
    expanded,
    expanded.includes('.') ? ['.', ',', '‘'] : ['‘', ','],
  ).filter((_, index) => index === 0 || isWritten[index - 1]);
}
