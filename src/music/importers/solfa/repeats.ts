/** Turns counts such as "x2" into repeat signs around the rows that they refer to. */
import type { Line } from './lines';
import type { Repeat, Row } from './slots';
import type { Token } from './tokens';

const PLAIN_REPEAT_COUNT = 2;

/** Returns the rows between `lines[index]` and the next blank line, count or label in `direction`. */
function collectParagraphRows(
  lines: Line[],
  index: number,
  direction: -1 | 1,
): Line[] {
  const rows: Line[] = [];
  for (let next = index + direction; lines[next]; next += direction) {
    const { kind, repeatCount } = lines[next];
    const endsParagraph = kind === 'blank' && (rows.length > 0 || repeatCount);
    if (endsParagraph || kind === 'section' || kind === 'label') {
      break;
    }
    if (kind === 'row') {
      rows.push(lines[next]);
    }
  }
  return rows;
}

function findCountedRows(
  lines: Line[],
  index: number,
  areWordsAbove: boolean,
): Line[] {
  switch (lines[index].kind) {
    case 'row':
      return [lines[index]];
    case 'section':
    case 'label':
      return collectParagraphRows(lines, index, 1);
    case 'blank':
      return collectParagraphRows(lines, index, -1);
    default: {
      const neighbour = lines[index + (areWordsAbove ? 1 : -1)];
      return neighbour?.kind === 'row' ? [neighbour] : [];
    }
  }
}

/** Rows that are repeated together share one `Repeat` object. */
export function findRepeats(
  lines: Line[],
  areWordsAbove: boolean,
): Map<Line, Repeat> {
  const repeats = new Map<Line, Repeat>();
  lines.forEach(({ repeatCount }, index) => {
    if (repeatCount) {
      const repeat = { count: repeatCount };
      for (const row of findCountedRows(lines, index, areWordsAbove)) {
        repeats.set(row, repeat);
      }
    }
  });
  return repeats;
}

/** A repeat sign alone means twice, so more passes also get an ending that lists them. */
function createOpeningTokens({ count }: Repeat, offset: number): Token[] {
  const range = { start: offset, end: offset };
  const sign: Token = { ...range, kind: 'mark', mark: 'repeatStart' };
  const endings = Array.from({ length: count }, (_, index) => index + 1);
  return count > PLAIN_REPEAT_COUNT
    ? [sign, { ...range, kind: 'openingDirection', directions: { endings } }]
    : [sign];
}

/** `rows` are those of one part. */
export function addRepeatSigns(rows: Row[]): Row[] {
  return rows.map((row, index) => {
    const { repeat } = row;
    if (!repeat) {
      return row;
    }
    const tokens = [...row.tokens];
    if (repeat !== rows[index - 1]?.repeat) {
      tokens.unshift(...createOpeningTokens(repeat, tokens[0].start));
    }
    if (repeat !== rows[index + 1]?.repeat) {
      const { end } = tokens[tokens.length - 1];
      tokens.push({ start: end, end, kind: 'mark', mark: 'repeatEnd' });
    }
    return { ...row, tokens };
  });
}
