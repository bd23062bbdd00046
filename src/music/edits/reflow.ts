import { findBarStartIndex } from '../notes';
import type { Score } from '../score';
import type { Passage } from './passage';
import {
  getFirstBarNumber,
  readSections,
  writeSections,
  type Section,
} from './sections';
import {
  createRest,
  isRest,
  mergeRests,
  writeSounds,
  type Sound,
} from './sounds';
import { getTotalTicks, resizeBefore } from './timeline';

function getTrailingRestTicks(sounds: Sound[]): number {
  const last = sounds[sounds.length - 1];
  return isRest(last) ? last.durationTicks : 0;
}

function resizeTrailingRest(line: Sound[], deltaTicks: number): Sound[] {
  const restTicks = getTrailingRestTicks(line);
  const sounds = restTicks > 0 ? line.slice(0, -1) : line;
  return sounds.concat(createRest(restTicks + deltaTicks));
}

/** Returns the change of length that completes the last bar and drops silent bars after it. */
function getPaddingTicks(lastSection: Section, lines: Sound[][]): number {
  const { durationTicks, barTicks } = lastSection;
  const soundingTicks =
    durationTicks - Math.min(...lines.map(getTrailingRestTicks));
  return (
    Math.max(1, Math.ceil(soundingTicks / barTicks)) * barTicks - durationTicks
  );
}

/** Bars `passage` again. `sections` cover the whole score, and end where it ends. */
export function reflowScore<S extends Score>(
  score: S,
  sections: Section[],
  { firstBarIndex, lines }: Passage,
  { completesLastBar }: { completesLastBar: boolean },
): S {
  const mergedLines = lines.map(mergeRests);
  const totalTicks = getTotalTicks(sections);
  const lastSection = sections[sections.length - 1];
  const paddingTicks =
    completesLastBar && !lastSection.isPickup
      ? getPaddingTicks(lastSection, mergedLines)
      : 0;
  const paddedSections = resizeBefore(sections, totalTicks, paddingTicks);
  const barred = writeSections(
    score,
    paddedSections,
    firstBarIndex > 0
      ? score.bars[0].number
      : getFirstBarNumber(paddedSections),
  );
  const passageBarNumber = score.bars[firstBarIndex].number;
  const passageBars = barred.bars.slice(firstBarIndex);
  const parts = score.parts.map((part, index) => {
    const keptCount = findBarStartIndex(part.notes, passageBarNumber);
    const line = resizeTrailingRest(mergedLines[index], paddingTicks);
    const notes = part.notes
      .slice(0, keptCount)
      .concat(writeSounds(line, passageBars));
    return { ...part, notes };
  });
  return { ...barred, parts };
}

/**
 * Adds or removes time just before `endTick` in every part, and moves what
 * follows. `passage` starts the score, or starts before the time that changes.
 */
export function resizeScore<S extends Score>(
  score: S,
  passage: Passage,
  endTick: number,
  deltaTicks: number,
): S {
  const sections = readSections(score);
  const { durationTicks, barTicks } = sections[sections.length - 1];
  const lines = passage.lines.map(line =>
    resizeBefore(line, endTick - passage.startTick, deltaTicks),
  );
  return reflowScore(
    score,
    resizeBefore(sections, endTick, deltaTicks),
    { ...passage, lines },
    { completesLastBar: durationTicks % barTicks === 0 },
  );
}
