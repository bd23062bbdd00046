import type { Note, PartName } from '../music/score';
import type { TextFont } from './fonts';
import { STAFF_SPACES_PER_EM, type Glyph } from './glyphs';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** What a command depicts. Renderers choose its colour from this. */
export interface Role {
  tone: 'primary' | 'secondary' | 'part';
  partName?: PartName;
  note?: Note;
  /** The tick at which the depicted word is sung. */
  wordTick?: number;
}

export const PRIMARY: Role = { tone: 'primary' };
export const SECONDARY: Role = { tone: 'secondary' };

export interface TextRun {
  text: string;
  font: TextFont;
}

/** `x` is the left edge and `y` the baseline. */
export interface TextCommand extends TextRun {
  kind: 'text';
  role: Role;
  x: number;
  y: number;
}

export interface GlyphCommand {
  kind: 'glyph';
  role: Role;
  glyph: Glyph;
  staffSpace: number;
  x: number;
  y: number;
}

export interface RectCommand extends Box {
  kind: 'rect';
  role: Role;
}

/** A filled outline: a polygon, or a start point followed by cubic Béziers. */
export interface ShapeCommand {
  kind: 'polygon' | 'curve';
  role: Role;
  /** Alternating x and y. */
  coordinates: number[];
}

export type DrawCommand =
  | TextCommand
  | GlyphCommand
  | RectCommand
  | ShapeCommand;

export interface PartNote {
  partName: PartName;
  note: Note;
}

/** Where a note or rest is printed. A held note has several regions. */
export interface NoteRegion extends Box, PartNote {
  notation: 'solfa' | 'staff';
  /** The tick of the region's column. */
  tick: number;
}

/** Collects the draw commands of one block, in the block's own coordinates. */
export class Drawing {
  readonly commands: DrawCommand[] = [];
  readonly noteRegions: NoteRegion[] = [];

  addText(
    text: string,
    font: TextFont,
    x: number,
    y: number,
    role: Role,
  ): void {
    this.commands.push({ kind: 'text', role, text, font, x, y });
  }

  addGlyph(
    glyph: Glyph,
    staffSpace: number,
    x: number,
    y: number,
    role: Role,
  ): void {
    this.commands.push({ kind: 'glyph', role, glyph, staffSpace, x, y });
  }

  addRect(
    x: number,
    y: number,
    width: number,
    height: number,
    role: Role,
  ): void {
    this.commands.push({ kind: 'rect', role, x, y, width, height });
  }

  addShape(
    kind: ShapeCommand['kind'],
    coordinates: number[],
    role: Role,
  ): void {
    this.commands.push({ kind, role, coordinates });
  }
}

/** A horizontal strip of the page that is never split: a system, a stanza or a heading. */
export interface Block {
  height: number;
  /** The block does not start a printed page. */
  keepsWithPrevious?: boolean;
  /** Engraves the block on the first call. */
  getDrawing(): Drawing;
}

export interface PlacedBlock<BlockType extends Block = Block> {
  block: BlockType;
  top: number;
}

export function getBottom(placed: PlacedBlock | undefined): number {
  return placed ? placed.top + placed.block.height : 0;
}

/** A glyph is drawn as one character of the music font. */
export function getTextRun(command: TextCommand | GlyphCommand): TextRun {
  if (command.kind === 'text') {
    return command;
  }
  const size = command.staffSpace * STAFF_SPACES_PER_EM;
  return { text: command.glyph.character, font: { name: 'music', size } };
}

export function getPathData({ kind, coordinates }: ShapeCommand): string {
  const [x, y, ...rest] = coordinates.map(value => value.toFixed(2));
  return `M${x} ${y}${kind === 'curve' ? 'C' : 'L'}${rest.join(' ')}Z`;
}

export function getBoundingBox(boxes: Box[]): Box {
  const x = Math.min(...boxes.map(box => box.x));
  const y = Math.min(...boxes.map(box => box.y));
  return {
    x,
    y,
    width: Math.max(...boxes.map(box => box.x + box.width)) - x,
    height: Math.max(...boxes.map(box => box.y + box.height)) - y,
  };
}
