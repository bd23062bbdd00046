import { escapeXml } from '../../music/exporters/escapeXml';
import {
  getPathData,
  getTextRun,
  type Box,
  type DrawCommand,
  type PlacedBlock,
} from '../drawing';
import { FONT_NAMES, type FontData } from '../fonts';

function formatNumber(value: number): string {
  return String(Math.round(value * 100) / 100);
}

/** Every role prints solid black, which survives a photocopier. */
function renderCommand(command: DrawCommand): string {
  switch (command.kind) {
    case 'text':
    case 'glyph': {
      const { text, font } = getTextRun(command);
      const [x, y, size] = [command.x, command.y, font.size].map(formatNumber);
      const attributes = `class="${font.name}" font-size="${size}" x="${x}" y="${y}"`;
      return `<text ${attributes}>${escapeXml(text)}</text>`;
    }
    case 'rect': {
      const [x, y, width, height] = [
        command.x,
        command.y,
        command.width,
        command.height,
      ].map(formatNumber);
      return `<rect x="${x}" y="${y}" width="${width}" height="${height}"/>`;
    }
    case 'polygon':
    case 'curve':
      return `<path d="${getPathData(command)}"/>`;
  }
}

/** Returns the CSS that embeds the fonts. Text falls back to Bravura for ♭ and ♯. */
export function renderFontStyles(fontData: FontData): string {
  return FONT_NAMES.map(
    name =>
      `@font-face{font-family:score-${name};src:url(data:font/sfnt;base64,${fontData[name]})}` +
      `.${name}{font-family:score-${name},score-music,sans-serif}`,
  ).join('');
}

/** Renders the part of the page that `viewBox` frames, with optional CSS. */
export function renderSvg(
  blocks: PlacedBlock[],
  { x, y, width, height }: Box,
  styles = '',
): string {
  const viewBox = [x, y, width, height].map(formatNumber).join(' ');
  const size = `width="${formatNumber(width)}" height="${formatNumber(
    height,
  )}"`;
  const groups = blocks.map(({ block, top }) => {
    const body = block.getDrawing().commands.map(renderCommand).join('');
    return `<g transform="translate(0 ${formatNumber(top)})">${body}</g>`;
  });
  return [
    '<svg xmlns="http://www.w3.org/2000/svg" xml:space="preserve" text-rendering="geometricPrecision"',
    ` viewBox="${viewBox}" ${size}>`,
    styles && `<style>${styles}</style>`,
    groups.join('\n'),
    '</svg>',
  ].join('');
}
