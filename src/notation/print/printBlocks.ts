import type { TFunction } from 'i18next';
import type { TitledScore } from '../../music/sheet';
import { PRIMARY, type Block } from '../drawing';
import { formatKeyHeading, formatTiming } from '../labels';
import { createClosingBlocks } from '../layout/closingBlocks';
import { WORD_FONT } from '../layout/dimensions';
import type { EngravingOptions } from '../layout/options';
import { ScoreLayout } from '../layout/ScoreLayout';
import {
  createCenteredBlock,
  createHeadingBlock,
  type ParagraphStyle,
} from '../layout/textBlocks';

export interface PrintOptions
  extends Omit<EngravingOptions, 'verseIndex' | 'formatKeyHeading'> {
  t: TFunction;
}

const TITLE_STYLE: ParagraphStyle = {
  font: { name: 'serif', size: 23 },
  role: PRIMARY,
  marginTop: 0,
};
const SUBTITLE_STYLE: ParagraphStyle = { ...TITLE_STYLE, font: WORD_FONT };

/** Names the tune and metre, and the parts when some are left out. */
function formatSubtitle(
  score: TitledScore,
  { partNames, t }: PrintOptions,
): string {
  const chosenParts =
    partNames.length < score.parts.length
      ? partNames.map(name => t(`common.partName.${name}`)).join(', ')
      : '';
  const tune = score.tune === score.title ? '' : score.tune;
  return [tune, score.metre, chosenParts].filter(Boolean).join(' · ');
}

/** Returns everything that is printed, from the title to the credits. */
export function createPrintBlocks(
  score: TitledScore,
  printOptions: PrintOptions,
  width: number,
): Block[] {
  const { t, measureText } = printOptions;
  const options: EngravingOptions = {
    ...printOptions,
    verseIndex: 0,
    formatKeyHeading: key => formatKeyHeading(key, t),
  };
  const subtitle = formatSubtitle(score, printOptions);
  return [
    createCenteredBlock(score.title, TITLE_STYLE, width, measureText),
    createCenteredBlock(subtitle, SUBTITLE_STYLE, width, measureText),
    createHeadingBlock(score, formatTiming(score, t), options, width),
    ...new ScoreLayout(score, options, width).getAllSystems(),
    ...createClosingBlocks(score, options, width),
  ];
}
