import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { VOICE_NAMES, type PartName } from '../../music/score';
import type { TitledScore } from '../../music/sheet';
import type { SolfaNaming } from '../../music/solfa/naming';
import type { MeasureText } from '../fonts';
import { formatKeyHeading, formatTiming } from '../labels';
import { createClosingBlocks } from '../layout/closingBlocks';
import type { EngravingOptions, Notation } from '../layout/options';
import { ScoreLayout } from '../layout/ScoreLayout';
import { createHeadingBlock } from '../layout/textBlocks';
import { ScoreFlow } from './ScoreFlow';

export interface ScoreContentProps {
  score: TitledScore;
  notation: Notation;
  naming: SolfaNaming;
  /** The parts to show, compared by value. The default is all of them. */
  partNames?: readonly PartName[];
  verseIndex?: number;
  transposeSemitones?: number;
  /** Whether to show the key heading, the stanzas and the credits. */
  showsHeadings?: boolean;
}

/** Lays out the score, reusing what it can of the layout on screen. */
export function useScoreFlow(
  {
    score,
    notation,
    naming,
    partNames = [],
    verseIndex = 0,
    transposeSemitones = 0,
    showsHeadings = true,
  }: ScoreContentProps,
  pageWidth: number,
  measureText: MeasureText,
): ScoreFlow {
  const { t } = useTranslation();
  const partList = partNames.join();
  const options = useMemo<EngravingOptions>(
    () => ({
      notation,
      naming,
      partNames: VOICE_NAMES.filter(name => partList.includes(name)),
      verseIndex,
      transposeSemitones,
      measureText,
      formatKeyHeading: key => formatKeyHeading(key, t),
    }),
    [
      notation,
      naming,
      partList,
      verseIndex,
      transposeSemitones,
      measureText,
      t,
    ],
  );

  const shownLayout = useRef<ScoreLayout>(undefined);
  const flow = useMemo(() => {
    const layout = new ScoreLayout(
      score,
      options,
      pageWidth,
      shownLayout.current,
    );
    if (!showsHeadings) {
      return new ScoreFlow(layout, [], () => []);
    }
    const heading = createHeadingBlock(
      score,
      formatTiming(score, t),
      options,
      pageWidth,
    );
    return new ScoreFlow(layout, [heading], () =>
      createClosingBlocks(score, options, pageWidth),
    );
  }, [score, options, pageWidth, showsHeadings, t]);
  useEffect(() => {
    shownLayout.current = flow.layout;
  }, [flow]);
  return flow;
}
