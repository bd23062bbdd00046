/** The parts of the page that scroll into view, in layout units. */
import { getBottom, getBoundingBox, type PartNote } from '../drawing';
import { getNoteBoxes } from './highlights';
import type { PlacedSystem, ScoreFlow } from './ScoreFlow';

export interface PageRange {
  top: number;
  bottom: number;
}

/** Leaves room for the note's stem, or for the row beside it. */
const NOTE_MARGIN = 28;

/** Returns the cursor's system with the next, unless a loop that ends in `lastBar` never reaches that. */
export function getCursorRange(
  flow: ScoreFlow,
  system: PlacedSystem,
  lastBar = Infinity,
): PageRange {
  const next = flow.findSystemAtTick(system.block.endTick);
  const isPlayed =
    next && next.block.content.columns[0].span.bar.number <= lastBar;
  return { top: system.top, bottom: getBottom(isPlayed ? next : system) };
}

/** Returns the whole system, or only the selected note when the system exceeds `viewHeight`. */
export function getSelectionRange(
  system: PlacedSystem,
  selection: PartNote | undefined,
  viewHeight: number,
): PageRange {
  const boxes = selection ? getNoteBoxes(system.block, selection) : [];
  if (boxes.length === 0 || system.block.height <= viewHeight) {
    return { top: system.top, bottom: getBottom(system) };
  }
  const { y, height } = getBoundingBox(boxes);
  return {
    top: system.top + y - NOTE_MARGIN,
    bottom: system.top + y + height + NOTE_MARGIN,
  };
}
