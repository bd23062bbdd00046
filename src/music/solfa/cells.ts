import { getDohPitchClass } from '../key';
import { findBarStartIndex, isSlurredToNext } from '../notes';
import type { Key, Part } from '../score';
import { getMelodicPitch } from '../spelling';
import { convertBeatsToTicks, getNoteBarSpan, type BarSpan } from '../time';
import {
  getOctaveShift,
  getSolfaName,
  type SolfaName,
  type SolfaNaming,
} from './naming';
import {
  dividePulse,
  getBarPulses,
  type Pulse,
  type PulseDivision,
  type PulseMark,
} from './pulses';

/** A syllable, a dash that holds the note, or a blank for a rest. */
export interface SolfaCell extends PulseDivision {
  /** Index in the part's notes. */
  noteIndex: number;
  content: SolfaName | 'hold' | 'rest';
  /** The note's name in the previous key, on the first note after a key change. */
  bridge?: SolfaName;
  /** An underline joins this cell to the next, which shares its word syllable. */
  isUnderlinedToNext: boolean;
  /** The last of the cells that an underline joins. */
  endsUnderline?: boolean;
}

export interface SolfaPulse {
  mark: PulseMark;
  cells: SolfaCell[];
}

/** A part with what is needed to write any of its bars in solfa. */
export interface SolfaRow {
  part: Part;
  barSpans: BarSpan[];
  naming: SolfaNaming;
  octaveShift: number;
}

export function createSolfaRow(
  part: Part,
  barSpans: BarSpan[],
  naming: SolfaNaming,
): SolfaRow {
  const octaveShift = getOctaveShift(part, barSpans[0].key);
  return { part, barSpans, naming, octaveShift };
}

/** Returns the key in which the part's previous syllable was printed. */
function getPreviousKey({ part, barSpans }: SolfaRow, noteIndex: number): Key {
  let index = Math.max(0, noteIndex - 1);
  while (
    index > 0 &&
    (part.notes[index].midiPitch === null || part.notes[index - 1].tie)
  ) {
    index--;
  }
  return getNoteBarSpan(barSpans, part.notes[index]).key;
}

function createCell(
  row: SolfaRow,
  key: Key,
  noteIndex: number,
  { separator, offsetTicks }: PulseDivision,
): SolfaCell {
  const { part, naming, octaveShift } = row;
  const pitch = getMelodicPitch(part.notes, noteIndex);
  const cell: SolfaCell = {
    separator,
    offsetTicks,
    noteIndex,
    content: pitch ? 'hold' : 'rest',
    isUnderlinedToNext: isSlurredToNext(part.notes, noteIndex),
  };
  const isOnset =
    convertBeatsToTicks(part.notes[noteIndex].beat) === offsetTicks &&
    !part.notes[noteIndex - 1]?.tie;
  if (pitch && isOnset) {
    cell.content = getSolfaName(pitch, key, naming, octaveShift);
    cell.endsUnderline =
      part.notes[noteIndex - 1]?.slur === true && !cell.isUnderlinedToNext;
    const oldKey = getPreviousKey(row, noteIndex);
    if (oldKey !== key && getDohPitchClass(oldKey) !== getDohPitchClass(key)) {
      cell.bridge = getSolfaName(pitch, oldKey, naming, octaveShift);
    }
  }
  return cell;
}

/** Writes one bar of a part in solfa. Rows of one score may share `pulses`. */
export function getSolfaPulses(
  row: SolfaRow,
  barIndex: number,
  pulses: Pulse[] = getBarPulses(row.barSpans, barIndex),
): SolfaPulse[] {
  const { notes } = row.part;
  const { bar, key, startTick, endTick } = row.barSpans[barIndex];
  const firstIndex = findBarStartIndex(notes, bar.number);
  const onsetTicks: number[] = [];
  for (let index = firstIndex; notes[index]?.bar === bar.number; index++) {
    onsetTicks.push(convertBeatsToTicks(notes[index].beat));
  }
  let onsetIndex = 0;
  return pulses.map(pulse => {
    const cells: SolfaCell[] = [];
    for (const division of dividePulse(pulse, onsetTicks)) {
      const { offsetTicks } = division;
      while (onsetTicks[onsetIndex + 1] <= offsetTicks) {
        onsetIndex++;
      }
      if (offsetTicks >= 0 && offsetTicks < endTick - startTick) {
        cells.push(createCell(row, key, firstIndex + onsetIndex, division));
      }
    }
    return { mark: pulse.mark, cells };
  });
}
