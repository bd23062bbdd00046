import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionLabel } from '../../ui/SectionLabel';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { LoopCard } from './LoopCard';
import { PartChips } from './PartChips';
import { PartMixer } from './PartMixer';
import { LOOP_BAR_COUNTS, SPEEDS } from './practiceRules';
import { NO_LOOP, type Practice } from './usePractice';

interface PracticeControlsProps {
  practice: Practice;
  /** One row for each control, without headings. */
  isCompact: boolean;
}

export function PracticeControls({
  practice,
  isCompact,
}: PracticeControlsProps): ReactElement {
  const { t } = useTranslation();
  const { score, loop } = practice;
  const hasParts = score.parts.length > 1;
  return (
    <>
      {hasParts && isCompact && <PartChips practice={practice} />}
      {hasParts && !isCompact && (
        <>
          <SectionLabel label={t('practice.myPart')} />
          <PartMixer practice={practice} />
        </>
      )}
      <SegmentedControl
        label={t('practice.loop.length')}
        options={[
          { value: NO_LOOP, label: t('practice.loop.off') },
          ...LOOP_BAR_COUNTS.map(count => ({
            value: count,
            label: t('practice.loop.barCount', { count }),
          })),
        ]}
        value={practice.loopBarCount}
        onChange={practice.setLoopBarCount}
      />
      {loop && (
        <LoopCard loop={loop} bars={score.bars} onMove={practice.loopFrom} />
      )}
      {!isCompact && <SectionLabel label={t('practice.speed')} />}
      <SegmentedControl
        label={t('practice.speed')}
        options={SPEEDS.map(speed => ({
          value: speed,
          label: t('practice.speedValue', { speed }),
        }))}
        value={practice.speed}
        onChange={practice.setSpeed}
      />
    </>
  );
}
