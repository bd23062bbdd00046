import { i18n } from '../../i18n/i18n';
import type { Score } from '../../music/score';
import type { Block, DrawCommand, GlyphCommand, TextCommand } from '../drawing';
import type { Glyph } from '../glyphs';
import { formatKeyHeading } from '../labels';
import type { EngravingOptions } from '../layout/options';
import { ScoreLayout } from '../layout/ScoreLayout';
import type { System } from '../layout/System';
import { measureTextInNode } from './nodeFonts';

/** The page of a 390-point phone. */
export const PHONE_PAGE_WIDTH = 340;

export function buildOptions(
  options: Partial<EngravingOptions> = {},
): EngravingOptions {
  return {
    notation: 'solfa',
    naming: 'standard',
    partNames: [],
    verseIndex: 0,
    transposeSemitones: 0,
    measureText: measureTextInNode,
    formatKeyHeading: key => formatKeyHeading(key, i18n.t),
    ...options,
  };
}

export function engraveScore(
  score: Score,
  options?: Partial<EngravingOptions>,
  width = PHONE_PAGE_WIDTH,
): System[] {
  return new ScoreLayout(score, buildOptions(options), width).getAllSystems();
}

export function getCommands(blocks: Block[]): DrawCommand[] {
  return blocks.flatMap(block => block.getDrawing().commands);
}

export function getTextCommands(blocks: Block[]): TextCommand[] {
  return getCommands(blocks).filter(command => command.kind === 'text');
}

export function getTexts(blocks: Block[]): string[] {
  return getTextCommands(blocks).map(command => command.text);
}

export function findGlyphs(
  blocks: Block[],
  ...glyphs: Glyph[]
): GlyphCommand[] {
  return getCommands(blocks)
    .filter(command => command.kind === 'glyph')
    .filter(command =>
      glyphs.some(glyph => glyph.character === command.glyph.character),
    );
}
