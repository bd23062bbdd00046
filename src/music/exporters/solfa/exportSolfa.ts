/** Writes the text format of docs/typed-solfa.md. */
import { getOpeningKey } from '../../key';
import type { Part } from '../../score';
import type { TitledScore } from '../../sheet';
import { getOctaveShift, type SolfaNaming } from '../../solfa/naming';
import { createColumns, type Column } from './columns';
import { formatHeadingLines } from './headingLines';
import { formatWords, separateSungNotes } from './wordsText';

/** Where no line of words ends, a row stops at the first bar line after this. */
const MAX_ROW_PULSE_COUNT = 16;

function formatHeadings(score: TitledScore): string {
  const [topPart] = score.parts;
  const key = getOpeningKey(score);
  const generatedParts = score.parts.filter(part => part.generated);
  return formatHeadingLines(
    {
      ...score,
      key,
      isLowMelody:
        topPart.name === 'melody' && getOctaveShift(topPart, key) > 0,
      generatedParts: generatedParts.map(part => part.name),
    },
    score.credits,
  );
}

function startsSystem(system: Column[], { startedBar }: Column): boolean {
  const hasHeading = startedBar?.bar.key ?? startedBar?.bar.timeSig;
  const isFull = startedBar && system.length >= MAX_ROW_PULSE_COUNT;
  return Boolean(system[system.length - 1].endsLine || hasHeading || isFull);
}

function splitSystems([first, ...columns]: Column[]): Column[][] {
  const systems = [[first]];
  for (const column of columns) {
    if (startsSystem(systems[systems.length - 1], column)) {
      systems.push([]);
    }
    systems[systems.length - 1].push(column);
  }
  return systems;
}

/** Pads each pulse to its widest part, so that the rows line up. */
function formatSystem(
  system: Column[],
  parts: Part[],
  isLast: boolean,
): string {
  const bar = system[0].startedBar?.bar;
  const closingBar = isLast || system[system.length - 1].endsLine ? '||' : '|';
  const widths = system.map(
    ({ texts }) => 1 + Math.max(...texts.map(text => text.length)),
  );
  const rows = parts.map(({ name }, partIndex) => {
    const label = name === 'melody' ? '' : `${name}: `;
    const row = system
      .map(({ texts }, index) => texts[partIndex].padEnd(widths[index]))
      .join('');
    const isClosed = row.trimEnd().endsWith('||');
    return label + (isClosed ? row : row + closingBar).trim();
  });
  const changes = formatHeadingLines({ key: bar?.key, timeSig: bar?.timeSig });
  return [changes, ...rows].filter(Boolean).join('\n');
}

export function exportSolfa(
  source: TitledScore,
  naming: SolfaNaming = 'standard',
): string {
  const score = { ...source, parts: source.parts.map(separateSungNotes) };
  const systems = splitSystems(createColumns(score, naming));
  const music = systems
    .map((system, index) =>
      formatSystem(system, score.parts, index === systems.length - 1),
    )
    .join('\n\n');
  return `${[formatHeadings(score), music, ...formatWords(score)].join(
    '\n\n',
  )}\n`;
}
