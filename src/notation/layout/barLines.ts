import { PRIMARY, type Drawing } from '../drawing';
import { GLYPHS } from '../glyphs';
import type { BarLine } from './column';
import { STAFF_SPACE } from './dimensions';

type Stroke = 'thin' | 'thick' | 'dots';

const STROKE_WIDTHS: Record<Stroke, number> = {
  thin: 1.2,
  thick: 3.2,
  dots: 3.4,
};
const STROKE_GAP = 2;

const BAR_LINE_STROKES: Record<BarLine, Stroke[]> = {
  single: ['thin'],
  double: ['thin', 'thin'],
  final: ['thin', 'thick'],
  repeatEnd: ['dots', 'thin', 'thick'],
  repeatStart: ['thick', 'thin', 'dots'],
};

/** The vertical extent of a bar line, with the middle of each staff or row that it crosses. */
export interface BarLineExtent {
  top: number;
  height: number;
  rowCenters: number[];
}

export function getBarLineWidth(barLine: BarLine): number {
  return BAR_LINE_STROKES[barLine].reduce(
    (width, stroke) => width + STROKE_GAP + STROKE_WIDTHS[stroke],
    -STROKE_GAP,
  );
}

function drawRepeatDots(drawing: Drawing, x: number, centerY: number): void {
  const dot = GLYPHS.augmentationDot;
  const dotScale = STROKE_WIDTHS.dots / dot.width;
  drawing.addGlyph(dot, dotScale, x, centerY - STAFF_SPACE / 2, PRIMARY);
  drawing.addGlyph(dot, dotScale, x, centerY + STAFF_SPACE / 2, PRIMARY);
}

export function drawBarLine(
  drawing: Drawing,
  barLine: BarLine,
  leftX: number,
  { top, height, rowCenters }: BarLineExtent,
): void {
  let x = leftX;
  for (const stroke of BAR_LINE_STROKES[barLine]) {
    if (stroke === 'dots') {
      rowCenters.forEach(centerY => drawRepeatDots(drawing, x, centerY));
    } else {
      drawing.addRect(x, top, STROKE_WIDTHS[stroke], height, PRIMARY);
    }
    x += STROKE_WIDTHS[stroke] + STROKE_GAP;
  }
}
