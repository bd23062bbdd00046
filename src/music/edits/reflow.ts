import type { Score } from '../score';
import { readSections, writeSections, type Section } from './sections';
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

/** Returns the change of length that completes the last bar and drops silent bars after it. */
function getPaddingTicks(lastSection: Section, lines: Sound[][]): number {
  const { durationTicks, barTicks } = lastSection;
  const soundingTicks =
    durationTicks - Math.min(...lines.map(getTrailingRestTicks));
  return (
    Math.max(1, Math.ceil(soundingTicks / barTicks)) * barTicks - durationTicks
  );
}

/** Bars `lines`, one for each part, in `sections` of the same total length. */
export function reflowScore<S extends Score>(
  score: S,
  sections: Section[],
  lines: Sound[][],
  { completesLastBar }: { completesLastBar: boolean },
): S {
  const mergedLines = lines.map(mergeRests);
  const totalTicks = getTotalTicks(sections);
  const lastSection = sections[sections.length - 1];
  const paddingTicks =
    completesLastBar && !lastSection.isPickup
      ? getPaddingTicks(lastSection, mergedLines)
      : 0;
  const barred = writeSections(
    score,
    resizeBefore(sections, totalTicks, paddingTicks),
  );
  const parts = score.parts.map((part, index) => {
    const line = mergedLines[index];
    const restTicks = getTrailingRestTicks(line);
    const sounds = restTicks > 0 ? line.slice(0, -1) : line;
    const padded = [...sounds, createRest(restTicks + paddingTicks)];
    return { ...part, notes: writeSounds(padded, barred.bars) };
  });
  return { ...barred, parts };
}

/** Adds or removes time just before `endTick` in every part, and moves what follows. */
export function resizeScore<S extends Score>(
  score: S,
  lines: Sound[][],
  endTick: number,
  deltaTicks: number,
): S {
  const sections = readSections(score);
  const { durationTicks, barTicks } = sections[sections.length - 1];
  return reflowScore(
    score,
    resizeBefore(sections, endTick, deltaTicks),
    lines.map(line => resizeBefore(line, endTick, deltaTicks)),
    { completesLastBar: durationTicks % barTicks === 0 },
  );
}
