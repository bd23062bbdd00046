import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../ui/Chip';
import { PART_COLORS } from '../../ui/tokens';
import { SlimChip } from '../sheet/SlimChip';
import type { Practice } from './usePractice';

/** Chooses the singer's part in one row, where the mixer would crowd out the music. */
export function PartChips({ practice }: { practice: Practice }): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow label={t('practice.myPart')}>
      {practice.score.parts.map(({ name }) => (
        <SlimChip
          key={name}
          label={t(`common.partName.${name}`)}
          dotColor={PART_COLORS[name]}
          isSelected={name === practice.partName}
          onPress={() => practice.choosePart(name)}
        />
      ))}
    </ChipRow>
  );
}
