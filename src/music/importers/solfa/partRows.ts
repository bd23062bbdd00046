/** Decides which part each row belongs to. A block is consecutive rows. */
import { getPitchClass } from '../../pitch';
import { VOICE_NAMES, type PartName } from '../../score';
import { getTypedOctaveShift, getTypedPitch } from './partNotes';
import type { Row } from './slots';
import { readPulses } from './writtenPulses';

/** Whether rows without labels follow one another or are sung together. */
export type RowLayout = 'melody' | 'parts';

const DISSONANT_SEMITONES = [1, 2, 6, 10, 11];
/** Parts clash on few pulses; unrelated lines of a tune clash on about a third. */
const MAX_DISSONANT_SHARE = 0.15;
const MAX_CROSSING_SHARE = 0.05;

type PulsePitches = (number | null)[];

/** Returns the pitch that each pulse would start, if the row were that voice. */
function getPulsePitches(row: Row, voiceIndex: number): PulsePitches {
  const octaveShift = getTypedOctaveShift(VOICE_NAMES[voiceIndex]);
  return readPulses([row]).map(
    ({
      slot: {
        items: [first],
      },
    }) =>
      typeof first === 'object'
        ? getTypedPitch(first.token, row.key, octaveShift).midiPitch
        : null,
  );
}

/** Returns the semitones between each pair of rows on each pulse. */
function getVerticalIntervals([upper, ...lowerRows]: PulsePitches[]): number[] {
  if (lowerRows.length === 0) {
    return [];
  }
  const intervals = lowerRows.flatMap(lower =>
    lower.flatMap((lowerPitch, index) => {
      const upperPitch = upper[index];
      return upperPitch === null || lowerPitch === null
        ? []
        : upperPitch - lowerPitch;
    }),
  );
  return [...intervals, ...getVerticalIntervals(lowerRows)];
}

function isHarmony(intervals: number[]): boolean {
  const crossings = intervals.filter(interval => interval < 0);
  const dissonances = intervals.filter(interval =>
    DISSONANT_SEMITONES.includes(getPitchClass(interval)),
  );
  return (
    crossings.length <= intervals.length * MAX_CROSSING_SHARE &&
    dissonances.length <= intervals.length * MAX_DISSONANT_SHARE
  );
}

/** Tunes repeat their lines, but no part doubles another throughout. */
function hasRepeatedRow(rows: PulsePitches[]): boolean {
  const keys = rows.map(row =>
    row.map(pitch => pitch && getPitchClass(pitch)).join(),
  );
  return new Set(keys).size < rows.length;
}

/** Returns the layouts that the rows allow, likeliest first. */
export function inferRowLayouts(blocks: Row[][]): RowLayout[] {
  const rowCount = blocks[0].length;
  const hasEqualBlocks = blocks.every(
    block => block.length === rowCount && !block.some(row => row.partName),
  );
  if (!hasEqualBlocks || rowCount < 2 || rowCount > VOICE_NAMES.length) {
    return ['melody'];
  }
  const pitches = blocks.map(block => block.map(getPulsePitches));
  if (pitches.some(rows => rows.some(row => row.length !== rows[0].length))) {
    return ['melody'];
  }
  const isLikelyParts =
    rowCount === VOICE_NAMES.length &&
    !pitches.some(hasRepeatedRow) &&
    isHarmony(pitches.flatMap(getVerticalIntervals));
  return isLikelyParts ? ['parts', 'melody'] : ['melody', 'parts'];
}

/** Rows that are sung together are repeated together, whichever of them has the count. */
function shareRepeat(block: Row[], names: PartName[]): Row[] {
  const repeat = block.find(row => row.repeat)?.repeat;
  return repeat && new Set(names).size === names.length
    ? block.map(row => ({ ...row, repeat }))
    : block;
}

/**
 * Returns the rows of each part, highest part first. An unlabelled block takes
 * the labels of the last labelled one, and an unlabelled row continues the row above.
 */
export function groupRowsByPart(
  blocks: Row[][],
  layout: RowLayout,
): [PartName, Row[]][] {
  let blockNames: PartName[] =
    layout === 'parts' ? VOICE_NAMES.slice(0, blocks[0].length) : [];
  const hasVoices = blocks
    .flat()
    .some(row => row.partName && row.partName !== 'melody');
  const topName: PartName = hasVoices ? 'S' : 'melody';
  const partNames: PartName[] = ['melody', ...VOICE_NAMES];
  const rowsByPart = new Map<PartName, Row[]>(
    partNames.map(name => [name, []]),
  );
  let name: PartName = topName;
  for (const block of blocks) {
    const repeatsLabels =
      block.length === blockNames.length && !block.some(row => row.partName);
    const inheritedNames = repeatsLabels ? blockNames : [];
    blockNames = [];
    for (const row of block) {
      name = row.partName ?? inheritedNames[blockNames.length] ?? name;
      blockNames.push(name);
    }
    for (const [index, row] of shareRepeat(block, blockNames).entries()) {
      const rowName = blockNames[index];
      rowsByPart.get(rowName === 'melody' ? topName : rowName)?.push(row);
    }
  }
  return [...rowsByPart].filter(([, rows]) => rows.length > 0);
}
