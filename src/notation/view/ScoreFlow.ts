import { getBottom, type PlacedBlock } from '../drawing';
import type { ScoreLayout } from '../layout/ScoreLayout';
import type { System } from '../layout/System';
import type { TextBlock } from '../layout/textBlocks';

export type FlowBlock = PlacedBlock<System | TextBlock>;
export type PlacedSystem = PlacedBlock<System>;

/** Stacks a score's blocks on one scrolling page, only as far down as it is asked to. */
export class ScoreFlow {
  private readonly blocks: FlowBlock[] = [];
  private readonly systems: PlacedSystem[] = [];
  private isComplete = false;

  constructor(
    readonly layout: ScoreLayout,
    openingBlocks: TextBlock[],
    private readonly createClosingBlocks: () => TextBlock[],
  ) {
    openingBlocks.forEach(block => this.appendBlock(block));
  }

  getBlocksBetween(top: number, bottom: number): FlowBlock[] {
    while (!this.isComplete && this.getPlacedHeight() < bottom) {
      this.placeNext();
    }
    return this.blocks.filter(
      placed => getBottom(placed) > top && placed.top < bottom,
    );
  }

  /** Returns undefined for a tick outside the score. */
  findSystemAtTick(tick: number): PlacedSystem | undefined {
    while (!this.isComplete && this.getPlacedTicks() <= tick) {
      this.placeNext();
    }
    return this.systems.find(
      ({ block }) => block.startTick <= tick && tick < block.endTick,
    );
  }

  /** Looks only at what has been placed, which includes everything on screen. */
  findSystemAtY(y: number): PlacedSystem | undefined {
    return this.systems.find(
      placed => placed.top <= y && y < getBottom(placed),
    );
  }

  /** Exact once the end has been placed, and extrapolated until then. */
  estimateHeight(): number {
    this.findSystemAtTick(0);
    return (
      (this.getPlacedHeight() * this.layout.getTotalTicks()) /
      this.getPlacedTicks()
    );
  }

  private getPlacedHeight(): number {
    return getBottom(this.blocks[this.blocks.length - 1]);
  }

  private getPlacedTicks(): number {
    return this.systems[this.systems.length - 1]?.block.endTick ?? 0;
  }

  private appendBlock<BlockType extends FlowBlock['block']>(
    block: BlockType,
  ): PlacedBlock<BlockType> {
    const placed = { block, top: this.getPlacedHeight() };
    this.blocks.push(placed);
    return placed;
  }

  private placeNext(): void {
    const system = this.layout.getSystem(this.systems.length);
    if (system) {
      this.systems.push(this.appendBlock(system));
    }
    if (this.getPlacedTicks() === this.layout.getTotalTicks()) {
      this.createClosingBlocks().forEach(block => this.appendBlock(block));
      this.isComplete = true;
    }
  }
}
