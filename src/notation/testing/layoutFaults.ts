import type { Block, DrawCommand, ShapeCommand, TextCommand } from '../drawing';
import { getFont } from './nodeFonts';

/** Ink may touch, as two noteheads a second apart do. */
const TOLERANCE = 1.1;

interface Ink {
  command: DrawCommand;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const textBoundsCache = new Map<string, number[]>();

/** Returns left, top, right and bottom in ems, from the outlines in the font file. */
function getTextBounds({ text, font: { name } }: TextCommand): number[] {
  const key = `${name} ${text}`;
  let bounds = textBoundsCache.get(key);
  if (!bounds) {
    const font = getFont(name);
    const { minX, maxY, maxX, minY } = font.layout(text).bbox;
    bounds = [minX, -maxY, maxX, -minY].map(units => units / font.unitsPerEm);
    textBoundsCache.set(key, bounds);
  }
  return bounds;
}

/** Returns values that one coordinate of a shape takes along its outline. */
function sampleOutline(
  { kind, coordinates }: ShapeCommand,
  axis: number,
): number[] {
  const values = coordinates.filter((_, index) => index % 2 === axis);
  if (kind === 'polygon') {
    return values;
  }
  const [p0, p1, p2, p3] = values;
  return [0, 0.25, 0.5, 0.75, 1].map(
    t =>
      (1 - t) ** 3 * p0 +
      3 * t * (1 - t) * ((1 - t) * p1 + t * p2) +
      t ** 3 * p3,
  );
}

function getBounds(command: DrawCommand): number[] {
  switch (command.kind) {
    case 'text':
      return getTextBounds(command).map(
        (ems, index) =>
          (index % 2 ? command.y : command.x) + ems * command.font.size,
      );
    case 'glyph': {
      const { glyph, staffSpace, x, y } = command;
      return [
        x,
        y - glyph.ascent * staffSpace,
        x + glyph.width * staffSpace,
        y + glyph.descent * staffSpace,
      ];
    }
    case 'rect':
      return [
        command.x,
        command.y,
        command.x + command.width,
        command.y + command.height,
      ];
    default: {
      const [xs, ys] = [0, 1].map(axis => sampleOutline(command, axis));
      return [
        Math.min(...xs),
        Math.min(...ys),
        Math.max(...xs),
        Math.max(...ys),
      ];
    }
  }
}

function isBarLine(command: DrawCommand): boolean {
  return (
    command.kind === 'rect' && !command.role.partName && command.height > 20
  );
}

/** Text touches nothing. Glyphs sit on lines and stems, but not on other glyphs or bar lines. */
function mustBeApart(a: DrawCommand, b: DrawCommand): boolean {
  if (a.kind === 'text' || b.kind === 'text') {
    return true;
  }
  if (a.kind === 'glyph' && b.kind === 'glyph') {
    const isUnison = a.glyph === b.glyph && a.x === b.x && a.y === b.y;
    return !isUnison;
  }
  return (
    (a.kind === 'glyph' && isBarLine(b)) || (b.kind === 'glyph' && isBarLine(a))
  );
}

function describeInk({ command, left, top }: Ink): string {
  let name: string = command.kind;
  if (command.kind === 'text') {
    name = `"${command.text}"`;
  } else if (command.kind === 'glyph') {
    name = `U+${command.glyph.character.charCodeAt(0).toString(16)}`;
  }
  return `${name} at ${left.toFixed(1)}, ${top.toFixed(1)}`;
}

/** Describes each piece of ink that leaves the block or overlaps another. */
export function findLayoutFaults(block: Block, width: number): string[] {
  const inks = block
    .getDrawing()
    .commands.map((command): Ink => {
      const [left, top, right, bottom] = getBounds(command);
      return { command, left, top, right, bottom };
    })
    .sort((a, b) => a.left - b.left);
  const faults: string[] = [];
  inks.forEach((ink, index) => {
    const overflow = Math.max(
      -ink.left,
      -ink.top,
      ink.right - width,
      ink.bottom - block.height,
    );
    if (overflow > TOLERANCE || Number.isNaN(overflow)) {
      faults.push(`${describeInk(ink)} is clipped`);
    }
    for (
      let next = index + 1;
      inks[next]?.left < ink.right - TOLERANCE;
      next++
    ) {
      const other = inks[next];
      const overlaps =
        other.top < ink.bottom - TOLERANCE &&
        ink.top < other.bottom - TOLERANCE;
      if (overlaps && mustBeApart(ink.command, other.command)) {
        faults.push(`${describeInk(ink)} overlaps ${describeInk(other)}`);
      }
    }
  });
  return faults;
}
