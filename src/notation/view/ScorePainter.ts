import {
  createPicture,
  PaintStyle,
  Skia,
  type SkCanvas,
  type SkPicture,
} from '@shopify/react-native-skia';
import type { PartName } from '../../music/score';
import { PART_COLORS, type Colors } from '../../ui/tokens';
import type { Block, Box, PartNote, Role } from '../drawing';
import type { System } from '../layout/System';
import type { SkiaRenderer } from '../renderers/SkiaRenderer';
import {
  getBarBoxes,
  getCursor,
  getNoteBoxes,
  getUncertainNoteBoxes,
} from './highlights';
import type { PlacedSystem } from './ScoreFlow';

const CORNER_RADIUS = 6;
const OUTLINE_WIDTH = 1.1;
const MUTED_ALPHA_HEX = 'cc';
const DASH_INTERVALS = [2.5, 2.5];

export interface ScoreMarks {
  /** Outlines low-confidence notes with a dashed line. */
  marksUncertainNotes?: boolean;
  /** Bar numbers, inclusive. The first one is scrolled into view. */
  shadedBars?: { firstBar: number; lastBar: number };
  /** The numbers of bars that need attention. */
  markedBars?: readonly number[];
}

interface BoxStyle {
  fill?: string;
  outline?: string;
  isDashed?: boolean;
}

function drawBoxes(
  canvas: SkCanvas,
  boxes: Box[],
  { fill, outline, isDashed }: BoxStyle,
): void {
  for (const box of boxes) {
    const shape = Skia.RRectXY(box, CORNER_RADIUS, CORNER_RADIUS);
    const paint = Skia.Paint();
    if (fill) {
      paint.setColor(Skia.Color(fill));
      canvas.drawRRect(shape, paint);
    }
    if (outline) {
      paint.setColor(Skia.Color(outline));
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(OUTLINE_WIDTH);
      if (isDashed) {
        paint.setPathEffect(Skia.PathEffect.MakeDash(DASH_INTERVALS));
      }
      canvas.drawRRect(shape, paint);
    }
  }
}

/** Records the score's pictures in one theme. A block is recorded once, wherever it moves. */
export class ScorePainter {
  private readonly blockPictures = new WeakMap<Block, SkPicture>();

  constructor(
    private readonly renderer: SkiaRenderer,
    private readonly colors: Colors,
    private readonly emphasisedPart?: PartName,
  ) {}

  getBlockPicture(block: Block): SkPicture {
    let picture = this.blockPictures.get(block);
    if (!picture) {
      const { commands } = block.getDrawing();
      picture = createPicture(canvas =>
        this.renderer.drawCommands(canvas, commands, role =>
          this.getColor(role),
        ),
      );
      this.blockPictures.set(block, picture);
    }
    return picture;
  }

  /** Records what lies behind a system's notes. */
  recordMarks(
    system: System,
    { marksUncertainNotes, shadedBars, markedBars }: ScoreMarks,
    selection: PartNote | undefined,
  ): SkPicture {
    const { colors } = this;
    return createPicture(canvas => {
      if (shadedBars) {
        const { firstBar, lastBar } = shadedBars;
        const boxes = getBarBoxes(
          system,
          bar => bar >= firstBar && bar <= lastBar,
        );
        drawBoxes(canvas, boxes, { fill: colors.primaryTint });
      }
      if (markedBars) {
        const boxes = getBarBoxes(system, bar => markedBars.includes(bar));
        drawBoxes(canvas, boxes, { outline: colors.danger, isDashed: true });
      }
      if (marksUncertainNotes) {
        drawBoxes(canvas, getUncertainNoteBoxes(system), {
          outline: colors.textSecondary,
          isDashed: true,
        });
      }
      if (selection) {
        this.drawHighlights(canvas, getNoteBoxes(system, selection));
      }
    });
  }

  /** Records the cursor in page coordinates, or nothing when there is no `system`. */
  recordCursor(system: PlacedSystem | undefined, tick: number): SkPicture {
    return createPicture(canvas => {
      if (system) {
        const { box, noteCommands, wordCommands } = getCursor(
          system.block,
          tick,
        );
        const litCommands = this.emphasisedPart
          ? wordCommands
          : [...noteCommands, ...wordCommands];
        canvas.translate(0, system.top);
        this.drawHighlights(canvas, [box]);
        this.renderer.drawCommands(
          canvas,
          litCommands,
          () => this.colors.primary,
        );
      }
    });
  }

  private drawHighlights(canvas: SkCanvas, boxes: Box[]): void {
    const { primary, primaryTint } = this.colors;
    drawBoxes(canvas, boxes, { fill: primaryTint, outline: primary });
  }

  private getColor({ tone, partName }: Role): string {
    const { colors, emphasisedPart } = this;
    if (partName && (tone === 'part' || partName === emphasisedPart)) {
      return colors[PART_COLORS[partName]];
    }
    if (partName && emphasisedPart) {
      return colors.textSecondary + MUTED_ALPHA_HEX;
    }
    return tone === 'secondary' ? colors.textSecondary : colors.textPrimary;
  }
}
