import { sumBy } from '../../arithmetic';
import type { Bar } from '../../score';
import type { TextRange } from './problems';
import { readSyllables, type ScaleAliases } from './syllables';

export type Separator = '.' | ',' | '.,' | '‘';

export type Sound =
  | { kind: 'note'; fifthsAboveDoh: number; octave: number }
  | { kind: 'hold' | 'rest' }
  | { kind: 'unknown'; text: string };

export type Mark =
  | 'weak'
  | 'medium'
  | 'slash'
  | 'bar'
  | 'doubleBar'
  | 'repeatStart'
  | 'repeatEnd';

export type Directions = Pick<Bar, 'endings' | 'segno' | 'fine' | 'jump'>;

type TokenValue =
  | Sound
  | { kind: 'separator'; separator: Separator }
  | { kind: 'mark'; mark: Mark }
  | { kind: 'slurStart' | 'slurEnd' | 'fermata' }
  | { kind: 'barLength'; pulseCount: number }
  | { kind: 'openingDirection' | 'closingDirection'; directions: Directions };

export type Token = TokenValue & TextRange;

interface TokenRule {
  pattern: RegExp;
  read: (match: RegExpExecArray, aliases: ScaleAliases) => TokenValue[];
}

export const MAX_OCTAVE_MARKS = 3;

const OCTAVE_MARKS: Record<string, number> = {
  "'": 1,
  '’': 1,
  '′': 1,
  '¹': 1,
  '"': 2,
  '”': 2,
  '²': 2,
  ',': -1,
  '₁': -1,
  '1': -1,
  '₂': -2,
  '2': -2,
};

function readNotes(
  [text, word, marks]: RegExpExecArray,
  aliases: ScaleAliases,
): TokenValue[] {
  const octave = sumBy([...marks], mark => OCTAVE_MARKS[mark]);
  const syllables = readSyllables(word, aliases);
  if (syllables.length === 0 || Math.abs(octave) > MAX_OCTAVE_MARKS) {
    return [{ kind: 'unknown', text }];
  }
  return syllables.map((fifthsAboveDoh, index) => ({
    kind: 'note',
    fifthsAboveDoh,
    octave: index === syllables.length - 1 ? octave : 0,
  }));
}

function createRule(pattern: RegExp, ...values: TokenValue[]): TokenRule {
  return { pattern, read: () => values };
}

function createMarkRule(pattern: RegExp, ...marks: Mark[]): TokenRule {
  return { pattern, read: () => marks.map(mark => ({ kind: 'mark', mark })) };
}

/** The first rule that matches wins. The last one matches any character. */
const TOKEN_RULES: TokenRule[] = [
  createMarkRule(/\s*(?::\|\|:|:\|\|\s*\|\|:)/y, 'repeatEnd', 'repeatStart'),
  createMarkRule(/\s+:\|\||𝄇/y, 'repeatEnd'),
  createRule(/\s+/y),
  createMarkRule(/[:;]/y, 'weak'),
  createMarkRule(/\|\|:(?=\S)/y, 'doubleBar', 'repeatStart'),
  createMarkRule(/\|\|:|𝄆/y, 'repeatStart'),
  createMarkRule(/\|\||\/\/|‖/y, 'doubleBar'),
  createMarkRule(/[|¦│]|I\b/y, 'bar'),
  createMarkRule(/!/y, 'medium'),
  createMarkRule(/[/\\]/y, 'slash'),
  createRule(/[-–—−_~]/y, { kind: 'hold' }),
  createRule(/D\.C\b\.?(?:\s+al\s+fine)?/iy, {
    kind: 'closingDirection',
    directions: { jump: 'daCapo' },
  }),
  // Only in capitals and with both full stops, because "d.s" is two notes.
  createRule(/D\.S\.(?:\s+al\s+[Ff]ine)?/y, {
    kind: 'closingDirection',
    directions: { jump: 'dalSegno' },
  }),
  createRule(/fine\b\.?/iy, {
    kind: 'closingDirection',
    directions: { fine: true },
  }),
  createRule(/segno\b|𝄋/iy, {
    kind: 'openingDirection',
    directions: { segno: true },
  }),
  createRule(/[x0]\b|␣/iy, { kind: 'rest' }),
  {
    // A comma directly before another note divides the pulse.
    pattern: /([a-zé]+)((?:['’′¹"”²₁1₂2]|,(?![-–—−_~[(a-z0␣]))*)/iy,
    read: readNotes,
  },
  createRule(/\.,/y, { kind: 'separator', separator: '.,' }),
  createRule(/\.(?!\.)|·/y, { kind: 'separator', separator: '.' }),
  createRule(/,/y, { kind: 'separator', separator: ',' }),
  createRule(/[‘`]/y, { kind: 'separator', separator: '‘' }),
  createRule(/\[/y, { kind: 'slurStart' }),
  createRule(/\]/y, { kind: 'slurEnd' }),
  createRule(/\^|𝄐/y, { kind: 'fermata' }),
  {
    pattern: /\((\d{1,3}(?:\.\d+)?) beats?\)/iy,
    read: ([text, count]) => [
      Number(count) > 0
        ? { kind: 'barLength', pulseCount: Number(count) }
        : { kind: 'unknown', text },
    ],
  },
  {
    pattern: /\((?:[1-9](?:st|nd|rd|th|\.)[, ]*)+(?:times?)?\)/iy,
    read: ([text]) => [
      {
        kind: 'openingDirection',
        directions: { endings: text.match(/\d/g)?.map(Number) },
      },
    ],
  },
  // A bridge note repeats the next note's pitch, and a brace only joins rows.
  createRule(/\([drmfsltb][aeio]?['’¹,₁]*\)|[{}]/iy),
  {
    pattern: /\([^()]{1,20}\)|\.+|[^\s!-~]+|./y,
    read: ([text]) => [{ kind: 'unknown', text }],
  },
];

/** Splits one row into tokens. `textOffset` is its position in the whole text. */
export function tokenizeRow(
  row: string,
  textOffset: number,
  aliases: ScaleAliases,
): Token[] {
  const tokens: Token[] = [];
  for (let index = 0; index < row.length; ) {
    for (const { pattern, read } of TOKEN_RULES) {
      pattern.lastIndex = index;
      const match = pattern.exec(row);
      if (match) {
        const start = textOffset + index;
        const end = start + match[0].length;
        for (const value of read(match, aliases)) {
          tokens.push({ ...value, start, end });
        }
        index = pattern.lastIndex;
        break;
      }
    }
  }
  return tokens;
}

export function isSound(token: Token): token is Sound & TextRange {
  const { kind } = token;
  return (
    kind === 'note' || kind === 'hold' || kind === 'rest' || kind === 'unknown'
  );
}

export function isMark(token: Token | undefined, ...marks: Mark[]): boolean {
  return token?.kind === 'mark' && marks.includes(token.mark);
}
