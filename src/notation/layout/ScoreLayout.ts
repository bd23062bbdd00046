import type { Score } from '../../music/score';
import { findChangedBars } from './changedBars';
import type { Column } from './column';
import { createLayoutContext, type LayoutContext } from './context';
import { findLineBreaks } from './lineBreaks';
import { createEndColumn, measureBar } from './measureBar';
import type { EngravingOptions } from './options';
import { System } from './System';

/** Line breaks are optimised over about this many systems, and the first ones are kept. */
const LOOKAHEAD_SYSTEM_COUNT = 5;
const UNCOMMITTED_SYSTEM_COUNT = 2;

/** Systems whose breaks were chosen together, by reading up to `lastBarIndex`. */
interface Batch {
  systems: System[];
  lastBarIndex: number;
}

/**
 * Breaks a score into systems on demand, from the top. Given the layout of an
 * earlier version with the same `options` object, it reuses the bars and systems
 * that an edit left alone; the result equals that of a fresh layout.
 */
export class ScoreLayout {
  readonly context: LayoutContext;
  private readonly endColumn: Column;
  private readonly batches: Batch[] = [];
  private readonly systems: System[] = [];
  private barColumns: (Column[] | undefined)[] = [];
  /** The earlier layout's systems, by their first column. */
  private readonly reusableSystems = new Map<Column, System>();

  constructor(
    score: Score,
    options: EngravingOptions,
    private readonly width: number,
    previous?: ScoreLayout,
  ) {
    this.context = createLayoutContext(score, options);
    this.endColumn = createEndColumn(this.context.barSpans);
    if (previous) {
      this.reuseLayout(previous);
    }
  }

  /** Returns undefined past the last system. */
  getSystem(index: number): System | undefined {
    while (
      index >= this.systems.length &&
      this.getLaidOutTicks() < this.getTotalTicks()
    ) {
      this.addBatch(this.breakNextLines());
    }
    return this.systems[index];
  }

  getAllSystems(): System[] {
    this.getSystem(Infinity);
    return this.systems;
  }

  getTotalTicks(): number {
    return this.endColumn.tick;
  }

  private getLaidOutTicks(): number {
    return this.systems[this.systems.length - 1]?.endTick ?? 0;
  }

  private reuseLayout(previous: ScoreLayout): void {
    const { first, last } = findChangedBars(previous.context, this.context);
    this.barColumns = previous.barColumns.map((columns, barIndex) =>
      barIndex < first || barIndex > last ? columns : undefined,
    );
    if (previous.width !== this.width) {
      return;
    }
    for (const batch of previous.batches) {
      if (batch.lastBarIndex < first) {
        this.addBatch(batch);
      } else {
        for (const system of batch.systems) {
          this.reusableSystems.set(system.content.columns[0], system);
        }
      }
    }
  }

  private addBatch(batch: Batch): void {
    this.batches.push(batch);
    this.systems.push(...batch.systems);
  }

  private getBarColumns(barIndex: number): Column[] {
    return (this.barColumns[barIndex] ??= measureBar(this.context, barIndex));
  }

  /** Returns the columns of the next few systems, and the column that follows them. */
  private readAhead(): Column[] {
    const startTick = this.getLaidOutTicks();
    const lastSystem = this.systems[this.systems.length - 1];
    const columns: Column[] = [];
    let remainingWidth = LOOKAHEAD_SYSTEM_COUNT * this.width;
    let barIndex = lastSystem?.content.nextColumn.barIndex ?? 0;
    for (; barIndex < this.context.barSpans.length; barIndex++) {
      if (remainingWidth <= 0) {
        return [...columns, this.getBarColumns(barIndex)[0]];
      }
      for (const column of this.getBarColumns(barIndex)) {
        if (column.tick >= startTick) {
          columns.push(column);
          remainingWidth -= column.idealWidth;
        }
      }
    }
    return [...columns, this.endColumn];
  }

  private breakNextLines(): Batch {
    const columns = this.readAhead();
    const lastColumn = columns[columns.length - 1];
    const isOpenEnded = lastColumn !== this.endColumn;
    const { format } = this.context;
    let breaks = findLineBreaks(columns, format, this.width, isOpenEnded);
    if (isOpenEnded) {
      const keptCount = Math.max(1, breaks.length - UNCOMMITTED_SYSTEM_COUNT);
      breaks = breaks.slice(0, keptCount);
    }
    const systems = breaks.map((end, index) =>
      this.createSystem(
        columns.slice(breaks[index - 1] ?? 0, end),
        columns[end],
      ),
    );
    return { systems, lastBarIndex: lastColumn.barIndex };
  }

  private createSystem(columns: Column[], nextColumn: Column): System {
    const reusable = this.reusableSystems.get(columns[0]);
    if (
      reusable?.content.nextColumn === nextColumn &&
      columns.every(
        (column, index) => column === reusable.content.columns[index],
      )
    ) {
      return reusable;
    }
    const { format } = this.context;
    return new System({ format, columns, nextColumn }, this.width);
  }
}
