import { sumBy } from '../../music/arithmetic';
import { splitIntoRuns } from '../../music/collections';
import { getBottom, type Block, type PlacedBlock } from '../drawing';
import { System } from '../layout/System';

const MAX_EXTRA_SYSTEM_GAP = 12;

/** Places `blocks` one under the other, with `systemGap` after each system. */
export function stackBlocks(blocks: Block[], systemGap = 0): PlacedBlock[] {
  let top = 0;
  return blocks.map(block => {
    const placed = { block, top };
    top = getBottom(placed) + (block instanceof System ? systemGap : 0);
    return placed;
  });
}

function getTotalHeight(blocks: Block[]): number {
  return sumBy(blocks, block => block.height);
}

/** Returns the runs of blocks that stay on one page, as far as a page can hold them. */
function groupBlocks(blocks: Block[], pageHeight: number): Block[][] {
  return splitIntoRuns(
    blocks,
    (_, block) => block.keepsWithPrevious === true,
  ).flatMap(run =>
    getTotalHeight(run) <= pageHeight ? [run] : run.map(block => [block]),
  );
}

/** Fills pages with whole blocks, and uses spare height to open the gaps between systems. */
export function paginateBlocks(
  blocks: Block[],
  pageHeight: number,
): PlacedBlock[][] {
  const pages: Block[][] = [];
  let usedHeight = Infinity;
  for (const group of groupBlocks(blocks, pageHeight)) {
    const height = getTotalHeight(group);
    if (usedHeight + height > pageHeight) {
      pages.push([]);
      usedHeight = 0;
    }
    pages[pages.length - 1].push(...group);
    usedHeight += height;
  }
  return pages.map(page => {
    const systemCount = page.filter(block => block instanceof System).length;
    const spareHeight = pageHeight - getTotalHeight(page);
    return stackBlocks(
      page,
      Math.min(MAX_EXTRA_SYSTEM_GAP, spareHeight / systemCount),
    );
  });
}
