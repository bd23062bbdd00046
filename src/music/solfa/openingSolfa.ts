import type { Score } from '../score';
import { getBarSpans } from '../time';
import {
  createSolfaRow,
  getSolfaPulses,
  type SolfaCell,
  type SolfaPulse,
} from './cells';
import { formatSolfaName, type SolfaNaming } from './naming';
import type { PulseMark } from './pulses';

const OPENING_BAR_COUNT = 6;
const OPENING_CELL_COUNT = 9;
const OPENING_SYLLABLE_COUNT = 7;

const LINE_MARKS: Record<PulseMark, string> = {
  strong: '| ',
  medium: '| ',
  weak: ':',
  none: '',
};

/** Returns the top part's pulses from the first bar in which it sounds. */
function getOpeningPulses(score: Score, naming: SolfaNaming): SolfaPulse[] {
  const [part] = score.parts;
  const firstNote = part?.notes.find(note => note.midiPitch !== null);
  if (!firstNote) {
    return [];
  }
  const row = createSolfaRow(part, getBarSpans(score), naming);
  const firstBarIndex = firstNote.bar - score.bars[0].number;
  return score.bars
    .slice(firstBarIndex, firstBarIndex + OPENING_BAR_COUNT)
    .flatMap((_, index) => getSolfaPulses(row, firstBarIndex + index));
}

function formatCell({ separator, content }: SolfaCell): string {
  if (content === 'rest') {
    return `${separator} `;
  }
  return separator + (content === 'hold' ? '–' : formatSolfaName(content));
}

/** Returns the opening with its rhythm, such as ":s₁ | d :– :m .d | m :– :r". */
export function formatOpeningSolfa(
  score: Score,
  naming: SolfaNaming = 'standard',
): string {
  const texts: string[] = [];
  let cellCount = 0;
  for (const { mark, cells } of getOpeningPulses(score, naming)) {
    if (cellCount >= OPENING_CELL_COUNT) {
      break;
    }
    texts.push(LINE_MARKS[mark] + cells.map(formatCell).join(' '));
    cellCount += cells.length;
  }
  return texts.join(' ');
}

/** Returns the opening without rhythm, such as "d t₁ l₁ s₁ d r m". */
export function formatOpeningSyllables(
  score: Score,
  naming: SolfaNaming = 'standard',
): string {
  return getOpeningPulses(score, naming)
    .flatMap(pulse => pulse.cells)
    .flatMap(({ content }) =>
      typeof content === 'string' ? [] : formatSolfaName(content),
    )
    .slice(0, OPENING_SYLLABLE_COUNT)
    .join(' ');
}
